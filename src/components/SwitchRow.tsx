import { ActivityIndicator, StyleSheet, Switch, View } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import { solidColors } from '../theme/themes';
import { RowContent, rowStyles, type RowContentProps } from './Row';
import { Touchable } from './Touchable';

interface SwitchRowProps extends Omit<RowContentProps, 'trailing'> {
  value: boolean;
  onChange: (value: boolean) => void;
  /** Shows a spinner and ignores presses, for example while the server confirms the change. */
  isLoading?: boolean;
  disabled?: boolean;
}

/** A row that is one switch: pressing anywhere on it toggles `value`. */
export function SwitchRow({
  value,
  onChange,
  isLoading = false,
  disabled = false,
  ...content
}: SwitchRowProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      role="switch"
      aria-label={content.title}
      accessibilityHint={content.subtitle}
      aria-checked={value}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={() => onChange(!value)}
      style={rowStyles.row}
    >
      <RowContent {...content} />
      <View aria-hidden style={styles.indicator}>
        {isLoading ? (
          <ActivityIndicator color={colors.primary} />
        ) : (
          <Switch
            value={value}
            trackColor={{ false: colors.controlBorder, true: colors.primary }}
            ios_backgroundColor={colors.controlBorder}
            thumbColor={solidColors.content}
          />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  indicator: { minWidth: 50, alignItems: 'center', pointerEvents: 'none' },
});
