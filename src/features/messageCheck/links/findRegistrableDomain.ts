import { normalizeText } from '../text/normalizeText';
import { findAddresses } from './findAddresses';
import type { Host } from './parseHost';

/** Returns the host of the first link or email address in typed or pasted `input`. */
export function findHost(input: string): Host | null {
  return findAddresses(normalizeText(input).text)[0]?.host ?? null;
}

/**
 * Returns the registrable domain, in lower-case ASCII, of the first link or email address in
 * `input`. Returns null if there is none, or if its host is an IP address or a public suffix.
 */
export function findRegistrableDomain(input: string): string | null {
  return findHost(input)?.registrableDomain ?? null;
}
