import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import type { ColorName } from '../theme/themes';
import { typography, type TextVariant } from '../theme/tokens';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  /** Defaults to `textSecondary` for the `secondary` variant, and to `text` otherwise. */
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

export function Text({ variant = 'body', color, align, style, ...props }: TextProps) {
  const { colors } = useTheme();
  const colorName = color ?? (variant === 'secondary' ? 'textSecondary' : 'text');
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[typography[variant], { color: colors[colorName], textAlign: align }, style]}
      {...props}
    />
  );
}
