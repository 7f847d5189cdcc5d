import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import type { ColorName } from '../theme/themes';
import { sizes, spacing } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export type ButtonVariant = 'primary' | 'tinted' | 'danger' | 'text' | 'dangerText';

const VARIANT_COLORS: Record<ButtonVariant, { content: ColorName; fill?: ColorName }> = {
  primary: { content: 'onPrimary', fill: 'primary' },
  tinted: { content: 'primary', fill: 'primaryTint' },
  danger: { content: 'danger', fill: 'dangerTint' },
  text: { content: 'primary' },
  dangerText: { content: 'danger' },
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  /** On a gradient, `primary` is white. */
  variant?: ButtonVariant;
  icon?: IconName;
  trailingIcon?: IconName;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  disabled?: boolean;
  /** 44 points high, for a button inside a card or a row. */
  isCompact?: boolean;
  /** Replaces `label` for screen readers. */
  'aria-label'?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  trailingIcon,
  isLoading = false,
  disabled = false,
  isCompact = false,
  'aria-label': accessibleLabel = label,
}: ButtonProps) {
  const { colors, shadows } = useTheme();
  const { content, fill } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibleLabel}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        (isCompact || !fill) && styles.compact,
        fill && { backgroundColor: colors[fill] },
        variant === 'primary' && !disabled && { boxShadow: shadows.raised },
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[content]} />}
      {icon && !isLoading && <Icon name={icon} size={20} color={content} />}
      <Text variant="rowTitle" color={content} align="center" style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={18} color={content} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    borderRadius: sizes.button / 2,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg },
  label: { flexShrink: 1, fontWeight: '700' },
});
