import { waitFor } from '@testing-library/react-native';
import { caseCollection } from '../../../src/features/scamHelp/collections';
import { createBackupPhone, RECOVERY_KEY } from '../../fixtures/backupPhone';
import { buildCase } from '../../fixtures/scamHelp';
import { renderApp, type Phone } from '../../support/renderApp';
import {
  createDatedPhone,
  createPhoneWithCase,
  enterCase,
  listReminderDates,
  renderCase,
  renderGuide,
} from '../../support/scamHelp';

/** 7 days and 1 day before 4 February 2028, the claim limit of the default case. */
const CLAIM_REMINDER_DATES = ['2028-01-28', '2028-02-03'];

function expectReminderDates(phone: Phone, expectedDates: string[]): Promise<void> {
  return waitFor(() => expect(listReminderDates(phone)).toEqual(expectedDates));
}

test('rebuilds reminders at launch', async () => {
  const app = await renderApp(await createPhoneWithCase());

  await expectReminderDates(app.phone, CLAIM_REMINDER_DATES);
});

test('asks for permission and schedules reminders when the first case is saved', async () => {
  const app = await renderGuide();

  await enterCase(app);

  await expectReminderDates(app.phone, CLAIM_REMINDER_DATES);
});

test('schedules the reminders of a restored case without a restart', async () => {
  const oldPhone = await createBackupPhone();
  await oldPhone.database.put(caseCollection, buildCase());
  const phone = createDatedPhone();
  phone.notifications.permission = 'granted';
  phone.documents.pickedText = await oldPhone.backUp({ includesVault: false });
  const app = await renderApp(phone, { showsWelcome: true });

  await app.press(/Restore/);
  await app.press('Choose backup file');
  await app.fill('Recovery key', RECOVERY_KEY);
  await app.press('Open backup');
  await app.press('Restore');

  await expectReminderDates(phone, CLAIM_REMINDER_DATES);
});

test('reveals nothing about the case on the lock screen', async () => {
  const app = await renderApp(await createPhoneWithCase());
  await expectReminderDates(app.phone, CLAIM_REMINDER_DATES);

  const text = app.phone.notifications.reminders.map(({ title, body }) => title + body).join();

  expect(text).not.toMatch(/bank|scam|claim|£|\d/i);
});

test('editing the payment date moves the reminders', async () => {
  const app = await renderCase(await createPhoneWithCase());

  await app.press('Case details');
  await app.press('Payments and bank');
  await app.pickDate('Date of payment', '2026-12-10');
  await app.press('Save');

  await expectReminderDates(app.phone, ['2028-01-03', '2028-01-09']);
});

test.each([
  ['Delete this case', 'Delete'],
  ['Close this case', 'Close the case'],
])('"%s" cancels the reminders', async (actionLabel, confirmLabel) => {
  const app = await renderCase(await createPhoneWithCase());
  await expectReminderDates(app.phone, CLAIM_REMINDER_DATES);

  await app.press(actionLabel);
  await app.press(confirmLabel);

  await expectReminderDates(app.phone, []);
});

test('overriding a deadline moves its reminders', async () => {
  const app = await renderCase(await createPhoneWithCase());

  await app.press(/Last day to claim/);
  await app.pickDate('Deadline date', '2027-06-10');
  await app.press('Save this date');

  await expectReminderDates(app.phone, ['2027-06-03', '2027-06-09']);
});

test('resetting a deadline restores its reminders', async () => {
  const app = await renderCase(
    await createPhoneWithCase({ deadlineOverrides: { appClaim: '2027-06-10' } }),
  );

  await app.press(/Last day to claim/);
  await app.press('Reset to 4 February 2028');

  await expectReminderDates(app.phone, CLAIM_REMINDER_DATES);
});

test('warns when an override is later than a limit on the user', async () => {
  const app = await renderCase(
    await createPhoneWithCase({ deadlineOverrides: { appClaim: '2028-06-10' } }),
  );

  await app.press(/Last day to claim/);

  expect(await app.findByText(/doesn’t give you more time/)).toBeOnTheScreen();
});

test('shows a banner beside the deadlines when notifications are denied', async () => {
  const phone = await createPhoneWithCase();
  phone.notifications.permission = 'denied';

  const app = await renderCase(phone);

  expect(await app.findByText('Reminders are off')).toBeOnTheScreen();
  expect(app.getByText('You: act before 4 Feb 2028')).toBeOnTheScreen();
});

test('schedules reminders once notifications are allowed in the phone’s settings', async () => {
  const phone = await createPhoneWithCase();
  phone.notifications.permission = 'denied';
  const app = await renderApp(phone);

  phone.notifications.permission = 'granted';
  await app.reopen();

  await expectReminderDates(phone, CLAIM_REMINDER_DATES);
});

test('says so when the phone refuses to schedule', async () => {
  const phone = await createPhoneWithCase();
  phone.notifications.replaceReminders = () => Promise.reject(new Error('scheduling failed'));

  const app = await renderCase(phone);

  expect(await app.findByText('We couldn’t set your reminders')).toBeOnTheScreen();
});

test.each([
  ['case-1', 'Your case'],
  ['deleted-case', 'That’s no longer here'],
])('tapping a reminder for %s on a cold start shows "%s"', async (caseId, expectedText) => {
  const phone = await createPhoneWithCase();
  phone.notifications.emitTap({ kind: 'reminder', reminderId: `2028-01-28/${caseId}` });

  const app = await renderApp(phone);

  expect(await app.findByText(expectedText)).toBeOnTheScreen();
});

test('Home opens the case of the next deadline', async () => {
  const app = await renderApp(await createPhoneWithCase());

  await app.press(/Last day to claim/);

  expect(await app.findByText('Your case')).toBeOnTheScreen();
});
