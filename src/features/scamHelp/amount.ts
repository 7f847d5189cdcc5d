const MAX_AMOUNT_PENCE = 100_000_000 * 100;

export type AmountError =
  'empty' | 'ambiguous' | 'foreignCurrency' | 'negative' | 'zero' | 'tooLarge' | 'notNumber';

export type AmountResult = { pence: number } | { error: AmountError };

/** Pounds, plain or in groups of three with one kind of separator, then up to two decimals. */
const AMOUNT_PATTERN = /^(\d*|[1-9]\d{0,2}(?:,\d{3})+|[1-9]\d{0,2}(?: \d{3})+)(?:\.(\d{0,2}))?$/;

/** Reads `text` as pounds and returns exact pence. It never guesses what a separator means. */
export function parseAmount(text: string): AmountResult {
  const normalizedText = text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/\s+/g, ' ')
    .trim();
  if (normalizedText === '') {
    return { error: 'empty' };
  }
  if (/[$€¥]|\b(usd|eur)/i.test(normalizedText)) {
    return { error: 'foreignCurrency' };
  }
  if (/^£? ?[-−–]/.test(normalizedText)) {
    return { error: 'negative' };
  }

  const numberText = normalizedText.replace(/^(£|gbp) ?| ?(£|gbp|pounds?)$/gi, '');
  if (!/^[\d., ]+$/.test(numberText) || !/\d/.test(numberText)) {
    return { error: 'notNumber' };
  }
  const match = AMOUNT_PATTERN.exec(numberText);
  if (!match) {
    return { error: 'ambiguous' };
  }

  const [, pounds = '', fraction = ''] = match;
  const pence = Number(pounds.replace(/\D/g, '') + fraction.padEnd(2, '0'));
  if (pence === 0) {
    return { error: 'zero' };
  }
  return pence > MAX_AMOUNT_PENCE ? { error: 'tooLarge' } : { pence };
}

/** Formats `pence` as "2,450.00", for an input that shows its own pound sign. */
export function formatAmountDigits(pence: number): string {
  const pounds = String(Math.floor(pence / 100)).replace(/\B(?=(\d{3})+$)/g, ',');
  return `${pounds}.${String(pence % 100).padStart(2, '0')}`;
}

/** Formats `pence` as "£2,450.00". */
export function formatAmount(pence: number): string {
  return `£${formatAmountDigits(pence)}`;
}
