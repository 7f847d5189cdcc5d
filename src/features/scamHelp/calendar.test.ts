import type { Region } from '../../content/scamHelp/regions';
import { listBankHolidays } from './calendar';

const EVERY_NATION: Record<number, string> = {
  2026: '01-01 04-03 05-04 05-25 12-25 12-28',
  2027: '01-01 03-26 05-03 05-31 12-27 12-28',
  2028: '01-03 04-14 05-01 05-29 12-25 12-26',
};

test.each<[Region, number, string]>([
  ['england', 2026, '04-06 08-31'],
  ['wales', 2027, '03-29 08-30'],
  ['england', 2028, '04-17 08-28'],
  ['scotland', 2026, '01-02 06-15 08-03 11-30'],
  ['scotland', 2027, '01-04 08-02 11-30'],
  ['scotland', 2028, '01-04 08-07 11-30'],
  ['northernIreland', 2026, '03-17 04-06 07-13 08-31'],
  ['northernIreland', 2027, '03-17 03-29 07-12 08-30'],
  ['northernIreland', 2028, '03-17 04-17 07-12 08-28'],
])('lists the published holidays of %s in %i', (region, year, regionalDays) => {
  const expectedDays = `${EVERY_NATION[year]} ${regionalDays}`.split(' ').sort();

  expect(listBankHolidays(year, region)).toEqual(expectedDays.map((day) => `${year}-${day}`));
});

test.each([
  [2038, '2038-04-23'],
  [2049, '2049-04-16'],
  [2285, '2285-03-20'],
])('computes Good Friday in %i', (year, goodFriday) => {
  expect(listBankHolidays(year, 'england')).toContain(goodFriday);
});
