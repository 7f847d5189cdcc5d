import { subDays } from 'date-fns/subDays';
import { createResponses } from '../fixtures/checkup';
import { findAreaCard, findScore, storeResponses } from '../support/checkup';
import { createPhone, renderApp, storeSession } from '../support/renderApp';
import { setUpServer } from '../support/setUpServer';

const getServer = setUpServer();

/** Opens a check-up whose two-step and phone number answers are `ageDays` old, and the rest new. */
async function openCheckup(ageDays: number) {
  const phone = createPhone(getServer());
  await storeSession(phone, await getServer().signIn(`day${ageDays}@example.com`));
  const now = phone.clock.getNow();
  const responses = createResponses({}, now.toISOString());
  const oldAnswer = { choice: 'yes', answeredAt: subDays(now, ageDays).toISOString() } as const;
  await storeResponses(phone, {
    ...responses,
    answers: {
      ...responses.answers,
      twoStepEmail: oldAnswer,
      twoStepAccounts: oldAnswer,
      recoveryCodes: oldAnswer,
      mobileAccountPassword: oldAnswer,
      voicemailPin: oldAnswer,
      simPin: oldAnswer,
    },
  });
  const app = await renderApp(phone);
  await app.openTab('Check-up');
  return app;
}

test('answers dated 180 days ago still count', async () => {
  const app = await openCheckup(180);

  expect(await findAreaCard(app, 'Two-step login')).toHaveTextContent(/Good/);
  expect(await findAreaCard(app, 'Phone number')).toHaveTextContent(/Good/);
  // (0 + 75 + 75 + 100 + 75 + 75) / 6
  expect(await findScore(app, 67)).toBeOnTheScreen();
});

test('answers dated 181 days ago make their areas unknown and lower the score', async () => {
  const app = await openCheckup(181);

  expect(await findAreaCard(app, 'Two-step login')).toHaveTextContent(/Unknown/);
  expect(await findAreaCard(app, 'Phone number')).toHaveTextContent(/Unknown/);
  // (0 + 75 + 0 + 100 + 0 + 75) / 6
  expect(await findScore(app, 42)).toBeOnTheScreen();
});
