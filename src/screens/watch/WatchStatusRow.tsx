import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Arrow } from '../../components/Arrow';
import { useCardStyles } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useOverview } from '../../features/overview/useOverview';
import { useAccount } from '../../features/session/hooks';
import { summarizeWatch, type WatchSummary } from '../../features/watch/status';
import { useNow } from '../../platform/useNow';
import { useTheme } from '../../theme/ThemeProvider';
import type { Tone } from '../../theme/themes';
import { radius, sizes, spacing } from '../../theme/tokens';

export function getWatchAppearance({ state, condition }: WatchSummary): {
  icon: IconName;
  tone: Tone;
} {
  if (state === 'off') {
    return { icon: 'eye-off-outline', tone: 'neutral' };
  }
  if (state === 'paused') {
    return { icon: 'pause', tone: 'warning' };
  }
  return condition === 'stale'
    ? { icon: 'time-outline', tone: 'warning' }
    : { icon: 'eye-outline', tone: 'success' };
}

/** Returns undefined while an account's status is unknown, so that "off" is never a guess. */
export function useWatchSummary(): WatchSummary | undefined {
  const overview = useOverview().data;
  const account = useAccount();
  const now = useNow();
  return account && overview === undefined ? undefined : summarizeWatch(overview, now);
}

/** The Watch status as a card of its own. */
export function WatchStatusRow() {
  const navigation = useNavigation();
  const summary = useWatchSummary();
  if (summary === undefined) {
    return null;
  }
  return (
    <RowGroup>
      <Row
        {...getWatchAppearance(summary)}
        title={summary.title}
        subtitle={summary.detail}
        arrow="chevron"
        onPress={() => navigation.navigate('Watch')}
      />
    </RowGroup>
  );
}

/** The Watch status as a strip inside a HeroCard. */
export function WatchHeroRow() {
  const navigation = useNavigation();
  const cardStyles = useCardStyles();
  const { colors } = useTheme();
  const summary = useWatchSummary();
  if (summary === undefined) {
    return null;
  }
  const { tone } = getWatchAppearance(summary);
  const dotColor = tone === 'neutral' ? colors.controlBorder : colors[tone];
  return (
    <Touchable
      onPress={() => navigation.navigate('Watch')}
      style={[cardStyles.surface, styles.strip]}
    >
      <View style={[styles.dot, { backgroundColor: dotColor }]} />
      <View style={styles.text}>
        <Text variant="label">{summary.title}</Text>
        <Text variant="secondary" style={styles.detail}>
          {summary.detail}
        </Text>
      </View>
      <Arrow kind="chevron" size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  strip: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm + 2,
  },
  dot: { width: 10, height: 10, borderRadius: radius.pill },
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  detail: { maxWidth: '100%' },
});
