import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import { getToneColors, type Tone } from '../theme/themes';
import { radius, sizes } from '../theme/tokens';
import { Icon, type IconName } from './Icon';

export function IconTile({ icon, tone = 'primary' }: { icon: IconName; tone?: Tone }) {
  const { tint } = getToneColors(useTheme(), tone);
  return (
    <View style={[styles.tile, { backgroundColor: tint }]}>
      <Icon name={icon} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.iconTile,
    height: sizes.iconTile,
    borderRadius: radius.input,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
