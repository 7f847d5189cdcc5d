import { createDatedPhone, enterCase, renderCase, renderGuide } from '../support/scamHelp';

function createPhoneInAirplaneMode() {
  const phone = createDatedPhone();
  phone.network.setConnected(false);
  return phone;
}

test('the scam guide opens in airplane mode', async () => {
  const app = await renderGuide(createPhoneInAirplaneMode());

  await app.press('Tell your bank');

  expect(app.getByRole('button', { name: 'Tell your bank' })).toBeExpanded();
});

test('a call that is logged in airplane mode is kept', async () => {
  const app = await renderGuide(createPhoneInAirplaneMode());
  await enterCase(app);

  await app.press('Add a call');
  await app.fill('Who did you speak to?', 'Priya, fraud team');
  await app.fill('What was said?', 'She opened a claim.');
  await app.press('Save call');
  await app.findByText('Priya, fraud team');
  app.unmount();

  const relaunchedApp = await renderCase(app.phone);
  expect(await relaunchedApp.findByText('Priya, fraud team')).toBeOnTheScreen();
});
