import type { GuideLink } from './guides/types';
import type { SourceId } from './sources';

export const KIT_STEP_IDS = ['experian', 'equifax', 'transUnion', 'readReports', 'cifas'] as const;

export type KitStepId = (typeof KIT_STEP_IDS)[number];

export interface KitEntry {
  title: string;
  text: string;
  link?: GuideLink;
  price?: string;
  disclosure?: string;
}

export const KIT_STEPS: Record<KitStepId, KitEntry> = {
  experian: {
    title: 'Get your Experian report',
    text: 'Ask for the statutory report. You don’t need a subscription or a free trial.',
    price: 'Free',
    link: {
      kind: 'web',
      label: 'Open Experian',
      url: 'https://www.experian.co.uk/consumer/statutory-report.html',
    },
  },
  equifax: {
    title: 'Get your Equifax report',
    text: 'Lenders don’t all use the same agency, so each report can show something different.',
    price: 'Free',
    link: {
      kind: 'web',
      label: 'Open Equifax',
      url: 'https://www.equifax.co.uk/products/credit/statutory-report',
    },
  },
  transUnion: {
    title: 'Get your TransUnion report',
    text: 'This is the last of the three main agencies. A smaller one, Crediva, also gives a free report.',
    price: 'Free',
    link: {
      kind: 'web',
      label: 'Open TransUnion',
      url: 'https://www.transunion.co.uk/consumer/get-your-credit-report',
    },
  },
  readReports: {
    title: 'Look for anything that isn’t yours',
    text: 'Check the accounts, credit searches and addresses. If you don’t recognise one, tell that lender and the agency.',
  },
  cifas: {
    title: 'Consider Cifas Protective Registration',
    text: 'It prompts extra checks when someone applies in your name, so your own applications may take longer. It isn’t a credit freeze.',
    price: 'Paid third party · £30 for 2 years',
    disclosure: 'Cifas is a paid third-party service. Hearthwatch takes no commission.',
    link: {
      kind: 'web',
      label: 'Open Cifas',
      url: 'https://www.cifas.org.uk/pr',
    },
  },
};

/** Advice that applies only to some people, and so has no tick. */
export const KIT_SITUATIONS: KitEntry[] = [
  {
    title: 'Your passport is lost or stolen',
    text: 'Cancelling it is free and permanent, so you can’t use it again if it turns up.',
    link: {
      kind: 'web',
      label: 'Cancel a passport',
      url: 'https://www.gov.uk/report-a-lost-or-stolen-passport',
    },
  },
  {
    title: 'Your driving licence is missing',
    text: 'Check how to replace it on GOV.UK, or on nidirect in Northern Ireland.',
  },
  {
    title: 'Your post has stopped arriving',
    text: 'Tell Royal Mail, and ask whether they can check for a redirection that you didn’t set up.',
    link: { kind: 'phone', label: 'Call 03457 740 740', phoneNumber: '03457740740' },
  },
];

export const KIT_SOURCE_IDS: SourceId[] = [
  'moneyHelper',
  'cifasGuide',
  'lostPassport',
  'beatTheScam',
];
