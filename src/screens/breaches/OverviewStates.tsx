import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ConnectionError } from '../../api/errors';
import { Banner } from '../../components/Banner';
import { SkeletonRows } from '../../components/Skeleton';
import { describeError } from '../../features/errors/describeError';
import { useOverview } from '../../features/overview/useOverview';
import { useAccount, useIsSignedIn } from '../../features/session/hooks';
import { useIsOffline } from '../../platform/useIsOffline';
import { LoadError } from '../shared/errorViews';
import { SignInPrompt } from '../shared/SignInPrompt';

function useIsSessionExpired(): boolean {
  const isSignedIn = useIsSignedIn();
  return useAccount() !== undefined && !isSignedIn;
}

/** Stands in for content while an account's overview has no cached copy. */
export function OverviewPlaceholder() {
  const { t } = useTranslation('breaches', { keyPrefix: 'expired' });
  const { error, refetch, isFetching } = useOverview();
  if (useIsSessionExpired()) {
    return <SignInPrompt icon="person-outline" title={t('title')} message={t('message')} />;
  }
  return error ? (
    <LoadError error={error} onRetry={refetch} isRetrying={isFetching} />
  ) : (
    <SkeletonRows />
  );
}

/** Says why the overview on screen may be out of date. It draws nothing while it is current. */
export function SavedCopyNotice({ offlineMessage }: { offlineMessage?: string }) {
  const { t } = useTranslation(['breaches', 'common']);
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const { error, refetch } = useOverview();
  const retryAction = { label: t('common:retry'), onPress: refetch };

  if (useIsSessionExpired()) {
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
        title={t('savedCopy.title')}
        message={offlineMessage ?? t('savedCopy.message')}
        action={isOffline ? undefined : retryAction}
      />
    );
  }
  return (
    error && (
      <Banner
        tone="warning"
        title={describeError(error).title}
        message={t('savedCopy.refreshFailed')}
        action={retryAction}
      />
    )
  );
}
