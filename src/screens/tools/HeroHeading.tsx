import { View } from 'react-native';
import { Icon, type IconName } from '../../components/Icon';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { createStyleHook } from '../../theme/createStyleHook';
import { radius, spacing } from '../../theme/tokens';
import { useIsLargeText } from '../../theme/useIsLargeText';

interface HeroHeadingProps {
  icon: IconName;
  title: string;
  message?: string;
}

/** An icon beside a title, at the top of a HeroCard. Large text takes the icon's space. */
export function HeroHeading({ icon, title, message }: HeroHeadingProps) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <Stack direction="row">
      {!isLargeText && (
        <View style={styles.badge}>
          <Icon name={icon} size={26} color="accent" />
        </View>
      )}
      <Stack fill gap="none">
        <Text role="heading" variant="title">
          {title}
        </Text>
        {message ? <Text variant="secondary">{message}</Text> : null}
      </Stack>
    </Stack>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  badge: { padding: spacing.md + 2, borderRadius: radius.card, backgroundColor: colors.surface },
}));
