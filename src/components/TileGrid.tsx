import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../theme/themes';
import { spacing } from '../theme/tokens';
import { useIsLargeText } from '../theme/useIsLargeText';
import { Arrow } from './Arrow';
import { useCardStyles } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Row } from './Row';
import { RowGroup } from './RowGroup';
import { Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

const CELL_PADDING = 5;

/** Lays out Tiles in two columns, or as a group of rows at large text sizes. */
export function TileGrid({ children }: { children: ReactNode }) {
  if (useIsLargeText()) {
    return <RowGroup>{children}</RowGroup>;
  }
  return (
    <View style={styles.grid}>
      {Children.map(children, (tile) => tile && <View style={styles.cell}>{tile}</View>)}
    </View>
  );
}

interface TileProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  onPress: () => void;
  /** Content under the title, such as a Pill. */
  children?: ReactNode;
}

export function Tile({ icon, tone, title, onPress, children }: TileProps) {
  const cardStyles = useCardStyles();
  if (useIsLargeText()) {
    return <Row title={title} trailing={children} arrow="chevron" onPress={onPress} />;
  }
  return (
    <Touchable onPress={() => onPress()} style={[cardStyles.surface, styles.tile]}>
      <Stack direction="row" gap="none" justify="space-between">
        <IconTile icon={icon} tone={tone} />
        <Arrow kind="chevron" size={18} />
      </Stack>
      <Stack gap="xs">
        <Text variant="rowTitle">{title}</Text>
        {children}
      </Stack>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  cell: { width: '50%', padding: CELL_PADDING },
  tile: { flexGrow: 1, padding: spacing.md + 2, gap: spacing.sm + 2 },
});
