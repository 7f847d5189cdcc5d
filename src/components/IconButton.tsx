import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyleHook } from '../theme/createStyleHook';
import { solidColors, type ColorName } from '../theme/themes';
import { radius, sizes, spacing } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MAX_BADGE_COUNT = 99;

interface IconButtonProps {
  icon: IconName;
  /** The button's name for screen readers. */
  label: string;
  onPress: () => void;
  badgeCount?: number;
  color?: ColorName;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  badgeCount = 0,
  color,
  disabled,
}: IconButtonProps) {
  const { t } = useTranslation('common');
  const styles = useStyles();
  return (
    <Touchable
      aria-label={badgeCount > 0 ? t('badgeLabel', { label, badgeCount }) : label}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.button}
    >
      <Icon name={icon} color={color} />
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <Text variant="caption" maxFontSizeMultiplier={1.2} style={styles.badgeText}>
            {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    alignItems: 'center',
    justifyContent: 'center',
  },
  badge: {
    position: 'absolute',
    top: -4,
    right: -4,
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: solidColors.badge,
    alignItems: 'center',
    justifyContent: 'center',
  },
  badgeText: { color: solidColors.content },
}));
