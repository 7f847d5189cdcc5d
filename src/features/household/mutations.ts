import { unwrapResponse } from '../../api/client';
import { useDatabase } from '../../storage/hooks';
import { OWN_PROFILE_ID } from '../profiles/localProfile';
import { useSaveProfile } from '../profiles/mutations';
import { registerProfile } from '../profiles/registerProfile';
import { useProfile } from '../profiles/useProfiles';
import type { JoinFormValues } from './forms';
import { useHouseholdMutation } from './hooks';
import {
  acceptInvite,
  connectToHousehold,
  createInvite,
  replaceKey,
  setScoreSharing,
  type HouseholdClient,
  type OpenedInvite,
} from './requests';

/** Others see the user by their own profile, so the server needs it before an invite or a score. */
function useRegisterOwnProfile(): (client: HouseholdClient) => Promise<void> {
  const database = useDatabase();
  const profile = useProfile(OWN_PROFILE_ID);
  return async ({ api }) => {
    if (profile !== undefined) {
      await registerProfile(api, database, profile);
    }
  };
}

/** Returns a function that saves the own profile on the phone and registers it with the server. */
function useSaveOwnProfile() {
  const database = useDatabase();
  const { mutateAsync: saveProfile } = useSaveProfile(useProfile(OWN_PROFILE_ID));
  return async ({ api }: HouseholdClient, values: JoinFormValues) => {
    const profile = await saveProfile({ ...values, owner: 'self', hasConsent: true });
    return { profileId: await registerProfile(api, database, profile), isAdult: profile.isAdult };
  };
}

/** For an organiser who has no profile yet. */
export function useCreateFirstInvite() {
  const saveOwnProfile = useSaveOwnProfile();
  return useHouseholdMutation(async (client, displayName: string) => {
    await saveOwnProfile(client, { displayName, ageGroup: 'adult' });
    return createInvite(client);
  });
}

export function useCreateInvite() {
  const registerOwnProfile = useRegisterOwnProfile();
  return useHouseholdMutation(async (client, reconnectProfileId: string | undefined) => {
    await registerOwnProfile(client);
    return createInvite(client, reconnectProfileId);
  });
}

export function useRevokeInvite() {
  return useHouseholdMutation(({ api }, inviteId: string) =>
    unwrapResponse(api.DELETE('/household/invites/{inviteId}', { params: { path: { inviteId } } })),
  );
}

export function useJoinHousehold(invite: OpenedInvite) {
  const saveOwnProfile = useSaveOwnProfile();
  return useHouseholdMutation(async (client, values: JoinFormValues) =>
    acceptInvite(client, invite, await saveOwnProfile(client, values)),
  );
}

/** The score itself is uploaded by `useHouseholdSync`, once the overview shows that sharing is on. */
export function useSetScoreSharing() {
  const registerOwnProfile = useRegisterOwnProfile();
  return useHouseholdMutation(async (client, isEnabled: boolean) => {
    if (isEnabled) {
      await registerOwnProfile(client);
      await connectToHousehold(client);
    }
    await setScoreSharing(client.api, isEnabled);
  });
}

export function useRemoveMember() {
  return useHouseholdMutation(({ api }, profileId: string) =>
    unwrapResponse(
      api.DELETE('/household/members/{profileId}', { params: { path: { profileId } } }),
    ),
  );
}

export function useLeaveHousehold() {
  return useHouseholdMutation(({ api }) => unwrapResponse(api.DELETE('/household/membership')));
}

export function useReplaceKey() {
  return useHouseholdMutation(replaceKey);
}
