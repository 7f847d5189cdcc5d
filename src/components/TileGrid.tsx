import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../theme/themes';
import { spacing } from '../theme/tokens';
import { useIsLargeText } from '../theme/useIsLargeText';
import { Arrow } from './Arrow';
import { useCardStyles } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

const CELL_PADDING = 5;

interface TileGridProps {
  columnCount?: 2 | 3;
  children: ReactNode;
}

/** Lays out Tiles in equal columns, or in one column at large text sizes. */
export function TileGrid({ columnCount = 2, children }: TileGridProps) {
  const cellPercent = useIsLargeText() ? 100 : Math.floor(10_000 / columnCount) / 100;
  return (
    <View style={styles.grid}>
      {Children.map(
        children,
        (tile) => tile && <View style={[styles.cell, { width: `${cellPercent}%` }]}>{tile}</View>,
      )}
    </View>
  );
}

interface TileProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  subtitle?: string;
  /** Uses a smaller title, for a grid of three columns. */
  isCompact?: boolean;
  onPress: () => void;
  /** Content under the title, such as a Pill. */
  children?: ReactNode;
}

export function Tile({ icon, tone, title, subtitle, isCompact, onPress, children }: TileProps) {
  const cardStyles = useCardStyles();
  return (
    <Touchable
      onPress={() => onPress()}
      style={[cardStyles.surface, styles.tile, isCompact && styles.compactTile]}
    >
      <Stack direction="row" gap="none" justify="space-between">
        <IconTile icon={icon} tone={tone} />
        <Arrow kind="chevron" size={18} />
      </Stack>
      <Stack gap="xs">
        <Text variant={isCompact ? 'label' : 'rowTitle'}>{title}</Text>
        {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
        {children}
      </Stack>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  cell: { padding: CELL_PADDING },
  tile: { flexGrow: 1, padding: spacing.md + 2, gap: spacing.sm + 2 },
  compactTile: {
    paddingLeft: spacing.sm + 2,
    paddingRight: spacing.xs,
    paddingVertical: spacing.md,
  },
});
