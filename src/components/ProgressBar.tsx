import { View } from 'react-native';
import { createStyleHook } from '../theme/createStyleHook';
import { useTheme } from '../theme/ThemeProvider';
import type { ColorName } from '../theme/themes';
import { radius } from '../theme/tokens';

interface ProgressBarProps {
  /** The bar's name for screen readers. */
  label: string;
  value: number;
  max: number;
  /** Draws one segment for each unit of `max`. */
  isSegmented?: boolean;
  color?: ColorName;
}

export function ProgressBar({ label, value, max, isSegmented, color = 'meter' }: ProgressBarProps) {
  const styles = useStyles();
  const fill = { backgroundColor: useTheme().colors[color] };
  const percent = max > 0 ? Math.min(100, (100 * value) / max) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={value}
      style={styles.bar}
    >
      {isSegmented ? (
        Array.from({ length: max }, (_, index) => (
          <View key={index} style={[styles.track, index < value && fill]} />
        ))
      ) : (
        <View style={styles.track}>
          <View style={[styles.fill, fill, { width: `${percent}%` }]} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  bar: { flexDirection: 'row', gap: 6 },
  track: { flex: 1, height: 8, borderRadius: radius.pill, backgroundColor: colors.meterTrack },
  fill: { height: '100%', borderRadius: radius.pill },
}));
