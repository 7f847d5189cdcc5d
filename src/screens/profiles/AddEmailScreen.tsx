import { zodResolver } from '@hookform/resolvers/zod';
import { useTranslation } from 'react-i18next';
import { getProblemCode } from '../../api/errors';
import type { Schemas } from '../../api/types';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { FormCheckbox, FormChoiceField, FormTextField } from '../../components/FormFields';
import { Screen } from '../../components/Screen';
import { useToast } from '../../components/ToastProvider';
import { describeError } from '../../features/errors/describeError';
import { addEmailFormSchema, getEmailDraftId } from '../../features/profiles/forms';
import { OWN_PROFILE_ID } from '../../features/profiles/localProfile';
import { useAddEmail } from '../../features/profiles/mutations';
import { getEmails, type Profile } from '../../features/profiles/profiles';
import { useProfiles } from '../../features/profiles/useProfiles';
import { useAccount } from '../../features/session/hooks';
import { useRequireSignIn } from '../../features/session/useRequireSignIn';
import { useSendVerification } from '../../features/watch/mutations';
import { isWatchEnabled } from '../../features/watch/status';
import type { ScreenProps } from '../../routes/navigators';
import { useDraftForm } from '../../storage/useDraftForm';
import { EMAIL_INPUT_PROPS } from '../shared/emailInputProps';
import { ErrorBanner } from '../shared/errorViews';
import { getProfileLabel } from './getProfileLabel';
import { useProfileActions } from './useProfileActions';

const SAVE_LABEL_KEYS = { check: 'saveAndCheck', watch: 'saveAndWatch' } as const;

export function AddEmailScreen({ navigation, route }: ScreenProps<'AddEmail'>) {
  const { t } = useTranslation('profiles', { keyPrefix: 'addEmail' });
  const { profileId, purpose } = route.params;
  const profiles = useProfiles();
  const toast = useToast();
  const requireSignIn = useRequireSignIn();
  const { showEmailLimit, showPlanPrompt } = useProfileActions();
  const addition = useAddEmail();
  const verification = useSendVerification();

  const signInAddress = useAccount()?.email ?? '';
  const suggestsSignInAddress =
    profileId === OWN_PROFILE_ID &&
    !profiles.flatMap(getEmails).some(({ address }) => address === signInAddress);
  const { form, deleteDraft } = useDraftForm({
    draftId: getEmailDraftId(profileId),
    defaultValues: {
      profileId,
      address: suggestsSignInAddress ? signInAddress : '',
      hasPermission: false,
    },
    resolver: zodResolver(addEmailFormSchema),
  });
  const { control } = form;

  function leaveForm(profile: Profile, email: Schemas['AddedEmail']): void {
    void deleteDraft();
    const isWatched = isWatchEnabled(profile);
    if (isWatched && !email.verified) {
      // If this fails, the Watch screen offers to send the link.
      verification.mutate(email.id);
    }
    if (isWatched || purpose === 'check') {
      navigation.replace('BreachResults', { emailId: email.id, runsCheck: true });
    } else if (purpose === 'watch') {
      navigation.replace('WatchConsent', { profileId: profile.id });
    } else {
      toast.show(t('done'));
      navigation.goBack();
    }
  }

  /** Moves a refusal from the banner to the field or dialog that explains it. */
  function showRefusal(profile: Profile, error: unknown): void {
    switch (getProblemCode(error)) {
      case 'duplicateEmail':
        form.setError('address', { message: t('duplicate') });
        break;
      case 'invalidEmail':
        form.setError('address', { message: describeError(error).message });
        break;
      case 'emailLimitReached':
        showEmailLimit(profile);
        break;
      case 'profileLimitReached':
        void showPlanPrompt();
        break;
      default:
        return;
    }
    addition.reset();
  }

  const submit = form.handleSubmit(async (values) => {
    const profile = profiles.find(({ id }) => id === values.profileId);
    if (profile === undefined) {
      form.setError('profileId', { message: t('ownerMissing') });
    } else if (await requireSignIn()) {
      addition.mutate(
        { profile, address: values.address },
        {
          onSuccess: (email) => leaveForm(profile, email),
          onError: (error) => showRefusal(profile, error),
        },
      );
    }
  });

  return (
    <Screen
      title={t('title')}
      footer={
        <Button
          label={t(purpose ? SAVE_LABEL_KEYS[purpose] : 'save')}
          onPress={submit}
          isLoading={addition.isPending}
        />
      }
    >
      <ErrorBanner error={addition.error} onRetry={submit} />
      <FormChoiceField
        control={control}
        name="profileId"
        label={t('owner')}
        options={profiles.map((profile) => ({
          value: profile.id,
          label: getProfileLabel(profile),
        }))}
      />
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        control={control}
        name="address"
        label={t('address')}
        hint={t('addressHint')}
        returnKeyType="done"
      />
      <FormCheckbox control={control} name="hasPermission" label={t('permission')} />
      <Banner icon="lock-closed-outline" message={t('privacy')} />
    </Screen>
  );
}
