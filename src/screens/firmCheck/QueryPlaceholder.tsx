import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { getProblemCode } from '../../api/errors';
import { ErrorState } from '../../components/ErrorState';
import { SkeletonRows } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useIsSignedIn } from '../../features/session/hooks';
import { LoadError } from '../shared/errorViews';
import { SignInPrompt } from '../shared/SignInPrompt';

/** Shown while `query` has no data: a sign-in prompt, its error or a skeleton. */
export function QueryPlaceholder({ query }: { query: UseQueryResult }) {
  const { t } = useTranslation('firmCheck');
  const isSignedIn = useIsSignedIn();
  const code = getProblemCode(query.error);

  if (!isSignedIn) {
    return (
      <SignInPrompt
        icon="business-outline"
        title={t('signIn.title')}
        message={t('signIn.message')}
      />
    );
  }
  if (code === 'invalidQuery' || code === 'invalidWebsite') {
    return <ErrorState icon="search" title={t('errors.title')} message={t(`errors.${code}`)} />;
  }
  if (query.isError) {
    return <LoadError error={query.error} onRetry={query.refetch} isRetrying={query.isFetching} />;
  }
  return (
    <>
      <Text color="textSecondary">{t('result.checking')}</Text>
      <SkeletonRows rowCount={4} />
    </>
  );
}
