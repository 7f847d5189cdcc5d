import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import { getToneColors, type Tone } from '../theme/themes';
import { radius, spacing } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Pill({ label, tone = 'primary', icon }: PillProps) {
  const { tint } = getToneColors(useTheme(), tone);
  return (
    <View style={[styles.pill, { backgroundColor: tint }]}>
      {icon && <Icon name={icon} size={14} color={tone} />}
      <Text variant="label" color={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm + 2,
    paddingVertical: 3,
    borderRadius: radius.card,
  },
  label: { flexShrink: 1, fontSize: 13 },
});
