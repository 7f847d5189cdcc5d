/** Overwrites `bytes` with cryptographically secure random values. */
export type FillRandomBytes = (bytes: Uint8Array) => void;

const SAMPLE_RANGE = 2 ** 16;

/**
 * Returns a uniformly distributed integer from 0 to `count` - 1.
 * Samples in the incomplete last multiple of `count` are rejected, which avoids modulo bias.
 */
export function drawIndex(count: number, fillRandomBytes: FillRandomBytes): number {
  if (!Number.isInteger(count) || count < 1 || count > SAMPLE_RANGE) {
    throw new RangeError(`count must be an integer from 1 to ${SAMPLE_RANGE}, got ${count}`);
  }
  const sampleLimit = SAMPLE_RANGE - (SAMPLE_RANGE % count);
  const bytes = new Uint8Array(2);
  const view = new DataView(bytes.buffer);
  do {
    fillRandomBytes(bytes);
  } while (view.getUint16(0) >= sampleLimit);
  return view.getUint16(0) % count;
}

/** Returns `drawCount` independent, uniform draws from `elements`, with replacement. */
export function drawElements(
  elements: ArrayLike<string>,
  drawCount: number,
  fillRandomBytes: FillRandomBytes,
): string[] {
  return Array.from(
    { length: drawCount },
    () => elements[drawIndex(elements.length, fillRandomBytes)] as string,
  );
}
