import type { Area } from './areas';
import type { GuideId } from './guides/guides';

export const CHOICES = ['yes', 'partly', 'no', 'unsure', 'notApplicable'] as const;

/** Questions are worded so that "yes" is the protected state. */
export type Choice = (typeof CHOICES)[number];

export const QUESTION_IDS = [
  'emailPassword',
  'uniquePasswords',
  'passwordManager',
  'twoStepEmail',
  'twoStepAccounts',
  'recoveryCodes',
  'screenLock',
  'automaticUpdates',
  'theftProtection',
  'messagePreviews',
  'mobileAccountPassword',
  'voicemailPin',
  'simPin',
  'socialPrivacy',
  'personalDetails',
  'unknownContacts',
] as const;

export type QuestionId = (typeof QUESTION_IDS)[number];

/** One screen of the question flow. */
export type PromptId = QuestionId | 'socialApps';

interface Prompt {
  area: Area;
  /** Names the question in lists. */
  topic: string;
  prompt: string;
  hint: string;
}

export interface Question extends Prompt {
  /** Every question also offers "unsure" and "notApplicable", with shared labels. */
  labels: { yes: string; partly?: string; no: string };
  /** An area is "good" only if its essential questions are answered "yes" or do not apply. */
  isEssential: boolean;
  /** The guide that fixes any other answer, or one guide for each social app in use. */
  fix: GuideId | 'socialAppGuides';
}

