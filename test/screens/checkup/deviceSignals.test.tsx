import { createResponses } from '../../fixtures/checkup';
import { renderApp } from '../../support/renderApp';
import {
  createCheckupPhone,
  findAreaCard,
  MANAGED_PROFILE,
  selectProfile,
  storeManagedProfile,
  storeResponses,
} from '../../support/checkup';

async function openCheckupWithoutScreenLock() {
  const phone = await createCheckupPhone(createResponses());
  await storeManagedProfile(phone);
  await storeResponses(phone, createResponses(), MANAGED_PROFILE.id);
  phone.deviceAuthentication.result = 'noScreenLock';
  const app = await renderApp(phone);
  await app.openTab('Check-up');
  return app;
}

test('the area names a missing screen lock as an automatic signal', async () => {
  const app = await openCheckupWithoutScreenLock();

  await app.press('Phone settings');

  expect(await app.findByText('This phone has no screen lock')).toBeOnTheScreen();
  expect(app.getByRole('heading', { name: 'Poor' })).toBeOnTheScreen();
});

test('a screen lock that was set while the app was in the background counts', async () => {
  const app = await openCheckupWithoutScreenLock();
  app.phone.deviceAuthentication.result = 'success';

  await app.reopen();

  expect(await app.findByText('Strong')).toBeOnTheScreen();
});

test('a missing screen lock cannot be marked as done', async () => {
  const app = await openCheckupWithoutScreenLock();
  await app.press('Phone settings');

  await app.press('Set a strong screen lock');

  expect(await app.findByText(/^There’s nothing to tick/)).toBeOnTheScreen();
  expect(app.queryByRole('button', { name: 'Mark as done' })).toBeNull();
});

test('the phone’s signals do not apply to a managed profile', async () => {
  const app = await openCheckupWithoutScreenLock();

  await selectProfile(app, 'Nan');

  expect(await findAreaCard(app, 'Phone settings')).toHaveTextContent(/Good/);
});

test('the OS version is read from the phone', async () => {
  const phone = await createCheckupPhone(createResponses());
  phone.device = { ...phone.device, osVersion: '16.7.11' };
  const app = await renderApp(phone);
  await app.openTab('Check-up');

  await app.press('Phone settings');

  expect(await app.findByText('The software version is out of date')).toBeOnTheScreen();
});
