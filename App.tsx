import { StyleSheet } from 'react-native';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AppNavigation } from './src/app/AppNavigation';
import { AppTheme } from './src/app/AppTheme';
import { ErrorBoundary } from './src/app/ErrorBoundary';
import { RuntimeProvider } from './src/app/RuntimeProvider';
import { OverlayProvider } from './src/components/OverlayProvider';
import { i18n } from './src/locales/i18n';
import type { Services } from './src/platform/services';
import { ServicesContext } from './src/platform/ServicesContext';

export function App({ services }: { services: Services }) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <I18nextProvider i18n={i18n}>
            <ErrorBoundary>
              <RuntimeProvider>
                <AppTheme>
                  <OverlayProvider>
                    <AppNavigation />
                  </OverlayProvider>
                </AppTheme>
              </RuntimeProvider>
            </ErrorBoundary>
          </I18nextProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
