import { REASONS, type ReasonContent, type ReasonId } from '../../content/messageCheck/reasons';
import { SCAM_KINDS, type ScamKind } from '../../content/messageCheck/scamKinds';
import { getDomains } from './links/findBrand';
import type { Signal } from './signals/findSignals';
import type { Span } from './text/normalizeText';
import type { Verdict } from './verdict';

export const REASON_TONES = ['danger', 'warning', 'success', 'neutral'] as const;

export interface Reason {
  tone: (typeof REASON_TONES)[number];
  topic: ReasonContent['topic'];
  title: string;
  detail: string;
}

const MAX_REASON_COUNT = 6;
const REASON_IDS = Object.keys(REASONS) as ReasonId[];
const IMITATION_IDS: ReasonId[] = ['lookalikeLink', 'brandMismatch'];

/** A reason is left out when one that says the same more precisely is present. */
const SUPERSEDED_BY: Partial<Record<ReasonId, ReasonId[]>> = {
  brandMismatch: ['lookalikeLink'],
  suspiciousLink: ['lookalikeLink', 'disguisedLink', 'ipAddressLink', 'brandMismatch'],
  unknownLink: ['suspiciousLink', 'brandMismatch'],
  moneyRequest: ['smallFee', 'advanceFee', 'safeAccount', 'giftCards', 'changedBankDetails'],
  advanceFee: ['smallFee'],
  newNumber: ['familyImpersonation'],
  unverifiedNumber: ['premiumNumber', 'familyImpersonation', 'callbackRequest'],
  favourRequest: ['moneyRequest', 'giftCards', 'familyImpersonation'],
  refundOffer: ['recoveryOffer', 'prizeOffer'],
};

function getContent(id: ReasonId): ReasonContent {
  return REASONS[id];
}

function supportsVerdict({ id }: Signal, verdict: Verdict): boolean {
  if (id === 'officialLink') {
    return verdict !== 'risk';
  }
  if (id === 'unclearWording' || id === 'unreadable') {
    return verdict === 'unknown';
  }
  return (getContent(id).weight === 'reassuring') === (verdict === 'ok');
}

/** Returns the signals that explain `verdict`, one for each reason, in the order to show them. */
export function selectSignals(signals: Signal[], verdict: Verdict): Signal[] {
  const presentIds = new Set(signals.map(({ id }) => id));
  const selected = REASON_IDS.filter((id) => presentIds.has(id))
    .filter((id) => !SUPERSEDED_BY[id]?.some((otherId) => presentIds.has(otherId)))
    .map((id) => {
      const matches = signals.filter((signal) => signal.id === id);
      return { id, brand: matches[0]?.brand, spans: matches.flatMap(({ spans }) => spans) };
    })
    .filter((signal) => supportsVerdict(signal, verdict));

  // The model's opinion of the wording is the least specific reason.
  const specific = selected.filter(({ id }) => id !== 'scamWording' && id !== 'unclearWording');
  return (specific.length >= 3 ? specific : selected).slice(0, MAX_REASON_COUNT);
}

function getTone({ weight }: ReasonContent, verdict: Verdict): Reason['tone'] {
  if (weight === 'reassuring') {
    return 'success';
  }
  if (verdict === 'risk') {
    return weight === 'weak' ? 'warning' : 'danger';
  }
  return weight === 'weak' ? 'neutral' : 'warning';
}

export function describeSignal({ id, brand }: Signal, verdict: Verdict): Reason {
  const content = getContent(id);
  const insertBrand = (text: string) => text.replace('{brand}', brand?.name ?? '');
  const realDomain = brand && IMITATION_IDS.includes(id) && getDomains(brand, 'domains')[0];
  return {
    tone: getTone(content, verdict),
    topic: content.topic,
    title: insertBrand(content.title),
    detail: realDomain ? `Their real website is ${realDomain}` : insertBrand(content.detail),
  };
}

export function findScamKind(signals: Signal[]): ScamKind | null {
  const kinds = new Set(signals.map(({ id }) => getContent(id).scamKind));
  return (Object.keys(SCAM_KINDS) as ScamKind[]).find((kind) => kinds.has(kind)) ?? null;
}

/** Sorts `spans` and joins those that overlap or touch. */
export function mergeSpans(spans: Span[]): Span[] {
  const merged: Span[] = [];
  for (const { start, end } of [...spans].sort((left, right) => left.start - right.start)) {
    const previous = merged.at(-1);
    if (previous && start <= previous.end) {
      previous.end = Math.max(previous.end, end);
    } else if (end > start) {
      merged.push({ start, end });
    }
  }
  return merged;
}
