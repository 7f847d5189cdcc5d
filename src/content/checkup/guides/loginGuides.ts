import { PASSWORD_GENERATOR_LINK, VAULT_LINK } from './appLinks';
import type { Guide, GuideLink, MenuPath } from './types';

const EMAIL_ACCOUNT_LINKS: GuideLink[] = [
  { kind: 'web', label: 'Google account', url: 'https://myaccount.google.com' },
  { kind: 'web', label: 'Microsoft account', url: 'https://account.microsoft.com' },
  { kind: 'web', label: 'Apple account', url: 'https://account.apple.com' },
];

const EMAIL_SECURITY_PATHS: MenuPath[] = [
  { label: 'Gmail', items: ['Google account', 'Security & sign-in'] },
  { label: 'Outlook or Hotmail', items: ['Microsoft account', 'Security'] },
  { label: 'iCloud', items: ['Apple account', 'Sign-In and Security'] },
];

export const LOGIN_GUIDES = {
  emailPassword: {
    area: 'passwords',
    title: 'Give your email its own password',
    benefit: 'It unlocks everything else',
    introduction:
      'Password reset links go to your email, so it’s the one account that most needs a password of its own.',
    durationMinutes: 5,
    steps: [
      {
        title: 'Choose a new password',
        text: 'Three random words make one that’s long and easy to remember. Leave out names, dates and teams.',
        links: [PASSWORD_GENERATOR_LINK],
      },
      {
        title: 'Open your email’s security settings',
        text: 'With another provider, look under Account or Security on its website.',
        menuPaths: EMAIL_SECURITY_PATHS,
        links: EMAIL_ACCOUNT_LINKS,
      },
      {
        title: 'Change the password and save it',
        text: 'Let your phone or browser remember it. Your other devices may ask for it once.',
      },
      {
        title: 'Add a passkey if it’s offered',
        text: 'A passkey signs you in with your face, fingerprint or phone code, and can’t be typed into a fake site.',
      },
    ],
    sourceIds: ['ncscTips', 'ncscPasskeys', 'privacySettings', 'microsoftTwoStep'],
  },
  reusedPasswords: {
    area: 'passwords',
    title: 'Replace reused passwords',
    benefit: 'One leak stays one leak',
    introduction:
      'When one site leaks a password, criminals try it on others. You needn’t change them all today: start with the ones that matter.',
    durationMinutes: 20,
    steps: [
      {
        title: 'See which are reused',
        text: 'If your phone saves your passwords, it can list those that are reused or have leaked.',
        menuPaths: [
          { platform: 'ios', items: ['Passwords app', 'Security'] },
          { platform: 'android', items: ['Chrome', 'Password Manager', 'Checkup'] },
        ],
      },
      {
        title: 'Start with money',
        text: 'Do your bank first, then shops that hold your card, your mobile network and social media.',
      },
      {
        title: 'Give each a passkey or a new password',
        text: 'Choose a passkey wherever it’s offered. Otherwise make a random password and let your phone save it.',
        links: [PASSWORD_GENERATOR_LINK],
      },
      {
        title: 'Close what you no longer use',
        text: 'An old account is one more place for your details to leak from.',
      },
    ],
    sourceIds: ['ncscPasskeys', 'applePasswords', 'googlePasswords'],
  },
  passwordManager: {
    area: 'passwords',
    title: 'Let your phone remember passwords',
    benefit: 'Nothing to memorise',
    introduction:
      'A password manager remembers a different password for every site and fills it in for you. Your phone already has a free one.',
    durationMinutes: 5,
    steps: [
      {
        title: 'Open the Passwords app',
        text: 'It comes with iOS 18 and later. On an older iPhone, look for Passwords in Settings.',
        platform: 'ios',
      },
      {
        title: 'Open Google Password Manager',
        text: 'It’s part of your Google account. If you can’t see it, search Settings for “Password Manager”.',
        platform: 'android',
        menuPaths: [{ items: ['Chrome', 'Password Manager'] }],
      },
      {
        title: 'Say yes when it offers to save',
        text: 'Each time you sign in somewhere, let it keep the password. Only do this on devices that are yours.',
      },
      {
        title: 'Let it make new passwords',
        text: 'When you join a site or change a password, accept the strong one that it suggests.',
      },
    ],
    sourceIds: ['ncscTips', 'applePasswords', 'googlePasswords'],
  },
  twoStepEmail: {
    area: 'twoStep',
    title: 'Turn on two-step login',
    benefit: 'For your email',
    introduction:
      'With two-step login, a stolen password isn’t enough to get in. You’ll usually only be asked for the second step on a new device.',
    durationMinutes: 5,
    steps: [
      {
        title: 'Open your email’s security settings',
        text: 'With another provider, look under Account or Security on its website.',
        menuPaths: EMAIL_SECURITY_PATHS,
        links: EMAIL_ACCOUNT_LINKS,
      },
      {
        title: 'Find the setting and turn it on',
        text: 'It may be called 2-Step Verification, two-step verification or two-factor authentication. Microsoft keeps it with the advanced options.',
      },
      {
        title: 'Choose your second step',
        text: 'A passkey is best, then an authenticator app. A texted code is still far better than nothing.',
      },
      {
        title: 'Save the recovery codes',
        text: 'Keep them in the vault, with a paper copy at home in case you lose this phone.',
        links: [VAULT_LINK],
      },
    ],
    sourceIds: ['ncscPasskeys', 'privacySettings', 'microsoftTwoStep', 'beatTheScam'],
  },
  twoStepAccounts: {
    area: 'twoStep',
    title: 'Protect your other accounts',
    benefit: 'Passkeys or two-step login',
    introduction:
      'Add a passkey or two-step login wherever a break-in would cost you money, photos or your good name.',
    durationMinutes: 15,
    steps: [
      {
        title: 'List the few that matter most',
        text: 'Think of payment apps, shops that hold your card, your Apple or Google account, and social media.',
      },
      {
        title: 'Open each one’s security settings',
        text: 'Look for “passkey”, “two-step” or “two-factor”. Here is where some popular apps keep it.',
        menuPaths: [
          {
            label: 'Facebook and Instagram',
            items: ['Settings', 'Accounts Centre', 'Password and security'],
          },
          { label: 'WhatsApp', items: ['Settings', 'Account', 'Two-step verification'] },
          { label: 'TikTok', items: ['Settings and privacy', 'Security & permissions'] },
          { label: 'Snapchat', items: ['Settings', 'My Account', 'Two-Factor Authentication'] },
          { label: 'X', items: ['Settings and privacy', 'Security and account access'] },
          { label: 'LinkedIn', items: ['Settings & Privacy', 'Sign in & security'] },
        ],
      },
      {
        title: 'Choose a passkey if you can',
        text: 'Otherwise use an authenticator app, or texted codes if that’s all there is.',
      },
      {
        title: 'Save each set of recovery codes',
        text: 'They’re often shown only once.',
        links: [VAULT_LINK],
      },
    ],
    sourceIds: ['ncscPasskeys', 'privacySettings', 'tiktokTwoStep'],
  },
  recoveryCodes: {
    area: 'twoStep',
    title: 'Save your recovery codes',
    benefit: 'Your way back in',
    introduction:
      'If you lose your phone, a recovery code stands in for the second step. Each code works once.',
    durationMinutes: 10,
    steps: [
      {
        title: 'Get the codes',
        text: 'In each account’s two-step settings, look for “backup codes” or “recovery codes”. Start with your email.',
        menuPaths: [
          {
            label: 'Gmail',
            items: ['Google account', 'Security & sign-in', '2-Step Verification'],
          },
        ],
      },
      {
        title: 'Paste them into the vault',
        text: 'The vault keeps them encrypted on this phone.',
        links: [VAULT_LINK],
      },
      {
        title: 'Keep a copy off this phone',
        text: 'Write them down and keep them at home, or back up Hearthwatch from Settings. Never read a code to anyone.',
      },
    ],
    sourceIds: ['zebraCrossing', 'privacySettings'],
  },
} satisfies Record<string, Guide>;
