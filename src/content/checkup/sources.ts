import type { CalendarDate } from '../../format/calendarDate';

export interface Source {
  title: string;
  url: string;
  checkedOn: CalendarDate;
}

/** The publications behind the guides, the identity exposure kit and the OS version minimums. */
export const SOURCES = {
  ncscTips: {
    title: 'Cyber Resilience Centre, on the NCSC’s six tips',
    url: 'https://cyberresiliencecentre.com/post/ncsc-cybersecurity-6tips',
    checkedOn: '2027-01-11',
  },
  ncscPasskeys: {
    title: 'Cybernoz, on the NCSC’s passkey advice',
    url: 'https://cybernoz.com/users-advised-to-drop-passwords-and-make-room-for-passkeys/',
    checkedOn: '2027-01-11',
  },
  stopThinkFraud: {
    title: 'Stop! Think Fraud',
    url: 'https://stopthinkfraud.campaign.gov.uk/recovery-from-fraud/recovering-losses/what-to-do-if-youve-shared-personal-information',
    checkedOn: '2027-01-11',
  },
  stopScamsUk: {
    title: 'Community Action Norfolk, on 159',
    url: 'https://communityactionnorfolk.org.uk/sites/content/stop-scams-uk-call-159',
    checkedOn: '2027-01-11',
  },
  mobileUk: {
    title: 'Mobile UK',
    url: 'https://mobileuk.org/protect-against-fraud',
    checkedOn: '2027-01-11',
  },
  beatTheScam: {
    title: 'Beat the Scam',
    url: 'https://github.com/siderightapps-hub/beatthescam-site',
    checkedOn: '2027-01-11',
  },
  zebraCrossing: {
    title: 'Zebra Crossing safety checklist',
    url: 'https://github.com/narwhalacademy/zebra-crossing',
    checkedOn: '2027-01-11',
  },
  privacySettings: {
    title: 'Privacy Settings guides',
    url: 'https://github.com/StellarSand/privacy-settings',
    checkedOn: '2027-01-11',
  },
  applePasswords: {
    title: 'GuidanTech, on Apple’s Passwords app',
    url: 'https://guidantech.com/change-passwords-to-make-your-iphone-and-mac-more-secure',
    checkedOn: '2027-01-11',
  },
  googlePasswords: {
    title: 'NeverOpen, on Google’s Password Checkup',
    url: 'https://neveropen.tech/2024/07/20/how-to-use-google-s-password-checkup',
    checkedOn: '2027-01-11',
  },
  microsoftTwoStep: {
    title: 'McQuaid help desk, on Microsoft’s two-step verification',
    url: 'https://help.mcquaid.org/help/enable-2fa-in-microsoft-365',
    checkedOn: '2027-01-11',
  },
  twoFactorDirectory: {
    title: '2FA Directory',
    url: 'https://github.com/2factorauth/twofactorauth',
    checkedOn: '2027-01-11',
  },
  androidTheftProtection: {
    title: 'GearBriefly, on Android theft protection',
    url: 'https://gearbriefly.pages.dev/2026/05/19/android-theft-protection-identity-check-checklist/',
    checkedOn: '2027-01-11',
  },
  endOfLife: {
    title: 'endoflife.date',
    url: 'https://github.com/endoflife-date/endoflife.date',
    checkedOn: '2027-01-11',
  },
  textToSwitch: {
    title: 'Synergy Mobile, on switching by text',
    url: 'https://synergy-mobile.co.uk/2019/07/01/mobile-customers-can-switch-by-text-from-today/',
    checkedOn: '2027-01-11',
  },
  voicemail: {
    title: 'Sytech, on voicemail security',
    url: 'https://sytech-consultants.com/useful-articles/prevention-of-phone-hacking/',
    checkedOn: '2027-01-11',
  },
  ofcomTps: {
    title: 'Ofcom',
    url: 'https://ofcom.org.uk/about-ofcom/latest/media/media-releases/2016/tps-text-to-register-service',
    checkedOn: '2027-01-11',
  },
  tiktokSupport: {
    title: 'TikTok Support',
    url: 'https://support.tiktok.com/en/account-and-privacy/account-privacy-settings/making-your-account-public-or-private',
    checkedOn: '2027-01-11',
  },
  tiktokTwoStep: {
    title: 'Locket Security, on TikTok’s two-step login',
    url: 'https://locketsecurity.com/toolkit/set-up-2fa-tiktok',
    checkedOn: '2027-01-11',
  },
  moneyHelper: {
    title: 'MoneyHelper',
    url: 'https://github.com/moneyadviceservice/maps-apps',
    checkedOn: '2027-01-11',
  },
  cifasGuide: {
    title: 'Pocketwise, on Cifas Protective Registration',
    url: 'https://pocketwise.pages.dev/credit-debt/cifas-protective-registration-guide/',
    checkedOn: '2027-01-11',
  },
  lostPassport: {
    title: 'Passport Renewal Cost, on cancelling a passport',
    url: 'https://passportrenewalcost.com/cancel-passport',
    checkedOn: '2027-01-11',
  },
} satisfies Record<string, Source>;

export type SourceId = keyof typeof SOURCES;
