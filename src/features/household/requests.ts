import { unwrapResponse, type ApiClient } from '../../api/client';
import { getProblemCode } from '../../api/errors';
import type { Schemas } from '../../api/types';
import { generateCode } from '../../crypto/base32Code';
import type { SecureStore } from '../../platform/secureStore';
import type { Random } from '../../platform/services';
import { LOOKUP_LENGTH, type InviteCode } from './inviteCode';
import {
  createKeyCheck,
  createMemberDevice,
  deriveHouseholdKey,
  findHouseholdKey,
  openInvite,
  openMemberPublicKey,
  openScore,
  sealEnvelope,
  sealInvite,
  sealScore,
  type InvitePayload,
  type OwnScore,
} from './keyExchange';
import { addMemberKeyring, ensureOrganiserSeed, readSecrets } from './secrets';

type Household = Schemas['Household'];

export interface HouseholdClient {
  api: ApiClient;
  secureStore: SecureStore;
  random: Random;
}

/** The lookup part of a code found an invite, but the secret part does not open it. */
export class WrongSecretError extends Error {}

/** The organiser has opened an invite of their own. */
export class OwnInviteError extends Error {}

/** The household has a key, and this phone does not hold it. */
export class MissingKeyError extends Error {}

export function fetchHousehold(api: ApiClient): Promise<Household> {
  return unwrapResponse(api.GET('/household'));
}

/** Sends the current key, or a new one, to every device whose public key can be verified. */
async function sendKey(client: HouseholdClient, household: Household, isNewKey: boolean) {
  const seed = await ensureOrganiserSeed(client.secureStore);
  const keyVersion = household.keyVersion + (isNewKey ? 1 : 0);
  const key = deriveHouseholdKey(seed, household.id, keyVersion);
  const envelopes = household.members.flatMap((member) => {
    const publicKey = openMemberPublicKey(seed, member);
    const isNeeded = publicKey !== null && (isNewKey || !member.device?.hasKeyEnvelope);
    return isNeeded
      ? [{ profileId: member.profileId, ciphertext: sealEnvelope(seed, key, publicKey) }]
      : [];
  });
  if (!isNewKey && envelopes.length === 0) {
    return household;
  }
  const body = { keyVersion, keyCheck: createKeyCheck(key), isNewKey, envelopes };
  await unwrapResponse(client.api.PUT('/household/keys', { body }));
  return fetchHousehold(client.api);
}

/** For an organiser who has lost the key. Every member then needs a reconnection invite. */
export async function replaceKey(client: HouseholdClient): Promise<void> {
  await sendKey(client, await fetchHousehold(client.api), true);
}

/**
 * Reads the household and its key. On the organiser's phone it first creates the key, rotates it
 * after a departure, or sends it to new devices. Rejects with MissingKeyError.
 */
export async function connectToHousehold(client: HouseholdClient) {
  let household = await fetchHousehold(client.api);
  const findKey = async () => findHouseholdKey(await readSecrets(client.secureStore), household);

  const isFirstKey = household.keyVersion === 0;
  if (household.role === 'organiser' && (isFirstKey || (await findKey()) !== null)) {
    household = await sendKey(client, household, isFirstKey || household.isRotationDue);
  }
  const key = await findKey();
  if (key === null) {
    throw new MissingKeyError(
      `this phone lacks version ${household.keyVersion} of the household key`,
    );
  }
  return { household, key };
}

/** Does the organiser's key work, then uploads `ownScore` if it is shared and has changed. */
export async function synchronizeHousehold(
  client: HouseholdClient,
  ownProfileId: string | undefined,
  ownScore: OwnScore | undefined,
): Promise<void> {
  const { household, key } = await connectToHousehold(client);
  const self = household.members.find(({ profileId }) => profileId === ownProfileId);
  if (!self?.isSharingScore || ownScore === undefined) {
    return;
  }
  const sharedScore = openScore(self.profileId, self.score?.ciphertext ?? '', key)?.score ?? null;
  if (sharedScore !== ownScore.score) {
    const ciphertext = sealScore(self.profileId, ownScore, key);
    const body = { ciphertext, keyVersion: household.keyVersion };
    await unwrapResponse(client.api.PUT('/household/score', { body }));
  }
}

export async function createInvite(
  client: HouseholdClient,
  reconnectProfileId?: string,
): Promise<Schemas['Invite']> {
  const { household } = await connectToHousehold(client);
  const lookupCode = generateCode(LOOKUP_LENGTH, client.random.fillRandomBytes);
  const sealedKey = sealInvite(
    await ensureOrganiserSeed(client.secureStore),
    lookupCode,
    household,
  );
  const body = { lookupCode, sealedKey, keyVersion: household.keyVersion, reconnectProfileId };
  return unwrapResponse(client.api.POST('/household/invites', { body }));
}

export interface OpenedInvite {
  code: InviteCode;
  preview: Schemas['InvitePreview'];
  payload: InvitePayload;
}

/** Opens an invite without using it. Rejects with WrongSecretError or the server's problem. */
export async function lookUpInvite(api: ApiClient, code: InviteCode): Promise<OpenedInvite> {
  const body = { lookupCode: code.lookupCode };
  const preview = await unwrapResponse(api.POST('/invites/lookup', { body }));
  const payload = openInvite(code, preview);
  if (payload === null) {
    throw new WrongSecretError('the secret part of the code does not open the sealed key');
  }
  return { code, preview, payload };
}

async function isInHousehold(api: ApiClient, householdId: string): Promise<boolean> {
  const { subscription } = await unwrapResponse(api.GET('/overview'));
  return subscription?.id === householdId;
}

export async function acceptInvite(
  client: HouseholdClient,
  { code, payload }: OpenedInvite,
  { profileId, isAdult }: { profileId: string; isAdult: boolean },
): Promise<void> {
  const { keyring, sealedPublicKey } = createMemberDevice(code, payload, profileId);
  await addMemberKeyring(client.secureStore, keyring);
  const body = { lookupCode: code.lookupCode, isAdult, sealedPublicKey };
  try {
    await unwrapResponse(client.api.POST('/invites/accept', { body }));
  } catch (error) {
    // An earlier attempt may have used the invite, and its reply been lost.
    if (
      getProblemCode(error) !== 'inviteUsed' ||
      !(await isInHousehold(client.api, payload.householdId))
    ) {
      throw error;
    }
  }
}

export function setScoreSharing(api: ApiClient, enabled: boolean) {
  return unwrapResponse(api.PUT('/household/score-sharing', { body: { enabled } }));
}
