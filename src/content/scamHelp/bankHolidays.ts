import type { CalendarDate } from '../../format/calendarDate';
import { REGIONS, type Region } from './regions';

// Source of every rule in this file: `bankHolidays`.

export type HolidayRule = { regions: readonly Region[] } & (
  | { type: 'fixed'; month: number; day: number }
  | { type: 'firstMonday' | 'lastMonday'; month: number }
  | { type: 'easter'; offsetDays: number }
  | { type: 'oneOff'; date: CalendarDate }
);

const OUTSIDE_SCOTLAND = ['england', 'wales', 'northernIreland'] as const;

/** Fixed dates stay in calendar order, because each one moves past the holidays before it. */
export const HOLIDAY_RULES: readonly HolidayRule[] = [
  { type: 'fixed', month: 1, day: 1, regions: REGIONS },
  { type: 'fixed', month: 1, day: 2, regions: ['scotland'] },
  { type: 'fixed', month: 3, day: 17, regions: ['northernIreland'] },
  { type: 'easter', offsetDays: -2, regions: REGIONS },
  { type: 'easter', offsetDays: 1, regions: OUTSIDE_SCOTLAND },
  { type: 'firstMonday', month: 5, regions: REGIONS },
  { type: 'lastMonday', month: 5, regions: REGIONS },
  { type: 'fixed', month: 7, day: 12, regions: ['northernIreland'] },
  { type: 'firstMonday', month: 8, regions: ['scotland'] },
  { type: 'lastMonday', month: 8, regions: OUTSIDE_SCOTLAND },
  { type: 'fixed', month: 11, day: 30, regions: ['scotland'] },
  { type: 'fixed', month: 12, day: 25, regions: REGIONS },
  { type: 'fixed', month: 12, day: 26, regions: REGIONS },
  { type: 'oneOff', date: '2026-06-15', regions: ['scotland'] },
];
