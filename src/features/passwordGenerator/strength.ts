export const STRENGTHS = ['weak', 'fair', 'strong', 'veryStrong'] as const;
export type Strength = (typeof STRENGTHS)[number];

export function getStrength(entropyBits: number): Strength {
  if (entropyBits >= 80) {
    return 'veryStrong';
  }
  if (entropyBits >= 60) {
    return 'strong';
  }
  return entropyBits >= 40 ? 'fair' : 'weak';
}
