import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ConnectionError } from '../../api/errors';
import { Banner } from '../../components/Banner';
import { useOverview } from '../../features/overview/useOverview';
import { useAccount, useIsSignedIn } from '../../features/session/hooks';
import { useIsOffline } from '../../platform/useIsOffline';
import { useDatabase } from '../../storage/hooks';
import { ErrorBanner } from '../shared/errorViews';

/** Says when Home's server data may be out of date, and why. */
export function ConnectionNotice() {
  const { t } = useTranslation(['home', 'common']);
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const isSignedIn = useIsSignedIn();
  const account = useAccount();
  const { error, refetch } = useOverview();

  if (account !== undefined && !isSignedIn) {
    return (
      <Banner
        tone="warning"
        title={t('expired.title')}
        message={t('expired.message')}
        action={{
          label: t('expired.action'),
          arrow: 'chevron',
          onPress: () => navigation.navigate('SignIn'),
        }}
      />
    );
  }
  if (isOffline || error instanceof ConnectionError) {
    return (
      <Banner
        tone="neutral"
        icon="cloud-offline-outline"
        title={t('offline.title')}
        message={t('offline.message')}
        action={isOffline ? undefined : { label: t('common:retry'), onPress: refetch }}
      />
    );
  }
  return <ErrorBanner error={error} onRetry={refetch} />;
}

export function UnreadableRecordsNotice() {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const { unreadableCount } = useDatabase();
  if (unreadableCount === 0) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      title={t('unreadable.title', { count: unreadableCount })}
      message={t('unreadable.message')}
      action={{
        label: t('unreadable.action'),
        arrow: 'chevron',
        onPress: () => navigation.navigate('Restore'),
      }}
    />
  );
}
