import { createExcerpt, type ExcerptPart } from './createExcerpt';

function joinParts(parts: ExcerptPart[]): string {
  return parts.map(({ text }) => text).join('');
}

test('splits a short text at its highlights', () => {
  expect(createExcerpt('Pay now please', [{ start: 4, end: 7 }], 100)).toEqual([
    { text: 'Pay ', isHighlighted: false },
    { text: 'now', isHighlighted: true },
    { text: ' please', isHighlighted: false },
  ]);
});

test('keeps a highlight that is far into a long text', () => {
  const excerpt = createExcerpt(`${'word '.repeat(200)}pay`, [{ start: 1000, end: 1003 }], 100);

  expect(joinParts(excerpt)).toMatch(/^… (word )+pay$/);
});

test('truncates without splitting an emoji', () => {
  expect(joinParts(createExcerpt('ab👍cd', [], 3))).toBe('ab…');
});

test('removes direction overrides', () => {
  expect(joinParts(createExcerpt('a\u202emoc.b', [], 100))).toBe('amoc.b');
});
