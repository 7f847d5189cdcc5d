import type { GuideId } from '../checkup/guides/guides';

export interface AdviceContent {
  /** `{site}` stands for the breach's title. */
  title: string;
  summary: string;
  /** The guide that the response pack opens, or the identity exposure kit. */
  guideId: GuideId | 'identityKit';
}

/** Our own wording. The password and two-step advice follows the NCSC's, which the guides cite. */
const ADVICE_BY_ID = {
  emailPassword: {
    title: 'Change your email password',
    summary: 'Do this first if it’s the same as the leaked one, or like it.',
    guideId: 'emailPassword',
  },
  emailPasswordAfterMalware: {
    title: 'Change your email password',
    summary: 'Do this first, on a different device that you trust.',
    guideId: 'emailPassword',
  },
  infectedDevice: {
    title: 'Clean up the infected device',
    summary: 'Until you do, new passwords typed on it can be stolen too.',
    guideId: 'infectedDevice',
  },
  savedPasswords: {
    title: 'Change the passwords used on that device',
    summary: 'Start with your bank, then shops that hold your card.',
    guideId: 'reusedPasswords',
  },
  sitePassword: {
    title: 'Change your {site} password',
    summary: 'And anywhere else you used it.',
    guideId: 'leakedPassword',
  },
  reusedPasswords: {
    title: 'Replace any password you’ve reused',
    summary: 'We can’t tell which account the leaked one came from.',
    guideId: 'reusedPasswords',
  },
  twoStep: {
    title: 'Turn on two-step login',
    summary: 'So a password alone isn’t enough. Start with your email.',
    guideId: 'twoStepEmail',
  },
  cryptoKey: {
    title: 'Move any crypto to a new wallet',
    summary:
      'Make it yourself, with a new recovery phrase. Anyone offering to help may be a scammer.',
    guideId: 'followUpScams',
  },
  paymentCard: {
    title: 'Tell your bank about your card',
    summary: 'Ring the number on the card, even if nothing is missing.',
    guideId: 'leakedBankDetails',
  },
  bankAccount: {
    title: 'Tell your bank about the leak',
    summary: 'Then look for payments and Direct Debits you don’t recognise.',
    guideId: 'leakedBankDetails',
  },
  identityDocument: {
    title: 'Check your credit reports',
    summary:
      'Look for credit you didn’t apply for. Experian, Equifax and TransUnion each give a free report.',
    guideId: 'identityKit',
  },
  authToken: {
    title: 'Sign out of that account everywhere',
    summary: 'Leaked sign-in tokens can work without a password. Change the password too.',
    guideId: 'leakedPassword',
  },
  accountRecovery: {
    title: 'Change your security answers',
    summary: 'Check the recovery details on your main accounts, and add two-step login.',
    guideId: 'twoStepAccounts',
  },
  privateLife: {
    title: 'Don’t pay or reply to threats',
    summary:
      'Private details are sometimes used for blackmail. Keep the message and ring the police on 101.',
    guideId: 'followUpScams',
  },
  financial: {
    title: 'Keep an eye on your statements',
    summary: 'A caller who knows about your money isn’t always your bank.',
    guideId: 'leakedBankDetails',
  },
  phoneNumber: {
    title: 'Secure your mobile account',
    summary: 'Ask your network for an account password, and never share a PAC code.',
    guideId: 'mobileAccountPassword',
  },
  personalDetails: {
    title: 'Watch for accounts opened in your name',
    summary: 'Follow up any letter or bill you weren’t expecting.',
    guideId: 'identityKit',
  },
  socialProfile: {
    title: 'Tighten your social media privacy',
    summary: 'Hide the details that someone could use to pose as you.',
    guideId: 'personalDetails',
  },
  customerHistory: {
    title: 'Be wary of refund and delivery messages',
    summary: 'They may quote a real order or booking. Go to the company’s own website instead.',
    guideId: 'followUpScams',
  },
  followUpScams: {
    title: 'Expect scam emails, calls and texts',
    summary: 'Knowing about you doesn’t make them genuine.',
    guideId: 'followUpScams',
  },
} satisfies Record<string, AdviceContent>;

export type AdviceId = keyof typeof ADVICE_BY_ID;

export const ADVICE: Record<AdviceId, AdviceContent> = ADVICE_BY_ID;
