import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Ellipse, Path } from 'react-native-svg';
import { useTheme } from '../theme/ThemeProvider';
import { getToneColors, type Tone } from '../theme/themes';
import { Icon, type IconName } from './Icon';

const WIDTH = 184;
const HEIGHT = 140;
const SHIELD_PATH =
  'M89 23a5 5 0 0 1 6 0l35 24a5 5 0 0 1 2 4v22c0 20-15 35-38 43a5 5 0 0 1-4 0c-23-8-38-23-38-43V51a5 5 0 0 1 2-4z';
const SPARKLE_PATH = 'M152 18q2 10 11 12q-9 2-11 12q-2-10-11-12q9-2 11-12z';

/** The logo's shield, drawn around `icon`. */
export function Illustration({ icon, tone = 'primary' }: { icon: IconName; tone?: Tone }) {
  const theme = useTheme();
  const { foreground, tint } = getToneColors(theme, tone);
  return (
    <View aria-hidden style={styles.illustration}>
      <Svg width={WIDTH} height={HEIGHT} style={StyleSheet.absoluteFill}>
        <Circle cx={92} cy={68} r={64} fill={tint} />
        <Ellipse cx={92} cy={131} rx={58} ry={5} fill={theme.colors.border} />
        <Path d={SHIELD_PATH} fill={theme.colors.surface} stroke={foreground} strokeWidth={2.5} />
        <Path d={SPARKLE_PATH} fill={theme.colors.accent} />
        <Circle cx={20} cy={44} r={5} fill={foreground} opacity={0.25} />
        <Circle cx={12} cy={92} r={3} fill={theme.colors.accent} />
        <Circle cx={168} cy={96} r={4} fill={foreground} opacity={0.25} />
      </Svg>
      <Icon name={icon} size={38} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: {
    width: WIDTH,
    height: HEIGHT,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
