import fc from 'fast-check';
import nacl from 'tweetnacl';
import { deriveKey, encodeKey, generateKey, sealJson } from '../../crypto/secretbox';
import {
  createKeyCheck,
  createMemberDevice,
  deriveHouseholdKey,
  deriveInviteCode,
  findHouseholdKey,
  openInvite,
  openMemberPublicKey,
  openScore,
  sealEnvelope,
  sealInvite,
  sealScore,
} from './keyExchange';

const SEED = 'organiser seed';
const HOUSEHOLD_ID = 'household';
const LOOKUP_CODE = 'ABCD1234';
const CODE = deriveInviteCode(SEED, LOOKUP_CODE);
const PREVIEW = {
  householdId: HOUSEHOLD_ID,
  sealedKey: sealInvite(SEED, LOOKUP_CODE, { id: HOUSEHOLD_ID, keyVersion: 1 }),
};
const SCORE = { score: 51, date: '2027-01-04' };

function joinAs(profileId) {
  const { keyring, sealedPublicKey } = createMemberDevice(
    CODE,
    openInvite(CODE, PREVIEW),
    profileId,
  );
  return { profileId, keyring, device: { lookupCode: LOOKUP_CODE, sealedPublicKey } };
}

function findMemberKey({ keyring }, key, keyEnvelope) {
  const household = { role: 'member', keyCheck: createKeyCheck(key), keyEnvelope };
  return findHouseholdKey({ memberKeyrings: [keyring] }, household);
}

test('an invite gives the member the household key', () => {
  const key = deriveHouseholdKey(SEED, HOUSEHOLD_ID, 1);

  expect(findMemberKey(joinAs('alex'), key)).toEqual(key);
});

test('a mistyped secret does not open the invite', () => {
  expect(openInvite({ ...CODE, secret: '0'.repeat(20) }, PREVIEW)).toBeNull();
});

test('an invite presented as another household’s is rejected', () => {
  expect(openInvite(CODE, { ...PREVIEW, householdId: 'other' })).toBeNull();
});

test('an envelope gives the member a rotated key', () => {
  const alex = joinAs('alex');
  const key = deriveHouseholdKey(SEED, HOUSEHOLD_ID, 2);

  const envelope = sealEnvelope(SEED, key, openMemberPublicKey(SEED, alex));

  expect(findMemberKey(alex, key, envelope)).toEqual(key);
});

test('another member’s envelope does not give the rotated key', () => {
  const key = deriveHouseholdKey(SEED, HOUSEHOLD_ID, 2);

  const envelope = sealEnvelope(SEED, key, openMemberPublicKey(SEED, joinAs('alex')));

  expect(findMemberKey(joinAs('removed'), key, envelope)).toBeNull();
});

test('an envelope that the organiser did not make is rejected', () => {
  const alex = joinAs('alex');
  const operatorKey = generateKey();

  const envelope = sealEnvelope('operator seed', operatorKey, openMemberPublicKey(SEED, alex));

  expect(findMemberKey(alex, operatorKey, envelope)).toBeNull();
});

test('a public key sealed without the invite’s secret is rejected', () => {
  const payload = { profileId: 'alex', publicKey: encodeKey(nacl.box.keyPair().publicKey) };
  const sealedPublicKey = sealJson(payload, deriveKey('device', LOOKUP_CODE));

  const device = { lookupCode: LOOKUP_CODE, sealedPublicKey };

  expect(openMemberPublicKey(SEED, { profileId: 'alex', device })).toBeNull();
});

test('one member’s public key is rejected as another’s', () => {
  expect(openMemberPublicKey(SEED, { ...joinAs('removed'), profileId: 'alex' })).toBeNull();
});

test('one member’s score is rejected as another’s', () => {
  const key = generateKey();

  expect(openScore('jo', sealScore('alex', SCORE, key), key)).toBeNull();
});

test('every score opens as itself, from a ciphertext of the same length', () => {
  const key = generateKey();
  const expectedLength = sealScore('alex', SCORE, key).length;

  fc.assert(
    fc.property(fc.integer({ min: 0, max: 100 }), (score) => {
      const ciphertext = sealScore('alex', { ...SCORE, score }, key);
      expect(ciphertext).toHaveLength(expectedLength);
      expect(openScore('alex', ciphertext, key)).toEqual({ ...SCORE, score });
    }),
    { seed: 1 },
  );
});
