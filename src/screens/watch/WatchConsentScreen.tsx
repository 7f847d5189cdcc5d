import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getProblemCode } from '../../api/errors';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FormCheckbox } from '../../components/FormFields';
import { Illustration } from '../../components/Illustration';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { BulletList } from '../../components/StepList';
import { Text } from '../../components/Text';
import { VerdictPanel } from '../../components/VerdictPanel';
import { getEmails, isOwnProfile, type Profile } from '../../features/profiles/profiles';
import { useProfile } from '../../features/profiles/useProfiles';
import { useRequireSignIn } from '../../features/session/useRequireSignIn';
import { consentFormSchema } from '../../features/watch/forms';
import { useTurnOnWatch } from '../../features/watch/mutations';
import { useNotificationPermission } from '../../platform/useNotificationPermission';
import type { ScreenProps } from '../../routes/navigators';
import { BreachCredit } from '../breaches/BreachCredit';
import { EmailResultRow } from '../breaches/EmailCard';
import { SavedCopyNotice } from '../breaches/OverviewStates';
import { MissingProfileScreen } from '../profiles/MissingProfileScreen';
import { ErrorBanner, useShowError } from '../shared/errorViews';
import { WatchedEmailRow } from './ProfileWatchCard';
import { WatchNotices } from './WatchNotices';

const POINTS = ['lookup', 'alert', 'verification', 'withdrawal'] as const;
const REFUSAL_CODES = [
  'planRequired',
  'seatRequired',
  'noSeatAvailable',
  'organiserOnly',
  'profileLimitReached',
] as const;

export function WatchConsentScreen({ route }: ScreenProps<'WatchConsent'>) {
  const { t } = useTranslation('watch', { keyPrefix: 'consent' });
  const profile = useProfile(route.params.profileId);
  const requireSignIn = useRequireSignIn();
  const showError = useShowError();
  const { requestPermission } = useNotificationPermission();
  const activation = useTurnOnWatch();
  const { control, handleSubmit } = useForm({
    defaultValues: { hasAgreed: false },
    resolver: zodResolver(consentFormSchema),
  });

  if (profile === undefined) {
    return <MissingProfileScreen />;
  }
  if (activation.isSuccess) {
    return <FirstCheckResults profile={profile} failedEmailIds={activation.data} />;
  }

  const submit = handleSubmit(async () => {
    if (await requireSignIn()) {
      activation.mutate(profile, { onSuccess: () => requestPermission().catch(showError) });
    }
  });
  const name = profile.displayName;
  const isOwn = isOwnProfile(profile);
  const needsSeat = !isOwn && (profile.registration?.watch.reason ?? 'noSeat') === 'noSeat';
  const managedAgreement = profile.isAdult ? 'adultAgreement' : 'childAgreement';

  return (
    <Screen
      title={t('title')}
      footer={
        <>
          <FormCheckbox
            control={control}
            name="hasAgreed"
            label={t(isOwn ? 'ownAgreement' : managedAgreement, { name })}
          />
          <Button label={t('confirm')} onPress={submit} isLoading={activation.isPending} />
        </>
      }
    >
      {activation.isError ? (
        <ActivationError error={activation.error} />
      ) : (
        <Illustration icon="eye-outline" />
      )}
      <Text role="heading" variant="headline" align="center">
        {isOwn ? t('ownHeading') : t('heading', { name })}
      </Text>
      {needsSeat && <Banner icon="people-outline" message={t('seat', { name })} />}
      <Card>
        <BulletList items={POINTS.map((point) => t(`points.${point}`))} />
      </Card>
    </Screen>
  );
}

function ActivationError({ error }: { error: unknown }) {
  const { t } = useTranslation('watch');
  const navigation = useNavigation();
  const refusalCode = REFUSAL_CODES.find((code) => code === getProblemCode(error));
  if (refusalCode === undefined) {
    return <ErrorBanner error={error} />;
  }
  return (
    <Banner
      tone="danger"
      title={t('consent.refusalTitle')}
      message={t(`consent.refusal.${refusalCode}`)}
      action={{
        label: t('screen.seePlans'),
        arrow: 'chevron',
        onPress: () => navigation.navigate('Plan'),
      }}
    />
  );
}

interface FirstCheckResultsProps {
  profile: Profile;
  failedEmailIds: string[];
}

function FirstCheckResults({ profile, failedEmailIds }: FirstCheckResultsProps) {
  const { t } = useTranslation(['watch', 'common']);
  const navigation = useNavigation();
  const emails = getEmails(profile);
  const unverifiedEmails = emails.filter(({ verified }) => !verified);
  const watchedCount = emails.length - unverifiedEmails.length;
  const hasEmptyResult = emails.some((email) => email.lastCheckedAt && email.breachCount === 0);

  return (
    <Screen
      title={t('title')}
      footer={<Button label={t('common:done')} onPress={navigation.goBack} />}
    >
      {watchedCount > 0 ? (
        <VerdictPanel
          tone="success"
          title={t('consent.doneTitle')}
          message={t('explanation.active', { count: watchedCount })}
        />
      ) : (
        <VerdictPanel
          tone="primary"
          icon="mail-unread"
          title={t('consent.waitingTitle')}
          message={t(emails.length > 0 ? 'explanation.noVerifiedEmail' : 'explanation.noEmail')}
        />
      )}
      <SavedCopyNotice />
      <WatchNotices />
      {unverifiedEmails.length > 0 && (
        <Section title={t('consent.unverified')}>
          <RowGroup>
            {unverifiedEmails.map((email) => (
              <WatchedEmailRow key={email.id} email={email} />
            ))}
          </RowGroup>
        </Section>
      )}
      {emails.length > 0 && (
        <Section title={t('consent.results')}>
          <RowGroup>
            {emails.map((email) =>
              failedEmailIds.includes(email.id) ? (
                <Row
                  key={email.id}
                  icon="help"
                  tone="neutral"
                  title={email.address}
                  subtitle={t('consent.unknown')}
                />
              ) : (
                <EmailResultRow key={email.id} email={email} />
              ),
            )}
          </RowGroup>
          {hasEmptyResult && <Banner tone="neutral" message={t('consent.caveat')} />}
          <BreachCredit />
        </Section>
      )}
    </Screen>
  );
}
