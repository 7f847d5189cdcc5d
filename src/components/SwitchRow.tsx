import { ActivityIndicator, View } from 'react-native';
import { createStyleHook } from '../theme/createStyleHook';
import { useTheme } from '../theme/ThemeProvider';
import { radius } from '../theme/tokens';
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
  const styles = useStyles();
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
      <View aria-hidden style={[styles.track, value && styles.checkedTrack]}>
        <View style={styles.thumb}>
          {isLoading && <ActivityIndicator color={colors.primary} />}
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  track: {
    width: 50,
    padding: 2,
    borderRadius: radius.pill,
    backgroundColor: colors.controlBorder,
  },
  checkedTrack: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: {
    width: 26,
    height: 26,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
    justifyContent: 'center',
  },
}));
