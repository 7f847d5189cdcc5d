import { setHours } from 'date-fns/setHours';
import { subDays } from 'date-fns/subDays';
import { toCalendarDate, toLocalDate } from '../../format/calendarDate';
import { listOpenDeadlines, type Deadline } from './deadlines';
import type { CaseFile } from './records';

const REMINDER_LEAD_DAYS = [7, 1];
const REMINDER_HOUR = 9;
/** iOS keeps 64 pending notifications. Later ones are scheduled at a later launch. */
export const MAX_REMINDER_COUNT = 60;

export interface PlannedReminder {
  /** `<date>/<case id>`. */
  id: string;
  firesAt: Date;
}

/** Returns the times, in the phone's time zone, of the reminders of `deadline` after `now`. */
export function listReminderTimes(deadline: Deadline, now: Date): Date[] {
  if (deadline.isDone) {
    return [];
  }
  return REMINDER_LEAD_DAYS.map((dayCount) =>
    setHours(subDays(toLocalDate(deadline.dueOn), dayCount), REMINDER_HOUR),
  ).filter((firesAt) => firesAt > now);
}

/** Returns the soonest reminders for `files`, at most one a day for each case. */
export function planReminders(files: readonly CaseFile[], now: Date): PlannedReminder[] {
  const remindersById = new Map<string, PlannedReminder>();
  for (const deadline of listOpenDeadlines(files, toCalendarDate(now))) {
    for (const firesAt of listReminderTimes(deadline, now)) {
      const id = `${toCalendarDate(firesAt)}/${deadline.caseId}`;
      remindersById.set(id, { id, firesAt });
    }
  }
  return [...remindersById.values()]
    .sort((first, second) => first.firesAt.getTime() - second.firesAt.getTime())
    .slice(0, MAX_REMINDER_COUNT);
}

export function getReminderCaseId(reminderId: string): string {
  return reminderId.slice(reminderId.indexOf('/') + 1);
}
