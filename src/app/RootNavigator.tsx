import { useState } from 'react';
import { usePreferences } from '../features/preferences/preferences';
import { Stack } from '../routes/navigators';
import { accountScreens } from '../screens/account/screens';
import { breachesScreens } from '../screens/breaches/screens';
import { checkupScreens } from '../screens/checkup/screens';
import { firmCheckScreens } from '../screens/firmCheck/screens';
import { householdScreens } from '../screens/household/screens';
import { messageCheckScreens } from '../screens/messageCheck/screens';
import { planScreens } from '../screens/plan/screens';
import { profilesScreens } from '../screens/profiles/screens';
import { scamHelpScreens } from '../screens/scamHelp/screens';
import { settingsScreens } from '../screens/settings/screens';
import { toolsScreens } from '../screens/tools/screens';
import { watchScreens } from '../screens/watch/screens';
import { MainTabs } from './MainTabs';

export function RootNavigator() {
  const { hasPassedWelcome } = usePreferences();
  const [initialRouteName] = useState<'Tabs' | 'Welcome'>(hasPassedWelcome ? 'Tabs' : 'Welcome');

  return (
    <Stack.Navigator initialRouteName={initialRouteName} screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={MainTabs} />
{accountScreens}
{settingsScreens}
{profilesScreens}
{breachesScreens}
{watchScreens}
{planScreens}
{firmCheckScreens}
{messageCheckScreens}
{scamHelpScreens}
{checkupScreens}
{toolsScreens}
{householdScreens}
</Stack.Navigator>
  );
}
