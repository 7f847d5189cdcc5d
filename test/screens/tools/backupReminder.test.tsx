import { waitFor } from '@testing-library/react-native';
import { caseCollection, incidentCollection } from '../../../src/features/scamHelp/collections';
import { createIncident } from '../../../src/features/scamHelp/records';
import type { LocalDatabase } from '../../../src/storage/LocalDatabase';
import { createBackupPhone, RECOVERY_KEY } from '../../fixtures/backupPhone';
import { buildCase } from '../../fixtures/scamHelp';
import { createPhone, openDatabase, renderApp, type Phone } from '../../support/renderApp';
import { createPhoneWithVault } from './openTools';

const NOW = new Date('2027-01-11T12:00:00Z');

async function storeCase(database: LocalDatabase): Promise<void> {
  const scamCase = buildCase({ complainedOn: '2027-01-08' });
  await database.put(incidentCollection, createIncident(scamCase.incidentId, NOW));
  await database.put(caseCollection, scamCase);
}

function createPhoneAtFixedTime(): Phone {
  const phone = createPhone();
  phone.clock.setNow(NOW);
  return phone;
}

async function backUpFromHome() {
  const phone = await createPhoneWithVault();
  await phone.secureStore.setItem('recoveryKey', RECOVERY_KEY);
  const app = await renderApp(phone);
  await app.press('Not backed up');
  await app.press('Back up now');
  await app.press('Yes, it’s saved');
  await app.press('Back');
  return app;
}

test('Home shows no backup reminder on an empty phone', async () => {
  const app = await renderApp();

  expect(app.queryByText('Not backed up')).toBeNull();
});

test('Home asks for a backup of a case', async () => {
  const phone = createPhone();
  await storeCase(await openDatabase(phone));

  const app = await renderApp(phone);

  expect(await app.findByText('Not backed up')).toBeOnTheScreen();
});

test('a backup removes the reminder', async () => {
  const app = await backUpFromHome();

  expect(app.queryByText('Not backed up')).toBeNull();
});

test('a change after the backup brings the reminder back', async () => {
  const app = await backUpFromHome();
  await app.openTab('Tools');
  await app.press('Open vault');
  await app.press('Mailbox');
  await app.press('Done: Code 1', 'checkbox');
  await app.press('Back');
  await app.press('Back');

  await app.openTab('Home');

  expect(await app.findByText('1 record is only on this phone.')).toBeOnTheScreen();
});

test('a restore schedules the deadline reminders that the old phone had', async () => {
  const oldPhone = createPhoneAtFixedTime();
  await storeCase(await openDatabase(oldPhone));
  oldPhone.notifications.permission = 'granted';
  const oldApp = await renderApp(oldPhone);
  await waitFor(() => expect(oldPhone.notifications.reminders).not.toEqual([]));
  oldApp.unmount();
  const source = await createBackupPhone();
  await storeCase(source.database);
  const app = await renderApp(createPhoneAtFixedTime(), { showsWelcome: true });
  app.phone.documents.pickedText = await source.backUp();

  await app.press(/Restore/);
  await app.press('Choose backup file');
  await app.fill('Recovery key', RECOVERY_KEY);
  await app.press('Open backup');
  await app.press('Restore');
  await app.findByText('Your backup is restored');

  await waitFor(() =>
    expect(app.phone.notifications.reminders).toEqual(oldPhone.notifications.reminders),
  );
});
