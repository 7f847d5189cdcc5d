import { Stack } from '../../routes/navigators';
import { AboutScreen } from './AboutScreen';
import { ChangeEmailCodeScreen } from './ChangeEmailCodeScreen';
import { ChangeEmailScreen } from './ChangeEmailScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { LicencesScreen } from './LicencesScreen';
import { PrivacyScreen } from './PrivacyScreen';
import { SettingsScreen } from './SettingsScreen';

export const settingsScreens = (
  <>
    <Stack.Screen name="Settings" component={SettingsScreen} />
    <Stack.Screen name="ChangeEmail" component={ChangeEmailScreen} />
    <Stack.Screen name="ChangeEmailCode" component={ChangeEmailCodeScreen} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    <Stack.Screen name="Privacy" component={PrivacyScreen} />
    <Stack.Screen name="About" component={AboutScreen} />
    <Stack.Screen name="Licences" component={LicencesScreen} />
  </>
);
