import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import { getToneColors, type Tone } from '../theme/themes';
import { radius, spacing } from '../theme/tokens';
import { useIsLargeText } from '../theme/useIsLargeText';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

const TONE_ICONS: Record<Tone, IconName> = {
  primary: 'information-circle',
  success: 'checkmark-circle',
  warning: 'alert-circle',
  danger: 'warning',
  neutral: 'help-circle',
};

interface VerdictPanelProps {
  tone: Tone;
  title: string;
  message?: string;
  icon?: IconName;
}

/** The result of a check. It is announced when it appears. */
export function VerdictPanel({ tone, title, message, icon }: VerdictPanelProps) {
  const { tint } = getToneColors(useTheme(), tone);
  const isLargeText = useIsLargeText();
  useAnnouncement(title, message);
  return (
    <View style={[styles.panel, !isLargeText && styles.row, { backgroundColor: tint }]}>
      <Icon name={icon ?? TONE_ICONS[tone]} size={42} color={tone} />
      <View style={[styles.text, !isLargeText && styles.fill]}>
        <Text role="heading" variant="headline" color={tone}>
          {title}
        </Text>
        {message ? <Text>{message}</Text> : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.md + 2, padding: spacing.lg + 2, borderRadius: radius.hero },
  row: { flexDirection: 'row', alignItems: 'center' },
  text: { gap: 2 },
  fill: { flex: 1 },
});
