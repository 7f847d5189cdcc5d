import { Stack, Tab } from '../../routes/navigators';
import { BackupScreen } from './backup/BackupScreen';
import { RecoveryKeyScreen } from './backup/RecoveryKeyScreen';
import { RestoreScreen } from './backup/RestoreScreen';
import { EstateEntryFormScreen } from './estate/EstateEntryFormScreen';
import { EstateScreen } from './estate/EstateScreen';
import { LegacyGuidesScreen } from './estate/LegacyGuidesScreen';
import { TrustedContactFormScreen } from './estate/TrustedContactFormScreen';
import { TrustedContactScreen } from './estate/TrustedContactScreen';
import { PasswordGeneratorScreen } from './generator/PasswordGeneratorScreen';
import { ToolsScreen } from './ToolsScreen';
import { VaultNavigator } from './vault/VaultNavigator';

export const toolsTab = <Tab.Screen name="Tools" component={ToolsScreen} />;

export const toolsScreens = (
  <>
    <Stack.Screen name="PasswordGenerator" component={PasswordGeneratorScreen} />
    <Stack.Screen name="Vault" component={VaultNavigator} />
    <Stack.Screen name="Estate" component={EstateScreen} />
    <Stack.Screen name="EstateEntryForm" component={EstateEntryFormScreen} />
    <Stack.Screen name="TrustedContact" component={TrustedContactScreen} />
    <Stack.Screen name="TrustedContactForm" component={TrustedContactFormScreen} />
    <Stack.Screen name="LegacyGuides" component={LegacyGuidesScreen} />
    <Stack.Screen name="Backup" component={BackupScreen} />
    <Stack.Screen name="RecoveryKey" component={RecoveryKeyScreen} />
    <Stack.Screen name="Restore" component={RestoreScreen} />
  </>
);
