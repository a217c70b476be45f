import { ManagerAlert } from '@/components/ManagerAlert/ManagerAlert';
import { MANAGER_ROLES, OPERATOR_ROLES } from '@/config/roles';
import { ActivityScreen } from '@/screens/Activity/ActivityScreen';
import { DashboardScreen } from '@/screens/Dashboard/DashboardScreen';
import { FloorDisplayScreen } from '@/screens/FloorDisplay/FloorDisplayScreen';
import { LogCustomerScreen } from '@/screens/LogCustomer/LogCustomerScreen';
import { MyResultsScreen } from '@/screens/RepDetail/MyResultsScreen';
import { RepDetailScreen } from '@/screens/RepDetail/RepDetailScreen';
import { UpDetailScreen } from '@/screens/UpDetail/UpDetailScreen';
import { VisitsScreen } from '@/screens/Visits/VisitsScreen';

import type { FeatureRoutes } from '../routeDefinition';

export type FloorTabParams = {
  Dashboard: undefined;
  LogCustomer: undefined;
  MyResults: undefined;
};

export type FloorStackParams = {
  RepDetail: { repId: string };
  Activity: { repId?: string } | undefined;
  Visits: { filter?: 'day' | 'pending' | 'search' } | undefined;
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
    MyResults: {
      path: 'my-results',
      titleKey: 'navigation.myResults',
      icon: 'chart-line',
      roles: ['rep'],
      component: MyResultsScreen,
    },
  },
  screens: {
    RepDetail: {
      path: 'reps/:repId',
      titleKey: 'navigation.repDetail',
      roles: MANAGER_ROLES,
      component: RepDetailScreen,
    },
    Activity: {
      path: 'activity',
      titleKey: 'navigation.activity',
      roles: ['rep', ...MANAGER_ROLES],
      component: ActivityScreen,
    },
    Visits: { path: 'visits', titleKey: 'floor.visits.title', roles: MANAGER_ROLES, component: VisitsScreen },
    UpDetail: {
      path: 'visits/:upId',
      titleKey: 'navigation.upDetail',
      roles: ['rep', ...MANAGER_ROLES],
      component: UpDetailScreen,
    },
    FloorDisplay: {
      path: 'display',
      titleKey: 'navigation.floorDisplay',
      roles: ['display'],
      component: FloorDisplayScreen,
    },
  },
  banner: { roles: OPERATOR_ROLES, component: ManagerAlert },
};
