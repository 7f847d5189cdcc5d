import {
  callCollection,
  caseCollection,
  incidentCollection,
  letterCollection,
} from '../../src/features/scamHelp/collections';
import {
  createIncident,
  type Call,
  type Letter,
  type ScamCase,
} from '../../src/features/scamHelp/records';
import { toCalendarDate } from '../../src/format/calendarDate';
import { putRecord } from '../../src/storage/changes';
import { buildCase } from '../fixtures/scamHelp';
import { createPhone, openDatabase, renderApp, type Phone, type RunningApp } from './renderApp';

const NOW = new Date(2027, 0, 11, 12);

/** Returns an offline phone at noon on Monday 11 January 2027. */
export function createDatedPhone(): Phone {
  const phone = createPhone();
  phone.clock.setNow(NOW);
  return phone;
}

/** Returns a phone that allows notifications and stores `buildCase(overrides)`. */
export async function createPhoneWithCase(
  overrides: Partial<ScamCase> = {},
  { calls = [], letters = [] }: { calls?: Call[]; letters?: Letter[] } = {},
): Promise<Phone> {
  const phone = createDatedPhone();
  phone.notifications.permission = 'granted';
  const scamCase = buildCase(overrides);
  const database = await openDatabase(phone);
  await database.write([
    putRecord(incidentCollection, createIncident(scamCase.incidentId, new Date(2027, 0, 4))),
    putRecord(caseCollection, scamCase),
    ...calls.map((call) => putRecord(callCollection, call)),
    ...letters.map((letter) => putRecord(letterCollection, letter)),
  ]);
  return phone;
}

export async function renderGuide(phone = createDatedPhone()): Promise<RunningApp> {
  const app = await renderApp(phone);
  await app.openTab('Scam help');
  return app;
}

export async function renderCase(phone: Phone): Promise<RunningApp> {
  const app = await renderGuide(phone);
  await app.press('£2,450.00 · Example Bank');
  return app;
}

/** Creates the case of `buildCase` from the guide, as a user does. */
export async function enterCase(app: RunningApp, amount = '2,450'): Promise<void> {
  await app.press(/^(Start your case|Add a case)/);
  await app.fill('Amount', amount);
  await app.pickDate('Date of payment', '2027-01-04');
  await app.fill('Bank or provider', 'Example Bank');
  await app.press('Bank transfer', 'radio');
  await app.press('Save my case');
}

export function listReminderDates(phone: Phone): string[] {
  return phone.notifications.reminders.map(({ firesAt }) => toCalendarDate(firesAt));
}
