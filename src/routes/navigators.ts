import { createBottomTabNavigator, type BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { AccountRoutes } from './account';
import type { BreachesRoutes } from './breaches';
import type { CheckupRoutes } from './checkup';
import type { FirmCheckRoutes } from './firmCheck';
import type { HouseholdRoutes } from './household';
import type { MessageCheckRoutes } from './messageCheck';
import type { PlanRoutes } from './plan';
import type { ProfilesRoutes } from './profiles';
import type { ScamHelpRoutes } from './scamHelp';
import type { SettingsRoutes } from './settings';
import type { ToolsRoutes } from './tools';
import type { WatchRoutes } from './watch';

export type TabRoutes = {
  Home: undefined;
  Checkup: { profileId: string } | undefined;
  Check: { segment: 'message' | 'firm' | 'breach' } | undefined;
  ScamHelp: undefined;
  Tools: undefined;
};

export type StackRoutes = { Tabs: NavigatorScreenParams<TabRoutes> | undefined } & AccountRoutes &
  BreachesRoutes &
  CheckupRoutes &
  FirmCheckRoutes &
  HouseholdRoutes &
  MessageCheckRoutes &
  PlanRoutes &
  ProfilesRoutes &
  ScamHelpRoutes &
  SettingsRoutes &
  ToolsRoutes &
  WatchRoutes;

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

export type TabScreenProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  ScreenProps<'Tabs'>
>;

export const Stack = createNativeStackNavigator<StackRoutes>();
export const Tab = createBottomTabNavigator<TabRoutes>();

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merges into the library's interface
    interface RootParamList extends StackRoutes {}
  }
}
