import type { Region } from './regions';
import type { SourceId } from './sources';

export interface Contact {
  name: string;
  detail: string;
  channel: 'phone' | 'website';
  /** A phone number as it is printed, or a URL. */
  address: string;
  /** Absent when the contact serves the whole UK. */
  regions?: readonly Region[];
  sourceId: SourceId;
}

const ENGLAND_AND_WALES = ['england', 'wales'] as const;
const OUTSIDE_SCOTLAND = ['england', 'wales', 'northernIreland'] as const;

function definePhone(
  name: string,
  address: string,
  detail: string,
  sourceId: SourceId,
  regions?: readonly Region[],
): Contact {
  return { name, address, detail, channel: 'phone', sourceId, regions };
}

function defineWebsite(
  name: string,
  address: string,
  sourceId: SourceId,
  regions?: readonly Region[],
): Contact {
  const detail = address.replace(/^https:\/\/(www\.)?|\/.*$/g, '');
  return { name, address, detail, channel: 'website', sourceId, regions };
}

export const CONTACTS = {
  bank: definePhone('Your bank', '159', 'Normal call rates apply', 'shortCode'),
  emergency: definePhone('Emergency', '999', 'If you’re threatened or in danger', 'firstSteps'),
  police: definePhone('Police', '101', 'Not an emergency', 'firstSteps'),
  reportFraudPhone: definePhone(
    'Report Fraud',
    '0300 123 2040',
    'Monday to Friday, 8am to 8pm',
    'reportFraudHours',
    OUTSIDE_SCOTLAND,
  ),
  reportFraudWebsite: defineWebsite(
    'Report it online',
    'https://www.reportfraud.police.uk',
    'reportFraud',
    OUTSIDE_SCOTLAND,
  ),
  policeScotland: definePhone('Police Scotland', '101', 'For people in Scotland', 'reportFraud', [
    'scotland',
  ]),
  scamWebsite: defineWebsite(
    'Report a scam website',
    'https://www.ncsc.gov.uk/section/about-this-website/report-scam-website',
    'consumerGuides',
  ),
  regulator: definePhone(
    'Financial Conduct Authority',
    '0800 111 6768',
    'Investment, loan and pension scams',
    'consumerGuides',
  ),
  experian: defineWebsite(
    'Experian credit report',
    'https://www.experian.co.uk/consumer/statutory-report.html',
    'creditReports',
  ),
  equifax: defineWebsite(
    'Equifax credit report',
    'https://www.equifax.co.uk/products/credit/statutory-report',
    'creditReports',
  ),
  transUnion: defineWebsite(
    'TransUnion credit report',
    'https://www.transunion.co.uk/consumer/get-your-credit-report',
    'creditReports',
  ),
  lostPassport: defineWebsite(
    'Cancel a stolen passport',
    'https://www.gov.uk/report-a-lost-or-stolen-passport',
    'lostPassport',
  ),
  victimSupport: definePhone(
    'Victim Support',
    '0808 168 9111',
    'England and Wales. Free, day and night',
    'consumerGuides',
    ENGLAND_AND_WALES,
  ),
  victimSupportScotland: definePhone(
    'Victim Support Scotland',
    '0800 160 1985',
    'Support after a crime',
    'victimSupportScotland',
    ['scotland'],
  ),
  victimSupportNorthernIreland: defineWebsite(
    'Victim Support NI',
    'https://victimsupportni.com',
    'victimSupportNorthernIreland',
    ['northernIreland'],
  ),
  samaritans: definePhone('Samaritans', '116 123', 'Free, day and night', 'samaritans'),
  citizensAdvice: definePhone(
    'Citizens Advice',
    '0808 223 1133',
    'Consumer advice in England and Wales',
    'consumerGuides',
    ENGLAND_AND_WALES,
  ),
  citizensAdviceWelsh: definePhone(
    'Citizens Advice in Welsh',
    '0808 223 1144',
    'Consumer advice',
    'consumerGuides',
    ['wales'],
  ),
  adviceDirectScotland: definePhone(
    'Advice Direct Scotland',
    '0808 164 6000',
    'Consumer advice',
    'consumerGuides',
    ['scotland'],
  ),
  consumerline: definePhone(
    'Consumerline',
    '0300 123 6262',
    'Consumer advice in Northern Ireland',
    'consumerGuides',
    ['northernIreland'],
  ),
  ombudsmanPhone: definePhone(
    'Financial Ombudsman',
    '0800 023 4567',
    'A free service',
    'ombudsmanContact',
  ),
  ombudsmanWebsite: defineWebsite(
    'Complain online',
    'https://www.financial-ombudsman.org.uk',
    'ombudsmanContact',
  ),
} satisfies Record<string, Contact>;

export type ContactId = keyof typeof CONTACTS;

export const SUPPORT_CONTACT_IDS: readonly ContactId[] = [
  'victimSupport',
  'victimSupportScotland',
  'victimSupportNorthernIreland',
  'samaritans',
  'citizensAdvice',
  'citizensAdviceWelsh',
  'adviceDirectScotland',
  'consumerline',
];

/** Source: `ombudsmanContact`. */
export const OMBUDSMAN_ADDRESS = 'Financial Ombudsman Service\nExchange Tower\nLondon\nE14 9SR';
export const OMBUDSMAN_EMAIL = 'complaint.info@financial-ombudsman.org.uk';
export const OMBUDSMAN_CONTACT_IDS: readonly ContactId[] = ['ombudsmanPhone', 'ombudsmanWebsite'];
