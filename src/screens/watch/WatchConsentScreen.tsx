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
import { Screen } from '../../components/Screen';
import { BulletList } from '../../components/StepList';
import { Text } from '../../components/Text';
import { isOwnProfile } from '../../features/profiles/profiles';
import { useProfile } from '../../features/profiles/useProfiles';
import { useRequireSignIn } from '../../features/session/useRequireSignIn';
import { consentFormSchema } from '../../features/watch/forms';
import { useTurnOnWatch } from '../../features/watch/mutations';
import { useNotificationPermission } from '../../platform/useNotificationPermission';
import type { ScreenProps } from '../../routes/navigators';
import { MissingProfileScreen } from '../profiles/MissingProfileScreen';
import { ErrorBanner, useShowError } from '../shared/errorViews';
import { FirstCheckResults } from './FirstCheckResults';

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
    <Screen title={t('title')}>
      <Illustration icon="eye-outline" />
      <Text role="heading" variant="headline" align="center">
        {isOwn ? t('ownHeading') : t('heading', { name })}
      </Text>
      {needsSeat && <Banner icon="people-outline" message={t('seat', { name })} />}
      <Card>
        <BulletList items={POINTS.map((point) => t(`points.${point}`))} />
      </Card>
      <FormCheckbox
        control={control}
        name="hasAgreed"
        label={t(isOwn ? 'ownAgreement' : managedAgreement, { name })}
      />
      {activation.isError && <ActivationError error={activation.error} />}
      <Button label={t('confirm')} onPress={submit} isLoading={activation.isPending} />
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
