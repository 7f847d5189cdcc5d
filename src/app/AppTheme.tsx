import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { usePreferences } from '../features/preferences/preferences';
import { ThemeProvider } from '../theme/ThemeProvider';

/** Applies the user's appearance setting, which by default follows the phone's. */
export function AppTheme({ children }: { children: ReactNode }) {
  const { appearance } = usePreferences();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;

  return (
    <ThemeProvider scheme={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ThemeProvider>
  );
}
