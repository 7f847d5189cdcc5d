import fc from 'fast-check';
import * as z from 'zod/mini';
import {
  decodeKey,
  deriveKey,
  encodeKey,
  generateKey,
  openBytes,
  openJson,
  sealBytes,
  sealJson,
} from './secretbox';

const key = generateKey();

test('opens any sealed string unchanged', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (text) => {
      expect(openJson(sealJson(text, key), key, z.string())).toBe(text);
    }),
    { seed: 1 },
  );
});

test('seals the same plaintext to different ciphertexts', () => {
  expect(sealJson('secret', key)).not.toBe(sealJson('secret', key));
});

test('returns null for another key', () => {
  expect(openBytes(sealJson('secret', key), generateKey())).toBeNull();
});

test('returns null when any byte is altered', () => {
  const sealed = Buffer.from(sealBytes(Uint8Array.of(1, 2, 3), key), 'base64');

  const results = [...sealed.keys()].map((index) => {
    const altered = Buffer.from(sealed);
    altered[index]! ^= 1;
    return openBytes(altered.toString('base64'), key);
  });

  expect(new Set(results)).toEqual(new Set([null]));
});

test.each(['', 'AAAA', 'not base64!'])('returns null for the malformed ciphertext %j', (text) => {
  expect(openBytes(text, key)).toBeNull();
});

test('returns null when the plaintext does not match the schema', () => {
  expect(openJson(sealJson(42, key), key, z.string())).toBeNull();
});

test('derives different keys for different purposes', () => {
  expect(deriveKey('backup', 'SECRET')).not.toEqual(deriveKey('invite', 'SECRET'));
});

test('decodes an encoded key', () => {
  expect(decodeKey(encodeKey(key))).toEqual(key);
});

test('rejects an encoded key of the wrong length', () => {
  expect(decodeKey('AAAA')).toBeNull();
});
