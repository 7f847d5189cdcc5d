import { PASSWORD_GENERATOR_LINK } from './appLinks';
import type { Guide } from './types';

export const BREACH_GUIDES = {
  checkEmail: {
    area: 'breaches',
    title: 'Check your email for breaches',
    benefit: 'See what has leaked',
    introduction:
      'When a company is hacked, its customers’ details can end up with criminals. A check shows which reported breaches included your address.',
    durationMinutes: 2,
    steps: [
      {
        title: 'Check your main address',
        text: 'Start with the one that you use for banking and shopping. Each address gets one free check.',
        links: [{ kind: 'app', label: 'Check an email', destination: 'breachCheck' }],
      },
      {
        title: 'Deal with anything that turns up',
        text: 'Open each breach, follow its steps, then mark it as handled. Leaked passwords come first.',
      },
      {
        title: 'Stay alert if nothing is found',
        text: 'Not every breach is discovered or reported, so an empty result isn’t proof that none happened.',
      },
    ],
    sourceIds: ['stopThinkFraud'],
  },
  leakedPassword: {
    area: 'breaches',
    title: 'Change a leaked password',
    benefit: 'Makes the leaked one useless',
    introduction:
      'Criminals try a leaked password on other sites too, so replace it everywhere that you used it.',
    durationMinutes: 10,
    steps: [
      {
        title: 'Go to the site yourself',
        text: 'Open its app or type its address. Don’t follow a link in a message about the breach, as scammers send those too.',
      },
      {
        title: 'Set a new password',
        text: 'Look under Account or Security, or tap “Forgot password”. Make it completely new, and add a passkey if one is offered.',
        links: [PASSWORD_GENERATOR_LINK],
      },
      {
        title: 'Sign out other devices',
        text: 'If the site lists where you’re signed in, remove anything that you don’t recognise.',
      },
      {
        title: 'Replace it everywhere else',
        text: 'Start with your email, then anywhere that holds money or card details. Give each its own password.',
      },
    ],
    sourceIds: ['stopThinkFraud', 'ncscPasskeys'],
  },
  followUpScams: {
    area: 'breaches',
    title: 'Expect scam calls and messages',
    benefit: 'They may know your name',
    introduction:
      'Leaked details make a scam sound convincing. Someone who knows your name, address or last order may still be a stranger.',
    durationMinutes: 3,
    steps: [
      {
        title: 'Never share a code or password',
        text: 'However official the caller sounds, keep these to yourself, and never move money to a “safe account”.',
      },
      {
        title: 'Hang up and ring back yourself',
        text: 'For your bank, ring 159 or the number on your card. For anyone else, use the number on their own website.',
      },
      {
        title: 'Check before you tap',
        text: 'Paste a message that you’re unsure about into Hearthwatch first.',
        links: [{ kind: 'app', label: 'Check a message', destination: 'messageCheck' }],
      },
      {
        title: 'Report it',
        text: 'Forward scam texts free to 7726, and scam emails to report@phishing.gov.uk.',
      },
    ],
    sourceIds: ['stopScamsUk', 'mobileUk', 'beatTheScam'],
  },
  leakedBankDetails: {
    area: 'breaches',
    title: 'Protect your card and bank account',
    benefit: 'Even if nothing is missing',
    introduction: 'Your bank can watch the account and replace the card before it’s misused.',
    durationMinutes: 15,
    steps: [
      {
        title: 'Tell your bank',
        text: 'Ring the number on your card, or 159, which your phone provider may charge for. Say which details leaked and ask if the card should be cancelled.',
        links: [{ kind: 'phone', label: 'Call 159', phoneNumber: '159' }],
      },
      {
        title: 'Read your statements',
        text: 'Go back to the date of the breach. Look for payments and Direct Debits that you don’t recognise, however small.',
      },
      {
        title: 'Report anything odd straight away',
        text: 'Tell the bank that you didn’t make the payment, and note the date and any reference.',
      },
    ],
    sourceIds: ['stopThinkFraud', 'stopScamsUk'],
  },
  infectedDevice: {
    area: 'breaches',
    title: 'Clean up an infected device',
    benefit: 'So new passwords stay secret',
    introduction:
      'Some leaks come from harmful software that copies passwords from a device. Until it’s gone, it can copy new ones too.',
    durationMinutes: 30,
    steps: [
      {
        title: 'Stop signing in on that device',
        text: 'If you’re not sure which one it is, start with any computer where your passwords are saved.',
      },
      {
        title: 'Update it and run a scan',
        text: 'Install its updates, run a full scan with its security software, and remove programs that you don’t recognise. Hearthwatch can’t scan devices.',
      },
      {
        title: 'Change passwords on another device',
        text: 'Start with your email and bank. Choose “sign out everywhere” where it’s offered.',
        links: [PASSWORD_GENERATOR_LINK],
      },
    ],
    sourceIds: ['beatTheScam'],
  },
} satisfies Record<string, Guide>;
