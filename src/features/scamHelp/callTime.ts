import { format } from 'date-fns/format';
import { formatShortDate, type CalendarDate } from '../../format/calendarDate';

/** Returns `instant` as the phone's clock shows it, in the format of `Call.calledAt`. */
export function toCallTime(instant: Date): string {
  return format(instant, "yyyy-MM-dd'T'HH:mm");
}

export function splitCallTime(calledAt: string): { date: CalendarDate; time: string } {
  const [date = '', time = ''] = calledAt.split('T');
  return { date, time };
}

/** Formats `calledAt` as "4 Jan 2027, 14:20". */
export function formatCallTime(calledAt: string): string {
  const { date, time } = splitCallTime(calledAt);
  return `${formatShortDate(date)}, ${time}`;
}
