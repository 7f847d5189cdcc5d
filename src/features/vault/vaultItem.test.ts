import { buildVaultItem } from '../../../test/fixtures/tools';
import { generateKey } from '../../crypto/secretbox';
import { openItem, openItemLabel, sealItem } from './vaultItem';

const key = generateKey();
const item = buildVaultItem({ label: 'Café email 🔑' });

test('opens a sealed item unchanged', () => {
  expect(openItem(sealItem(item, key), key)).toEqual(item);
});

test('the sealed form holds no plaintext', () => {
  expect(JSON.stringify(sealItem(item, key))).not.toMatch(/Café|sam@|1234 5678|Printed/);
});

test('the label opens without the secret ciphertext', () => {
  const sealedItem = { ...sealItem(item, key), secretCiphertext: '' };

  expect(openItemLabel(sealedItem, key)).toMatchObject({ codeCount: 2, unusedCodeCount: 2 });
});

test('the codes open when the label ciphertext is damaged', () => {
  const sealedItem = { ...sealItem(item, key), labelCiphertext: 'AAAA' };

  expect(openItem(sealedItem, key)).toEqual({ ...item, label: '', username: '' });
});

test('does not open the secret ciphertext of another item', () => {
  const { secretCiphertext } = sealItem({ ...item, id: 'item-2' }, key);

  expect(openItem({ ...sealItem(item, key), secretCiphertext }, key)).toBeNull();
});

test('does not open under another key', () => {
  expect(openItem(sealItem(item, key), generateKey())).toBeNull();
});
