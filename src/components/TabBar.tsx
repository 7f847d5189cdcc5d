import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';
import { createStyleHook } from '../theme/createStyleHook';
import { radius, sizes, spacing } from '../theme/tokens';
import { Gradient } from './Gradient';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const RAISED_BUTTON_SIZE = 66;
const ICON_AREA_HEIGHT = RAISED_BUTTON_SIZE - sizes.tabButtonOverhang;

export interface TabIcons {
  icon: IconName;
  selectedIcon: IconName;
}

interface TabBarProps extends BottomTabBarProps {
  /** Keyed by route name. Each tab's label is its `title` option. */
  icons: Record<string, TabIcons>;
  raisedRouteName: string;
}

export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
  icons,
  raisedRouteName,
}: TabBarProps) {
  const styles = useStyles();
  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}
    >
      {state.routes.map((route, index) => {
        const isSelected = index === state.index;
        const isRaised = route.name === raisedRouteName;
        const label = descriptors[route.key]?.options.title ?? route.name;
        const icon = icons[route.name]?.[isSelected ? 'selectedIcon' : 'icon'];
        const color = isSelected ? 'primary' : 'textSecondary';

        function selectTab() {
          const event = navigation.emit({
            type: 'tabPress',
            target: route.key,
            canPreventDefault: true,
          });
          if (!isSelected && !event.defaultPrevented) {
            navigation.navigate(route.name, route.params);
          }
        }

        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            onPress={selectTab}
            style={[styles.tab, isRaised && styles.raisedTab]}
          >
            {isRaised ? (
              <View style={styles.raisedRing}>
                <Gradient style={styles.raisedButton}>
                  {icon && <Icon name={icon} size={28} />}
                </Gradient>
              </View>
            ) : (
              <View style={styles.iconArea}>
                {icon && <Icon name={icon} size={24} color={color} />}
              </View>
            )}
            <Text
              variant="caption"
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.2}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center' },
  raisedTab: { marginTop: -sizes.tabButtonOverhang },
  iconArea: { height: ICON_AREA_HEIGHT, paddingTop: spacing.sm, justifyContent: 'center' },
  raisedRing: {
    width: RAISED_BUTTON_SIZE,
    height: RAISED_BUTTON_SIZE,
    padding: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
  raisedButton: {
    flex: 1,
    borderRadius: RAISED_BUTTON_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
