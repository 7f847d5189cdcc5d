import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../theme/tokens';
import { Arrow, type ArrowKind } from './Arrow';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface TextLinkProps {
  label: string;
  onPress: () => void;
  arrow?: ArrowKind;
  /** Plain text before the label, such as "Breach data from". */
  prefix?: string;
  align?: 'left' | 'center';
}

/** A small text action with a full-size touch target. */
export function TextLink({ label, onPress, arrow = 'none', prefix, align }: TextLinkProps) {
  return (
    <Touchable
      role={arrow === 'external' ? 'link' : 'button'}
      onPress={() => onPress()}
      style={[styles.link, align === 'center' && styles.centered]}
    >
      <Text variant="secondary" align={align} style={styles.text}>
        {prefix ? `${prefix} ` : null}
        <Text variant="label" color="primary">
          {label}
        </Text>
      </Text>
      <Arrow kind={arrow} size={15} color="primary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  centered: { justifyContent: 'center' },
  text: { flexShrink: 1 },
});
