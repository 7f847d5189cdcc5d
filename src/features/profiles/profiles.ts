import type { Schemas } from '../../api/types';
import { OWN_PROFILE_ID, type LocalProfile } from './localProfile';

export interface Profile extends LocalProfile {
  /** The server's record, with emails and Watch status, once the profile is registered. */
  registration?: Schemas['Profile'];
}

function getLocalId(registration: Schemas['Profile'], localProfiles: LocalProfile[]): string {
  if (!registration.managed) {
    return OWN_PROFILE_ID;
  }
  return localProfiles.find(({ serverId }) => serverId === registration.id)?.id ?? registration.id;
}

/**
 * Joins the phone's profiles with the server's: the owner's first, then oldest first.
 * The server's details win, and a profile that only the server has is included.
 */
export function mergeProfiles(
  localProfiles: LocalProfile[],
  registrations: Schemas['Profile'][],
): Profile[] {
  const profiles = new Map<string, Profile>(localProfiles.map((profile) => [profile.id, profile]));
  for (const registration of registrations) {
    const id = getLocalId(registration, localProfiles);
    const { displayName, isAdult, managementConsentAt } = registration;
    profiles.set(id, {
      id,
      createdAt: registration.createdAt,
      ...profiles.get(id),
      displayName,
      isAdult,
      managementConsentAt,
      registration,
    });
  }
  return [...profiles.values()].sort(
    (first, second) =>
      Number(second.id === OWN_PROFILE_ID) - Number(first.id === OWN_PROFILE_ID) ||
      first.createdAt.localeCompare(second.createdAt),
  );
}

export function isOwnProfile({ id }: Pick<Profile, 'id'>): boolean {
  return id === OWN_PROFILE_ID;
}

export function getEmails(profile: Profile): Schemas['Email'][] {
  return profile.registration?.emails ?? [];
}
