import { answerQuestion } from '../support/checkup';
import { renderSignedInApp, setUpServer } from '../support/setUpServer';

const getServer = setUpServer();

test('answering that all accounts are protected gives two-step login good, not strong', async () => {
  const app = await renderSignedInApp(getServer(), await getServer().signIn('sam@example.com'));
  await app.openTab('Check-up');
  await app.press('Two-step login');
  await app.press('Answer 3 questions');

  await answerQuestion(app, 'Yes, or it uses a passkey');
  await answerQuestion(app, 'All accounts protected');
  await answerQuestion(app, 'Yes');

  expect(await app.findByRole('heading', { name: 'Good' })).toBeOnTheScreen();
  expect(app.queryByText('Strong')).toBeNull();
});
