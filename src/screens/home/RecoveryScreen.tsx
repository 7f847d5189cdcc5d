import { useTranslation } from 'react-i18next';
import { ScrollView, useColorScheme } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button } from '../../components/Button';
import { DialogProvider } from '../../components/DialogProvider';
import { ErrorState } from '../../components/ErrorState';
import { HeroCard } from '../../components/HeroCard';
import { Text } from '../../components/Text';
import { createStyleHook } from '../../theme/createStyleHook';
import { ThemeProvider } from '../../theme/ThemeProvider';
import { spacing } from '../../theme/tokens';
import { useLinks } from '../shared/useLinks';

interface RecoveryProps {
  cause: 'crash' | 'storage';
  onRetry: () => void;
}

/** Shown when the app cannot run. It needs neither storage nor navigation. */
export function RecoveryScreen(props: RecoveryProps) {
  return (
    <ThemeProvider scheme={useColorScheme() === 'dark' ? 'dark' : 'light'}>
      <DialogProvider>
        <RecoveryContent {...props} />
      </DialogProvider>
    </ThemeProvider>
  );
}

function RecoveryContent({ cause, onRetry }: RecoveryProps) {
  const { t } = useTranslation(['errors', 'common']);
  const styles = useStyles();
  const { callNumber } = useLinks();
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <ErrorState
          title={t(`recovery.${cause}.title`)}
          message={t(`recovery.${cause}.message`)}
          onRetry={onRetry}
        />
        <HeroCard tone="danger">
          <Text variant="rowTitle">{t('recovery.urgent')}</Text>
          <Button
            icon="call"
            label={t('common:call', { phoneNumber: '159' })}
            onPress={() => callNumber('159')}
          />
        </HeroCard>
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, padding: spacing.lg, gap: spacing.lg },
}));
