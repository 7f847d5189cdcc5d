import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import { solidColors } from '../theme/themes';
import { radius, sizes } from '../theme/tokens';
import { Text } from './Text';

function getAvatarColor(name: string): string | undefined {
  const checksum = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return solidColors.avatars[checksum % solidColors.avatars.length];
}

/** The initial of `name` on a colour that `name` determines. */
export function Avatar({ name, size = sizes.iconTile }: { name: string; size?: number }) {
  // On a gradient, the ring keeps a blue avatar distinct from its background.
  const { avatarRing } = useTheme().colors;
  const [initial = '?'] = name.trim();
  const fontSize = size * 0.42;
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        {
          width: size,
          height: size,
          backgroundColor: getAvatarColor(name),
          borderColor: avatarRing,
        },
      ]}
    >
      <Text
        variant="title"
        allowFontScaling={false}
        style={{ color: solidColors.content, fontSize, lineHeight: fontSize * 1.25 }}
      >
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    borderWidth: 2,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
