import { unwrapResponse, type ApiClient } from '../../api/client';
import { getProblemCode } from '../../api/errors';
import type { Schemas } from '../../api/types';
import { useServices } from '../../platform/ServicesContext';
import { useDatabase } from '../../storage/hooks';
import { checkEmail } from '../breaches/hooks';
import { useOverviewMutation } from '../overview/useOverview';
import { getEmails, isOwnProfile, type Profile } from '../profiles/profiles';
import { registerProfile } from '../profiles/registerProfile';
import { getVerificationStatus } from './status';

function setWatchConsent(api: ApiClient, profileId: string, granted: boolean) {
  return unwrapResponse(
    api.PUT('/profiles/{profileId}/watch-consent', {
      params: { path: { profileId } },
      body: { granted },
    }),
  );
}

function sendVerification(api: ApiClient, emailId: string) {
  return unwrapResponse(
    api.POST('/emails/{emailId}/verification', { params: { path: { emailId } } }),
  );
}

async function grantConsentWithSeat(api: ApiClient, profile: Profile, profileId: string) {
  try {
    await setWatchConsent(api, profileId, true);
  } catch (error) {
    if (getProblemCode(error) !== 'seatRequired' || isOwnProfile(profile)) {
      throw error;
    }
    await unwrapResponse(
      api.PUT('/subscription/seats/{profileId}', { params: { path: { profileId } } }),
    );
    await setWatchConsent(api, profileId, true);
  }
}

/** Resolves to whether the lookup succeeded. A link that fails to send stays `unsent`. */
async function runFirstCheck(api: ApiClient, email: Schemas['Email'], now: Date) {
  const isLinkNeeded = ['unsent', 'expired'].includes(getVerificationStatus(email, now));
  const [check] = await Promise.allSettled([
    checkEmail(api, email.id),
    isLinkNeeded && sendVerification(api, email.id),
  ]);
  return check.status === 'fulfilled';
}

/**
 * Records consent, seating a managed profile if necessary. It then checks each of the profile's
 * emails, and mails a link to each unverified one whose owner has not stopped Watch.
 * Its result is the ids of the emails whose check failed.
 */
export function useTurnOnWatch() {
  const database = useDatabase();
  const { clock } = useServices();
  return useOverviewMutation(async (api, profile: Profile): Promise<string[]> => {
    await grantConsentWithSeat(api, profile, await registerProfile(api, database, profile));
    const emails = getEmails(profile);
    const successes = await Promise.all(
      emails.map((email) => runFirstCheck(api, email, clock.getNow())),
    );
    return emails.filter((_, index) => !successes[index]).map(({ id }) => id);
  });
}

export function useTurnOffWatch() {
  return useOverviewMutation((api, serverId: string) => setWatchConsent(api, serverId, false));
}

export function useSendVerification() {
  return useOverviewMutation(sendVerification);
}

export function useDismissWatchLoss() {
  return useOverviewMutation((api) => unwrapResponse(api.DELETE('/watch/loss-notice')));
}
