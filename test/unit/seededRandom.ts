import { createCipheriv } from 'node:crypto';
import type { FillRandomBytes } from '../../src/crypto/random';

/** Returns a repeatable byte source: the AES-CTR key stream for `seed`. */
export function createSeededRandom(seed: number): FillRandomBytes {
  const key = Buffer.alloc(16);
  key.writeInt32BE(seed);
  const cipher = createCipheriv('aes-128-ctr', key, Buffer.alloc(16));
  return (bytes) => bytes.set(cipher.update(Buffer.alloc(bytes.length)));
}
