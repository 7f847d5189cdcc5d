import { useTranslation } from 'react-i18next';
import { TabBar, type TabIcons } from '../components/TabBar';
import { Tab, type TabRoutes } from '../routes/navigators';
import { checkupTab } from '../screens/checkup/screens';
import { HomeScreen } from '../screens/home/HomeScreen';
import { messageCheckTab } from '../screens/messageCheck/screens';
import { scamHelpTab } from '../screens/scamHelp/screens';
import { toolsTab } from '../screens/tools/screens';

const TAB_ICONS: Record<keyof TabRoutes, TabIcons> = {
  Home: { icon: 'home-outline', selectedIcon: 'home' },
  Checkup: { icon: 'pulse-outline', selectedIcon: 'pulse' },
  Check: { icon: 'search', selectedIcon: 'search' },
  ScamHelp: { icon: 'help-buoy-outline', selectedIcon: 'help-buoy' },
  Tools: { icon: 'key-outline', selectedIcon: 'key' },
};

export function MainTabs() {
  const { t } = useTranslation('home');
  return (
    <Tab.Navigator
      screenOptions={({ route }) => ({ headerShown: false, title: t(`tabs.${route.name}`) })}
      tabBar={(props) => <TabBar {...props} icons={TAB_ICONS} raisedRouteName="Check" />}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      {checkupTab}
      {messageCheckTab}
      {scamHelpTab}
      {toolsTab}
    </Tab.Navigator>
  );
}
