import { Stack } from '../../routes/navigators';
import { ChangePlanScreen } from './ChangePlanScreen';
import { PlanScreen } from './PlanScreen';

export const planScreens = (
  <>
    <Stack.Screen name="Plan" component={PlanScreen} />
    <Stack.Screen name="ChangePlan" component={ChangePlanScreen} />
  </>
);
