import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { isHandled } from '../../features/breaches/alerts';
import { useOverview } from '../../features/overview/useOverview';

/** A row for each managed profile with unhandled alerts. The owner's are among the top actions. */
export function ManagedAlerts() {
  const { t } = useTranslation('home', { keyPrefix: 'managedAlerts' });
  const navigation = useNavigation();
  const { profiles = [], alerts = [] } = useOverview().data ?? {};
  const openAlerts = alerts.filter((alert) => !isHandled(alert));

  return (
    <RowGroup>
      {profiles.map(({ id, displayName, managed }) => {
        const count = openAlerts.filter(({ profileId }) => profileId === id).length;
        return (
          managed &&
          count > 0 && (
            <Row
              key={id}
              icon="warning-outline"
              tone="danger"
              title={t('title', { name: displayName, count })}
              subtitle={t('detail')}
              arrow="chevron"
              onPress={() => navigation.navigate('Alerts', { serverProfileId: id })}
            />
          )
        );
      })}
    </RowGroup>
  );
}
