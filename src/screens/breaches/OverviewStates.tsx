import { useTranslation } from 'react-i18next';
import { ConnectionError } from '../../api/errors';
import { Banner } from '../../components/Banner';
import { SkeletonRows } from '../../components/Skeleton';
import { useOverview } from '../../features/overview/useOverview';
import { useIsOffline } from '../../platform/useIsOffline';
import { ErrorBanner, LoadError } from '../shared/errorViews';

/** Stands in for content while the overview is loading, or has failed with no cached copy. */
export function OverviewPlaceholder() {
  const { error, refetch, isFetching } = useOverview();
  return error ? (
    <LoadError error={error} onRetry={refetch} isRetrying={isFetching} />
  ) : (
    <SkeletonRows />
  );
}

/** Says that the screen shows the cached overview, when it could not be refreshed. */
export function SavedCopyNotice() {
  const { t } = useTranslation(['breaches', 'common']);
  const isOffline = useIsOffline();
  const { error, refetch } = useOverview();
  if (!isOffline && !(error instanceof ConnectionError)) {
    return <ErrorBanner error={error} onRetry={refetch} />;
  }
  return (
    <Banner
      tone="neutral"
      icon="cloud-offline-outline"
      title={t('savedCopy.title')}
      message={t('savedCopy.message')}
      action={isOffline ? undefined : { label: t('common:retry'), onPress: refetch }}
    />
  );
}
