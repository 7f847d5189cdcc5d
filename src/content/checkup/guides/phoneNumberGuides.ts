import { PASSWORD_GENERATOR_LINK } from './appLinks';
import type { Guide } from './types';

export const PHONE_NUMBER_GUIDES = {
  mobileAccountPassword: {
    area: 'phone',
    title: 'Secure your mobile account',
    benefit: 'Makes SIM swaps harder',
    introduction:
      'In a SIM swap, someone poses as you, moves your number to their phone and receives your login codes. No setting rules it out, but these steps make it harder.',
    durationMinutes: 10,
    steps: [
      {
        title: 'Give the account its own password',
        text: 'Sign in to your network’s app or website and change it. Turn on two-step login if it’s offered, as it is at EE, Vodafone and Three.',
        links: [PASSWORD_GENERATOR_LINK],
      },
      {
        title: 'Ask for extra checks',
        text: 'Ring the number on your bill. Ask whether they can require a PIN or password before replacing your SIM or moving your number.',
      },
      {
        title: 'Never share a PAC',
        text: 'A PAC is the code that moves your number to another network, within one working day. If one arrives that you didn’t ask for, or your signal vanishes for no reason, ring your network from another phone, then your bank.',
      },
      {
        title: 'Cut down sales calls',
        text: 'Text TPS and your email address to 85095 to join the free Telephone Preference Service. It takes up to 28 days, and won’t stop scammers.',
      },
    ],
    sourceIds: ['textToSwitch', 'twoFactorDirectory', 'beatTheScam', 'ofcomTps'],
  },
  voicemailPin: {
    area: 'phone',
    title: 'Set a voicemail PIN',
    benefit: 'Keeps messages private',
    introduction:
      'Voicemail can often be reached from another phone. A PIN of your own keeps other people out.',
    durationMinutes: 3,
    steps: [
      {
        title: 'Ring your voicemail',
        text: 'From the phone itself, ring 901 on O2, 121 on Vodafone or 123 on Three. On another network, look up the number on its website.',
      },
      {
        title: 'Choose a PIN',
        text: 'Listen for the settings or security option. Avoid birthdays and runs like 1234.',
      },
      {
        title: 'Or switch voicemail off',
        text: 'If you never use it, ask your network to turn it off.',
      },
    ],
    sourceIds: ['voicemail'],
  },
  simPin: {
    area: 'phone',
    title: 'Lock your SIM with a PIN',
    benefit: 'If your phone is stolen',
    introduction:
      'Without a PIN, a thief can put your SIM in another phone and receive your calls and login codes.',
    durationMinutes: 5,
    warning:
      'Don’t guess the PIN. Three wrong tries lock the SIM until your network gives you an unlock code, called a PUK.',
    steps: [
      {
        title: 'Find your SIM’s starting PIN',
        text: 'Look on the SIM’s packaging or your network’s website, or ask the network.',
      },
      {
        title: 'Switch on SIM PIN',
        text: 'Search Settings for “SIM PIN”, switch it on and enter the starting PIN.',
        platform: 'ios',
      },
      {
        title: 'Switch on SIM lock',
        text: 'Search Settings for “SIM lock”, switch it on and enter the starting PIN.',
        platform: 'android',
      },
      {
        title: 'Change it to your own',
        text: 'On the same screen, change the PIN to one that you’ll remember. You’ll need it whenever the phone restarts.',
      },
    ],
    sourceIds: ['zebraCrossing', 'privacySettings'],
  },
} satisfies Record<string, Guide>;
