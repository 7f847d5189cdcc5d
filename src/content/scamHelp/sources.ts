import type { CalendarDate } from '../../format/calendarDate';

export interface Source {
  url: string;
  /** The day on which the facts that cite this source were last compared with it. */
  checkedOn: CalendarDate;
}

const LAST_FULL_REVIEW = '2027-01-11';

function defineSource(url: string, checkedOn: CalendarDate = LAST_FULL_REVIEW): Source {
  return { url: `https://${url}`, checkedOn };
}

export const SOURCES = {
  firstSteps: defineSource('citizensadvicesurreyheath.org.uk/have-you-been-scammed'),
  shortCode: defineSource('communityactionnorfolk.org.uk/sites/content/stop-scams-uk-call-159'),
  transferRecall: defineSource('handbook.myclaimbuddy.co.uk/app-fraud'),
  sharedDetails: defineSource(
    'stopthinkfraud.campaign.gov.uk/recovery-from-fraud/recovering-losses/what-to-do-if-youve-shared-personal-information',
  ),
  consumerGuides: defineSource('github.com/siderightapps-hub/beatthescam-site'),
  recoveryScams: defineSource('fca.org.uk/scamsmart/recovery-room-scams'),
  victimSupportScotland: defineSource(
    'healthwell.eani.org.uk/healthtopic/cyber-security/recovery-fraud',
  ),
  victimSupportNorthernIreland: defineSource('victimsupportni.com/types-of-crime/ecrime'),
  samaritans: defineSource('civilsociety.co.uk/news/samaritans-helpline-now-free-to-call.html'),
  reportFraud: defineSource(
    'wired-gov.net/wg/news.nsf/articles/report+fraud+service+goes+live+04122025143000',
  ),
  reportFraudHours: defineSource('metengage.co.uk/Alerts/A/367666/'),
  scamTexts: defineSource('mobileuk.org/protect-against-fraud'),
  creditReports: defineSource('github.com/moneyadviceservice/maps-apps'),
  lostPassport: defineSource('passportrenewalcost.com/cancel-passport'),
  appRules: defineSource(
    'staging.hoganlovells.com/en/publications/uk-app-fraud-what-in-scope-psps-need-to-know-about-the-new-mandatory-reimbursement-regime',
  ),
  appExceptions: defineSource(
    'financialinstitutionsnews.com/2023/12/19/psr-publishes-final-app-fraud-reimbursement-details/',
  ),
  appExclusions: defineSource('theloughborough.co.uk/?p=19638'),
  crmCode: defineSource(
    'psr.org.uk/our-work/app-scams/the-contingent-reimbursement-model-crm-code',
  ),
  unauthorisedPayments: defineSource('fca.org.uk/consumers/unauthorised-payments-account'),
  paymentRegulations: defineSource('legislation.gov.uk/uksi/2017/752/regulation/76'),
  section75: defineSource(
    'financial-ombudsman.org.uk/data-insight/our-insight/common-myths-about-section-75',
  ),
  cardClaims: defineSource('capitalone.co.uk/support/section-75'),
  directDebit: defineSource('lloydsbank.com/business/help-and-support/direct-debit-guarantee.html'),
  fraudComplaints: defineSource(
    'financial-ombudsman.org.uk/businesses/complaints-deal/fraud-scams',
  ),
  complaintLimits: defineSource('handbook.fca.org.uk/handbook/DISP/2/8.html'),
  ombudsmanContact: defineSource('mayfaironline.co.uk/complaints-procedure'),
  bankHolidays: defineSource('github.com/alphagov/frontend/blob/main/lib/data/bank-holidays.json'),
} satisfies Record<string, Source>;

export type SourceId = keyof typeof SOURCES;

/** One or more sources: the type makes a fact without a source a compile error. */
export type SourceIds = readonly [SourceId, ...SourceId[]];

/** The oldest check of any source, which is the date that the app shows beside its guidance. */
export const GUIDANCE_CHECKED_ON = Object.values(SOURCES)
  .map((source) => source.checkedOn)
  .reduce((oldest, checkedOn) => (checkedOn < oldest ? checkedOn : oldest));
