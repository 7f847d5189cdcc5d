import { randomFillSync, randomUUID } from 'node:crypto';
import { unwrapResponse } from '../src/api/client';
import type { InviteCode } from '../src/features/household/inviteCode';
import { deriveInviteCode } from '../src/features/household/keyExchange';
import {
  acceptInvite,
  createInvite,
  lookUpInvite,
  setScoreSharing,
  synchronizeHousehold,
  type HouseholdClient,
} from '../src/features/household/requests';
import { ensureOrganiserSeed } from '../src/features/household/secrets';
import { toCalendarDate } from '../src/format/calendarDate';
import type { DevAccount } from './DevConsole';
import { StandInSecureStore } from './standIns/storage';

/** An account and its phone's keychain, driven through the app's own household code. */
export interface Person extends HouseholdClient {
  account: DevAccount;
  profileId: string;
  isAdult: boolean;
  secureStore: StandInSecureStore;
}

export async function addProfile(
  { api }: DevAccount,
  displayName: string,
  { isAdult = true, managed = false } = {},
): Promise<string> {
  const profileId = randomUUID();
  const managementConsentAt = managed ? new Date().toISOString() : undefined;
  await unwrapResponse(
    api.PUT('/profiles/{profileId}', {
      params: { path: { profileId } },
      body: { displayName, isAdult, managed, managementConsentAt },
    }),
  );
  return profileId;
}

export async function createPerson(
  account: DevAccount,
  name: string,
  isAdult = true,
): Promise<Person> {
  return {
    account,
    api: account.api,
    profileId: await addProfile(account, name, { isAdult }),
    isAdult,
    secureStore: new StandInSecureStore(),
    random: { fillRandomBytes: (bytes) => void randomFillSync(bytes) },
  };
}

export async function createInviteCode(organiser: Person): Promise<InviteCode> {
  const { lookupCode } = await createInvite(organiser);
  return deriveInviteCode(await ensureOrganiserSeed(organiser.secureStore), lookupCode);
}

export async function addMember(organiser: Person, member: Person): Promise<void> {
  const invite = await lookUpInvite(member.api, await createInviteCode(organiser));
  await acceptInvite(member, invite, member);
}

export async function shareScore(person: Person, score: number): Promise<void> {
  await setScoreSharing(person.api, true);
  await synchronizeHousehold(person, person.profileId, { score, date: toCalendarDate(new Date()) });
}
