import { renderSignedInApp, setUpServer } from '../support/setUpServer';

const getServer = setUpServer();

test('a seventh profile is blocked with a prompt that opens the plans', async () => {
  const app = await renderSignedInApp(getServer(), await getServer().signIn('sam@example.com'));
  await app.press('Profiles');
  for (const name of ['Sam', 'Nan', 'Alex', 'Jo', 'Kit', 'Robin']) {
    await app.press('Add a profile');
    await app.fill('Name', name);
    if (name !== 'Sam') {
      await app.press('They’ve agreed', 'checkbox');
    }
    await app.press('Save profile');
    await app.findByRole('heading', { name });
    await app.press('Back');
  }

  await app.press('Add a profile');

  expect(await app.findByText('You’ve reached 6 profiles')).toBeOnTheScreen();
  await app.press('See plans');
  expect(await app.findByRole('heading', { name: /^Plan/ })).toBeOnTheScreen();
});
