const UNITS = [
  [1e9, 'billion'],
  [1e6, 'million'],
] as const;

/** Formats `count` as "120,345" or, rounded down to one decimal place, as "2.4 million". */
export function formatAccountCount(count: number): string {
  const unit = UNITS.find(([size]) => count >= size);
  if (unit === undefined) {
    return count.toLocaleString('en-GB');
  }
  const [size, name] = unit;
  return `${Math.floor((10 * count) / size) / 10} ${name}`;
}
