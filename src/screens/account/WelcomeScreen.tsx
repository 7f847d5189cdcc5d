import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Gradient } from '../../components/Gradient';
import { Logo } from '../../components/Logo';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { TextLink } from '../../components/TextLink';
import { useViewport, ViewportContext } from '../../components/useScrollIntoView';
import { useUpdatePreferences } from '../../features/preferences/preferences';
import { createStyleHook } from '../../theme/createStyleHook';
import { spacing } from '../../theme/tokens';
import { PrivacyLink } from './PrivacyLink';
import { SignInForm } from './SignInForm';

const SHEET_RADIUS = 28;

export function WelcomeScreen() {
  const { t } = useTranslation(['account', 'common']);
  const styles = useStyles();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const { viewport, scrollViewRef, scrollViewProps } = useViewport();
  const updatePreferences = useUpdatePreferences();

  function openTab(screen: 'Home' | 'ScamHelp'): void {
    navigation.navigate('Tabs', { screen });
    // If this write fails, the only effect is that Welcome shows again at the next launch.
    updatePreferences({ hasPassedWelcome: true }).catch(() => undefined);
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {isFocused && <StatusBar style="light" />}
      <ScrollView
        {...scrollViewProps}
        ref={scrollViewRef}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <Gradient style={[styles.hero, { paddingTop: insets.top + spacing.lg }]}>
          <Logo size={64} />
          <Text role="heading" variant="display" maxFontSizeMultiplier={1.3}>
            {t('common:appName')}
          </Text>
          <Text color="textSecondary" style={styles.tagline}>
            {t('welcome.tagline')}
          </Text>
          <View style={styles.sheetShadow} />
        </Gradient>
        <Stack gap="md" style={[styles.sheet, { paddingBottom: insets.bottom + spacing.xs }]}>
          <Stack gap="xs">
            <Text role="heading" variant="headline">
              {t('welcome.title')}
            </Text>
            <Text color="textSecondary">{t('welcome.subtitle')}</Text>
          </Stack>
          <ViewportContext value={viewport}>
            <SignInForm />
          </ViewportContext>
          <RowGroup>
            <Row
              icon="help-buoy-outline"
              tone="danger"
              title={t('welcome.help.title')}
              subtitle={t('welcome.help.subtitle')}
              arrow="chevron"
              onPress={() => openTab('ScamHelp')}
            />
          </RowGroup>
          <View>
            <TextLink
              label={t('welcome.skip')}
              arrow="chevron"
              align="center"
              onPress={() => openTab('Home')}
            />
            <TextLink
              label={t('welcome.join')}
              arrow="chevron"
              align="center"
              onPress={() => navigation.navigate('JoinHousehold')}
            />
            <TextLink
              prefix={t('welcome.restorePrompt')}
              label={t('welcome.restore')}
              arrow="chevron"
              align="center"
              onPress={() => navigation.navigate('Restore')}
            />
            <PrivacyLink />
          </View>
        </Stack>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  content: { flexGrow: 1 },
  hero: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl + spacing.xs,
    paddingBottom: SHEET_RADIUS + spacing.xxl + spacing.xs,
  },
  tagline: { fontSize: 17, lineHeight: 25 },
  sheetShadow: {
    position: 'absolute',
    left: spacing.lg + spacing.xs,
    right: spacing.lg + spacing.xs,
    bottom: 0,
    height: SHEET_RADIUS + spacing.md,
    borderTopLeftRadius: SHEET_RADIUS,
    borderTopRightRadius: SHEET_RADIUS,
    backgroundColor: 'rgba(255, 255, 255, 0.16)',
  },
  sheet: {
    marginTop: -SHEET_RADIUS,
    paddingTop: spacing.xl,
    paddingHorizontal: spacing.lg + spacing.xs,
    borderTopLeftRadius: SHEET_RADIUS,
    borderTopRightRadius: SHEET_RADIUS,
    backgroundColor: colors.surface,
  },
}));
