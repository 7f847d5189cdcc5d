import { unwrapResponse, type ApiClient } from '../../api/client';
import { getProblemCode } from '../../api/errors';
import type { LocalDatabase } from '../../storage/LocalDatabase';
import { createRecordId } from '../../storage/recordId';
import { profileCollection } from './localProfile';
import { isOwnProfile, type Profile } from './profiles';

/** Creates or updates the server's record of `profile` under `serverId`, and returns `serverId`. */
export async function uploadProfile(
  api: ApiClient,
  serverId: string,
  profile: Profile,
): Promise<string> {
  const { displayName, isAdult, managementConsentAt } = profile;
  await unwrapResponse(
    api.PUT('/profiles/{profileId}', {
      params: { path: { profileId: serverId } },
      body: { displayName, isAdult, managed: !isOwnProfile(profile), managementConsentAt },
    }),
  );
  return serverId;
}

async function registerOwnProfile(api: ApiClient, profile: Profile): Promise<string> {
  try {
    return await uploadProfile(api, createRecordId(), profile);
  } catch (error) {
    if (getProblemCode(error) !== 'ownProfileExists') {
      throw error;
    }
    const { profiles } = await unwrapResponse(api.GET('/overview'));
    const registration = profiles.find(({ managed }) => !managed);
    if (registration === undefined) {
      throw error;
    }
    return registration.id;
  }
}

async function registerManagedProfile(
  api: ApiClient,
  database: LocalDatabase,
  profile: Profile,
): Promise<string> {
  try {
    return await uploadProfile(api, profile.serverId ?? profile.id, profile);
  } catch (error) {
    if (getProblemCode(error) !== 'notFound') {
      throw error;
    }
    // Another account has this id. The new one is stored first, so that a retry reuses it.
    const serverId = createRecordId();
    await database.put(profileCollection, { ...profile, serverId });
    return uploadProfile(api, serverId, profile);
  }
}

/** Resolves to the server's id of `profile`, registering it first if necessary. Idempotent. */
export async function registerProfile(
  api: ApiClient,
  database: LocalDatabase,
  profile: Profile,
): Promise<string> {
  if (profile.registration) {
    return profile.registration.id;
  }
  return isOwnProfile(profile)
    ? registerOwnProfile(api, profile)
    : registerManagedProfile(api, database, profile);
}
