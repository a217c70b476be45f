import { MANAGER_ROLES, OPERATOR_ROLES, type FeatureRoutes } from '../routeDefinition';

export type FloorTabParams = {
  Dashboard: undefined;
  LogCustomer: undefined;
  MyResults: undefined;
};

export type FloorStackParams = {
  RepDetail: { repId: string };
  Activity: { repId?: string } | undefined;
  UpDetail: { upId: string };
  FloorDisplay: undefined;
};

export const floorRoutes: FeatureRoutes<FloorTabParams, FloorStackParams> = {
  tabs: {
    Dashboard: { path: 'dashboard', titleKey: 'navigation.dashboard', icon: 'view-dashboard', roles: MANAGER_ROLES },
    LogCustomer: {
      path: 'log-customer',
      titleKey: 'navigation.logCustomer',
      icon: 'account-plus',
      roles: OPERATOR_ROLES,
    },
    MyResults: { path: 'my-results', titleKey: 'navigation.myResults', icon: 'chart-line', roles: ['rep'] },
  },
  screens: {
    RepDetail: { path: 'reps/:repId', titleKey: 'navigation.repDetail', roles: MANAGER_ROLES },
    Activity: { path: 'activity', titleKey: 'navigation.activity', roles: ['rep', ...MANAGER_ROLES] },
    UpDetail: { path: 'visits/:upId', titleKey: 'navigation.upDetail', roles: ['rep', ...MANAGER_ROLES] },
    FloorDisplay: { path: 'display', titleKey: 'navigation.floorDisplay', roles: ['display'] },
  },
};
