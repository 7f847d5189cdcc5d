import { waitFor } from '@testing-library/react-native';
import { updatePreferences } from '../../../src/features/preferences/preferences';
import { openDatabase } from '../../support/renderApp';
import { createDatedPhone, enterCase, renderGuide } from '../../support/scamHelp';

test.each(['159', '999'])('rings %s with one tap', async (phoneNumber) => {
  const app = await renderGuide();

  await app.press(`Call ${phoneNumber}`);

  expect(app.phone.links.openedUrls).toEqual([`tel:${phoneNumber}`]);
});

test('says that the app does not report, claim or predict', async () => {
  const app = await renderGuide();

  expect(
    app.getByText(/doesn’t report crimes, contact banks, make claims or predict/),
  ).toBeOnTheScreen();
});

test('keeps a tick after a restart', async () => {
  const app = await renderGuide();
  await app.press('Done: Stop all contact', 'checkbox');
  app.unmount();

  const relaunchedApp = await renderGuide(app.phone);

  expect(relaunchedApp.getByRole('checkbox', { name: 'Done: Stop all contact' })).toBeChecked();
});

test('reports a tick that could not be saved', async () => {
  const app = await renderGuide();
  app.phone.keyValueStore.isFull = true;

  await app.press('Done: Stop all contact', 'checkbox');

  expect(await app.findByText('That didn’t save')).toBeOnTheScreen();
});

test('uses the region in the preferences by default', async () => {
  const phone = createDatedPhone();
  await updatePreferences(await openDatabase(phone), { region: 'scotland' });

  const app = await renderGuide(phone);

  expect(app.queryAllByText(/^Tell (Police Scotland|Report Fraud)$/)).toEqual([
    app.getByText('Tell Police Scotland'),
  ]);
});

test('follows the region of the person being helped', async () => {
  const phone = createDatedPhone();
  await updatePreferences(await openDatabase(phone), { region: 'england' });
  const app = await renderGuide(phone);

  await app.press('What happened?');
  await app.press('Someone I’m helping', 'radio');
  await app.fill('Their full name', 'Alan');
  await app.press('Where do they live?');
  await app.press('Scotland', 'radio');
  await app.press('Save');

  expect(await app.findByText('Tell Police Scotland')).toBeOnTheScreen();
});

test('adds the steps for what happened', async () => {
  const app = await renderGuide();

  await app.press('What happened?');
  await app.press('Let them onto a phone or computer', 'checkbox');
  await app.press('Save');

  expect(await app.findByText('Shut them out of your device')).toBeOnTheScreen();
});

test('opens the rights for a payment method', async () => {
  const app = await renderGuide();

  await app.press('Know your refund rights');
  await app.press('I paid by card');

  expect(await app.findByText('Credit card: Section 75')).toBeOnTheScreen();
});

test('a second scam starts with no ticks', async () => {
  const app = await renderGuide();
  await app.press('Done: Stop all contact', 'checkbox');

  await app.press('Start again for a different scam');
  await app.press('Start again');

  await waitFor(() =>
    expect(app.getByRole('checkbox', { name: 'Done: Stop all contact' })).not.toBeChecked(),
  );
});

test('a case keeps its own ticks after a second scam', async () => {
  const app = await renderGuide();
  await app.press('Done: Stop all contact', 'checkbox');
  await enterCase(app);
  await app.findByText('Your case');
  await app.press('Back');
  await app.press('Start again for a different scam');
  await app.press('Start again');

  await app.press('£2,450.00');
  await app.press('Steps for this scam');

  expect(await app.findByRole('checkbox', { name: 'Done: Stop all contact' })).toBeChecked();
});

test('the case form starts with the method chosen in the guide', async () => {
  const app = await renderGuide();
  await app.press('What happened?');
  await app.press('Paid by card', 'checkbox');
  await app.press('Save');

  await app.press('Start your case');

  expect(await app.findByRole('radio', { name: 'Card' })).toBeChecked();
});

test('saving a transfer case adds the step for recalling the money', async () => {
  const app = await renderGuide();
  await enterCase(app);
  await app.findByText('Your case');

  await app.press('Back');

  expect(await app.findByText('Ask the bank to recall the money')).toBeOnTheScreen();
});
