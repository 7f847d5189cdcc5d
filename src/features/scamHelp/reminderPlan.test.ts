import { buildCaseFile } from '../../../test/fixtures/scamHelp';
import { getReminderCaseId, MAX_REMINDER_COUNT, planReminders } from './reminderPlan';

const NOW = new Date(2027, 0, 11, 12);

function listTimes(...parameters: Parameters<typeof planReminders>): Date[] {
  return planReminders(...parameters).map(({ firesAt }) => firesAt);
}

test('plans 09:00 reminders 7 days and 1 day before a deadline', () => {
  expect(listTimes([buildCaseFile()], NOW)).toEqual([
    new Date(2028, 0, 28, 9),
    new Date(2028, 1, 3, 9),
  ]);
});

test('skips a reminder whose time has passed', () => {
  expect(listTimes([buildCaseFile()], new Date(2028, 0, 28, 9, 1))).toEqual([
    new Date(2028, 1, 3, 9),
  ]);
});

test('plans one reminder when two deadlines of a case share a date', () => {
  const deadlineOverrides = { appRefund: '2027-02-22' };

  expect(
    listTimes([buildCaseFile({ reportedOn: '2027-01-04', deadlineOverrides })], NOW),
  ).toHaveLength(2);
});

test('plans nothing for a closed case', () => {
  expect(listTimes([buildCaseFile({ isClosedByUser: true })], NOW)).toEqual([]);
});

test('keeps the soonest reminders when there are more than iOS allows', () => {
  const laterFiles = Array.from({ length: 40 }, (_, index) =>
    buildCaseFile({ id: `case-${index}` }),
  );

  const reminders = planReminders(
    [...laterFiles, buildCaseFile({ id: 'soonest', method: 'card' })],
    NOW,
  );

  expect([reminders.length, getReminderCaseId(reminders[0]!.id)]).toEqual([
    MAX_REMINDER_COUNT,
    'soonest',
  ]);
});