export const QUESTIONS: Record<QuestionId, Question> = {
  emailPassword: {
    area: 'passwords',
    topic: 'Email password',
    prompt: 'Does your email have a password that you use nowhere else?',
    hint: 'Whoever gets into your email can reset your other passwords. A passkey counts.',
    labels: {
      yes: 'Yes, or it uses a passkey',
      partly: 'It’s similar to my others',
      no: 'No, I use it elsewhere',
    },
    isEssential: true,
    fix: 'emailPassword',
  },
  uniquePasswords: {
    area: 'passwords',
    topic: 'Other passwords',
    prompt: 'Do your other accounts each have their own password?',
    hint: 'Think of your bank, shopping and social media. Passkeys count.',
    labels: { yes: 'Yes, all different', partly: 'A few share one', no: 'Most share one' },
    isEssential: true,
    fix: 'reusedPasswords',
  },
  passwordManager: {
    area: 'passwords',
    topic: 'Password manager',
    prompt: 'Do you keep your passwords in a password manager?',
    hint: 'The one built into your phone or browser counts.',
    labels: { yes: 'Yes', partly: 'Some of them', no: 'No' },
    isEssential: false,
    fix: 'passwordManager',
  },
  twoStepEmail: {
    area: 'twoStep',
    topic: 'Your email',
    prompt: 'Is two-step login on for your email?',
    hint: 'On a new device, it asks for a code or a tap as well as your password. A passkey counts.',
    labels: { yes: 'Yes, or it uses a passkey', no: 'No, just a password' },
    isEssential: true,
    fix: 'twoStepEmail',
  },
  twoStepAccounts: {
    area: 'twoStep',
    topic: 'Other important accounts',
    prompt: 'Do your other important accounts have two-step login or a passkey?',
    hint: 'Think of anywhere that holds your money, your card details or your photos.',
    labels: { yes: 'All accounts protected', partly: 'Some of them', no: 'None of them' },
    isEssential: true,
    fix: 'twoStepAccounts',
  },
  recoveryCodes: {
    area: 'twoStep',
    topic: 'Recovery codes',
    prompt: 'Have you saved your recovery codes?',
    hint: 'Also called backup codes, they get you back in if you lose your phone.',
    labels: { yes: 'Yes', partly: 'For some accounts', no: 'No' },
    isEssential: false,
    fix: 'recoveryCodes',
  },
  screenLock: {
    area: 'device',
    topic: 'Screen lock',
    prompt: 'Does your phone lock with a code that’s hard to guess?',
    hint: 'Even with face or fingerprint unlock, the code behind it opens everything.',
    labels: {
      yes: 'Yes, six digits or more',
      partly: 'It’s short, or a birthday',
      no: 'It has no lock',
    },
    isEssential: true,
    fix: 'screenLock',
  },
  automaticUpdates: {
    area: 'device',
    topic: 'Updates',
    prompt: 'Do your phone and its apps stay up to date?',
    hint: 'Updates close the gaps that criminals already know about.',
    labels: { yes: 'Yes, automatically', partly: 'When I remember', no: 'No, I put them off' },
    isEssential: true,
    fix: 'automaticUpdates',
  },
  theftProtection: {
    area: 'device',
    topic: 'If it’s lost or stolen',
    prompt: 'If your phone went missing, could you lock it and get your photos back?',
    hint: 'That takes Find My on iPhone or Find Hub on Android, and a backup.',
    labels: { yes: 'Yes, both are set up', partly: 'Only one of those', no: 'No' },
    isEssential: false,
    fix: 'theftProtection',
  },
  messagePreviews: {
    area: 'device',
    topic: 'Lock screen messages',
    prompt: 'Are your messages hidden while your phone is locked?',
    hint: 'If not, anyone holding it can read the login codes that you’re sent.',
    labels: { yes: 'Yes, until I unlock it', no: 'No, they show on the screen' },
    isEssential: false,
    fix: 'messagePreviews',
  },
  mobileAccountPassword: {
    area: 'phone',
    topic: 'Mobile account',
    prompt: 'Does your account with your mobile network have its own password or PIN?',
    hint: 'It makes it harder for someone to pose as you and take over your number.',
    labels: { yes: 'Yes', partly: 'Yes, but I use it elsewhere', no: 'No' },
    isEssential: true,
    fix: 'mobileAccountPassword',
  },
  voicemailPin: {
    area: 'phone',
    topic: 'Voicemail PIN',
    prompt: 'Have you chosen your own voicemail PIN?',
    hint: 'Some services read out login codes by phone, and those can end up in voicemail.',
    labels: { yes: 'Yes, or voicemail is off', no: 'No' },
    isEssential: false,
    fix: 'voicemailPin',
  },
  simPin: {
    area: 'phone',
    topic: 'SIM PIN',
    prompt: 'Does your SIM have a PIN?',
    hint: 'If it does, your phone asks for a SIM PIN each time you switch it on.',
    labels: { yes: 'Yes', no: 'No' },
    isEssential: false,
    fix: 'simPin',
  },
  socialPrivacy: {
    area: 'social',
    topic: 'Who can see your profiles',
    prompt: 'Have you limited who can see your profile and posts?',
    hint: 'Scammers read public profiles to sound like someone who knows you.',
    labels: { yes: 'Yes, on every app I use', partly: 'On some apps', no: 'No' },
    isEssential: true,
    fix: 'socialAppGuides',
  },
  personalDetails: {
    area: 'social',
    topic: 'Personal details',
    prompt: 'Are your birthday, address and phone number hidden from your profiles?',
    hint: 'Companies ask for these to check that you’re you.',
    labels: { yes: 'Yes, all hidden', partly: 'Some are showing', no: 'No' },
    isEssential: false,
    fix: 'personalDetails',
  },
  unknownContacts: {
    area: 'social',
    topic: 'Friends and followers',
    prompt: 'Do you only accept requests from people you know?',
    hint: 'A private profile is open to everyone you’ve accepted.',
    labels: { yes: 'Yes, always', partly: 'Mostly', no: 'No, I accept most' },
    isEssential: false,
    fix: 'unknownContacts',
  },
};

/** The questions, and the multiple-choice prompt that opens the social area and selects its guides. */
export const PROMPTS: Record<PromptId, Prompt> = {
  ...QUESTIONS,
  socialApps: {
    area: 'social',
    topic: 'Apps you use',
    prompt: 'Which of these do you use?',
    hint: 'Choose all that apply. You’ll only get guides for these.',
  },
};
