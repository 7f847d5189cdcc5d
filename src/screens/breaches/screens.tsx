import { Stack } from '../../routes/navigators';
import { AccessRequestScreen } from './AccessRequestScreen';
import { AlertScreen } from './AlertScreen';
import { AlertsScreen } from './AlertsScreen';
import { BreachCheckScreen } from './BreachCheckScreen';
import { BreachResultsScreen } from './BreachResultsScreen';

export const breachesScreens = (
  <>
    <Stack.Screen name="BreachCheck" component={BreachCheckScreen} />
    <Stack.Screen name="BreachResults" component={BreachResultsScreen} />
    <Stack.Screen name="Alerts" component={AlertsScreen} />
    <Stack.Screen name="Alert" component={AlertScreen} />
    <Stack.Screen name="AccessRequest" component={AccessRequestScreen} />
  </>
);
