import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { useTheme } from '../theme/ThemeProvider';
import { radius, sizes } from '../theme/tokens';
import { rowStyles } from './Row';
import { RowGroup } from './RowGroup';
import { Stack } from './Stack';

const PULSE_DURATION_MS = 800;

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
}

/** A pulsing placeholder block. Reanimated stops the pulse when motion is reduced. */
export function Skeleton({ width = '100%', height = 14 }: SkeletonProps) {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      style={[
        { width, height, borderRadius: radius.input, backgroundColor: colors.meterTrack },
        pulse,
      ]}
    />
  );
}

/** The loading state of a RowGroup. */
export function SkeletonRows({ rowCount = 3 }: { rowCount?: number }) {
  const { t } = useTranslation('common');
  return (
    <RowGroup accessible role="progressbar" aria-label={t('loading')} aria-busy>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={rowStyles.row}>
          <Skeleton width={sizes.iconTile} height={sizes.iconTile} />
          <Stack fill gap="sm">
            <Skeleton width="65%" />
            <Skeleton width="40%" height={12} />
          </Stack>
        </View>
      ))}
    </RowGroup>
  );
}
