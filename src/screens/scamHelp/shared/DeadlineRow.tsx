import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Pill } from '../../../components/Pill';
import { Row } from '../../../components/Row';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { DEADLINE_RULES } from '../../../content/scamHelp/deadlineRules';
import { countDaysLeft, type Deadline } from '../../../features/scamHelp/deadlines';
import { useToday } from '../../../features/scamHelp/hooks';
import { formatShortDate, toLocalDate } from '../../../format/calendarDate';
import { useTheme } from '../../../theme/ThemeProvider';
import { getToneColors, type Tone } from '../../../theme/themes';
import { radius, sizes, spacing } from '../../../theme/tokens';

const SOON_DAYS = 7;

function getTone(daysLeft: number): Tone {
  if (daysLeft < 0) {
    return 'danger';
  }
  return daysLeft <= SOON_DAYS ? 'warning' : 'primary';
}

export function DeadlinePills({ deadline }: { deadline: Deadline }) {
  const { t } = useTranslation('scamHelp', { keyPrefix: 'deadlines' });
  const daysLeft = countDaysLeft(deadline, useToday());
  if (deadline.isDone) {
    return <Pill label={t('done')} tone="success" />;
  }
  if (daysLeft > SOON_DAYS && !deadline.isProvisional && !deadline.isOverridden) {
    return null;
  }
  return (
    <Stack direction="row" gap="xs" wrap style={styles.pills}>
      {daysLeft < 0 && <Pill label={t(`late.${deadline.actor}`)} tone="danger" />}
      {daysLeft === 0 && <Pill label={t('today')} tone="warning" />}
      {daysLeft > 0 && daysLeft <= SOON_DAYS && (
        <Pill label={t('daysLeft', { count: daysLeft })} tone="warning" />
      )}
      {deadline.isProvisional && <Pill label={t('provisional')} tone="neutral" />}
      {deadline.isOverridden && <Pill label={t('overridden')} tone="neutral" />}
    </Stack>
  );
}

function DateTile({ deadline }: { deadline: Deadline }) {
  const today = useToday();
  const tone = getTone(countDaysLeft(deadline, today));
  const { tint } = getToneColors(useTheme(), tone);
  const date = toLocalDate(deadline.dueOn);
  const captionPatterns = isSameYear(date, toLocalDate(today)) ? ['MMM'] : ['MMM', 'yyyy'];
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: tint }]}>
      <Text variant="rowTitle" color={tone} maxFontSizeMultiplier={1.3}>
        {format(date, 'd')}
      </Text>
      {captionPatterns.map((pattern) => (
        <Text key={pattern} variant="caption" color={tone} maxFontSizeMultiplier={1.3}>
          {format(date, pattern)}
        </Text>
      ))}
    </View>
  );
}

export function DeadlineRow({ deadline, onPress }: { deadline: Deadline; onPress: () => void }) {
  const { t } = useTranslation('scamHelp');
  return (
    <Row
      leading={<DateTile deadline={deadline} />}
      title={DEADLINE_RULES[deadline.ruleId].title}
      subtitle={t(`deadlines.due.${deadline.actor}`, { date: formatShortDate(deadline.dueOn) })}
      arrow="chevron"
      onPress={onPress}
    >
      <DeadlinePills deadline={deadline} />
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: sizes.touchTarget,
    padding: spacing.xs,
    borderRadius: radius.input,
    alignItems: 'center',
  },
  pills: { paddingTop: spacing.xs },
});
