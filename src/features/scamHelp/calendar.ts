import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { addWeeks } from 'date-fns/addWeeks';
import { isWeekend } from 'date-fns/isWeekend';
import { nextMonday } from 'date-fns/nextMonday';
import { previousMonday } from 'date-fns/previousMonday';
import { HOLIDAY_RULES, type HolidayRule } from '../../content/scamHelp/bankHolidays';
import type { Period } from '../../content/scamHelp/deadlineRules';
import { REGIONS, type Region } from '../../content/scamHelp/regions';
import { toCalendarDate, toLocalDate, type CalendarDate } from '../../format/calendarDate';

/** Computes Easter Sunday with the anonymous Gregorian (Meeus/Jones/Butcher) algorithm. */
function getEasterSunday(year: number): Date {
  const metonicYear = year % 19;
  const century = Math.floor(year / 100);
  const yearOfCentury = year % 100;
  const lunarCorrection = Math.floor((century - Math.floor((century + 8) / 25) + 1) / 3);
  const daysToFullMoon =
    (19 * metonicYear + century - Math.floor(century / 4) - lunarCorrection + 15) % 30;
  const weekdayShift = 2 * (century % 4) + 2 * Math.floor(yearOfCentury / 4) - (yearOfCentury % 4);
  const daysToSunday = (32 + weekdayShift - daysToFullMoon) % 7;
  const lateWeekCount = Math.floor((metonicYear + 11 * daysToFullMoon + 22 * daysToSunday) / 451);
  return new Date(year, 2, 22 + daysToFullMoon + daysToSunday - 7 * lateWeekCount);
}

function getUnadjustedDate(rule: HolidayRule, year: number): Date {
  switch (rule.type) {
    case 'fixed':
      return new Date(year, rule.month - 1, rule.day);
    case 'firstMonday':
      return nextMonday(new Date(year, rule.month - 1, 0));
    case 'lastMonday':
      return previousMonday(new Date(year, rule.month, 1));
    case 'easter':
      return addDays(getEasterSunday(year), rule.offsetDays);
    case 'oneOff':
      return toLocalDate(rule.date);
  }
}

/** Returns the bank holidays of `region` in `year`, sorted, with substitute days applied. */
export function listBankHolidays(year: number, region: Region): CalendarDate[] {
  const holidays: CalendarDate[] = [];
  for (const rule of HOLIDAY_RULES.filter(({ regions }) => regions.includes(region))) {
    let day = getUnadjustedDate(rule, year);
    while (isWeekend(day) || holidays.includes(toCalendarDate(day))) {
      day = addDays(day, 1);
    }
    if (day.getFullYear() === year) {
      holidays.push(toCalendarDate(day));
    }
  }
  return holidays.sort();
}

const holidayCache = new Map<string, CalendarDate[]>();

function isBusinessDay(day: Date, regions: readonly Region[]): boolean {
  const cacheKey = `${day.getFullYear()}:${regions.join()}`;
  let holidays = holidayCache.get(cacheKey);
  if (!holidays) {
    holidays = regions.flatMap((region) => listBankHolidays(day.getFullYear(), region));
    holidayCache.set(cacheKey, holidays);
  }
  return !isWeekend(day) && !holidays.includes(toCalendarDate(day));
}

function addBusinessDays(start: Date, dayCount: number, regions: readonly Region[]): Date {
  let day = start;
  for (let remainingCount = dayCount; remainingCount > 0;) {
    day = addDays(day, 1);
    if (isBusinessDay(day, regions)) {
      remainingCount -= 1;
    }
  }
  return day;
}

/**
 * Returns the last day of `period`, where `startOn` is day 0. Only business days skip weekends
 * and holidays. By default a holiday in any UK nation is skipped, so a bank is never called late
 * too soon.
 */
export function addPeriod(
  startOn: CalendarDate,
  { length, unit }: Period,
  regions: readonly Region[] = REGIONS,
): CalendarDate {
  const start = toLocalDate(startOn);
  switch (unit) {
    case 'businessDays':
      return toCalendarDate(addBusinessDays(start, length, regions));
    case 'calendarDays':
      return toCalendarDate(addDays(start, length));
    case 'weeks':
      return toCalendarDate(addWeeks(start, length));
    case 'months':
      return toCalendarDate(addMonths(start, length));
  }
}

/** Returns the earliest of `dates`, or null when none is set. */
export function getEarliestDate(dates: readonly (CalendarDate | null)[]): CalendarDate | null {
  return dates.filter((date) => date !== null).sort()[0] ?? null;
}
