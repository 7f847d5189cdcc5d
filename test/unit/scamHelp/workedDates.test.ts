import { execFileSync } from 'node:child_process';
import path from 'node:path';
import type { DeadlineRuleId } from '../../../src/content/scamHelp/deadlineRules';

function repeatForEachCalendar(date: string): string[] {
  return [date, date, date, date];
}

/** Rule, start date, and the due date in England and Wales, Scotland, NI and the whole UK. */
const EXAMPLES: [DeadlineRuleId, string, string[]][] = [
  ['appRefund', '2027-03-24', ['2027-04-02', '2027-04-01', '2027-04-02', '2027-04-02']],
  ['appRefund', '2027-12-23', ['2028-01-04', '2028-01-05', '2028-01-04', '2028-01-05']],
  ['appOutcome', '2026-11-27', ['2027-01-20', '2027-01-22', '2027-01-20', '2027-01-22']],
  ['fraudComplaint', '2027-07-05', ['2027-07-26', '2027-07-26', '2027-07-27', '2027-07-27']],
  ['fraudComplaint', '2026-06-08', ['2026-06-29', '2026-06-30', '2026-06-29', '2026-06-30']],
  ['fraudComplaint', '2027-11-20', ['2027-12-10', '2027-12-13', '2027-12-10', '2027-12-13']],
  [
    'fraudComplaintExtended',
    '2028-02-14',
    ['2028-04-03', '2028-04-03', '2028-04-04', '2028-04-04'],
  ],
  ['appClaim', '2027-01-31', repeatForEachCalendar('2028-02-29')],
  ['ombudsmanReferral', '2026-08-31', repeatForEachCalendar('2027-02-28')],
  ['ombudsmanReferral', '2027-02-28', repeatForEachCalendar('2027-08-28')],
  ['complaintBackstop', '2027-11-01', repeatForEachCalendar('2027-12-27')],
  ['chargeback', '2027-11-15', repeatForEachCalendar('2028-03-14')],
];

test.each(['Europe/London', 'America/Los_Angeles', 'Pacific/Auckland'])(
  'computes all 12 worked dates in %s',
  (timeZone) => {
    const output = execFileSync(
      process.execPath,
      ['--import', 'tsx', path.join(__dirname, 'printDueDates.ts'), JSON.stringify(EXAMPLES)],
      { env: { ...process.env, TZ: timeZone }, encoding: 'utf8' },
    );

    expect(JSON.parse(output)).toEqual({
      timeZone,
      dueDates: EXAMPLES.map(([, , expectedDates]) => expectedDates),
    });
  },
);
