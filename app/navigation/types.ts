import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { AccountStackParams, AccountTabParams } from './features/account';
import type { AdminStackParams, AdminTabParams } from './features/admin';
import type { FloorStackParams, FloorTabParams } from './features/floor';
import type { RepStackParams, RepTabParams } from './features/rep';
import type { ReportsStackParams, ReportsTabParams } from './features/reports';

export type TabParams = RepTabParams & FloorTabParams & ReportsTabParams & AdminTabParams & AccountTabParams;

export type StackParams = { Tabs: NavigatorScreenParams<TabParams> | undefined } & RepStackParams &
  FloorStackParams &
  ReportsStackParams &
  AdminStackParams &
  AccountStackParams;

export type StackScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

export type TabScreenProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  StackScreenProps<keyof StackParams>
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation types `useNavigation` from this namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- the interface is merged, so it cannot be an alias
    interface RootParamList extends StackParams {}
  }
}
