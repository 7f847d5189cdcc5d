import type { TextInputProps } from 'react-native';

/** Keeps a secret out of the keyboard's dictionary and the autofill service. */
export const SECRET_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  importantForAutofill: 'no',
  spellCheck: false,
} as const satisfies TextInputProps;
