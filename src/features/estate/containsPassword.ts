/** "password", "passcode" or "PIN", then a value with a digit. 1Password names a product. */
const PASSWORD_PATTERN = /\b(?:password|passcode|pin)(?:\s+is)?[\s:=-]+(?!1password)\S*\d/i;

/** Returns whether `text` appears to state a password, rather than where one is kept. */
export function containsPassword(text: string): boolean {
  return PASSWORD_PATTERN.test(text);
}
