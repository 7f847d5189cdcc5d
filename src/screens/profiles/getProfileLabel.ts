import { isOwnProfile, type Profile } from '../../features/profiles/profiles';
import { i18n } from '../../locales/i18n';

/** Returns the profile's name, with "(you)" after the phone owner's. */
export function getProfileLabel(profile: Profile): string {
  const name = profile.displayName;
  return isOwnProfile(profile) ? i18n.t('profiles:you', { name }) : name;
}
