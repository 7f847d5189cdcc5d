import { useState } from 'react';
import type { FillRandomBytes } from '../../crypto/random';
import { useServices } from '../../platform/ServicesContext';
import { generatePassphrase, getPassphraseEntropy, type PassphraseOptions } from './passphrase';
import {
  CHARACTER_SET_NAMES,
  generatePassword,
  getPasswordEntropy,
  type PasswordOptions,
} from './password';
import { getStrength } from './strength';

export const GENERATOR_MODES = ['password', 'passphrase'] as const;

interface GeneratorSettings extends PasswordOptions, PassphraseOptions {
  mode: (typeof GENERATOR_MODES)[number];
}

const DEFAULT_SETTINGS: GeneratorSettings = {
  mode: 'password',
  length: 16,
  characterSets: CHARACTER_SET_NAMES,
  wordCount: 6,
  hasCapitalsAndDigit: false,
};

function generateResult(settings: GeneratorSettings, fillRandomBytes: FillRandomBytes) {
  const [secret, entropyBits] =
    settings.mode === 'password'
      ? [generatePassword(settings, fillRandomBytes), getPasswordEntropy(settings)]
      : [generatePassphrase(settings, fillRandomBytes), getPassphraseEntropy(settings)];
  return { settings, secret, strength: getStrength(entropyBits) };
}

/** Holds one generated secret in memory. `regenerate` applies `changes` and draws another. */
export function useGenerator() {
  const { fillRandomBytes } = useServices().random;
  const [result, setResult] = useState(() => generateResult(DEFAULT_SETTINGS, fillRandomBytes));

  function regenerate(changes: Partial<GeneratorSettings> = {}): void {
    setResult(generateResult({ ...result.settings, ...changes }, fillRandomBytes));
  }

  return { ...result, regenerate };
}
