import { addSeconds } from 'date-fns/addSeconds';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ApiError, getProblemCode } from '../../api/errors';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { SkeletonRows } from '../../components/Skeleton';
import { VerdictPanel } from '../../components/VerdictPanel';
import { findEmail, includesCheck } from '../../features/breaches/alerts';
import { useCheckEmail } from '../../features/breaches/hooks';
import { useOverview } from '../../features/overview/useOverview';
import { formatLongDate, toCalendarDate } from '../../format/calendarDate';
import { useNow } from '../../platform/useNow';
import type { ScreenProps } from '../../routes/navigators';
import { LoadError } from '../shared/errorViews';
import { BreachList } from './BreachList';
import { OverviewPlaceholder } from './OverviewStates';

export function BreachResultsScreen({ route }: ScreenProps<'BreachResults'>) {
  const { t } = useTranslation('breaches', { keyPrefix: 'results' });
  const { emailId, runsCheck = false } = route.params;
  const overview = useOverview();
  const email = findEmail(overview.data, emailId);
  const check = useCheckEmail();
  const { mutate: runCheck } = check;

  useEffect(() => {
    if (runsCheck) {
      runCheck(emailId);
    }
  }, [emailId, runCheck, runsCheck]);

  // `freeCheckUsed` means that an earlier request succeeded, perhaps one whose reply was lost.
  if (check.isError && getProblemCode(check.error) !== 'freeCheckUsed') {
    return <CheckFailure error={check.error} onRetry={() => runCheck(emailId)} />;
  }
  const isAwaitingResults = check.isError && overview.isFetching;
  if ((runsCheck && check.isIdle) || check.isPending || isAwaitingResults) {
    return (
      <Screen title={t('title')}>
        <VerdictPanel tone="primary" icon="search" title={t('checking')} message={email?.address} />
        <SkeletonRows rowCount={4} />
      </Screen>
    );
  }
  // The cached overview predates the check, so it must not be shown as the check's result.
  if (runsCheck && overview.isError && !includesCheck(email, check.data)) {
    return (
      <Screen title={t('title')}>
        <OverviewPlaceholder />
      </Screen>
    );
  }
  if (email?.lastCheckedAt === undefined) {
    const message = email?.freeCheckUsed ? t('alreadyCheckedMessage') : t('missingMessage');
    return (
      <Screen title={t('title')}>
        <EmptyState icon="mail-outline" title={t('missingTitle')} message={message} />
      </Screen>
    );
  }
  return <BreachList email={email} checkedAt={email.lastCheckedAt} />;
}

function CheckFailure({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const { t } = useTranslation(['breaches', 'common']);
  const now = useNow();
  const problem = error instanceof ApiError ? error.problem : undefined;

  if (problem?.code === 'providerUnavailable') {
    return (
      <Screen
        title={t('results.title')}
        footer={<Button label={t('common:retry')} onPress={onRetry} />}
      >
        <VerdictPanel
          tone="neutral"
          title={t('results.unknownTitle')}
          message={t('results.unknownMessage')}
        />
        <Banner message={t('results.notConsumed')} />
      </Screen>
    );
  }
  if (problem?.code === 'freeCheckQuotaReached') {
    const date = formatLongDate(toCalendarDate(addSeconds(now, problem.retryAfterSeconds ?? 0)));
    return (
      <Screen title={t('results.title')}>
        <EmptyState
          icon="hourglass-outline"
          title={t('results.quotaTitle')}
          message={t('results.quotaMessage', { date })}
        />
      </Screen>
    );
  }
  return (
    <Screen title={t('results.title')}>
      <LoadError error={error} onRetry={onRetry} />
    </Screen>
  );
}
