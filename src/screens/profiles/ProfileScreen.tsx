import { useTranslation } from 'react-i18next';
import { getProblemCode } from '../../api/errors';
import type { Schemas } from '../../api/types';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { useDialog } from '../../components/DialogProvider';
import { HeroCard } from '../../components/HeroCard';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useToast } from '../../components/ToastProvider';
import { useCheckup } from '../../features/checkup/useCheckup';
import { EMAIL_LIMIT } from '../../features/profiles/limits';
import { useDeleteEmail, useDeleteProfile } from '../../features/profiles/mutations';
import { getEmails, isOwnProfile, type Profile } from '../../features/profiles/profiles';
import { useProfile } from '../../features/profiles/useProfiles';
import { useRequireSignIn } from '../../features/session/useRequireSignIn';
import { formatTimestampDate } from '../../format/calendarDate';
import type { ScreenProps } from '../../routes/navigators';
import { EmailCard } from '../breaches/EmailCard';
import { useShowError } from '../shared/errorViews';
import { MissingProfileScreen } from './MissingProfileScreen';
import { useProfileActions } from './useProfileActions';

export function ProfileScreen({ navigation, route }: ScreenProps<'Profile'>) {
  const { t } = useTranslation(['profiles', 'common', 'watch']);
  const { profileId } = route.params;
  const deletion = useDeleteProfile();
  // The deleted profile stays on screen while the screen closes.
  const profile = useProfile(profileId) ?? deletion.variables;
  const { score } = useCheckup(profileId);
  const { addEmail } = useProfileActions();
  const dialog = useDialog();
  const toast = useToast();
  const showError = useShowError();
  const requireSignIn = useRequireSignIn();

  async function deleteProfile(target: Profile): Promise<void> {
    const isConfirmed = await dialog.confirm({
      title: t('deletion.title', { name: target.displayName }),
      message: t('deletion.message'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (!isConfirmed || (target.registration && !(await requireSignIn()))) {
      return;
    }
    deletion.mutate(target, {
      onSuccess() {
        toast.show(t('deletion.done'));
        navigation.goBack();
      },
      onError: (error) =>
        getProblemCode(error) === 'ownProfileHasSeat'
          ? dialog.showMessage({
              title: t('deletion.seatTitle'),
              message: t('deletion.seatMessage'),
            })
          : showError(error),
    });
  }

  if (profile === undefined) {
    return <MissingProfileScreen />;
  }

  const emails = getEmails(profile);
  const watchState = profile.registration?.watch.state ?? 'off';
  return (
    <Screen
      title={t('detail.title')}
      action={
        <IconButton
          icon="create-outline"
          label={t('detail.edit')}
          onPress={() => navigation.navigate('ProfileForm', { profileId })}
        />
      }
    >
      <ProfileSummary profile={profile} />
      <Section
        title={t('detail.emails')}
        detail={t('list.usage', { usedCount: emails.length, limit: EMAIL_LIMIT })}
      >
        {emails.length === 0 && (
          <RowGroup>
            <Row
              icon="mail-outline"
              title={t('detail.noEmailsTitle')}
              subtitle={t('detail.noEmailsMessage')}
            />
          </RowGroup>
        )}
        {emails.map((email) => (
          <EmailCard key={email.id} email={email} action={<RemoveEmailButton email={email} />} />
        ))}
        <Button
          label={t('addEmail.title')}
          icon="add"
          variant={emails.length === 0 ? 'primary' : 'tinted'}
          onPress={() => addEmail(profile)}
        />
      </Section>
      <Section title={t('detail.protection')}>
        <RowGroup>
          <Row
            icon="pulse-outline"
            title={t('detail.checkup')}
            subtitle={
              score === null ? t('detail.checkupNotStarted') : t('common:score.label', { score })
            }
            arrow="chevron"
            onPress={() => navigation.popTo('Tabs', { screen: 'Checkup', params: { profileId } })}
          />
          <Row
            icon={watchState === 'active' ? 'eye-outline' : 'eye-off-outline'}
            tone={watchState === 'active' ? 'success' : 'neutral'}
            title={t(`watch:state.${watchState}`)}
            subtitle={t('detail.watchDetail')}
            arrow="chevron"
            onPress={() => navigation.navigate('Watch')}
          />
        </RowGroup>
      </Section>
      <Button
        label={t('detail.delete')}
        variant="dangerText"
        isLoading={deletion.isPending}
        onPress={() => deleteProfile(profile)}
      />
    </Screen>
  );
}

function ProfileSummary({ profile }: { profile: Profile }) {
  const { t } = useTranslation('profiles');
  const ageGroup = t(profile.isAdult ? 'ageGroup.adult' : 'ageGroup.child');
  return (
    <HeroCard>
      <Stack direction="row" gap="lg">
        <Avatar name={profile.displayName} size={56} />
        <Stack fill gap="none">
          <Text role="heading" variant="headline">
            {profile.displayName}
          </Text>
          <Text variant="secondary">
            {isOwnProfile(profile) ? t('detail.own') : t('detail.managed', { ageGroup })}
          </Text>
        </Stack>
      </Stack>
      {profile.managementConsentAt && (
        <Stack direction="row" gap="sm">
          <Icon name="checkmark-circle" size={18} color="success" />
          <Stack fill>
            <Text variant="secondary">
              {t('detail.consent', { date: formatTimestampDate(profile.managementConsentAt) })}
            </Text>
          </Stack>
        </Stack>
      )}
    </HeroCard>
  );
}

function RemoveEmailButton({ email }: { email: Schemas['Email'] }) {
  const { t } = useTranslation('profiles', { keyPrefix: 'removeEmail' });
  const dialog = useDialog();
  const toast = useToast();
  const showError = useShowError();
  const requireSignIn = useRequireSignIn();
  const deletion = useDeleteEmail();
  const { address } = email;

  async function removeEmail(): Promise<void> {
    const isConfirmed = await dialog.confirm({
      title: t('title', { address }),
      message: email.freeCheckUsed ? t('freeCheckMessage') : t('message'),
      confirmLabel: t('confirm'),
      isDestructive: true,
    });
    if (isConfirmed && (await requireSignIn())) {
      await deletion.mutateAsync(email.id).then(() => toast.show(t('done')), showError);
    }
  }

  return (
    <IconButton
      icon="trash-outline"
      color="textSecondary"
      label={t('label', { address })}
      disabled={deletion.isPending}
      onPress={removeEmail}
    />
  );
}
