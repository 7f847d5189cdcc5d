import { applyAnswer } from '../../../src/features/checkup/responses';
import { createResponses, getTimestampDaysAgo, NOW } from '../../fixtures/checkup';
import { renderApp, type Phone, type RunningApp } from '../../support/renderApp';
import {
  answerQuestion,
  createCheckupPhone,
  findAreaCard,
  findScore,
  selectProfile,
  storeManagedProfile,
} from '../../support/checkup';

async function openCheckup(phone: Phone): Promise<RunningApp> {
  const app = await renderApp(phone);
  await app.openTab('Check-up');
  return app;
}

async function startCheckup(): Promise<RunningApp> {
  const app = await openCheckup(await createCheckupPhone());
  await app.press('Start check-up');
  return app;
}

test('a whole check-up works offline and without an account', async () => {
  const app = await startCheckup();

  for (let questionCount = 0; questionCount < 13; questionCount += 1) {
    await answerQuestion(app, 'Doesn’t apply to me');
  }
  await app.press('None of these', 'checkbox');
  await app.press('Next');

  expect(await app.findByText('Check-up complete')).toBeOnTheScreen();
  expect(await findScore(app, 67)).toBeOnTheScreen();
});

test('the check-up resumes at the first unanswered question after a restart', async () => {
  const firstLaunch = await startCheckup();
  await answerQuestion(firstLaunch, 'Yes');
  await firstLaunch.findByLabelText('Question 2 of 17');
  firstLaunch.unmount();

  const app = await openCheckup(firstLaunch.phone);
  await app.press('Continue check-up');

  expect(await app.findByText(/^Do your other accounts each have/)).toBeOnTheScreen();
});

test('going back shows the previous answer', async () => {
  const app = await startCheckup();
  await answerQuestion(app, 'No, I use it elsewhere');
  await app.findByLabelText('Question 2 of 17');

  await app.press('Back');

  expect(app.getByRole('radio', { name: 'No, I use it elsewhere' })).toBeChecked();
});

test('a question cannot be passed without an answer', async () => {
  const app = await startCheckup();

  expect(await app.findByRole('button', { name: 'Next' })).toBeDisabled();
});

test('a failed save is shown and keeps the selection', async () => {
  const app = await startCheckup();
  app.phone.keyValueStore.isFull = true;

  await answerQuestion(app, 'No, I use it elsewhere');

  expect(await app.findByText('That didn’t save')).toBeOnTheScreen();
  expect(app.getByRole('radio', { name: 'No, I use it elsewhere' })).toBeChecked();
});

test('changing one answer updates the area', async () => {
  const app = await openCheckup(await createCheckupPhone(createResponses()));
  await app.press('Passwords');
  await app.press('Email password');

  await answerQuestion(app, 'No, I use it elsewhere');

  expect(await app.findByRole('heading', { name: 'Fair' })).toBeOnTheScreen();
});

test('adding a social app asks about its privacy', async () => {
  const app = await openCheckup(await createCheckupPhone(createResponses()));
  await app.press('Social media');
  await app.press('Apps you use');

  await app.press('TikTok', 'checkbox');
  await app.press('Next');

  expect(await app.findByRole('radio', { name: 'Yes, on every app I use' })).not.toBeChecked();
});

test('only the stale answers are named and asked again', async () => {
  const responses = applyAnswer(
    createResponses(),
    'simPin',
    'yes',
    new Date(getTimestampDaysAgo(181)),
  );
  const app = await openCheckup(await createCheckupPhone(responses));
  expect(await app.findByText(/No longer counted: Phone number\.$/)).toBeOnTheScreen();

  await app.press('Answer again');
  await answerQuestion(app, 'Yes');

  expect(await findScore(app, 67)).toBeOnTheScreen();
});

test('answers expire while the app stays in memory', async () => {
  const app = await openCheckup(await createCheckupPhone(createResponses()));
  app.phone.clock.setNow(new Date(NOW.getFullYear() + 1, 0, 1));

  await app.reopen();

  expect(await findAreaCard(app, 'Passwords')).toHaveTextContent(/Out of date/);
});

test('each profile has its own answers', async () => {
  const phone = await createCheckupPhone(createResponses());
  await storeManagedProfile(phone);
  const app = await openCheckup(phone);

  await selectProfile(app, 'Nan');

  expect(await app.findByText('How safe is Nan online?')).toBeOnTheScreen();
});
