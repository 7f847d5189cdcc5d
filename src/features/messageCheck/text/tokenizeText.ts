import type { Address } from '../links/findAddresses';
import type { Span } from './normalizeText';

export interface Token extends Span {
  /** A word's stem, or a class such as `_amount`, so that no model learns a specific value. */
  value: string;
  sentenceIndex: number;
}

const AMOUNT = String.raw`\d[\d,]{0,14}(?:\.\d\d?)?`;
const TOKEN_PATTERN = new RegExp(
  [
    String.raw`(?<amount>(?:[£$€₹]|(?:gbp|usd|eur|rs|inr)\.?) ?${AMOUNT}[km]?|` +
      String.raw`${AMOUNT} ?(?:[£$€]|\(?(?:gbp|usdt?|eur|euros?|pounds?|dollars?|quid|k|p)\b)|` +
      String.raw`\d{1,3}(?:,\d{3}){1,4}\b)`,
    String.raw`(?<phone>(?:\+\d|0)(?:[ -]?\d){9,12})`,
    String.raw`(?<percent>\d{1,4}(?:\.\d\d?)? ?%)`,
    String.raw`(?<time>\d\d?(?:(?:[:.]\d\d)? ?[ap]m\b|:\d\d))`,
    String.raw`(?<word>[a-z0-9]+(?:'[a-z]+)?)`,
    String.raw`(?<sentenceEnd>[.!?](?= ))`,
  ].join('|'),
  'g',
);
const MAX_SMALL_AMOUNT = 5;
const MIN_LARGE_AMOUNT = 10_000;

/** Strips -s, -ed, -ing and -e, so that "charge", "charges" and "charged" are equal. */
function stemWord(word: string): string {
  const singular = word.length > 3 ? word.replace(/(?<!s)s$/, '') : word;
  // Shorter words would collide: "not" and "note", "win" and "wine".
  const stem = singular.replace(/(?:ing|ed|e)$/, '');
  return stem.length > 3 ? stem : singular;
}

function classifyAmount(amount: string): string {
  const unit = /[\d ]([kmp])$/.exec(amount)?.[1];
  const multiplier = { k: 1e3, m: 1e6, p: 0.01 }[unit ?? ''] ?? 1;
  const value = parseFloat(amount.replace(/^\D+|,/g, '')) * multiplier;
  if (value <= MAX_SMALL_AMOUNT) {
    return '_smallamount';
  }
  return value >= MIN_LARGE_AMOUNT ? '_largeamount' : '_amount';
}

function classifyWord(word: string): string {
  if (!/\d/.test(word)) {
    return stemWord(word.replace("'", ''));
  }
  if (/^\d+$/.test(word)) {
    return word.length >= 5 ? '_longnumber' : '_number';
  }
  // Short mixed words are names or abbreviations, such as "o2" and "2nd".
  return word.length <= 3 ? word : '_reference';
}

function classifyMatch({ amount, phone, percent, time, word }: Record<string, string>): string {
  if (amount !== undefined) {
    return classifyAmount(amount);
  }
  if (phone !== undefined) {
    return /^(?:\+44 ?|0)9/.test(phone) ? '_premiumphone' : '_phone';
  }
  if (percent !== undefined) {
    return '_percent';
  }
  return time === undefined ? classifyWord(word ?? '') : '_time';
}

/** Splits `foldedText` into tokens. Each of `addresses` becomes one `_link` or `_email` token. */
export function tokenizeText(foldedText: string, addresses: Address[] = []): Token[] {
  const tokens: Token[] = [];
  let sentenceIndex = 0;

  function tokenizeRange(rangeStart: number, rangeEnd: number) {
    for (const match of foldedText.slice(rangeStart, rangeEnd).matchAll(TOKEN_PATTERN)) {
      if (match.groups?.sentenceEnd !== undefined) {
        sentenceIndex++;
        continue;
      }
      const start = rangeStart + match.index;
      const value = classifyMatch(match.groups ?? {});
      tokens.push({ value, start, end: start + match[0].length, sentenceIndex });
    }
  }

  let nextIndex = 0;
  for (const { kind, start, end } of addresses) {
    tokenizeRange(nextIndex, start);
    tokens.push({ value: `_${kind}`, start, end, sentenceIndex });
    nextIndex = end;
  }
  tokenizeRange(nextIndex, foldedText.length);
  return tokens;
}

/** Converts a content phrase to the token values that it matches. */
export function tokenizePhrase(phrase: string): string[] {
  return phrase.split(' ').map((word) => (word.startsWith('_') ? word : classifyWord(word)));
}
