import { base64 } from '@scure/base';
import nacl from 'tweetnacl';
import type * as z from 'zod/mini';
import { parseJson } from './parseJson';

const { keyLength, nonceLength, overheadLength } = nacl.secretbox;

export function generateKey(): Uint8Array {
  return nacl.randomBytes(keyLength);
}

/**
 * Derives a key from `secret`. Each `purpose` gives an unrelated key.
 * The hash is fast, so `secret` must be generated, never a password that a person chose.
 */
export function deriveKey(purpose: string, secret: string): Uint8Array {
  return nacl.hash(new TextEncoder().encode(`${purpose}\0${secret}`)).slice(0, keyLength);
}

export function encodeKey(key: Uint8Array): string {
  return base64.encode(key);
}

/** Returns null if `encodedKey` is not the base64 of a 32-byte key. */
export function decodeKey(encodedKey: string): Uint8Array | null {
  const key = decodeBase64(encodedKey);
  return key?.length === keyLength ? key : null;
}

/** Encrypts `plaintext` under a random nonce. Returns the base64 of the nonce, then the box. */
export function sealBytes(plaintext: Uint8Array, key: Uint8Array): string {
  const nonce = nacl.randomBytes(nonceLength);
  const box = nacl.secretbox(plaintext, nonce, key);
  const sealed = new Uint8Array(nonceLength + box.length);
  sealed.set(nonce);
  sealed.set(box, nonceLength);
  return base64.encode(sealed);
}

/** Returns null if `ciphertext` is malformed, was altered, or was sealed under another key. */
export function openBytes(ciphertext: string, key: Uint8Array): Uint8Array | null {
  const sealed = decodeBase64(ciphertext);
  if (sealed === null || sealed.length < nonceLength + overheadLength) {
    return null;
  }
  return nacl.secretbox.open(sealed.subarray(nonceLength), sealed.subarray(0, nonceLength), key);
}

export function sealJson(value: unknown, key: Uint8Array): string {
  return sealBytes(new TextEncoder().encode(JSON.stringify(value)), key);
}

/** Returns null where `openBytes` does, or if the plaintext is not JSON that matches `schema`. */
export function openJson<Value>(
  ciphertext: string,
  key: Uint8Array,
  schema: z.ZodMiniType<Value>,
): Value | null {
  const plaintext = openBytes(ciphertext, key);
  return plaintext && parseJson(new TextDecoder().decode(plaintext), schema);
}

function decodeBase64(text: string): Uint8Array | null {
  try {
    return base64.decode(text);
  } catch {
    return null;
  }
}
