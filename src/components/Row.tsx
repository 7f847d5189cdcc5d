import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName, Tone } from '../theme/themes';
import { spacing } from '../theme/tokens';
import { useIsLargeText } from '../theme/useIsLargeText';
import { Arrow, type ArrowKind } from './Arrow';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface RowContentProps {
  title: string;
  subtitle?: string;
  titleColor?: ColorName;
  /** A Pill directly after the title. */
  titleBadge?: ReactNode;
  /** Drawn in a tile of colour `tone`. Large text takes its space. */
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon tile, for example with an Avatar. */
  leading?: ReactNode;
  /** A Pill, a ring or a value. It moves under the title at large text sizes. */
  trailing?: ReactNode;
  /** Extra content under the subtitle. */
  children?: ReactNode;
}

/** A pressable row must state its arrow, and a static row cannot have one. */
type RowPressProps =
  | { onPress: () => void; arrow: ArrowKind; disabled?: boolean; 'aria-label'?: string }
  | { onPress?: undefined; arrow?: undefined; disabled?: undefined; 'aria-label'?: undefined };

export function Row({
  onPress,
  arrow,
  disabled,
  'aria-label': accessibleLabel,
  ...content
}: RowContentProps & RowPressProps) {
  if (!onPress) {
    return (
      <View style={rowStyles.row}>
        <RowContent {...content} />
      </View>
    );
  }
  return (
    <Touchable
      role={arrow === 'external' ? 'link' : 'button'}
      aria-label={accessibleLabel}
      disabled={disabled}
      onPress={() => onPress()}
      style={rowStyles.row}
    >
      <RowContent {...content} />
      <Arrow kind={arrow} />
    </Touchable>
  );
}

/** The inside of a row, for the components that add their own control to it. */
export function RowContent({
  title,
  subtitle,
  titleColor,
  titleBadge,
  icon,
  tone,
  leading,
  trailing,
  children,
}: RowContentProps) {
  const isLargeText = useIsLargeText();
  return (
    <>
      {leading ?? (icon && !isLargeText && <IconTile icon={icon} tone={tone} />)}
      <View style={rowStyles.text}>
        <View style={rowStyles.heading}>
          <Text variant="rowTitle" color={titleColor} style={rowStyles.title}>
            {title}
          </Text>
          {titleBadge}
        </View>
        {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
        {children}
        {isLargeText && trailing ? <View style={rowStyles.stacked}>{trailing}</View> : null}
      </View>
      {!isLargeText && trailing ? <View>{trailing}</View> : null}
    </>
  );
}

export const rowStyles = StyleSheet.create({
  row: {
    minHeight: 56,
    paddingHorizontal: spacing.md + 2,
    paddingVertical: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  text: { flex: 1, gap: 1 },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  title: { maxWidth: '100%' },
  stacked: { alignItems: 'flex-start', paddingTop: spacing.xs },
});
