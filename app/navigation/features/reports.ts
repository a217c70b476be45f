import { MANAGER_ROLES } from '@/config/roles';
import { ReportsScreen } from '@/screens/Reports/ReportsScreen';
import { ReportSettingsScreen } from '@/screens/ReportSettings/ReportSettingsScreen';

import type { FeatureRoutes } from '../routeDefinition';

interface ReportScopeParams {
  scope?: 'store' | 'region' | 'org';
  scopeId?: string;
}

export type ReportsTabParams = {
  Reports:
    (ReportScopeParams & { period?: 'day' | 'week' | 'month' | 'custom'; from?: string; to?: string }) | undefined;
};

export type ReportsStackParams = { ReportSettings: ReportScopeParams | undefined };

export const reportsRoutes: FeatureRoutes<ReportsTabParams, ReportsStackParams> = {
  tabs: {
    Reports: {
      path: 'reports',
      titleKey: 'navigation.reports',
      icon: 'chart-bar',
      roles: MANAGER_ROLES,
      component: ReportsScreen,
    },
  },
  screens: {
    ReportSettings: {
      path: 'reports/settings',
      titleKey: 'navigation.reportSettings',
      roles: MANAGER_ROLES,
      component: ReportSettingsScreen,
    },
  },
};
