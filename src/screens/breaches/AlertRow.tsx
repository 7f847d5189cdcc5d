import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Arrow } from '../../components/Arrow';
import { Avatar } from '../../components/Avatar';
import { Icon } from '../../components/Icon';
import { Pill } from '../../components/Pill';
import { RowContent } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { getHeadlineAdvice } from '../../features/breaches/advice';
import { isHandled, type AlertDetail } from '../../features/breaches/alerts';
import { spacing } from '../../theme/tokens';
import { useIsLargeText } from '../../theme/useIsLargeText';
import { DataClassPills } from './DataClassPills';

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
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const { breach } = alert;
  return (
    <Touchable
      onPress={() => navigation.navigate('Alert', { alertId: alert.id })}
      style={styles.row}
    >
      <Stack direction="row">
        <RowContent
          leading={!isLargeText && <Avatar name={breach.title} />}
          title={breach.title}
          titleBadge={alert.state !== 'seen' && <AlertStatePill state={alert.state} />}
          subtitle={subtitle}
        />
        <Arrow kind="chevron" />
      </Stack>
      <DataClassPills dataClasses={breach.dataClasses} maxCount={MAX_LISTED_DATA_CLASSES} />
      {!isHandled(alert) && (
        <Stack direction="row" gap="sm" align="flex-start">
          <Icon name="shield-checkmark-outline" size={18} color="primary" />
          <Text variant="label" style={styles.advice}>
            {getHeadlineAdvice(breach)?.title}
          </Text>
        </Stack>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { padding: spacing.md + 2, gap: spacing.sm + 2 },
  advice: { flex: 1 },
});
