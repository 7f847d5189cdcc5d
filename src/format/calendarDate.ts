import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';

/** A date without a time or a time zone, as `YYYY-MM-DD`. Such strings sort chronologically. */
export type CalendarDate = string;

/** Returns the day on which `instant` falls in the phone's time zone. */
export function toCalendarDate(instant: Date): CalendarDate {
  return format(instant, 'yyyy-MM-dd');
}

/** Returns the start of `date` in the phone's time zone, for date-fns arithmetic. */
export function toLocalDate(date: CalendarDate): Date {
  return parseISO(date);
}

export function isCalendarDate(text: string): boolean {
  return /^\d{4}-\d{2}-\d{2}$/.test(text) && isValid(parseISO(text));
}

/** Formats `date` as "4 January 2027". */
export function formatLongDate(date: CalendarDate): string {
  return format(toLocalDate(date), 'd MMMM yyyy');
}

/** Formats `date` as "4 Jan 2027". */
export function formatShortDate(date: CalendarDate): string {
  return format(toLocalDate(date), 'd MMM yyyy');
}

/** Formats the ISO 8601 `timestamp` as "4 January 2027", in the phone's time zone. */
export function formatTimestampDate(timestamp: string): string {
  return format(parseISO(timestamp), 'd MMMM yyyy');
}

/** Formats the ISO 8601 `timestamp` as "4 Jan 2027, 14:20", in the phone's time zone. */
export function formatTimestamp(timestamp: string): string {
  return format(parseISO(timestamp), 'd MMM yyyy, HH:mm');
}
