import { formatCode } from '../../../src/crypto/base32Code';
import * as secretbox from '../../../src/crypto/secretbox';
import { generateRecoveryKey } from '../../../src/features/backup/recoveryKey';
import { createBackupPhone, RECOVERY_KEY } from '../../fixtures/backupPhone';
import { buildVaultItem } from '../../fixtures/tools';
import { createPhone, renderApp, type RunningApp } from '../../support/renderApp';
import { createPhoneWithVault, openBackupWithStoredKey, openTool, readStorage } from './openTools';

const OTHER_KEY = generateRecoveryKey(createPhone().random.fillRandomBytes);

async function createBackupText(): Promise<string> {
  const source = await createBackupPhone();
  await source.saveVaultItems(buildVaultItem());
  return source.backUp();
}

/** Launches a fresh install and chooses a file with `text` from Welcome. */
async function chooseFromWelcome(text: string | null) {
  const app = await renderApp(createPhone(), { showsWelcome: true });
  app.phone.documents.pickedText = text;
  await app.press(/Restore/);
  await app.press('Choose backup file');
  return app;
}

async function enterKey(app: RunningApp, recoveryKey: string): Promise<void> {
  await app.fill('Recovery key', recoveryKey);
  await app.press('Open backup');
}

test('a first backup restores on a new phone from Welcome, with the key as written down', async () => {
  const oldApp = await openTool('Back up and restore', await createPhoneWithVault());
  await oldApp.press('Back up now');
  await oldApp.press('Copy');
  const writtenKey = oldApp.phone.clipboard.text.toLowerCase().replace(/-/g, ' ');
  await oldApp.press('I’ve written it down');
  await oldApp.fill('Recovery key', writtenKey);
  await oldApp.press('Check and back up');
  await oldApp.press('Yes, it’s saved');
  oldApp.unmount();

  const app = await chooseFromWelcome(oldApp.phone.documents.sharedFiles[0]!.text);
  await enterKey(app, writtenKey);
  await app.press('Restore');
  await app.press('Go to Home');
  await app.openTab('Tools');
  await app.press('Open vault');
  await app.press('Mailbox');
  await app.press('Show codes');

  expect(app.getByText('1234 5678')).toBeOnTheScreen();
});

test('stores no recovery key until the user types it back', async () => {
  const app = await openTool('Back up and restore');
  await app.press('Back up now');
  await app.press('I’ve written it down');
  await app.fill('Recovery key', OTHER_KEY);

  await app.press('Check and back up');

  expect(await app.findByText(/That’s a different key/)).toBeOnTheScreen();
  expect(await app.phone.secureStore.getItem('recoveryKey')).toBeNull();
});

test.each([
  ['Yes, it’s saved', 'You’re backed up'],
  ['Not yet', 'No backup yet'],
])('answering "%s" after sharing shows "%s"', async (answer, status) => {
  const app = await openBackupWithStoredKey();
  await app.press('Back up now');

  await app.press(answer);

  expect(await app.findByText(status)).toBeOnTheScreen();
});

test('shares nothing when authentication for the vault fails', async () => {
  const app = await openBackupWithStoredKey();
  app.phone.deviceAuthentication.result = 'failed';

  await app.press('Back up now');

  await app.findByText('We couldn’t confirm it’s you');
  expect(app.phone.documents.sharedFiles).toEqual([]);
});

test('needs no authentication without the vault', async () => {
  const app = await openBackupWithStoredKey();
  await app.press('Your vault', 'switch');

  await app.press('Back up now');

  await app.findByText('Did you save the file?');
  expect(app.phone.deviceAuthentication.promptCount).toBe(0);
});

test('says so when the vault has no key to back up', async () => {
  const app = await openBackupWithStoredKey();
  await app.phone.secureStore.deleteItem('vaultKey');

  await app.press('Back up now');

  expect(await app.findByText('The vault can’t be backed up')).toBeOnTheScreen();
});

test.each([
  ['success', 1],
  ['failed', 0],
] as const)('authentication result %s shows %i recovery keys', async (result, expectedCount) => {
  const app = await openBackupWithStoredKey();
  await app.press('Back up now');
  await app.press('Yes, it’s saved');
  app.phone.deviceAuthentication.result = result;

  await app.press('Your recovery key');
  await app.press('Show my recovery key');

  expect(app.queryAllByTestId('recovery-key')).toHaveLength(expectedCount);
});

