import * as z from 'zod/mini';
import type { Clock } from '../../platform/services';
import { formatAmountDigits } from './amount';
import { getFirstPaymentDate, hasLoss } from './caseFacts';
import {
  allowEmpty,
  amountSchema,
  createPastDateSchema,
  lineSchema,
  longTextSchema,
} from './fieldSchemas';
import type { ScamCase } from './records';

/** Every key is optional, because each section's form holds only its own fields. */
export function createDetailsFormSchema(clock: Clock, scamCase: ScamCase) {
  const pastDate = allowEmpty(createPastDateSchema(clock, getFirstPaymentDate(scamCase)));
  return z.partial(
    z.object({
      notes: longTextSchema,
      vulnerabilityNotes: longTextSchema,
      payee: lineSchema,
      payeeAccount: lineSchema,
      discoveredOn: pastDate,
      itemPricePence: allowEmpty(amountSchema),
      promisedDeliveryOn: allowEmpty(z.string()),
      deliveredOn: pastDate,
      disputedOn: pastDate,
      reportedOn: pastDate,
      complainedOn: pastDate,
      referredOn: pastDate,
      bankReference: lineSchema,
      policeReference: lineSchema,
      writerName: lineSchema,
      writerAddress: longTextSchema,
      writerContact: lineSchema,
      accountDetails: lineSchema,
    }),
  );
}

export type DetailValues = z.input<ReturnType<typeof createDetailsFormSchema>>;
export type DetailField = keyof DetailValues;

const WRITER_FIELDS = ['writerName', 'writerAddress', 'writerContact', 'accountDetails'] as const;
const EVENT_FIELDS = ['notes', 'vulnerabilityNotes', 'payee', 'payeeAccount'] as const;
const PURCHASE_FIELDS = ['itemPricePence', 'promisedDeliveryOn'] as const;
const REFERENCE_FIELDS = ['bankReference', 'policeReference'] as const;

const SECTION_FIELDS = {
  events: [...EVENT_FIELDS, 'discoveredOn'],
  purchase: [...PURCHASE_FIELDS, 'deliveredOn'],
  report: ['disputedOn', 'reportedOn', 'bankReference'],
  progress: ['disputedOn', 'reportedOn', ...REFERENCE_FIELDS, 'complainedOn', 'referredOn'],
  writer: WRITER_FIELDS,
  bankLetter: [...WRITER_FIELDS, ...EVENT_FIELDS, ...PURCHASE_FIELDS, ...REFERENCE_FIELDS],
  ombudsmanLetter: ['complainedOn', ...WRITER_FIELDS, ...EVENT_FIELDS, ...REFERENCE_FIELDS],
} satisfies Record<string, readonly DetailField[]>;

export type DetailSection = keyof typeof SECTION_FIELDS;

const NO_LOSS_FIELDS: readonly DetailField[] = [
  'notes',
  ...REFERENCE_FIELDS,
  'writerName',
  'writerAddress',
  'writerContact',
];

function isFieldRelevant(field: DetailField, scamCase: ScamCase): boolean {
  if (!hasLoss(scamCase)) {
    return NO_LOSS_FIELDS.includes(field);
  }
  const isPurchase = scamCase.authorisedBy !== 'someoneElse';
  switch (field) {
    case 'vulnerabilityNotes':
      return scamCase.vulnerability === 'yes';
    case 'payeeAccount':
      return scamCase.method === 'transfer' || scamCase.payeeAccount !== '';
    case 'itemPricePence':
      return isPurchase && scamCase.method === 'card' && scamCase.cardType === 'credit';
    case 'promisedDeliveryOn':
      return isPurchase && scamCase.method === 'card';
    case 'deliveredOn':
    case 'disputedOn':
      return isPurchase && scamCase.method === 'paypal';
    default:
      return true;
  }
}

export function listDetailFields(section: DetailSection, scamCase: ScamCase): DetailField[] {
  return SECTION_FIELDS[section].filter((field) => isFieldRelevant(field, scamCase));
}

export function getDetailValues(fields: readonly DetailField[], scamCase: ScamCase): DetailValues {
  return Object.fromEntries(
    fields.map((field) => {
      const value = scamCase[field];
      return [field, typeof value === 'number' ? formatAmountDigits(value) : (value ?? '')];
    }),
  );
}
