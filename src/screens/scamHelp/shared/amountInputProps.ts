export const AMOUNT_INPUT_PROPS = {
  prefix: '£',
  inputMode: 'decimal',
  autoCorrect: false,
} as const;
