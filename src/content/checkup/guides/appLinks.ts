import type { GuideLink } from './types';

export const PASSWORD_GENERATOR_LINK: GuideLink = {
  kind: 'app',
  label: 'Make a password',
  destination: 'passwordGenerator',
};

export const VAULT_LINK: GuideLink = { kind: 'app', label: 'Open the vault', destination: 'vault' };
