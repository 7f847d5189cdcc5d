import { StyleSheet } from 'react-native';
import { radius, spacing } from '../theme/tokens';
import { Gradient, type GradientProps } from './Gradient';

/** The gradient card at the top of a screen. It spaces its children evenly. */
export function HeroCard({ style, ...props }: GradientProps) {
  return <Gradient style={[styles.card, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.hero, padding: spacing.lg + 2, gap: spacing.md + 2 },
});
