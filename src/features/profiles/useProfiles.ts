import { useMemo } from 'react';
import { useRecords } from '../../storage/hooks';
import { useOverview } from '../overview/useOverview';
import { profileCollection } from './localProfile';
import { mergeProfiles, type Profile } from './profiles';

/** Returns the own and managed profiles. It is empty until the user creates one. */
export function useProfiles(): Profile[] {
  const localProfiles = useRecords(profileCollection);
  const registrations = useOverview().data?.profiles;
  return useMemo(
    () => mergeProfiles(localProfiles, registrations ?? []),
    [localProfiles, registrations],
  );
}

export function useProfile(profileId: string | undefined): Profile | undefined {
  return useProfiles().find((profile) => profile.id === profileId);
}
