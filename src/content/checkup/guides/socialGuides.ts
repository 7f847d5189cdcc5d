import type { SocialApp } from '../areas';
import type { Guide } from './types';

/** One guide for each social app, whose identifier is also the guide's. */
export const SOCIAL_APP_GUIDES: Record<SocialApp, Guide> = {
  facebook: {
    area: 'social',
    title: 'Tighten your Facebook privacy',
    benefit: 'Friends only',
    introduction:
      'A public profile or friends list helps a scammer to pose as you, or as a friend.',
    durationMinutes: 5,
    steps: [
      {
        title: 'Open your settings',
        text: 'The link opens Facebook’s Privacy Checkup, and may ask you to sign in. Or use the menu.',
        menuPaths: [{ items: ['Profile picture', 'Settings & Privacy', 'Settings'] }],
        links: [
          {
            kind: 'web',
            label: 'Facebook Privacy Checkup',
            url: 'https://www.facebook.com/privacy/checkup/',
          },
        ],
      },
      {
        title: 'Share posts with friends only',
        text: 'Choose Friends.',
        menuPaths: [{ items: ['Settings', 'Posts', 'Who can see your future posts?'] }],
      },
      {
        title: 'Hide your friends list and number',
        text: 'Make sure that your friends list isn’t Public, and set who can find you by phone number or email to No one.',
        menuPaths: [{ items: ['Settings', 'How people can find and contact you'] }],
      },
    ],
    sourceIds: ['privacySettings', 'zebraCrossing'],
  },
  instagram: {
    area: 'social',
    title: 'Make Instagram private',
    benefit: 'You approve each follower',
    introduction:
      'With a private account, only people you approve can see your photos and followers.',
    durationMinutes: 3,
    steps: [
      {
        title: 'Switch on Private account',
        text: 'People who already follow you will still see your posts.',
        menuPaths: [{ items: ['Your profile', 'Settings', 'Account privacy'] }],
      },
      {
        title: 'Limit who can message you',
        text: 'Choose who can send you message requests.',
        menuPaths: [{ items: ['Settings', 'Messages and story replies'] }],
      },
      {
        title: 'See where you’re logged in',
        text: 'Log out any device that you don’t recognise. The link may ask you to sign in.',
        menuPaths: [{ items: ['Settings', 'Accounts Centre', 'Password and security'] }],
        links: [
          {
            kind: 'web',
            label: 'Instagram Accounts Centre',
            url: 'https://accountscenter.instagram.com/',
          },
        ],
      },
    ],
    sourceIds: ['privacySettings'],
  },
  whatsapp: {
    area: 'social',
    title: 'Tighten your WhatsApp privacy',
    benefit: 'Contacts only',
    introduction:
      'Anyone with your number may be able to copy your photo or add you to a group. Open WhatsApp and follow these steps.',
    durationMinutes: 3,
    steps: [
      {
        title: 'Hide your photo from strangers',
        text: 'Set Profile photo and About to your contacts, rather than Everyone.',
        menuPaths: [{ items: ['Settings', 'Privacy'] }],
      },
      {
        title: 'Choose who can add you to groups',
        text: 'Pick your contacts. While you’re there, you can silence unknown callers under Calls.',
        menuPaths: [{ items: ['Settings', 'Privacy', 'Groups'] }],
      },
      {
        title: 'Check your linked devices',
        text: 'Open Linked devices and log out any that you don’t recognise. Never pass on a WhatsApp code, even to a friend.',
      },
    ],
    sourceIds: ['privacySettings'],
  },
  tiktok: {
    area: 'social',
    title: 'Make TikTok private',
    benefit: 'You approve each follower',
    introduction:
      'With a private account, only people you approve can watch your videos. Open TikTok and follow these steps.',
    durationMinutes: 2,
    steps: [
      {
        title: 'Switch on Private account',
        text: 'Start from the menu at the top of your profile.',
        menuPaths: [{ items: ['Profile', 'Settings and privacy', 'Privacy'] }],
      },
      {
        title: 'Stop being suggested to strangers',
        text: 'On the same screen, switch off “Suggest your account to others”.',
      },
    ],
    sourceIds: ['tiktokSupport', 'tiktokTwoStep'],
  },
  snapchat: {
    area: 'social',
    title: 'Tighten your Snapchat privacy',
    benefit: 'Friends only, location off',
    introduction:
      'Snapchat can show where you are and let strangers get in touch. Open the app and tap your profile, then the cog.',
    durationMinutes: 3,
    steps: [
      {
        title: 'Keep it to friends',
        text: 'Set both Contact Me and View My Story to friends only.',
        menuPaths: [{ items: ['Settings', 'Privacy Control'] }],
      },
      {
        title: 'Hide your location',
        text: 'Switch on Ghost Mode.',
        menuPaths: [{ items: ['Settings', 'Privacy Control', 'See My Location'] }],
      },
    ],
    sourceIds: ['privacySettings'],
  },
  x: {
    area: 'social',
    title: 'Tighten your X privacy',
    benefit: 'Harder to find and message',
    introduction: 'X can let strangers message you, and find you from a leaked email or number.',
    durationMinutes: 4,
    steps: [
      {
        title: 'Open Privacy and safety',
        text: 'The link may ask you to sign in. Or use the menu.',
        menuPaths: [{ items: ['Settings and privacy', 'Privacy and safety'] }],
        links: [
          {
            kind: 'web',
            label: 'X privacy settings',
            url: 'https://twitter.com/settings/privacy_and_safety',
          },
        ],
      },
      {
        title: 'Choose your audience',
        text: 'Review who can see your posts and tag you in photos.',
        menuPaths: [{ items: ['Privacy and safety', 'Audience, media and tagging'] }],
      },
      {
        title: 'Stop people looking you up',
        text: 'Switch off finding you by email and by phone number. Then, under Direct messages, limit message requests.',
        menuPaths: [{ items: ['Privacy and safety', 'Discoverability and contacts'] }],
      },
    ],
    sourceIds: ['privacySettings', 'zebraCrossing'],
  },
  linkedin: {
    area: 'social',
    title: 'Tighten your LinkedIn privacy',
    benefit: 'Hide your email and contacts',
    introduction:
      'Your job and colleagues are useful to anyone writing a fake job offer or invoice.',
    durationMinutes: 4,
    steps: [
      {
        title: 'Open Visibility',
        text: 'The link may ask you to sign in. Or use the menu.',
        menuPaths: [{ items: ['Settings & Privacy', 'Visibility'] }],
        links: [
          {
            kind: 'web',
            label: 'LinkedIn visibility settings',
            url: 'https://www.linkedin.com/psettings/data-visibility',
          },
        ],
      },
      {
        title: 'Hide your email and connections',
        text: 'Limit who can see or download your email address, and switch off who can see your connections.',
      },
      {
        title: 'Stop people looking you up',
        text: 'Limit profile discovery using your email address and your phone number.',
      },
    ],
    sourceIds: ['privacySettings', 'zebraCrossing'],
  },
};

