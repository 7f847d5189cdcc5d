export const SERVICE_KINDS = [
  'email',
  'money',
  'bills',
  'social',
  'photos',
  'subscriptions',
  'devices',
  'other',
] as const;
export type ServiceKind = (typeof SERVICE_KINDS)[number];

export const SERVICE_KIND_NAMES: Record<ServiceKind, string> = {
  email: 'Email',
  money: 'Banks, pensions and insurance',
  bills: 'Household bills',
  social: 'Social media',
  photos: 'Photos and files',
  subscriptions: 'Shopping and subscriptions',
  devices: 'Phones and computers',
  other: 'Something else',
};

export const WISHES = ['undecided', 'notify', 'close', 'saveThenClose', 'memorialise'] as const;
export type Wish = (typeof WISHES)[number];

export const WISH_NAMES: Record<Wish, string> = {
  undecided: 'Leave it to my contact',
  notify: 'Tell the company',
  close: 'Close the account',
  saveThenClose: 'Save what matters, then close it',
  memorialise: 'Keep it as a memorial',
};

export const NOT_A_WILL = {
  title: 'This is not a will',
  message:
    'It helps people find accounts. It doesn’t decide who inherits anything, or give anyone the right to sign in.',
};

export const ESTATE_DOCUMENT_TEXT = {
  title: 'Digital Estate list',
  guidance:
    'The list holds no passwords. When the time comes, contact each company and ask for its bereavement team. It may ask for a death certificate, or proof that you can act for me. Keep this document somewhere private.',
  username: 'Username or reference',
  wish: 'My wish',
  notes: 'Notes',
};

export interface LegacyGuide {
  id: 'apple' | 'google' | 'facebook';
  provider: string;
  featureName: string;
  steps: readonly string[];
  /** What the feature does not do. */
  limit: string;
  url?: string;
  source: string;
  checkedOn: string;
}

export const LEGACY_GUIDES: readonly LegacyGuide[] = [
  {
    id: 'apple',
    provider: 'Apple',
    featureName: 'Legacy Contact',
    steps: [
      'On your iPhone, open Settings and tap your name.',
      'Tap Sign-In & Security, then Legacy Contact, and choose someone.',
      'Give them the access key, or print it and keep it with your papers.',
    ],
    limit:
      'Your contact will need the access key and a death certificate. They won’t get your saved passwords or passkeys.',
    url: 'https://support.apple.com/en-gb/HT212360',
    source: 'https://support.apple.com/et-ee/HT212360',
    checkedOn: '2027-01-11',
  },
  {
    id: 'google',
    provider: 'Google',
    featureName: 'Inactive Account Manager',
    steps: [
      'Open your Google Account and search for Inactive Account Manager.',
      'Choose how long Google waits, from 3 to 18 months without use.',
      'Choose who is told, and which of your data they can download.',
    ],
    limit: 'It starts only after the account has gone unused. Reporting a death doesn’t start it.',
    url: 'https://myaccount.google.com/',
    source: 'https://digitaldeathdirectory.cs.umanitoba.ca/platforms/google',
    checkedOn: '2027-01-11',
  },
  {
    id: 'facebook',
    provider: 'Facebook',
    featureName: 'Legacy contact',
    steps: [
      'Open Facebook’s settings and search for memorialisation.',
      'Choose a friend as your legacy contact, and let them know.',
    ],
    limit: 'Your contact can look after your memorial profile, but can’t sign in as you.',
    source:
      'https://web.frazerconsultants.com/how-to-add-a-legacy-contact-for-memorializing-your-facebook-account/',
    checkedOn: '2027-01-11',
  },
];
