// Prints the due date of each example in argv[2]. It runs in a child process, because a Jest
// test cannot change its own time zone.
import { DEADLINE_RULES, type DeadlineRuleId } from '../../../src/content/scamHelp/deadlineRules';
import type { Region } from '../../../src/content/scamHelp/regions';
import { addPeriod } from '../../../src/features/scamHelp/calendar';

const CALENDARS: (Region[] | undefined)[] = [
  ['england'],
  ['scotland'],
  ['northernIreland'],
  undefined,
];

const examples: [DeadlineRuleId, string][] = JSON.parse(process.argv[2] ?? '[]');
const dueDates = examples.map(([ruleId, startOn]) =>
  CALENDARS.map((regions) => addPeriod(startOn, DEADLINE_RULES[ruleId], regions)),
);
const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
process.stdout.write(JSON.stringify({ timeZone, dueDates }));
