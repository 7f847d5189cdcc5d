import { drawIndex, type FillRandomBytes } from './random';

/** Returns a source that yields the 16-bit samples from `firstSample` upwards, wrapping at 65,536. */
function createCountingSource(firstSample: number): FillRandomBytes {
  let sample = firstSample;
  return (bytes) => new DataView(bytes.buffer).setUint16(0, sample++);
}

test.each([10, 26, 75, 1296])('maps equally many samples to each of %i indexes', (count) => {
  const source = createCountingSource(0);
  const samplesPerIndex = Math.floor(65_536 / count);
  const frequencies = new Array<number>(count).fill(0);

  // Two passes over the sample range, so that the rejected samples lie between them.
  for (let draw = 0; draw < 2 * samplesPerIndex * count; draw++) {
    frequencies[drawIndex(count, source)]!++;
  }

  expect(new Set(frequencies)).toEqual(new Set([2 * samplesPerIndex]));
});

test('rejects a sample in the incomplete last multiple of count', () => {
  expect(drawIndex(10, createCountingSource(65_533))).toBe(0);
});

test.each([0, 1.5, 65_537])('throws for a count of %d', (count) => {
  expect(() => drawIndex(count, createCountingSource(0))).toThrow(RangeError);
});
