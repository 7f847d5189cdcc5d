import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import LogoImage from '../../assets/logo.svg';
import { useTheme } from '../theme/ThemeProvider';
import { spacing } from '../theme/tokens';
import { useIsLargeText } from '../theme/useIsLargeText';
import { Text } from './Text';

export function Logo({ size = 32 }: { size?: number }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <LogoImage width={size} height={size} color={colors.primary} />
    </View>
  );
}

/** The logo beside the app's name. Large text takes the logo's space. */
export function Wordmark() {
  const { t } = useTranslation('common');
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.wordmark}>
      {!isLargeText && <Logo />}
      <Text
        role="heading"
        variant="headline"
        color="primary"
        maxFontSizeMultiplier={1.1}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.name}
      >
        {t('appName')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  wordmark: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs + 2 },
  name: { flexShrink: 1 },
});
