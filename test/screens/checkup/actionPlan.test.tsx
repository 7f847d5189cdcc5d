import { addDays } from 'date-fns/addDays';
import type { Choice, QuestionId } from '../../../src/content/checkup/questions';
import { createResponses, NOW } from '../../fixtures/checkup';
import { renderApp } from '../../support/renderApp';
import { createCheckupPhone, findScore } from '../../support/checkup';

const SIM_PIN_TICK = 'Done: Lock your SIM with a PIN';

async function openPlan(choices: Partial<Record<QuestionId, Choice>>) {
  const app = await renderApp(await createCheckupPhone(createResponses(choices)));
  await app.openTab('Check-up');
  await app.press(/Your action plan/);
  return app;
}

test('ticking an action raises the score', async () => {
  const app = await openPlan({ simPin: 'no' });
  await findScore(app, 61);

  await app.press(SIM_PIN_TICK, 'checkbox');

  expect(await findScore(app, 67)).toBeOnTheScreen();
});

test('undo restores the action and the score', async () => {
  const app = await openPlan({ simPin: 'no' });
  await app.press(SIM_PIN_TICK, 'checkbox');

  await app.press('Undo');

  expect(await findScore(app, 61)).toBeOnTheScreen();
  expect(app.getByRole('checkbox', { name: SIM_PIN_TICK })).not.toBeChecked();
});

test('a tick that fails to save is reported and stays unticked', async () => {
  const app = await openPlan({ simPin: 'no' });
  app.phone.keyValueStore.isFull = true;

  await app.press(SIM_PIN_TICK, 'checkbox');

  expect(await app.findByText('That didn’t save')).toBeOnTheScreen();
  await app.press('OK');
  expect(app.getByRole('checkbox', { name: SIM_PIN_TICK })).not.toBeChecked();
});

test('marking a guide as done returns to the plan with its action ticked', async () => {
  const app = await openPlan({ simPin: 'no' });
  await app.press('Lock your SIM with a PIN');

  await app.press('Mark as done');

  expect(await app.findByRole('checkbox', { name: SIM_PIN_TICK })).toBeChecked();
});

test('a guide starts with this phone’s steps and can show the other platform’s', async () => {
  const app = await openPlan({ theftProtection: 'no' });
  await app.press('Prepare for a lost phone');
  expect(await app.findByText('Turn on Find My')).toBeOnTheScreen();

  await app.press('Android', 'tab');

  expect(app.getByText('Turn on Find Hub')).toBeOnTheScreen();
  expect(app.queryByText('Turn on Find My')).toBeNull();
});

test('a social guide opens the setting', async () => {
  const app = await openPlan({ socialPrivacy: 'no' });
  await app.press('Tighten your Facebook privacy');

  await app.press('Facebook Privacy Checkup');

  expect(app.phone.links.openedUrls).toEqual(['https://www.facebook.com/privacy/checkup/']);
});

test('a social guide without a link gives the menu steps', async () => {
  const app = await openPlan({ socialPrivacy: 'no' });

  await app.press('Tighten your WhatsApp privacy');

  expect(await app.findByLabelText('Settings, then Privacy, then Groups')).toBeOnTheScreen();
});

test('the score shows its change since an earlier day', async () => {
  const app = await openPlan({ simPin: 'no' });
  app.phone.clock.setNow(addDays(NOW, 3));
  await app.press(SIM_PIN_TICK, 'checkbox');
  await app.press('Back');

  await app.press('About this score');

  expect(await app.findByText('Up 6 since 11 Jan 2027')).toBeOnTheScreen();
  expect(app.getByLabelText('67 on 14 January 2027')).toBeOnTheScreen();
});
