import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { Avatar } from '../../components/Avatar';
import { useDialog } from '../../components/DialogProvider';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { SwitchRow } from '../../components/SwitchRow';
import { TextLink } from '../../components/TextLink';
import { useToast } from '../../components/ToastProvider';
import { hasActivePlan, useOverview } from '../../features/overview/useOverview';
import { hasEmailCapacity } from '../../features/profiles/limits';
import { getEmails, isOwnProfile, type Profile } from '../../features/profiles/profiles';
import { useRequireSignIn } from '../../features/session/useRequireSignIn';
import { useSendVerification, useTurnOffWatch } from '../../features/watch/mutations';
import { formatCheckDay, getVerificationStatus, isWatchEnabled } from '../../features/watch/status';
import { formatTimestampDate } from '../../format/calendarDate';
import { useNow } from '../../platform/useNow';
import { useProfileActions } from '../profiles/useProfileActions';
import { useShowError } from '../shared/errorViews';

/** One person's consent switch and, while Watch is on, the state of each of their emails. */
export function ProfileWatchCard({ profile }: { profile: Profile }) {
  const { t } = useTranslation('watch');
  const navigation = useNavigation();
  const dialog = useDialog();
  const showError = useShowError();
  const requireSignIn = useRequireSignIn();
  const hasPlan = hasActivePlan(useOverview().data);
  const { addEmail } = useProfileActions();
  const withdrawal = useTurnOffWatch();
  const { registration, displayName: name } = profile;
  const hasConsent = registration?.watchConsent ?? false;
  const isEnabled = isWatchEnabled(profile);

  /** Asks for consent, after a first email if the profile has none. */
  function startSetup(): void {
    if (getEmails(profile).length === 0 && !hasConsent) {
      addEmail(profile, 'watch');
    } else {
      navigation.navigate('WatchConsent', { profileId: profile.id });
    }
  }

  async function withdrawConsent(): Promise<void> {
    const isConfirmed = await dialog.confirm({
      title: t('screen.turnOffTitle', { name }),
      message: t('screen.turnOffMessage'),
      confirmLabel: t('screen.turnOff'),
      isDestructive: true,
    });
    if (isConfirmed && registration && (await requireSignIn())) {
      withdrawal.mutate(registration.id, { onError: showError });
    }
  }

  function getSubtitle(): string {
    if (!hasConsent || !registration?.watchConsentAt) {
      return t('screen.off');
    }
    return isEnabled
      ? t('screen.consentGiven', { date: formatTimestampDate(registration.watchConsentAt) })
      : t(`detail.${registration.watch.reason ?? 'noSeat'}`);
  }

  return (
    <RowGroup>
      <SwitchRow
        leading={<Avatar name={name} />}
        title={isOwnProfile(profile) ? t('screen.ownSwitch') : t('screen.switch', { name })}
        subtitle={getSubtitle()}
        value={hasConsent}
        isLoading={withdrawal.isPending}
        onChange={hasConsent ? withdrawConsent : startSetup}
      />
      {hasConsent && hasPlan && registration?.watch.reason === 'noSeat' && (
        <Row
          icon="person-add-outline"
          title={t('screen.assignSeat', { name })}
          arrow="chevron"
          onPress={startSetup}
        />
      )}
      {isEnabled &&
        getEmails(profile).map((email) => <WatchedEmailRow key={email.id} email={email} />)}
      {isEnabled && hasEmailCapacity(profile) && (
        <Row
          icon="add"
          title={t('screen.addEmail')}
          arrow="chevron"
          onPress={() => addEmail(profile)}
        />
      )}
    </RowGroup>
  );
}

export function WatchedEmailRow({ email }: { email: Schemas['Email'] }) {
  const { t } = useTranslation('watch', { keyPrefix: 'email' });
  const toast = useToast();
  const showError = useShowError();
  const requireSignIn = useRequireSignIn();
  const verification = useSendVerification();
  const now = useNow();
  const { address, lastCheckedAt } = email;
  const status = getVerificationStatus(email, now);

  async function sendLink(): Promise<void> {
    if (!verification.isPending && (await requireSignIn())) {
      verification.mutate(email.id, {
        onSuccess: () => toast.show(t('sent', { address })),
        onError: showError,
      });
    }
  }

  if (status === 'verified') {
    const subtitle = lastCheckedAt
      ? t('watched', { day: formatCheckDay(lastCheckedAt, now) })
      : t('verified');
    return <Row icon="eye-outline" tone="success" title={address} subtitle={subtitle} />;
  }
  return (
    <Row icon="mail-unread-outline" tone="warning" title={address} subtitle={t(status)}>
      <TextLink label={status === 'unsent' ? t('send') : t('resend')} onPress={sendLink} />
    </Row>
  );
}
