import { createPhone, renderApp } from '../support/renderApp';

test('continues to Home without an account', async () => {
  const app = await renderApp(createPhone(), { showsWelcome: true });

  await app.press('Continue without an account');

  expect(await app.findByText('Quick actions')).toBeOnTheScreen();
});

test('offers 159 when storage cannot be read', async () => {
  const phone = createPhone();
  phone.keyValueStore.isUnreadable = true;
  const app = await renderApp(phone, { showsWelcome: true });

  await app.press('Call 159');

  expect(phone.links.openedUrls).toEqual(['tel:159']);
});

test('offers 159 after a render error', async () => {
  const phone = createPhone();
  phone.network.subscribe = () => {
    throw new Error('native module is missing');
  };
  const errorLog = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const app = await renderApp(phone);

  await app.press('Call 159');

  errorLog.mockRestore();
  expect(phone.links.openedUrls).toEqual(['tel:159']);
});

test('reports a record that cannot be opened', async () => {
  const phone = createPhone();
  phone.keyValueStore.values.set('profiles/damaged', '{"version":1');

  const app = await renderApp(phone);

  expect(await app.findByText('One saved item can’t be opened')).toBeOnTheScreen();
});

test('deletes a session token that survived reinstalling', async () => {
  const phone = createPhone();
  await phone.secureStore.setItem('sessionToken', 'token-of-previous-install');

  await renderApp(phone, { showsWelcome: true });

  expect(await phone.secureStore.getItem('sessionToken')).toBeNull();
});
