import { format } from 'date-fns/format';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { HIGHEST_SCORE } from '../../features/checkup/score';
import type { ScoreEntry } from '../../features/checkup/scoreHistory';
import { formatLongDate, toLocalDate } from '../../format/calendarDate';
import { createStyleHook } from '../../theme/createStyleHook';
import { spacing } from '../../theme/tokens';
import { useIsLargeText } from '../../theme/useIsLargeText';

const MAX_BAR_COUNT = 6;
const LARGE_TEXT_MAX_BAR_COUNT = 4;
const MAX_BAR_HEIGHT = 110;

/** A labelled bar for each of the latest entries of `history`. */
export function ScoreChart({ history }: { history: ScoreEntry[] }) {
  const { t } = useTranslation('checkup');
  const styles = useStyles();
  const entries = history.slice(useIsLargeText() ? -LARGE_TEXT_MAX_BAR_COUNT : -MAX_BAR_COUNT);
  return (
    <Stack direction="row" align="flex-end" gap="xs">
      {entries.map(({ date, score }, index) => (
        <Stack
          key={date}
          accessible
          aria-label={t('score.barLabel', { score, date: formatLongDate(date) })}
          align="center"
          gap="xs"
          fill
        >
          <Text variant="label" maxFontSizeMultiplier={1.4}>
            {score}
          </Text>
          <View
            style={[
              styles.bar,
              index < entries.length - 1 && styles.earlierBar,
              { height: (MAX_BAR_HEIGHT * score) / HIGHEST_SCORE },
            ]}
          />
          <Text variant="secondary" align="center" maxFontSizeMultiplier={1.2}>
            {format(toLocalDate(date), 'd MMM').replace(' ', '\n')}
          </Text>
        </Stack>
      ))}
    </Stack>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  bar: {
    width: '70%',
    maxWidth: 44,
    minHeight: spacing.xs,
    borderRadius: spacing.sm,
    backgroundColor: colors.meter,
  },
  earlierBar: { opacity: 0.4 },
}));
