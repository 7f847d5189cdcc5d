import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FactList } from '../../components/FactList';
import { ListScreen } from '../../components/ListScreen';
import { Text } from '../../components/Text';
import { VerdictPanel } from '../../components/VerdictPanel';
import { getResultStatus, isHandled, sortByUrgency } from '../../features/breaches/alerts';
import { useEmailAlerts } from '../../features/breaches/hooks';
import { formatLongDate, formatTimestamp } from '../../format/calendarDate';
import { AlertRow } from './AlertRow';
import { BreachCredit } from './BreachCredit';
import { SavedCopyNotice } from './OverviewStates';
import { RESULT_APPEARANCES } from './resultAppearance';
import { useMarkHandled } from './useMarkHandled';

export function BreachList({ email, checkedAt }: { email: Schemas['Email']; checkedAt: string }) {
  const { t } = useTranslation('breaches');
  const { markHandled, isPending } = useMarkHandled();
  const alerts = sortByUrgency(useEmailAlerts(email.id));
  const openAlerts = alerts.filter((alert) => !isHandled(alert));
  const deletedCount = email.breachCount - alerts.length;
  const status = getResultStatus(email, alerts);

  const listHeader = (
    <>
      <SavedCopyNotice />
      <VerdictPanel
        tone={RESULT_APPEARANCES[status].tone}
        title={t('breachCount', { count: email.breachCount })}
        message={t(`results.${status}`)}
      />
      {status === 'nothingFound' && (
        <Banner
          tone="warning"
          title={t('results.caveatTitle')}
          message={t('results.caveatMessage')}
        />
      )}
      <Card>
        <FactList
          facts={[
            { label: t('results.address'), value: email.address },
            { label: t('results.checkedAt'), value: formatTimestamp(checkedAt) },
          ]}
        />
      </Card>
    </>
  );

  return (
    <ListScreen
      title={t('results.title')}
      items={alerts}
      getKey={(alert) => alert.id}
      renderRow={(alert) => (
        <AlertRow alert={alert} subtitle={formatLongDate(alert.breach.breachDate)} />
      )}
      listHeader={listHeader}
      listFooter={
        <>
          {deletedCount > 0 && (
            <Text variant="secondary" align="center">
              {t('results.deleted', { count: deletedCount })}
            </Text>
          )}
          <BreachCredit />
        </>
      }
      footer={
        openAlerts.length > 1 && (
          <Button
            label={t('markAllHandled')}
            variant="tinted"
            isLoading={isPending}
            onPress={() => markHandled(openAlerts)}
          />
        )
      }
    />
  );
}
