import { act } from '@testing-library/react-native';
import { normalizeCode } from '../../../src/crypto/base32Code';
import { openBackupFile, parseBackupFile } from '../../../src/features/backup/backupFile';
import { RECOVERY_KEY } from '../../fixtures/backupPhone';
import type { RunningApp } from '../../support/renderApp';
import { openBackupWithStoredKey, openTool } from './openTools';

async function revealKeyAfterBackup(): Promise<RunningApp> {
  const app = await openBackupWithStoredKey();
  await app.press('Back up now');
  await app.press('Yes, it’s saved');
  await app.press('Your recovery key');
  await app.press('Show my recovery key');
  return app;
}

async function startReplacement(): Promise<RunningApp> {
  const app = await revealKeyAfterBackup();
  await app.press('Get a new key');
  await app.press('Show my new key');
  await app.findByText('Write this down');
  return app;
}

/** Types the displayed key back, and returns it. */
async function confirmKey(app: RunningApp, submitLabel: string): Promise<string> {
  await app.press('Copy');
  await app.press('I’ve written it down');
  await app.fill('Recovery key', app.phone.clipboard.text);
  await app.press(submitLabel);
  return normalizeCode(app.phone.clipboard.text)!;
}

test('the previous key does not open a backup made after its replacement', async () => {
  const app = await startReplacement();
  const newKey = await confirmKey(app, 'Use this key');

  await app.press('Back up now');
  await app.findByText('Did you save the file?');

  const file = parseBackupFile(app.phone.documents.sharedFiles.at(-1)!.text);
  expect(() => openBackupFile(file, RECOVERY_KEY)).toThrow('wrongKey');
  expect(openBackupFile(file, newKey).snapshot.vaultItems).toHaveLength(1);
});

test('replacing the key asks for a new backup', async () => {
  const app = await startReplacement();

  await confirmKey(app, 'Use this key');

  expect(await app.findByText('1 record is only on this phone.')).toBeOnTheScreen();
});

test('abandoning a replacement keeps the key', async () => {
  const app = await startReplacement();

  await app.press('Back');

  expect(await app.phone.secureStore.getItem('recoveryKey')).toBe(RECOVERY_KEY);
});

test('the key can be seen again although its first backup was not saved', async () => {
  const app = await openTool('Back up and restore');
  await app.press('Back up now');
  await confirmKey(app, 'Check and back up');

  await app.press('Not yet');

  expect(await app.findByRole('button', { name: /^Your recovery key/ })).toBeOnTheScreen();
});

test('screen capture is blocked only while the key is shown', async () => {
  const app = await revealKeyAfterBackup();
  await app.findByTestId('recovery-key');
  expect(app.phone.screenCapture.preventingKeys.size).toBe(1);

  await app.press('Hide the key');

  expect(app.phone.screenCapture.preventingKeys.size).toBe(0);
});

test('a new key is covered in the app switcher', async () => {
  const app = await openTool('Back up and restore');
  await app.press('Back up now');
  await app.findByTestId('recovery-key');

  await act(async () => app.phone.appState.setStatus('inactive'));

  expect(app.getByTestId('app-switcher-cover')).toBeOnTheScreen();
});
