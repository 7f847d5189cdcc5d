import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { useContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyleHook } from '../theme/createStyleHook';
import { useTheme } from '../theme/ThemeProvider';
import { sizes, spacing } from '../theme/tokens';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface ScreenFrameProps {
  /** A large title in a tab, or a title beside the back button in the stack. */
  title: ReactNode;
  /** One or more IconButtons at the end of the header. */
  action?: ReactNode;
  /** Buttons pinned below the content and above the keyboard. */
  footer?: ReactNode;
  /** Replaces the back button's `navigation.goBack`. */
  onBack?: () => void;
  children: ReactNode;
}

function useIsInTab(): boolean {
  return useContext(BottomTabBarHeightContext) !== undefined;
}

/** Returns the height that the raised tab button or the home indicator covers. */
function useBottomInset(): number {
  const insets = useSafeAreaInsets();
  return useIsInTab() ? sizes.tabButtonOverhang : insets.bottom;
}

/** Returns the padding of a screen's scrolling content. */
export function useContentPadding(hasFooter: boolean): ViewStyle {
  const bottomInset = useBottomInset();
  return {
    flexGrow: 1,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg + (hasFooter ? 0 : bottomInset),
  };
}

/** The header, footer and keyboard avoidance that Screen and ListScreen share. */
export function ScreenFrame({ title, action, footer, onBack, children }: ScreenFrameProps) {
  const { t } = useTranslation('common');
  const styles = useStyles();
  const { background } = useTheme().colors;
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const isInTab = useIsInTab();
  const hasBackButton = onBack !== undefined || (!isInTab && navigation.canGoBack());

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the area that the footer otherwise keeps clear.
      keyboardVerticalOffset={footer ? -bottomInset : 0}
      style={styles.screen}
    >
      <View style={[styles.header, { paddingTop: insets.top + spacing.sm }]}>
        {hasBackButton && (
          <IconButton icon="chevron-back" label={t('back')} onPress={onBack ?? navigation.goBack} />
        )}
        <View style={styles.title}>
          {typeof title === 'string' ? (
            <Text
              role="heading"
              variant={isInTab ? 'screenTitle' : 'title'}
              numberOfLines={2}
              maxFontSizeMultiplier={1.4}
            >
              {title}
            </Text>
          ) : (
            title
          )}
        </View>
        {action}
      </View>
      {children}
      {footer ? (
        <View style={[styles.footer, { paddingBottom: bottomInset + spacing.md }]}>
          <LinearGradient colors={[`${background}00`, background]} style={styles.fade} />
          {footer}
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm + 2,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm + 2,
  },
  title: { flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center' },
  fade: {
    position: 'absolute',
    top: -spacing.lg,
    left: 0,
    right: 0,
    height: spacing.lg,
    pointerEvents: 'none',
  },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
}));
