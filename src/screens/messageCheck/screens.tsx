import { Stack, Tab } from '../../routes/navigators';
import { CheckHistoryScreen } from './CheckHistoryScreen';
import { CheckScreen } from './CheckScreen';
import { PastCheckScreen } from './PastCheckScreen';
import { SharedMessageScreen } from './SharedMessageScreen';

export const messageCheckTab = <Tab.Screen name="Check" component={CheckScreen} />;

export const messageCheckScreens = (
  <>
    <Stack.Screen name="CheckHistory" component={CheckHistoryScreen} />
    <Stack.Screen name="PastCheck" component={PastCheckScreen} />
    <Stack.Screen name="SharedMessage" component={SharedMessageScreen} />
  </>
);
