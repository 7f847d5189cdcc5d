import { getScrollDistance } from './scrollDistance';

const VIEWPORT = { top: 100, height: 300 };

test.each([
  ['a visible target', { top: 150, height: 80 }, 0],
  ['a target below the viewport', { top: 500, height: 80 }, 200],
  ['a target whose end is covered', { top: 350, height: 80 }, 50],
  ['a target above the viewport', { top: -50, height: 80 }, -170],
  ['a visible target that is taller than the viewport', { top: 0, height: 500 }, 0],
  ['a hidden target that is taller than the viewport', { top: 600, height: 500 }, 500],
])('the distance to %s', (_, target, expected) => {
  expect(getScrollDistance(target, VIEWPORT)).toBe(expected);
});
