import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import LogoImage from '../../assets/logo.svg';
import { useTheme } from '../theme/ThemeProvider';
import { spacing } from '../theme/tokens';
import { Text } from './Text';

export function Logo({ size = 32 }: { size?: number }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <LogoImage width={size} height={size} color={colors.primary} />
    </View>
  );
}

/** The logo beside the app's name. */
export function Wordmark() {
  const { t } = useTranslation('common');
  return (
    <View style={styles.wordmark}>
      <Logo />
      <Text role="heading" variant="headline" color="primary" maxFontSizeMultiplier={1.1}>
        {t('appName')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  wordmark: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs + 2 },
});
