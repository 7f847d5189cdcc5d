import { usePreferences } from '../features/preferences/preferences';
import { Stack, type ScreenProps } from '../routes/navigators';
import { accountScreens } from '../screens/account/screens';
import { WelcomeScreen } from '../screens/account/WelcomeScreen';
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

/** The bottom of the stack: Welcome, until the user passes it or something opens a tab. */
function RootScreen({ route }: ScreenProps<'Tabs'>) {
  const { hasPassedWelcome } = usePreferences();
  return hasPassedWelcome || route.params !== undefined ? <MainTabs /> : <WelcomeScreen />;
}

export function RootNavigator() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={RootScreen} />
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