test('opens the phone’s own backup without asking for the key', async () => {
  const app = await openBackupWithStoredKey();
  app.phone.documents.pickedText = await createBackupText();
  await app.press('Restore a backup');

  await app.press('Choose backup file');

  expect(await app.findByText('Ready to restore')).toBeOnTheScreen();
});

test('asks for the key of a backup that the stored key does not open', async () => {
  const app = await openBackupWithStoredKey();
  await app.phone.secureStore.setItem('recoveryKey', OTHER_KEY);
  app.phone.documents.pickedText = await createBackupText();
  await app.press('Restore a backup');

  await app.press('Choose backup file');

  expect(await app.findByText('Enter your recovery key')).toBeOnTheScreen();
});

test.each([
  ['a wrong key', formatCode(OTHER_KEY), /different recovery key/],
  ['an incomplete key', RECOVERY_KEY.slice(4), /Some of the key is missing/],
])('%s changes nothing', async (_, recoveryKey, message) => {
  const app = await chooseFromWelcome(await createBackupText());
  const initialStorage = readStorage(app.phone);

  await enterKey(app, recoveryKey);

  expect(await app.findByText(message)).toBeOnTheScreen();
  expect(readStorage(app.phone)).toEqual(initialStorage);
});

test.each<[string, (text: string) => string]>([
  ['That backup is damaged or incomplete', (text) => text.slice(0, -100)],
  ['Update Hearthwatch first', (text) => text.replace('"version":1', '"version":2')],
  ['That isn’t a Hearthwatch backup', () => '%PDF-1.7'],
])('refuses a file with "%s"', async (title, alterText) => {
  const app = await chooseFromWelcome(alterText(await createBackupText()));

  expect(await app.findByText(title)).toBeOnTheScreen();
  expect(readStorage(app.phone).join()).not.toMatch(/vault/);
});

test('cancelling the file picker shows no error', async () => {
  const app = await chooseFromWelcome(null);

  expect(app.queryByRole('alert')).toBeNull();
});

test('shows a restore that fails on a full disk', async () => {
  const app = await chooseFromWelcome(await createBackupText());
  await enterKey(app, RECOVERY_KEY);
  app.phone.keyValueStore.isFull = true;

  await app.press('Restore');

  expect(await app.findByText('That didn’t save')).toBeOnTheScreen();
});

test('offers sign-in after a restore on a new phone', async () => {
  const app = await chooseFromWelcome(await createBackupText());
  await enterKey(app, RECOVERY_KEY);

  await app.press('Restore');

  expect(await app.findByText('Did you have an account?')).toBeOnTheScreen();
});

describe('progress', () => {
  /** Resolves to whether `text` is rendered when the next ciphertext is encoded or decoded. */
  function isShownAtNextCiphertext(app: RunningApp, text: string): Promise<boolean> {
    return new Promise((resolve) => {
      for (const functionName of ['sealJson', 'openJson'] as const) {
        const original = secretbox[functionName] as (...args: unknown[]) => never;
        jest.spyOn(secretbox, functionName).mockImplementation((...args: unknown[]) => {
          resolve(app.queryByText(text) !== null);
          return original(...args);
        });
      }
    });
  }

  afterEach(() => jest.restoreAllMocks());

  test('shows before a backup is encrypted', async () => {
    const app = await openBackupWithStoredKey();
    const isShown = isShownAtNextCiphertext(app, 'Making your backup…');

    await app.press('Back up now');

    expect(await isShown).toBe(true);
  });

  test('shows before a backup is decrypted', async () => {
    const app = await chooseFromWelcome(await createBackupText());
    const isShown = isShownAtNextCiphertext(app, 'Opening your backup…');

    await enterKey(app, RECOVERY_KEY);

    expect(await isShown).toBe(true);
  });

  test('shows before a backup is merged', async () => {
    const app = await chooseFromWelcome(await createBackupText());
    await enterKey(app, RECOVERY_KEY);
    await app.findByText('Ready to restore');
    const isShown = isShownAtNextCiphertext(app, 'Restoring your records…');

    await app.press('Restore');

    expect(await isShown).toBe(true);
  });
});
