import { act } from '@testing-library/react-native';
import { addSeconds } from 'date-fns/addSeconds';
import type { AuthenticationResult } from '../../../src/platform/services';
import { createPhoneWithVault, openTool, readStorage } from './openTools';

/** Opens the vault, and answers `promptCount` prompts with `result`. */
async function answerPrompts(result: AuthenticationResult, promptCount: number) {
  const phone = await createPhoneWithVault();
  phone.deviceAuthentication.result = result;
  const app = await openTool('Open vault', phone);
  for (let index = 1; index < promptCount; index++) {
    await app.press('Unlock');
  }
  return app;
}

async function openUnlockedVault() {
  const app = await answerPrompts('success', 1);
  await app.findByText('Mailbox');
  return app;
}

test('stays locked after a failure, and counts the remaining attempts', async () => {
  const app = await answerPrompts('failed', 1);

  expect(await app.findByText(/4 more tries/)).toBeOnTheScreen();
  expect(app.queryByText('Mailbox')).toBeNull();
});

test('five failures disable unlocking', async () => {
  const app = await answerPrompts('failed', 5);

  await app.findByText('Too many tries');

  expect(app.getByRole('button', { name: 'Unlock' })).toBeDisabled();
});

test('the lockout survives a restart', async () => {
  const { phone, unmount } = await answerPrompts('failed', 5);
  unmount();
  phone.deviceAuthentication.result = 'success';

  const app = await openTool('Open vault', phone);

  expect(await app.findByText('Too many tries')).toBeOnTheScreen();
  expect(phone.deviceAuthentication.promptCount).toBe(5);
});

test('unlocks again after a minute', async () => {
  const app = await answerPrompts('failed', 5);
  await app.findByText('Too many tries');
  app.phone.deviceAuthentication.result = 'success';
  app.phone.clock.setNow(addSeconds(app.phone.clock.getNow(), 60));
  await act(() => new Promise((resolve) => setTimeout(resolve, 1100)));

  await app.press('Unlock');

  expect(await app.findByText('Mailbox')).toBeOnTheScreen();
});

test('a success resets the failure count', async () => {
  const app = await answerPrompts('failed', 4);
  app.phone.deviceAuthentication.result = 'success';
  await app.press('Unlock');
  await app.press('Lock the vault');
  app.phone.deviceAuthentication.result = 'failed';

  await app.press('Unlock');

  expect(await app.findByText(/4 more tries/)).toBeOnTheScreen();
});

test('cancelling is not a failure', async () => {
  const app = await answerPrompts('cancelled', 6);
  app.phone.deviceAuthentication.result = 'success';

  await app.press('Unlock');

  expect(await app.findByText('Mailbox')).toBeOnTheScreen();
});

test('explains how to set a screen lock', async () => {
  const app = await answerPrompts('noScreenLock', 1);

  expect(await app.findByText(/Turn Passcode On/)).toBeOnTheScreen();
});

test('the background removes revealed codes and an open dialog', async () => {
  const app = await openUnlockedVault();
  await app.press('Mailbox');
  await app.press('Show codes');
  await app.press('Delete these codes');

  await app.reopen();

  expect(app.queryByText(/Mailbox|1234 5678/, { includeHiddenElements: true })).toBeNull();
});

test('an inactive app covers the vault without locking it', async () => {
  const app = await openUnlockedVault();

  await act(async () => app.phone.appState.setStatus('inactive'));
  expect(app.getByTestId('app-switcher-cover')).toBeOnTheScreen();
  await act(async () => app.phone.appState.setStatus('active'));

  expect(app.getByText('Mailbox')).toBeOnTheScreen();
});

test('unlocks when the passcode prompt sends the app to the background', async () => {
  const phone = await createPhoneWithVault();
  phone.deviceAuthentication.authenticate = async () => {
    phone.appState.setStatus('background');
    phone.appState.setStatus('active');
    return 'success';
  };

  const app = await openTool('Open vault', phone);

  expect(await app.findByText('Mailbox')).toBeOnTheScreen();
});

test('prompts again after the user leaves', async () => {
  const app = await openUnlockedVault();
  await app.press('Back');

  await app.press('Open vault');

  expect(app.phone.deviceAuthentication.promptCount).toBe(2);
});

test('blocks screen capture only while it is open', async () => {
  const app = await openUnlockedVault();
  expect(app.phone.screenCapture.preventingKeys.size).toBe(1);

  await app.press('Back');

  expect(app.phone.screenCapture.preventingKeys.size).toBe(0);
});

describe('when the key is missing', () => {
  async function createPhoneWithoutKey() {
    const phone = await createPhoneWithVault();
    await phone.secureStore.deleteItem('vaultKey');
    return phone;
  }

  test('creates no key and keeps the ciphertext', async () => {
    const phone = await createPhoneWithoutKey();
    const initialStorage = readStorage(phone);

    const app = await openTool('Open vault', phone);
    await app.findByText('This phone has lost the vault’s key');

    expect(readStorage(phone).filter((line) => line.startsWith('vault'))).toEqual(initialStorage);
  });

  test('offers a restore', async () => {
    const app = await openTool('Open vault', await createPhoneWithoutKey());

    await app.press('Restore a backup');

    expect(await app.findByText('Bring your records back')).toBeOnTheScreen();
  });

  test('a confirmed reset opens an empty vault', async () => {
    const app = await openTool('Open vault', await createPhoneWithoutKey());

    await app.press('Reset the vault');
    await app.press('Delete and start again');

    expect(await app.findByText('No codes yet')).toBeOnTheScreen();
  });
});

test('a keychain error does not replace the key', async () => {
  const phone = await createPhoneWithVault([]);
  const initialKey = phone.secureStore.values.get('vaultKey');
  const getItem = phone.secureStore.getItem.bind(phone.secureStore);
  phone.secureStore.getItem = (key) =>
    key === 'vaultKey' ? Promise.reject(new Error('keychain is unavailable')) : getItem(key);

  const app = await openTool('Open vault', phone);

  expect(await app.findByText('Something went wrong')).toBeOnTheScreen();
  expect(phone.secureStore.values.get('vaultKey')).toBe(initialKey);
});
