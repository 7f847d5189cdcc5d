import fc from 'fast-check';
import { parseCodeBlock } from './codeBlock';

test.each([
  ['one code a line', 'a1b2c-3d4e5\nf6a7b-8c9d0\n'],
  ['Windows line endings and blank lines', '\r\na1b2c-3d4e5\r\n\r\nf6a7b-8c9d0\r\n'],
  ['single spaces', 'a1b2c-3d4e5 f6a7b-8c9d0'],
  ['commas', 'a1b2c-3d4e5, f6a7b-8c9d0'],
  ['a tab', 'a1b2c-3d4e5\tf6a7b-8c9d0'],
  ['list numbers', '1. a1b2c-3d4e5\n2) f6a7b-8c9d0'],
  ['bullets', '* a1b2c-3d4e5\n• f6a7b-8c9d0'],
  ['typographic dashes and invisible characters', '\ufeffa1b2c\u20113d4e5\u200b\nf6a7b–8c9d0'],
  ['a repeated code', 'a1b2c-3d4e5\nf6a7b-8c9d0\na1b2c-3d4e5'],
])('reads a block with %s', (_, text) => {
  expect(parseCodeBlock(text)).toEqual({ codes: ['a1b2c-3d4e5', 'f6a7b-8c9d0'], otherLines: [] });
});

test.each([
  ['padded columns', '1. 1234 5678     2. 8765 4321'],
  ['list numbers only', '1. 1234 5678 2. 8765 4321'],
  ['no-break spaces', '1234\u00a05678\n8765\u00a04321'],
])('keeps the groups of a code together, given %s', (_, text) => {
  expect(parseCodeBlock(text).codes).toEqual(['1234 5678', '8765 4321']);
});

test('separates headings and instructions from the codes', () => {
  const text = [
    'SAVE YOUR BACKUP CODES',
    'Keep them safe',
    '1. 1234 5678',
    '(sam@example.com)',
    '* Generated on: 4 Jan 2027',
  ].join('\n');

  expect(parseCodeBlock(text)).toEqual({
    codes: ['1234 5678'],
    otherLines: [
      'SAVE YOUR BACKUP CODES',
      'Keep them safe',
      '(sam@example.com)',
      '* Generated on: 4 Jan 2027',
    ],
  });
});

test('reads a code after a caption', () => {
  expect(parseCodeBlock('Your new code: AB1CD-EF2GH-JK3LM')).toEqual({
    codes: ['AB1CD-EF2GH-JK3LM'],
    otherLines: ['Your new code'],
  });
});

test('keeps a recovery phrase whole', () => {
  expect(parseCodeBlock('otter lantern maple drum').codes).toEqual(['otter lantern maple drum']);
});

test('finds no codes in whitespace', () => {
  expect(parseCodeBlock(' \n\t').codes).toEqual([]);
});

test('reads back any list of random mixed-case codes', () => {
  const anyCodes = fc.uniqueArray(fc.stringMatching(/^[A-Za-z0-9]{8}$/), { minLength: 1 });
  fc.assert(
    fc.property(anyCodes, (codes) => {
      const block = parseCodeBlock(codes.join('\n'));
      expect([...block.codes, ...block.otherLines].sort()).toEqual([...codes].sort());
    }),
    { seed: 1 },
  );
});

test.each([
  ['otter\nlantern\nmaple\nlantern', 'otter lantern maple lantern'],
  ['1. otter\n2. lantern\n3. maple', '1. otter 2. lantern 3. maple'],
])('keeps every word of the multi-line phrase %j in order', (text, expectedCode) => {
  expect(parseCodeBlock(text)).toEqual({ codes: [expectedCode], otherLines: [] });
});

test('reads lower-case codes of one length separately', () => {
  expect(parseCodeBlock('qwhzmtkp\nbdnxrvla').codes).toEqual(['qwhzmtkp', 'bdnxrvla']);
});
