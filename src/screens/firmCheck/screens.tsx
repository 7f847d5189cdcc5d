import { Stack } from '../../routes/navigators';
import { DomainCheckScreen } from './DomainCheckScreen';
import { FirmContactScreen } from './FirmContactScreen';
import { FirmResultScreen } from './FirmResultScreen';
import { FirmSearchScreen } from './FirmSearchScreen';
import { FirmWarningsScreen } from './FirmWarningsScreen';

export const firmCheckScreens = (
  <>
    <Stack.Screen name="FirmSearch" component={FirmSearchScreen} />
    <Stack.Screen name="FirmContact" component={FirmContactScreen} />
    <Stack.Screen name="FirmResult" component={FirmResultScreen} />
    <Stack.Screen name="DomainCheck" component={DomainCheckScreen} />
    <Stack.Screen name="FirmWarnings" component={FirmWarningsScreen} />
  </>
);
