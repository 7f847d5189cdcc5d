import { Stack, Tab } from '../../routes/navigators';
import { ActionGuideScreen } from './ActionGuideScreen';
import { ActionPlanScreen } from './ActionPlanScreen';
import { AreaScreen } from './AreaScreen';
import { CheckupScreen } from './CheckupScreen';
import { IdentityKitScreen } from './IdentityKitScreen';
import { QuestionsScreen } from './QuestionsScreen';
import { ScoreScreen } from './ScoreScreen';

export const checkupTab = <Tab.Screen name="Checkup" component={CheckupScreen} />;

export const checkupScreens = (
  <>
    <Stack.Screen name="CheckupArea" component={AreaScreen} />
    <Stack.Screen name="CheckupQuestions" component={QuestionsScreen} />
    <Stack.Screen name="CheckupScore" component={ScoreScreen} />
    <Stack.Screen name="ActionPlan" component={ActionPlanScreen} />
    <Stack.Screen name="ActionGuide" component={ActionGuideScreen} />
    <Stack.Screen name="IdentityKit" component={IdentityKitScreen} />
  </>
);
