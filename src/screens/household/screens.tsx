import { Stack } from '../../routes/navigators';
import { HouseholdScreen } from './HouseholdScreen';
import { InviteScreen } from './InviteScreen';
import { JoinScreen } from './JoinScreen';
import { MemberScreen } from './MemberScreen';
import { OwnNameScreen } from './OwnNameScreen';

export const householdScreens = (
  <>
    <Stack.Screen name="Household" component={HouseholdScreen} />
    <Stack.Screen name="HouseholdMember" component={MemberScreen} />
    <Stack.Screen name="HouseholdOwnName" component={OwnNameScreen} />
    <Stack.Screen name="HouseholdInvite" component={InviteScreen} />
    <Stack.Screen
      name="JoinHousehold"
      component={JoinScreen}
      getId={({ params }) => params?.code}
    />
  </>
);
