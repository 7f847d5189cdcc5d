import { appendScore, getLatestChange, MAX_HISTORY_LENGTH, mergeHistories } from './scoreHistory';

const history = [
  { date: '2027-01-04', score: 39 },
  { date: '2027-01-10', score: 51 },
];

test('a changed score on a new day adds an entry', () => {
  const entry = { date: '2027-01-11', score: 57 };
  expect(appendScore(history, entry)).toEqual([...history, entry]);
});

test('an unchanged score returns the same array', () => {
  expect(appendScore(history, { date: '2027-01-11', score: 51 })).toBe(history);
});

test('a second change on one day replaces the entry', () => {
  const entry = { date: '2027-01-10', score: 57 };
  expect(appendScore(history, entry)).toEqual([history[0], entry]);
});

test('a change undone on the same day leaves no entry', () => {
  expect(appendScore(history, { date: '2027-01-10', score: 39 })).toEqual([history[0]]);
});

test('a clock set backwards replaces only the latest entry', () => {
  expect(appendScore(history, { date: '2020-01-01', score: 57 })).toEqual([
    history[0],
    { date: '2027-01-10', score: 57 },
  ]);
});

test('the oldest entry is dropped at the length limit', () => {
  const fullHistory = Array.from({ length: MAX_HISTORY_LENGTH, mergeHistories }, (_, index) => ({
    date: `${1900 + index}-01-01`,
    score: index % 2,
  }));
  const entry = { date: '2027-01-11', score: 51 };
  expect(appendScore(fullHistory, entry)).toEqual([...fullHistory.slice(1), entry]);
});

test('merging keeps the dates of both histories and the newer score of a shared date', () => {
  const newer = [{ date: '2027-01-10', score: 13 }];
  expect(mergeHistories(newer, history)).toEqual([history[0], ...newer]);
});

test('the latest change compares the last two entries', () => {
  expect(getLatestChange(history)).toEqual({ difference: 12, since: '2027-01-04' });
});

test('a single entry has no change', () => {
  expect(getLatestChange(history.slice(0, 1))).toBeNull();
});