export const SOCIAL_HABIT_GUIDES = {
  personalDetails: {
    area: 'social',
    title: 'Hide your personal details',
    benefit: 'Less for an impostor to use',
    introduction:
      'Your birthday, address and number are what companies ask for to check that you’re you.',
    durationMinutes: 10,
    steps: [
      {
        title: 'See what a stranger sees',
        text: 'Search the web for your name, and open your profiles in a browser where you’re not signed in.',
      },
      {
        title: 'Edit each profile',
        text: 'Remove your date of birth, address and phone number, or make them visible only to you.',
      },
      {
        title: 'Look for answers to security questions',
        text: 'Delete posts and quizzes that give away your first school, first pet or mother’s maiden name.',
      },
      {
        title: 'Check your Google and Microsoft profiles',
        text: 'These accounts hold personal details too. The links may ask you to sign in.',
        menuPaths: [
          { items: ['Google account', 'Personal info'] },
          { items: ['Microsoft account', 'Privacy'] },
        ],
        links: [
          {
            kind: 'web',
            label: 'Google Privacy Checkup',
            url: 'https://myaccount.google.com/intro/privacycheckup',
          },
          { kind: 'web', label: 'Microsoft privacy', url: 'https://account.microsoft.com/privacy' },
        ],
      },
    ],
    sourceIds: ['zebraCrossing', 'privacySettings'],
  },
  unknownContacts: {
    area: 'social',
    title: 'Remove followers you don’t know',
    benefit: 'Private should mean private',
    introduction: 'Everyone you’ve accepted can see what you share with friends.',
    durationMinutes: 10,
    steps: [
      {
        title: 'Go through your friends and followers',
        text: 'Open the list from your profile, and remove anyone you can’t place.',
      },
      {
        title: 'Be wary of a second request',
        text: 'A request from someone who’s already your friend may be a copy of their account. Ring them before you accept.',
      },
      {
        title: 'Report anyone who asks for money or codes',
        text: 'Use Report and Block on their profile, even if the account looks like a friend’s.',
      },
    ],
    sourceIds: ['beatTheScam'],
  },
} satisfies Record<string, Guide>;
