import type { Schemas } from '../../api/types';
import { OWN_PROFILE_ID, type LocalProfile } from './localProfile';

export interface Profile extends LocalProfile {
  /** The server's record, with emails and Watch status, once the profile is registered. */
  registration?: Schemas['Profile'];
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
    const id = registration.managed ? registration.id : OWN_PROFILE_ID;
    const { displayName, isAdult, managementConsentAt } = registration;
    const createdAt = profiles.get(id)?.createdAt ?? registration.createdAt;
    profiles.set(id, { id, displayName, isAdult, managementConsentAt, createdAt, registration });
  }
  return [...profiles.values()].sort(
    (first, second) =>
      Number(second.id === OWN_PROFILE_ID) - Number(first.id === OWN_PROFILE_ID) ||
      first.createdAt.localeCompare(second.createdAt),
  );
}
