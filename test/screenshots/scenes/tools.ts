import { encodeKey } from '../../../src/crypto/secretbox';
import { estateEntryCollection } from '../../../src/features/estate/collections';
import { sealItem } from '../../../src/features/vault/vaultItem';
import { createPhonePair, RECOVERY_KEY } from '../../fixtures/backupPhone';
import { buildContact, buildEstateEntry, buildVaultItems } from '../../fixtures/tools';
import type { SceneApp, SceneContext, Scenes } from '../scene';

const VAULT_KEY = new Uint8Array(32).fill(7);
const LABELS = ['Dropbox', 'Government Gateway and Self Assessment', 'Facebook', 'Google'];
const USED_COUNTS = [10, 0, 8, 3];

const vaultItems = buildVaultItems(LABELS.length).map((item, index) => {
  const codes = item.codes.map(({ value }, codeIndex) => ({
    value,
    isUsed: codeIndex < USED_COUNTS[index]!,
  }));
  return sealItem({ ...item, label: LABELS[index]!, codes }, VAULT_KEY);
});

const records = {
  vaultItems: [...vaultItems.slice(1), { ...vaultItems[0]!, secretCiphertext: 'AAAA' }],
  trustedContacts: [
    buildContact({
      name: 'Alex Morgan',
      relationship: 'Daughter',
      message: 'The papers are in the blue folder.',
    }),
    buildContact({ id: 'priya', name: 'Priya Shah', relationship: 'Solicitor' }),
  ],
  estateEntries: [
    buildEstateEntry({ service: 'Gmail', username: 'sam@example.com' }),
    buildEstateEntry({
      id: 'bank',
      kind: 'money',
      service: 'Nationwide',
      contactIds: ['alex', 'priya'],
    }),
    buildEstateEntry({ id: 'social', kind: 'social', service: 'Facebook', contactIds: [] }),
  ],
};

async function launchWithRecords(launch: SceneContext['launch']): Promise<SceneApp> {
  const app = await launch({ records });
  await app.steer(
    ({ secureStore }, key) => secureStore.setItem('vaultKey', key),
    encodeKey(VAULT_KEY),
  );
  await app.openTab('Tools');
  return app;
}

async function chooseFile(app: SceneApp, text: string): Promise<void> {
  await app.steer(({ documents }, pickedText) => void (documents.pickedText = pickedText), text);
  await app.press('Choose backup file');
}

export const scenes: Scenes = {
  async generator({ launch }) {
    const app = await launch();
    await app.openTab('Tools');
    await app.capture('tab-empty');
    await app.press('Password generator');
    await app.capture('generator-password');
    await app.press('64', 'radio');
    await app.capture('generator-longest');
    await app.press('Passphrase', 'tab');
    await app.capture('generator-passphrase');
  },

  async vault({ launch }) {
    const app = await launchWithRecords(launch);
    await app.capture('tab');
    await app.press('Open vault');
    await app.waitForText('Google');
    await app.capture('vault-list');
    await app.press('Facebook');
    await app.capture('vault-item-hidden');
    await app.press('Back');
    await app.press('Google');
    await app.press('Show codes');
    await app.capture('vault-item-revealed');
    await app.press('Back');
    await app.press('Dropbox');
    await app.capture('vault-item-damaged');
    await app.press('Back');
    await app.fill('Search the vault', 'yahoo');
    await app.capture('vault-no-match');
  },

  async vaultForm({ launch }) {
    const app = await launch();
    await app.openTab('Tools');
    await app.press('Open vault');
    await app.waitForText('No codes yet');
    await app.capture('vault-empty');
    await app.press('Add recovery codes');
    await app.press('Save to vault');
    await app.capture('vault-form-errors');
    await app.fill('Account', 'Google');
    await app.fill('Recovery codes', 'Your backup codes\n1. 4821 9173\n2. 5198 8560');
    await app.steer(({ keyValueStore }) => void (keyValueStore.isFull = true));
    await app.press('Save to vault');
    await app.capture('vault-form-full-disk');
  },

  async vaultLock({ launch }) {
    const app = await launch({ records });
    await app.openTab('Tools');
    await app.press('Open vault');
    await app.waitForText('lost the vault’s key');
    await app.capture('vault-key-missing');
    await app.press('Back');
    await app.steer(
      ({ deviceAuthentication }) => void (deviceAuthentication.result = 'noScreenLock'),
    );
    await app.press('Open vault');
    await app.capture('vault-no-screen-lock');
    await app.steer(({ deviceAuthentication }) => void (deviceAuthentication.result = 'failed'));
    for (let failureCount = 0; failureCount < 5; failureCount++) {
      await app.press('Unlock');
    }
    await app.capture('vault-lockout');
  },

  async estate({ launch }) {
    const emptyApp = await launch();
    await emptyApp.openTab('Tools');
    await emptyApp.press('Digital Estate list');
    await emptyApp.capture('estate-empty');
    const app = await launchWithRecords(launch);
    await app.press('Digital Estate list');
    await app.capture('estate-list');
    await app.press('Gmail');
    await app.capture('estate-entry');
    await app.press('Back');
    await app.press('Alex Morgan');
    await app.capture('estate-contact');
    await app.press('Edit');
    await app.capture('estate-contact-form');
    await app.press('Back');
    await app.press('Back');
    await app.press('Set up legacy contacts');
    await app.capture('estate-guides');
  },

  async backup({ launch }) {
    const app = await launchWithRecords(launch);
    await app.press('Back up and restore');
    await app.capture('backup-never');
    await app.press('Back up now');
    await app.press('Copy');
    await app.capture('backup-new-key');
    await app.press('I’ve written it down');
    await app.fill('Recovery key', await app.steer(({ clipboard }) => clipboard.text));
    await app.capture('backup-check-key');
    await app.press('Check and back up');
    await app.waitForText('Did you save the file?');
    await app.capture('backup-confirm');
    await app.press('Yes, it’s saved');
    await app.capture('backup-current');
    await app.press('Your recovery key');
    await app.capture('recovery-key-hidden');
    await app.press('Show my recovery key');
    await app.capture('recovery-key');
    await app.press('Get a new key');
    await app.capture('recovery-key-replace');
    await app.press('Show my new key');
    await app.waitForText('Write this down');
    await app.press('Copy');
    await app.press('I’ve written it down');
    await app.fill('Recovery key', await app.steer(({ clipboard }) => clipboard.text));
    await app.press('Use this key');
    await app.capture('backup-key-replaced');
  },

  async restore({ launch }) {
    const { first } = await createPhonePair(async (phone) => {
      await phone.saveVaultItems(...buildVaultItems(12));
      await phone.database.put(estateEntryCollection, buildEstateEntry());
    });
    const text = await first.backUp();
    const app = await launch({ records, showsWelcome: true });
    await app.press(/Restore/);
    await app.capture('restore-choose');
    await chooseFile(app, text.slice(0, 200));
    await app.capture('restore-damaged');
    await chooseFile(app, text);
    await app.fill('Recovery key', RECOVERY_KEY.slice(3));
    await app.press('Open backup');
    await app.capture('restore-key');
    await app.fill('Recovery key', RECOVERY_KEY);
    await app.press('Open backup');
    await app.capture('restore-review');
    await app.press('Restore');
    await app.capture('restore-done');
  },
};
