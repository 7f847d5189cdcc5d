import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { Pill } from '../../components/Pill';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { getHeadlineAdvice } from '../../features/breaches/advice';
import { isHandled, isSevere, type AlertDetail } from '../../features/breaches/alerts';
import { sortDataClasses } from '../../features/breaches/dataClasses';

const MAX_LISTED_DATA_CLASSES = 3;

const STATE_TONES = { new: 'primary', seen: 'danger', handled: 'success' } as const;

export function AlertStatePill({ state }: Pick<AlertDetail, 'state'>) {
  const { t } = useTranslation('breaches');
  return <Pill label={t(`state.${state}`)} tone={STATE_TONES[state]} />;
}

interface AlertRowProps {
  alert: AlertDetail;
  /** The line under the breach's title, such as its date or the affected address. */
  subtitle: string;
}

export function AlertRow({ alert, subtitle }: AlertRowProps) {
  const { t } = useTranslation('breaches');
  const navigation = useNavigation();
  const { breach } = alert;
  const dataClasses = sortDataClasses(breach.dataClasses);
  const names = dataClasses.slice(0, MAX_LISTED_DATA_CLASSES).join(', ');
  const hiddenCount = dataClasses.length - MAX_LISTED_DATA_CLASSES;

  return (
    <Row
      leading={<Avatar name={breach.title} />}
      title={breach.title}
      titleBadge={alert.state !== 'seen' && <AlertStatePill state={alert.state} />}
      subtitle={subtitle}
      arrow="chevron"
      onPress={() => navigation.navigate('Alert', { alertId: alert.id })}
    >
      <Text variant="secondary" color="text">
        {hiddenCount > 0 ? t('moreDataClasses', { names, hiddenCount }) : names}
      </Text>
      {!isHandled(alert) && (
        <Text variant="label" color={isSevere(breach) ? 'danger' : 'primary'}>
          {getHeadlineAdvice(breach)?.title}
        </Text>
      )}
    </Row>
  );
}
