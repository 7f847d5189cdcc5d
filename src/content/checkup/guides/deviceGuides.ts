import type { Guide, MenuPath } from './types';

const SOFTWARE_UPDATE_PATHS: MenuPath[] = [
  { platform: 'ios', items: ['Settings', 'General', 'Software Update'] },
  { platform: 'android', items: ['Settings', 'System', 'System update'] },
];

export const DEVICE_GUIDES = {
  screenLock: {
    area: 'device',
    title: 'Set a strong screen lock',
    benefit: 'Keeps a thief out',
    introduction:
      'Your phone holds your email, your bank and your login codes. The screen lock protects all of them.',
    durationMinutes: 3,
    steps: [
      {
        title: 'Open the lock settings',
        text: 'If you already have a code, you’ll be asked for it.',
        menuPaths: [
          { platform: 'ios', items: ['Settings', 'Face ID & Passcode'] },
          {
            platform: 'android',
            items: ['Settings', 'Security & privacy', 'Device unlock', 'Screen lock'],
          },
        ],
      },
      {
        title: 'Choose at least six digits',
        text: 'Avoid birthdays, runs like 123456 and your bank card’s PIN. A swipe pattern is easy for someone to watch and copy.',
      },
      {
        title: 'Add your face or fingerprint',
        text: 'Then you’ll rarely have to type the code where people can see it.',
      },
    ],
    sourceIds: ['zebraCrossing', 'privacySettings'],
  },
  automaticUpdates: {
    area: 'device',
    title: 'Turn on automatic updates',
    benefit: 'Fixes arrive by themselves',
    introduction:
      'Updates repair security faults. Once they’re automatic, you can forget about them.',
    durationMinutes: 5,
    steps: [
      {
        title: 'Update the phone itself',
        text: 'Install anything that’s waiting, and switch on automatic updates if you see the option.',
        menuPaths: SOFTWARE_UPDATE_PATHS,
      },
      {
        title: 'Update apps automatically',
        text: 'Switch this on. If you can’t find it, search the settings for “updates”.',
        menuPaths: [
          { platform: 'ios', items: ['Settings', 'App Store', 'App Updates'] },
          { platform: 'android', items: ['Play Store', 'Settings', 'Auto-update apps'] },
        ],
      },
      {
        title: 'Restart when you’re asked',
        text: 'Some updates only take effect after a restart. Charging overnight on Wi-Fi gives them time to install.',
      },
    ],
    sourceIds: ['ncscTips', 'zebraCrossing'],
  },
  upgradeOs: {
    area: 'device',
    title: 'Update your phone’s software',
    benefit: 'This version is out of date',
    introduction:
      'Older versions of iOS and Android stop getting regular security fixes, so new faults can stay open.',
    durationMinutes: 30,
    steps: [
      {
        title: 'Get ready',
        text: 'Plug the phone in, join Wi-Fi and make sure that it has a recent backup.',
      },
      {
        title: 'Install the newest version',
        text: 'Check again afterwards, as there may be more than one update.',
        menuPaths: SOFTWARE_UPDATE_PATHS,
      },
      {
        title: 'If nothing newer is offered',
        text: 'The maker may have stopped updating this model. Keep your apps up to date, use a newer device for banking if you have one, and think about replacing it when you can.',
      },
    ],
    sourceIds: ['endOfLife', 'zebraCrossing'],
  },
  theftProtection: {
    area: 'device',
    title: 'Prepare for a lost phone',
    benefit: 'Find it, lock it, restore it',
    introduction: 'These settings only help if they’re switched on before the phone goes missing.',
    durationMinutes: 10,
    steps: [
      {
        title: 'Turn on Find My',
        text: 'Search Settings for “Find My”. It lets you find, lock or erase your iPhone from another device.',
        platform: 'ios',
      },
      {
        title: 'Turn on Find Hub',
        text: 'Search Settings for “Find Hub”, or “Find My Device” on older phones. It lets you find, lock or erase your phone from another device.',
        platform: 'android',
      },
      {
        title: 'Turn on Stolen Device Protection',
        text: 'It makes it harder for a thief who has seen your passcode to take over your accounts.',
        platform: 'ios',
        menuPaths: [{ items: ['Settings', 'Face ID & Passcode', 'Stolen Device Protection'] }],
      },
      {
        title: 'Turn on theft protection',
        text: 'Switch on Theft Detection Lock, Offline Device Lock, Remote Lock and Identity Check, where your phone has them.',
        platform: 'android',
        menuPaths: [{ items: ['Settings', 'Security & privacy', 'Theft protection'] }],
      },
      {
        title: 'Switch on backups',
        text: 'Search Settings for “Backup” and check the date of the last one. It won’t include Hearthwatch, which has its own backup in Settings.',
      },
    ],
    sourceIds: ['zebraCrossing', 'androidTheftProtection'],
  },
  messagePreviews: {
    area: 'device',
    title: 'Hide messages on your lock screen',
    benefit: 'Keeps login codes private',
    introduction:
      'You’ll still see that a message has arrived, but its words stay hidden until you unlock the phone.',
    durationMinutes: 2,
    steps: [
      {
        title: 'Show previews only when unlocked',
        text: 'Choose When Unlocked.',
        platform: 'ios',
        menuPaths: [{ items: ['Settings', 'Notifications', 'Show Previews'] }],
      },
      {
        title: 'Hide sensitive content',
        text: 'Switch off the option to show sensitive content.',
        platform: 'android',
        menuPaths: [{ items: ['Settings', 'Notifications', 'Notifications on lock screen'] }],
      },
      {
        title: 'Try it',
        text: 'Lock your phone and ask someone to text you. Without unlocking it, you shouldn’t be able to read the message.',
      },
    ],
    sourceIds: ['zebraCrossing', 'privacySettings'],
  },
} satisfies Record<string, Guide>;
