import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTheme } from '../theme/ThemeProvider';
import { Lifecycle } from './Lifecycle';
import { RootNavigator } from './RootNavigator';

export function AppNavigation() {
  const { scheme, colors } = useTheme();
  const [isReady, setIsReady] = useState(false);
  const navigationTheme = useMemo<Theme>(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.background, card: colors.surface },
    }),
    [colors, scheme],
  );

  return (
    <NavigationContainer
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      <RootNavigator />
      {isReady && <Lifecycle />}
    </NavigationContainer>
  );
}
