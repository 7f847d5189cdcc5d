import { formatCode, normalizeCode } from '../../crypto/base32Code';

export const LOOKUP_LENGTH = 8;
export const SECRET_LENGTH = 20;
export const INVITE_CODE_LENGTH = LOOKUP_LENGTH + SECRET_LENGTH;

const LINK_PREFIX = 'hearthwatch://join/';
const LINK_PATTERN = /hearthwatch:\/\/\/?join\/([\w-]*)/i;
/** A code as `formatInviteCode` writes it, inside other text. */
const FORMATTED_CODE_PATTERN = /\b[0-9a-z]{4}(?:\p{Pd}[0-9a-z]{4}){6}\b/iu;

/** The server learns `lookupCode`. Only the two phones ever know `secret`. */
export interface InviteCode {
  lookupCode: string;
  secret: string;
}

export function formatInviteCode({ lookupCode, secret }: InviteCode): string {
  return formatCode(lookupCode + secret);
}

export function formatInviteLink({ lookupCode, secret }: InviteCode): string {
  return LINK_PREFIX + lookupCode + secret;
}

/** Returns the code in an invite link, or null if `text` holds no such link. */
export function findCodeInLink(text: string): string | null {
  return LINK_PATTERN.exec(text)?.[1] ?? null;
}

/** Returns the canonical characters of a typed code, link or whole pasted invite; null if invalid. */
export function readCodeCharacters(text: string): string | null {
  return normalizeCode(FORMATTED_CODE_PATTERN.exec(text)?.[0] ?? findCodeInLink(text) ?? text);
}

export function splitInviteCode(characters: string): InviteCode {
  return {
    lookupCode: characters.slice(0, LOOKUP_LENGTH),
    secret: characters.slice(LOOKUP_LENGTH),
  };
}
