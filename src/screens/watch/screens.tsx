import { Stack } from '../../routes/navigators';
import { WatchConsentScreen } from './WatchConsentScreen';
import { WatchScreen } from './WatchScreen';

export const watchScreens = (
  <>
    <Stack.Screen name="Watch" component={WatchScreen} />
    <Stack.Screen name="WatchConsent" component={WatchConsentScreen} />
  </>
);
