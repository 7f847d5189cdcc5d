import { View, type ViewProps } from 'react-native';
import { createStyleHook } from '../theme/createStyleHook';
import { radius, spacing } from '../theme/tokens';

export const useCardStyles = createStyleHook(({ colors, shadows }) => ({
  surface: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radius.card,
    boxShadow: shadows.card,
  },
  content: { padding: spacing.lg, gap: spacing.md },
}));

/** A padded surface that spaces its children evenly. Use RowGroup for rows. */
export function Card({ style, ...props }: ViewProps) {
  const styles = useCardStyles();
  return <View style={[styles.surface, styles.content, style]} {...props} />;
}
