import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDialog } from '../../components/DialogProvider';
import { useOverview } from '../../features/overview/useOverview';
import { getProfileAllowance, hasEmailCapacity } from '../../features/profiles/limits';
import type { Profile } from '../../features/profiles/profiles';
import { useProfiles } from '../../features/profiles/useProfiles';
import type { EmailPurpose, NewProfileParams } from '../../routes/profiles';

/** Opens the forms that add a profile or an email, or explains the limit that blocks them. */
export function useProfileActions() {
  const { t } = useTranslation('profiles', { keyPrefix: 'limit' });
  const navigation = useNavigation();
  const dialog = useDialog();
  const profiles = useProfiles();
  const allowance = getProfileAllowance(profiles, useOverview().data);

  async function showPlanPrompt(): Promise<void> {
    const { limit, isPlanLimit } = allowance;
    const isConfirmed = await dialog.confirm({
      title: isPlanLimit ? t('planTitle') : t('freeTitle', { limit }),
      message: isPlanLimit ? t('planMessage', { count: limit }) : t('freeMessage', { limit }),
      confirmLabel: t('seePlans'),
      cancelLabel: t('notNow'),
    });
    if (isConfirmed) {
      navigation.navigate('Plan');
    }
  }

  function showEmailLimit({ displayName }: Profile): void {
    void dialog.showMessage({
      title: t('emailTitle'),
      message: t('emailMessage', { name: displayName }),
    });
  }

  function addProfile(params?: NewProfileParams): void {
    if (allowance.canAddOwn || allowance.canAddManaged) {
      navigation.navigate('ProfileForm', params);
    } else {
      void showPlanPrompt();
    }
  }

  /** Without `profile`, it starts from the first profile with capacity, or creates one. */
  function addEmail(
    profile = profiles.find(hasEmailCapacity) ?? profiles[0],
    purpose?: EmailPurpose,
  ): void {
    if (profile === undefined) {
      navigation.navigate('ProfileForm', { purpose });
    } else if (hasEmailCapacity(profile)) {
      navigation.navigate('AddEmail', { profileId: profile.id, purpose });
    } else {
      showEmailLimit(profile);
    }
  }

  return { allowance, addProfile, addEmail, showPlanPrompt, showEmailLimit };
}
