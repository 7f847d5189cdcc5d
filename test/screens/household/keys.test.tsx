import { waitFor } from '@testing-library/react-native';
import { addMember, shareScore } from '../../../dev/householdSetup';
import { encodeKey } from '../../../src/crypto/secretbox';
import {
  buildBackupDocument,
  collectBackupContents,
} from '../../../src/features/backup/createBackup';
import { readCodeCharacters, splitInviteCode } from '../../../src/features/household/inviteCode';
import { findHouseholdKey, openScore } from '../../../src/features/household/keyExchange';
import { readSecrets } from '../../../src/features/household/secrets';
import { RECOVERY_KEY } from '../../fixtures/backupPhone';
import { createResponses } from '../../fixtures/checkup';
import { storeResponses } from '../../support/checkup';
import {
  createNewPhone,
  createOrganiser,
  createUser,
  createUsualPhone,
  getHousehold,
  openHousehold,
  sendInvite,
  submitCode,
  waitForSharedScore,
} from '../../support/household';
import { openDatabase, renderApp } from '../../support/renderApp';
import { setUpServer } from '../../support/setUpServer';

const getServer = setUpServer();

/** Returns Sam's household, in which Sam shares the score 51 and Alex shares 73. */
async function createHousehold() {
  const [sam, alex] = [await createOrganiser(getServer()), await createUser(getServer(), 'Alex')];
  await addMember(sam, alex);
  await shareScore(sam, 51);
  await shareScore(alex, 73);
  return { sam, alex };
}

async function getKey(person) {
  return findHouseholdKey(await readSecrets(person.secureStore), await getHousehold(person));
}

function waitForKeyVersion(person, keyVersion) {
  return waitFor(async () => expect((await getHousehold(person)).keyVersion).toBe(keyVersion));
}

test('no request and no database row holds a key, an invite secret or a score', async () => {
  const [sam, alex] = [await createOrganiser(getServer()), await createUser(getServer(), 'Alex')];
  const samsApp = await openHousehold(await createUsualPhone(getServer(), sam));
  await samsApp.press('Invite someone');
  const message = await sendInvite(samsApp);
  const rowsWithOpenInvite = await getServer().console.get('/rows');
  const alexsPhone = await createUsualPhone(getServer(), alex);
  await storeResponses(alexsPhone, createResponses({}, new Date().toISOString()));
  const alexsApp = await openHousehold(alexsPhone);
  await alexsApp.press('I have an invite code');
  await submitCode(alexsApp, message);
  await alexsApp.press('Yes, 18 or over', 'radio');
  await alexsApp.press('Join household');
  await alexsApp.press('Share my overall score', 'switch');
  await waitForSharedScore(alex);

  const operatorView = JSON.stringify([
    samsApp.phone.requests,
    alexsPhone.requests,
    rowsWithOpenInvite,
    await getServer().console.get('/rows'),
  ]);

  const { lookupCode, secret } = splitInviteCode(readCodeCharacters(message));
  const decodedValues = operatorView
    .match(/[\w+/]{20,}/g)
    .flatMap((value) => [
      Buffer.from(value, 'base64'),
      Buffer.from(value.replace(/^x/, ''), 'hex'),
    ]);
  const everything = Buffer.concat([Buffer.from(operatorView), ...decodedValues]);
  const key = await getKey(alex);
  const { organiserSeed } = await readSecrets(sam.secureStore);
  expect(everything.includes(lookupCode)).toBe(true);
  for (const hidden of [key, encodeKey(key), organiserSeed, secret, `${alex.profileId} 067`]) {
    expect(everything.includes(hidden)).toBe(false);
  }
});

test('the organiser’s app rotates the key at launch after someone has left', async () => {
  const { sam, alex } = await createHousehold();
  await alex.api.DELETE('/household/membership');

  await renderApp(await createUsualPhone(getServer(), sam));

  await waitForKeyVersion(sam, 2);
  expect((await getHousehold(sam)).isRotationDue).toBe(false);
});

test('a removed member’s key cannot read a score that a remaining member shares later', async () => {
  const { sam, alex } = await createHousehold();
  const jo = await createUser(getServer(), 'Jo');
  await addMember(sam, jo);
  const josKey = await getKey(jo);
  const app = await openHousehold(await createUsualPhone(getServer(), sam));
  await app.press('Jo');
  await app.press('Remove from household');
  await app.press('Remove');
  await waitForKeyVersion(sam, 2);

  await shareScore(alex, 60);

  const { ciphertext } = (await getHousehold(sam)).members[1].score;
  expect(openScore(alex.profileId, ciphertext, await getKey(sam)).score).toBe(60);
  expect(openScore(alex.profileId, ciphertext, josKey)).toBeNull();
});

test('a member’s new phone reconnects with a code from the organiser', async () => {
  const { sam, alex } = await createHousehold();
  const samsApp = await openHousehold(await createUsualPhone(getServer(), sam));
  await samsApp.press('Alex');
  await samsApp.press('Send a reconnection code');
  const message = await sendInvite(samsApp);
  const app = await openHousehold(await createNewPhone(getServer(), alex));

  await app.press('Enter a code');
  await submitCode(app, message);
  await app.press('Reconnect');
  await app.press('Done');

  expect(await app.findByLabelText('Score: 51 out of 100')).toBeOnTheScreen();
});

test('an organiser’s new phone gets the keys back from a backup', async () => {
  const { sam } = await createHousehold();
  const oldPhone = await createUsualPhone(getServer(), sam);
  const database = await openDatabase(oldPhone);
  const contents = await collectBackupContents(database, oldPhone.secureStore, null, new Date());
  const app = await openHousehold(await createNewPhone(getServer(), sam));
  app.phone.documents.pickedText = buildBackupDocument(contents, RECOVERY_KEY).text;

  await app.press('Restore a backup');
  await app.press('Choose backup file');
  await app.fill('Recovery key', RECOVERY_KEY);
  await app.press('Open backup');
  await app.press('Restore');
  await app.press('Go to Home');
  await app.press('Household');

  expect(await app.findByLabelText('Score: 73 out of 100')).toBeOnTheScreen();
});

test('an organiser without a backup makes a new key, and sees who needs a code', async () => {
  const { sam } = await createHousehold();
  const app = await openHousehold(await createNewPhone(getServer(), sam));

  await app.press('Make a new key');
  await app.findByText('Make a new key?');
  await app.press('Make a new key');

  expect(await app.findByText('Needs a code to share scores again')).toBeOnTheScreen();
});

test('the sharing switch stays on when the server cannot be told', async () => {
  const { alex } = await createHousehold();
  const app = await openHousehold(await createUsualPhone(getServer(), alex));
  await app.findByRole('switch', { checked: true });
  app.phone.network.isConnected = false;

  await app.press('Share my overall score', 'switch');
  await app.press('OK');

  expect(await app.findByRole('switch', { checked: true })).toBeOnTheScreen();
});
