import { Stack } from '../../routes/navigators';
import { AddEmailScreen } from './AddEmailScreen';
import { ProfileFormScreen } from './ProfileFormScreen';
import { ProfileScreen } from './ProfileScreen';
import { ProfilesScreen } from './ProfilesScreen';

export const profilesScreens = (
  <>
    <Stack.Screen name="Profiles" component={ProfilesScreen} />
    <Stack.Screen name="Profile" component={ProfileScreen} />
    <Stack.Screen name="ProfileForm" component={ProfileFormScreen} />
    <Stack.Screen name="AddEmail" component={AddEmailScreen} />
  </>
);
