import { LinearGradient } from 'expo-linear-gradient';
import type { ViewProps } from 'react-native';
import { ThemeContext, useTheme } from '../theme/ThemeProvider';
import { gradientThemes, type GradientTone } from '../theme/themes';

export interface GradientProps extends ViewProps {
  tone?: GradientTone;
}

/** The brand gradient. Components inside it take the on-gradient theme. */
export function Gradient({ tone = 'primary', children, ...props }: GradientProps) {
  const { gradients } = useTheme();
  return (
    <LinearGradient colors={gradients[tone]} start={{ x: 0, y: 0 }} end={{ x: 1, y: 1 }} {...props}>
      <ThemeContext value={gradientThemes[tone]}>{children}</ThemeContext>
    </LinearGradient>
  );
}
