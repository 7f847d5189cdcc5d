import { readFileSync } from 'node:fs';
import { RECOVERY_KEY } from '../../fixtures/backupPhone';
import { createPhone, renderApp } from '../../support/renderApp';
import { completeSignIn, setUpServer } from '../../support/setUpServer';

const getServer = setUpServer();

test('a new phone restores a version 1 backup, signs in and keeps its household keys', async () => {
  const app = await renderApp(createPhone(getServer()), { showsWelcome: true });
  app.phone.documents.pickedText = readFileSync('test/fixtures/version1/backup.json', 'utf8');
  await app.press(/Restore/);
  await app.press('Choose backup file');
  await app.fill('Recovery key', RECOVERY_KEY);
  await app.press('Open backup');
  await app.findByText('Ready to restore');
  await app.press('Restore');

  await app.press('Sign in');
  await completeSignIn(app, getServer(), 'moved@example.com');
  await app.press('Go to Home');

  expect(await app.findByText(/^Good \w+, Sam$/)).toBeOnTheScreen();
  expect(await app.phone.secureStore.getItem('householdKeys')).toContain('sample household seed');
});
