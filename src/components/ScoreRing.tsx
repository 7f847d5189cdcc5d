import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '../theme/ThemeProvider';
import type { ColorName } from '../theme/themes';
import { Text } from './Text';

const MAX_SCORE = 100;
const MIN_SIZE_WITH_CAPTION = 100;

interface ScoreRingProps {
  /** From 0 to 100, or null when there is no score yet. */
  score: number | null;
  size?: number;
  color?: ColorName;
}

export function ScoreRing({ score, size = 106, color = 'meter' }: ScoreRingProps) {
  const { t } = useTranslation('common');
  const { colors } = useTheme();
  const strokeWidth = Math.max(4, size * 0.095);
  const center = size / 2;
  const ring = { cx: center, cy: center, r: center - strokeWidth / 2, strokeWidth, fill: 'none' };
  const circumference = 2 * Math.PI * ring.r;
  const fontSize = Math.max(15, size * 0.32);

  return (
    <View
      accessible
      role="img"
      aria-label={score === null ? t('score.unknownLabel') : t('score.label', { score })}
      style={[styles.ring, { width: size, height: size }]}
    >
      <Svg width={size} height={size} style={styles.arc}>
        <Circle {...ring} stroke={colors.meterTrack} />
        {score !== null && score > 0 && (
          <Circle
            {...ring}
            stroke={colors[color]}
            strokeLinecap="round"
            strokeDasharray={[(circumference * score) / MAX_SCORE, circumference]}
          />
        )}
      </Svg>
      <Text variant="title" allowFontScaling={false} style={{ fontSize, lineHeight: fontSize + 4 }}>
        {score ?? '?'}
      </Text>
      {score !== null && size >= MIN_SIZE_WITH_CAPTION && (
        <Text variant="caption" color="textSecondary" allowFontScaling={false}>
          {t('score.outOf')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  arc: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
