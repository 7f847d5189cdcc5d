import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { FormCheckbox, FormRadioList, FormTextField } from '../../components/FormFields';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import {
  getProfileDraftId,
  profileFormSchema,
  type ProfileFormValues,
} from '../../features/profiles/forms';
import { useSaveProfile } from '../../features/profiles/mutations';
import { isOwnProfile, type Profile } from '../../features/profiles/profiles';
import { useProfile } from '../../features/profiles/useProfiles';
import { useRequireSignIn } from '../../features/session/useRequireSignIn';
import type { ScreenProps } from '../../routes/navigators';
import { useDraftForm } from '../../storage/useDraftForm';
import { ErrorBanner } from '../shared/errorViews';
import { useProfileActions } from './useProfileActions';

function getInitialValues(profile: Profile | undefined, canBeOwn: boolean): ProfileFormValues {
  const isOwn = profile ? isOwnProfile(profile) : canBeOwn;
  return {
    owner: isOwn ? 'self' : 'other',
    displayName: profile?.displayName ?? '',
    ageGroup: profile?.isAdult === false ? 'child' : 'adult',
    hasConsent: profile !== undefined,
  };
}

export function ProfileFormScreen({ navigation, route }: ScreenProps<'ProfileForm'>) {
  const { t } = useTranslation('profiles', { keyPrefix: 'form' });
  const { profileId, purpose, isManaged } = route.params ?? {};
  const profile = useProfile(profileId);
  const { allowance, showPlanPrompt } = useProfileActions();
  // Fixed on opening, so that the form does not change shape as the own profile is saved.
  const [canBeOwn] = useState(profile === undefined && allowance.canAddOwn && !isManaged);
  const requireSignIn = useRequireSignIn();
  const saving = useSaveProfile(profile);
  const { form, deleteDraft } = useDraftForm({
    draftId: getProfileDraftId(profileId ?? (canBeOwn ? 'first' : 'managed')),
    defaultValues: getInitialValues(profile, canBeOwn),
    resolver: zodResolver(profileFormSchema),
  });
  const { control } = form;
  const [owner, ageGroup] = useWatch({ control, name: ['owner', 'ageGroup'] });

  function leaveForm(savedProfile: Profile): void {
    void deleteDraft();
    if (profile) {
      navigation.goBack();
    } else if (purpose) {
      navigation.replace('AddEmail', { profileId: savedProfile.id, purpose });
    } else {
      navigation.replace('Profile', { profileId: savedProfile.id });
    }
  }

  const submit = form.handleSubmit(async (values) => {
    const hasCapacity = values.owner === 'self' ? allowance.canAddOwn : allowance.canAddManaged;
    if (profile === undefined && !hasCapacity) {
      await showPlanPrompt();
    } else if (profile?.registration === undefined || (await requireSignIn())) {
      saving.mutate(values, { onSuccess: leaveForm });
    }
  });

  return (
    <Screen
      title={profile ? t('editTitle') : t('addTitle')}
      footer={<Button label={t('save')} onPress={submit} isLoading={saving.isPending} />}
    >
      {purpose && <Text color="textSecondary">{t(`purpose.${purpose}`)}</Text>}
      <ErrorBanner error={saving.error} />
      {canBeOwn && (
        <FormRadioList
          control={control}
          name="owner"
          label={t('owner')}
          options={[
            { value: 'self', label: t('self'), icon: 'person-outline' },
            {
              value: 'other',
              label: t('other'),
              description: t('otherDescription'),
              icon: 'heart-outline',
            },
          ]}
        />
      )}
      <FormTextField
        control={control}
        name="displayName"
        label={t('name')}
        hint={t('nameHint')}
        autoCapitalize="words"
        autoCorrect={false}
        autoComplete={owner === 'self' ? 'given-name' : 'off'}
        returnKeyType="done"
      />
      <FormRadioList
        control={control}
        name="ageGroup"
        label={t('age')}
        options={[
          { value: 'adult', label: t('adult') },
          { value: 'child', label: t('child') },
        ]}
      />
      {owner === 'other' && profile === undefined && (
        <FormCheckbox
          control={control}
          name="hasConsent"
          label={t(`${ageGroup}Consent`)}
          hint={t('consentHint')}
        />
      )}
    </Screen>
  );
}
