import { useMutation } from '@tanstack/react-query';
import { unwrapResponse } from '../../api/client';
import { useServices } from '../../platform/ServicesContext';
import { deleteRecord } from '../../storage/changes';
import { useDatabase } from '../../storage/hooks';
import { createRecordId } from '../../storage/recordId';
import { draftCollection } from '../../storage/useDraftForm';
import { getResponsePackDeletions } from '../breaches/responsePack';
import { getCheckupDeletions } from '../checkup/storage';
import { useOverviewMutation, useRefreshOverview } from '../overview/useOverview';
import { useApi } from '../session/hooks';
import { getEmailDraftId, getProfileDraftId, type ProfileFormValues } from './forms';
import { OWN_PROFILE_ID, profileCollection } from './localProfile';
import { getEmails, type Profile } from './profiles';
import { registerProfile, uploadProfile } from './registerProfile';

/** Creates a profile on the phone, or updates `existing` there and, if registered, on the server. */
export function useSaveProfile(existing: Profile | undefined) {
  const api = useApi();
  const database = useDatabase();
  const refreshOverview = useRefreshOverview();
  const { clock } = useServices();

  return useMutation({
    async mutationFn({ owner, displayName, ageGroup }: ProfileFormValues): Promise<Profile> {
      const now = clock.getNow().toISOString();
      const isOwn = owner === 'self';
      const profile: Profile = {
        id: isOwn ? OWN_PROFILE_ID : createRecordId(),
        managementConsentAt: isOwn ? undefined : now,
        createdAt: now,
        ...existing,
        displayName,
        isAdult: ageGroup === 'adult',
      };
      if (profile.registration) {
        await uploadProfile(api, profile.registration.id, profile);
        await refreshOverview();
      }
      await database.put(profileCollection, profile);
      return profile;
    },
  });
}

/** Deletes a profile with everything that the server and the phone hold about it. */
export function useDeleteProfile() {
  const api = useApi();
  const database = useDatabase();
  const refreshOverview = useRefreshOverview();

  return useMutation({
    async mutationFn(profile: Profile) {
      if (profile.registration) {
        const path = { profileId: profile.registration.id };
        await unwrapResponse(api.DELETE('/profiles/{profileId}', { params: { path } }));
        await refreshOverview();
      }
      const emailIds = getEmails(profile).map(({ id }) => id);
      await database.write([
        deleteRecord(profileCollection, profile.id),
        deleteRecord(draftCollection, getProfileDraftId(profile.id)),
        deleteRecord(draftCollection, getEmailDraftId(profile.id)),
        ...getCheckupDeletions(database, profile.id),
        ...getResponsePackDeletions(database, emailIds),
      ]);
    },
  });
}

export function useAddEmail() {
  const database = useDatabase();
  return useOverviewMutation(
    async (api, { profile, address }: { profile: Profile; address: string }) => {
      const path = { profileId: await registerProfile(api, database, profile) };
      return unwrapResponse(
        api.POST('/profiles/{profileId}/emails', { params: { path }, body: { address } }),
      );
    },
  );
}

export function useDeleteEmail() {
  const database = useDatabase();
  return useOverviewMutation(async (api, emailId: string) => {
    await unwrapResponse(api.DELETE('/emails/{emailId}', { params: { path: { emailId } } }));
    await database.write(getResponsePackDeletions(database, [emailId]));
  });
}
