import { findAddresses } from '../../src/features/messageCheck/links/findAddresses';
import { normalizeText } from '../../src/features/messageCheck/text/normalizeText';
import type { LabelledRow } from './readRows';

const CONVERSATIONAL_GROUPS = [
  'advance-fee',
  'conversational',
  'family',
  'investment',
  'job',
  'marketplace',
  'payment',
  'recovery',
  'romance',
  'safe-account',
  'tech-support',
  'threat',
  'wrong-number',
];

export function isBusinessText({ label, kind, group }: LabelledRow): boolean {
  return label === 'legitimate' && kind === 'sms' && group !== 'personal';
}

export function isConversationalScam({ text, label, kind, group }: LabelledRow): boolean {
  return (
    label === 'scam' &&
    kind === 'sms' &&
    CONVERSATIONAL_GROUPS.includes(group) &&
    findAddresses(normalizeText(text).text).every((address) => address.kind !== 'link')
  );
}
