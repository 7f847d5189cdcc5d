import { unwrapResponse } from '../../api/client';
import { useDatabase } from '../../storage/hooks';
import { useOverviewMutation } from '../overview/useOverview';
import type { Profile } from '../profiles/profiles';
import { registerProfile } from '../profiles/registerProfile';

/** Gives the managed `profile` a seat when called with true, and releases it with false. */
export function useSeatMutation(profile: Profile) {
  const database = useDatabase();
  return useOverviewMutation(async (api, isSeated: boolean) => {
    const params = { path: { profileId: await registerProfile(api, database, profile) } };
    await unwrapResponse(
      isSeated
        ? api.PUT('/subscription/seats/{profileId}', { params })
        : api.DELETE('/subscription/seats/{profileId}', { params }),
    );
  });
}
