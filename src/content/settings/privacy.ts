import type { operations } from '../../api/schema.gen';

export interface PrivacyRow {
  data: string;
  when: string;
  recipients: string[];
  /** The API operations that send this data. A test fails if the app's API has an unlisted one. */
  operationIds: (keyof operations)[];
}

export interface PrivacySection {
  title: string;
  rows: PrivacyRow[];
}

const HEARTHWATCH = 'Hearthwatch';
const MAIL_PROVIDER = 'Our email provider';

/** Every kind of data that can leave the phone, and who receives it. */
export const PRIVACY_SECTIONS: PrivacySection[] = [
  {
    title: 'Your account',
    rows: [
      {
        data: 'Your sign-in address and codes',
        when: 'When you sign in or change your address. We also email it when there’s an alert, or Watch stops or is about to.',
        recipients: [HEARTHWATCH, MAIL_PROVIDER],
        operationIds: [
          'requestSignInCode',
          'verifySignInCode',
          'requestEmailChangeCode',
          'verifyEmailChangeCode',
        ],
      },
      {
        data: 'That you’re signed in, and when you last opened the app',
        when: 'Each time you open the app or use your account. Watch runs for 45 days from the last time.',
        recipients: [HEARTHWATCH],
        operationIds: [
          'recordAppOpen',
          'getOverview',
          'signOut',
          'signOutOtherSessions',
          'exportAccount',
          'deleteAccount',
        ],
      },
      {
        data: 'Your internet address and type of phone',
        when: 'With every request, as with any website. We use the address only to limit misuse.',
        recipients: [HEARTHWATCH],
        operationIds: [],
      },
      {
        data: 'Which part of the UK you live in',
        when: 'When you set it in Settings while signed in, so that a new phone knows it.',
        recipients: [HEARTHWATCH],
        operationIds: ['updateAccount'],
      },
    ],
  },
  {
    title: 'Breach checks and Watch',
    rows: [
      {
        data: 'A profile’s name, whether they’re an adult, and their consent',
        when: 'When the profile first gets an email address or a place on a plan, and when you turn Watch on or off.',
        recipients: [HEARTHWATCH],
        operationIds: ['saveProfile', 'deleteProfile', 'setWatchConsent', 'dismissWatchLossNotice'],
      },
      {
        data: 'Email addresses you add',
        when: 'When you add or check one, and every day while Watch is on. Have I Been Pwned gets the address alone.',
        recipients: [HEARTHWATCH, 'Have I Been Pwned'],
        operationIds: ['addEmail', 'deleteEmail', 'checkEmail'],
      },
      {
        data: 'Your sign-in address, with one you want watched',
        when: 'When we email an address’s owner to ask if they agree to Watch. We tell them who asked.',
        recipients: [HEARTHWATCH, MAIL_PROVIDER, 'The address’s owner'],
        operationIds: ['sendEmailVerification'],
      },
      {
        data: 'Which alerts you’ve seen, handled or deleted',
        when: 'When you open, mark or delete an alert.',
        recipients: [HEARTHWATCH],
        operationIds: ['setAlertState', 'deleteAlert'],
      },
      {
        data: 'Your phone’s notification address',
        when: 'While notifications and Watch are on. Every alert has the same words, and names no address or breach.',
        recipients: [HEARTHWATCH, 'Apple (APNs) or Google (Firebase)'],
        operationIds: ['setPushToken', 'deletePushToken'],
      },
    ],
  },
  {
    title: 'Firm and website checks',
    rows: [
      {
        data: 'A firm’s name or number',
        when: 'When you search for a firm or check one. The registers aren’t told who asked.',
        recipients: [HEARTHWATCH, 'Financial Conduct Authority', 'Companies House'],
        operationIds: ['searchFirms', 'checkFirm', 'listFirmWarnings'],
      },
      {
        data: 'The phone number or email address a firm gave you',
        when: 'When you enter it, so that we can compare it with the register’s.',
        recipients: [HEARTHWATCH],
        operationIds: ['checkFirm'],
      },
      {
        data: 'A website’s address',
        when: 'When you enter one, or a firm’s email address, to check it. From a message, only the site’s name is sent. We pass on the name or page to look it up, and never visit the site.',
        recipients: [HEARTHWATCH, 'Financial Conduct Authority', 'Its domain registry'],
        operationIds: ['checkDomain', 'checkFirm'],
      },
    ],
  },
  {
    title: 'Plan and household',
    rows: [
      {
        data: 'Your purchase receipt and account number',
        when: 'When you buy or restore a plan, and daily to see if it has renewed. The app also asks the store for prices and unfinished purchases. We never see your card.',
        recipients: [HEARTHWATCH, 'App Store or Google Play'],
        operationIds: ['verifyPurchase'],
      },
      {
        data: 'Your name, your place on a plan and whether you’re under 18',
        when: 'When you join, leave or manage a household. Nobody in it sees your addresses or alerts. Anyone with an invite can see the organiser’s name.',
        recipients: [HEARTHWATCH, 'Your household'],
        operationIds: [
          'assignSeat',
          'releaseSeat',
          'getHousehold',
          'removeMember',
          'leaveHousehold',
        ],
      },
      {
        data: 'The first part of an invite code, and locked keys',
        when: 'When you make or use an invite. The rest of the code opens the keys, and we never get it.',
        recipients: [HEARTHWATCH],
        operationIds: [
          'createInvite',
          'revokeInvite',
          'lookUpInvite',
          'acceptInvite',
          'saveHouseholdKeys',
        ],
      },
      {
        data: 'Your overall score and its date',
        when: 'Only while you share it. We pass it on locked: we can see when it changes, but can’t read it.',
        recipients: ['Adults in your household'],
        operationIds: ['setScoreSharing', 'saveSharedScore'],
      },
    ],
  },
  {
    title: 'Things you send yourself',
    rows: [
      {
        data: 'Letters, PDFs, invites, backups, exports and copied text',
        when: 'Only when you share or copy them. A backup is locked with your recovery key.',
        recipients: ['Whoever you choose'],
        operationIds: [],
      },
      {
        data: 'Calls, reports and visits to websites',
        when: 'When you tap a phone number, an address or a link in our guidance.',
        recipients: ['Whoever you contact'],
        operationIds: [],
      },
    ],
  },
];

export const PHONE_ONLY_DATA = [
  'The text of messages you check',
  'Your cases, call logs and letters',
  'Your check-up answers and action plan',
  'Your vault and generated passwords',
  'Your Digital Estate list',
];
