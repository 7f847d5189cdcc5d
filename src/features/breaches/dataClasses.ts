/**
 * The kinds of exposed data that call for their own advice, worst first. A data class belongs to
 * the first category whose pattern matches, so a class that the provider adds later is still placed.
 */
const CATEGORY_PATTERNS = [
  ['password', /^(historical )?passwords$|^pins$/i],
  ['cryptoKey', /mnemonic|encrypted keys|private keys/i],
  ['paymentCard', /^(?!partial).*(credit card|bank card|debit card)/i],
  ['bankAccount', /bank account/i],
  ['identityDocument', /government issued|passport|social security|driver|taxation|biometric/i],
  ['authToken', /auth tokens|session cookies/i],
  ['accountRecovery', /security questions|password (hints|strengths)|maiden|recovery email/i],
  [
    'privateLife',
    /health|\bhiv\b|disabilit|sexual|drug|religio|ethnic|\braces|castes|political|messages|chat logs|ai prompts|browsing hist|audio rec|^photos/i,
  ],
  [
    'financial',
    /credit|payment|financial|balances|loan|income|earnings|net worth|cryptocurrency|utility bills/i,
  ],
  ['phoneNumber', /phone numbers|imei|imsi/i],
  ['personalDetails', /physical addresses|of birth|latitude/i],
  ['socialProfile', /social media|social connections|instant messenger|address book/i],
  [
    'customerHistory',
    /purchas|support tickets|customer|booking|shipment|delivery|appointments|warranty|travel plans|flights|loyalty/i,
  ],
] as const;

export type DataCategory = (typeof CATEGORY_PATTERNS)[number][0] | 'other';

export type Severity = 'high' | 'medium' | 'low';

const CATEGORY_SEVERITIES: Record<DataCategory, Severity> = {
  password: 'high',
  cryptoKey: 'high',
  paymentCard: 'high',
  bankAccount: 'high',
  identityDocument: 'high',
  authToken: 'high',
  accountRecovery: 'medium',
  privateLife: 'medium',
  financial: 'medium',
  phoneNumber: 'medium',
  personalDetails: 'medium',
  socialProfile: 'low',
  customerHistory: 'low',
  other: 'low',
};

function getCategoryIndex(dataClass: string): number {
  const index = CATEGORY_PATTERNS.findIndex(([, pattern]) => pattern.test(dataClass));
  return index === -1 ? CATEGORY_PATTERNS.length : index;
}

export function getDataCategory(dataClass: string): DataCategory {
  return CATEGORY_PATTERNS[getCategoryIndex(dataClass)]?.[0] ?? 'other';
}

export function getSeverity(dataClass: string): Severity {
  return CATEGORY_SEVERITIES[getDataCategory(dataClass)];
}

/** Returns a copy of `dataClasses`, worst first. */
export function sortDataClasses(dataClasses: readonly string[]): string[] {
  return [...dataClasses].sort((a, b) => getCategoryIndex(a) - getCategoryIndex(b));
}
