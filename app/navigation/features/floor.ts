import { ManagerAlert } from '@/components/ManagerAlert/ManagerAlert';
import { DashboardScreen } from '@/screens/Dashboard/DashboardScreen';
import { LogCustomerScreen } from '@/screens/LogCustomer/LogCustomerScreen';

import { MANAGER_ROLES, OPERATOR_ROLES, type FeatureRoutes } from '../routeDefinition';

export type FloorTabParams = {
  Dashboard: undefined;
  LogCustomer: undefined;
  MyResults: undefined;
};

export type FloorStackParams = {
  RepDetail: { repId: string };
  Activity: { repId?: string } | undefined;
  Visits: { filter?: 'pending' } | undefined;
  UpDetail: { upId: string };
  FloorDisplay: undefined;
};

export const floorRoutes: FeatureRoutes<FloorTabParams, FloorStackParams> = {
  tabs: {
    Dashboard: {
      path: 'dashboard',
      titleKey: 'navigation.dashboard',
      icon: 'view-dashboard',
      roles: MANAGER_ROLES,
      component: DashboardScreen,
    },
    LogCustomer: {
      path: 'log-customer',
      titleKey: 'navigation.logCustomer',
      icon: 'account-plus',
      roles: OPERATOR_ROLES,
      component: LogCustomerScreen,
    },
    MyResults: { path: 'my-results', titleKey: 'navigation.myResults', icon: 'chart-line', roles: ['rep'] },
  },
  screens: {
    RepDetail: { path: 'reps/:repId', titleKey: 'navigation.repDetail', roles: MANAGER_ROLES },
    Activity: { path: 'activity', titleKey: 'navigation.activity', roles: ['rep', ...MANAGER_ROLES] },
    Visits: { path: 'visits', titleKey: 'floor.visits.title', roles: MANAGER_ROLES },
    UpDetail: { path: 'visits/:upId', titleKey: 'navigation.upDetail', roles: ['rep', ...MANAGER_ROLES] },
    FloorDisplay: { path: 'display', titleKey: 'navigation.floorDisplay', roles: ['display'] },
  },
  banner: { roles: OPERATOR_ROLES, component: ManagerAlert },
};
