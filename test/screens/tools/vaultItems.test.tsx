import nacl from 'tweetnacl';
import { vaultItemCollection } from '../../../src/features/vault/collections';
import { buildVaultItem, buildVaultItems } from '../../fixtures/tools';
import { openDatabase, type RunningApp } from '../../support/renderApp';
import { createPhoneWithVault, openTool, readStorage } from './openTools';

const PASTED_BLOCK = 'Your backup codes\n1. 1111 2222    2. 3333 4444\n3. 5555 6666';

async function fillNewItem(app: RunningApp): Promise<void> {
  await app.press('Add recovery codes');
  await app.fill('Account', 'Shopwell');
  await app.fill('Username or email (optional)', 'sam.shopper');
  app.phone.clipboard.text = PASTED_BLOCK;
  await app.press('Paste');
}

async function openItem() {
  const app = await openTool('Open vault', await createPhoneWithVault());
  await app.press('Mailbox');
  return app;
}

afterEach(() => jest.restoreAllMocks());

test('saves a pasted block as separate codes, with its heading in the notes', async () => {
  const app = await openTool('Open vault');
  await fillNewItem(app);
  await app.press('Save to vault');

  await app.press('Shopwell');
  await app.press('Show codes');

  expect(app.getAllByText(/^\d{4} \d{4}$/)).toHaveLength(3);
  expect(app.getByText('Your backup codes')).toBeOnTheScreen();
});

test.each(['draft', 'saved item'])('stores no plaintext for a %s', async (stage) => {
  const app = await openTool('Open vault');
  await fillNewItem(app);
  if (stage === 'saved item') {
    await app.press('Save to vault');
  }

  const storage = readStorage(app.phone).join();

  expect(storage).toMatch(/ciphertext/i);
  expect(storage).not.toMatch(/Shopwell|sam\.shopper|1111 2222|backup codes/);
});

test('names the missing fields', async () => {
  const app = await openTool('Open vault');
  await app.press('Add recovery codes');

  await app.press('Save to vault');

  expect(await app.findByText('Enter the name of the account.')).toBeOnTheScreen();
  expect(app.getByText('Paste or type at least one code.')).toBeOnTheScreen();
});

test('keeps the form while the user copies codes from another app', async () => {
  const app = await openTool('Open vault');
  await app.press('Add recovery codes');
  await app.fill('Account', 'Shopwell');

  await app.reopen();
  await app.press('Unlock');

  expect(await app.findByLabelText('Account')).toHaveDisplayValue('Shopwell');
});

test('opens an empty form after a save', async () => {
  const app = await openTool('Open vault');
  await fillNewItem(app);
  await app.press('Save to vault');

  await app.press('Add recovery codes');

  expect(await app.findByLabelText('Account')).toHaveDisplayValue('');
});

test('a save that fails on a full disk is shown and can be repeated', async () => {
  const app = await openTool('Open vault');
  await fillNewItem(app);
  app.phone.keyValueStore.isFull = true;
  await app.press('Save to vault');
  await app.findByText('That didn’t save');
  app.phone.keyValueStore.isFull = false;

  await app.press('Save to vault');

  expect(await app.findByText('3 left')).toBeOnTheScreen();
});

test('hides the codes and notes until asked', async () => {
  const app = await openItem();

  expect(app.queryByText(/1234 5678|Printed copy/)).toBeNull();
});

test('copies a hidden code', async () => {
  const app = await openItem();

  await app.press('Copy code 2');

  expect(app.phone.clipboard.text).toBe('8765 4321');
});

test('a code marked used stays used after an edit', async () => {
  const app = await openItem();
  await app.press('Done: Code 1', 'checkbox');

  await app.press('Edit');
  await app.fill('Recovery codes', '1234 5678\n8765 4321\n1111 2222');
  await app.press('Save to vault');

  expect(await app.findByText('2 of 3 codes left')).toBeOnTheScreen();
});

test('deletes an item after confirmation', async () => {
  const app = await openItem();

  await app.press('Delete these codes');
  await app.press('Delete');

  expect(await app.findByText('No codes yet')).toBeOnTheScreen();
});

test('searches without regard to case, accents or apostrophes', async () => {
  const items = [buildVaultItem(), buildVaultItem({ id: 'item-2', label: 'Zoë’s Café' })];
  const app = await openTool('Open vault', await createPhoneWithVault(items));

  await app.fill('Search the vault', " CAFE zoe's");

  expect(app.getByText('Zoë’s Café')).toBeOnTheScreen();
  expect(app.queryByText('Mailbox')).toBeNull();
});

test('reports a tampered item and keeps it', async () => {
  const phone = await createPhoneWithVault();
  const database = await openDatabase(phone);
  const sealedItem = database.get(vaultItemCollection, 'item-1')!;
  const tamperedItem = {
    ...sealedItem,
    secretCiphertext: `AAAA${sealedItem.secretCiphertext.slice(4)}`,
  };
  await database.put(vaultItemCollection, tamperedItem);
  const app = await openTool('Open vault', phone);

  await app.press('Mailbox');

  expect(await app.findByText('These codes can’t be read')).toBeOnTheScreen();
  expect((await openDatabase(phone)).getAll(vaultItemCollection)).toEqual([tamperedItem]);
});

test('unlocks 500 items by decrypting only the labels of mounted rows', async () => {
  const phone = await createPhoneWithVault(buildVaultItems(500));
  const openSpy = jest.spyOn(nacl.secretbox, 'open');

  const app = await openTool('Open vault', phone);
  await app.findByText('Service 499');

  expect(openSpy).toHaveBeenCalledTimes(app.getAllByText(/^Service \d+$/).length);
  expect(openSpy.mock.calls.length).toBeLessThan(50);
});
