import { waitFor } from '@testing-library/react-native';
import { addMember, shareScore } from '../../../dev/householdSetup';
import { encodeKey } from '../../../src/crypto/secretbox';
import {
  buildBackupDocument,
  collectBackupContents,
} from '../../../src/features/backup/createBackup';
import { readCodeCharacters, splitInviteCode } from '../../../src/features/household/inviteCode';
import { findHouseholdKey, openScore } from '../../../src/features/household/keyExchange';
import { replaceKey } from '../../../src/features/household/requests';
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
import { interceptReplies } from '../../support/interceptReplies';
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

/** Returns the usual phone of `person`, with check-up answers that score 67. */
async function createPhoneWithScore(person) {
  const phone = await createUsualPhone(getServer(), person);
  await storeResponses(phone, createResponses({}, new Date().toISOString()));
  return phone;
}

/** Returns the score of `person` as `viewer` decrypts it, or null. */
async function readScore(viewer, person) {
  const { members } = await getHousehold(viewer);
  const { score } = members.find(({ profileId }) => profileId === person.profileId);
  return openScore(person.profileId, score?.ciphertext ?? '', await getKey(viewer))?.score ?? null;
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
  const alexsPhone = await createPhoneWithScore(alex);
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
  const samsApp = await openHousehold(await createPhoneWithScore(sam));
  await samsApp.press('Alex');
  await samsApp.press('Send a reconnection code');
  const message = await sendInvite(samsApp);
  const app = await openHousehold(await createNewPhone(getServer(), alex));

  await app.press('Enter a code');
  await submitCode(app, message);
  await app.press('Reconnect');
  await app.press('Done');

  expect(await app.findByLabelText('Score: 67 out of 100')).toBeOnTheScreen();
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

test('a shared score is withdrawn once the phone has no check-up behind it', async () => {
  const { sam, alex } = await createHousehold();

  await openHousehold(await createUsualPhone(getServer(), alex));

  await waitFor(async () => expect(await readScore(sam, alex)).toBeNull());
});

test('a member’s score returns at their next launch after a rotation', async () => {
  const { sam, alex } = await createHousehold();
  const phone = await createPhoneWithScore(alex);
  const app = await renderApp(phone);
  await waitFor(async () => expect(await readScore(sam, alex)).toBe(67));
  await replaceKey(sam);

  await app.reopen();

  await waitFor(async () => expect(await readScore(sam, alex)).toBe(67));
});

test('a second departure during a rotation starts another', async () => {
  const { sam, alex } = await createHousehold();
  const jo = await createUser(getServer(), 'Jo');
  await addMember(sam, jo);
  await alex.api.DELETE('/household/membership');
  const phone = await createUsualPhone(getServer(), sam);
  interceptReplies(phone, '/household/keys', () => jo.api.DELETE('/household/membership'));

  await renderApp(phone);

  await waitForKeyVersion(sam, 3);
});

test('a phone without the key says that a shared score is locked, not absent', async () => {
  const { alex } = await createHousehold();

  const app = await openHousehold(await createNewPhone(getServer(), alex));

  expect(await app.findByText('Reconnect to see their score')).toBeOnTheScreen();
});

test('the export holds no ciphertext, invite code or id of another member', async () => {
  const { sam, alex } = await createHousehold();
  const app = await renderApp(await createUsualPhone(getServer(), sam));
  const { keyCheck, members } = await getHousehold(sam);
  const { device, score } = members[1];

  await app.press('Settings');
  await app.press('Export your data', 'link');

  await waitFor(() => expect(app.phone.documents.sharedFiles).toHaveLength(1));
  const [{ text }] = app.phone.documents.sharedFiles;
  const hidden = [keyCheck, device.lookupCode, device.sealedPublicKey, score.ciphertext];
  expect(text).toContain('Alex');
  expect([...hidden, alex.profileId].filter((value) => text.includes(value))).toEqual([]);
});
