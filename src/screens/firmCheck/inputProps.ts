import type { TextInputProps } from 'react-native';

/** These fields hold someone else's details, so the user's own are never suggested. */
export const CONTACT_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
} as const satisfies TextInputProps;

export const WEBSITE_INPUT_PROPS = {
  ...CONTACT_INPUT_PROPS,
  inputMode: 'url',
  placeholder: 'example.co.uk',
} as const satisfies TextInputProps;
