import { renderSignedInApp, setUpServer } from '../support/setUpServer';

const getServer = setUpServer();

/** Starts from a fresh, signed-in install with no plan, adds a profile and `address`, and checks it. */
async function runFirstCheck(address: string) {
  const app = await renderSignedInApp(getServer(), await getServer().signIn(`owner-of-${address}`));
  await app.press('Profiles');
  await app.press('Add a profile');
  await app.fill('Name', 'Sam');
  await app.press('Save profile');
  await app.press('Add an email');
  await app.fill('Email address', address);
  await app.press('This address is mine', 'checkbox');
  await app.press('Add email');
  await app.press('Check for breaches');
  return app;
}

test('a free check lists each breach with its date, data and password advice', async () => {
  const app = await runFirstCheck('varied@example.com');

  const row = await app.findByRole('button', { name: 'Thistle & Thread' });

  expect(row).toHaveTextContent(
    /14 September 2026.*Passwords.*Change your Thistle & Thread password/,
  );
});

test('a free check that finds nothing shows the caveat', async () => {
  const app = await runFirstCheck('clean@example.com');

  expect(await app.findByRole('heading', { name: 'Nothing found' })).toBeOnTheScreen();
  expect(app.getByText('This isn’t proof that nothing has leaked')).toBeOnTheScreen();
});

test('a second check of the address is disabled, with a note', async () => {
  const app = await runFirstCheck('sam@example.com');
  await app.findByRole('heading', { name: /^Found in/ });

  await app.press('Back');

  expect(await app.findByRole('button', { name: 'Check again' })).toBeDisabled();
  expect(app.getByText('You’ve used this address’s free check.')).toBeOnTheScreen();
});
