import { MANAGER_ROLES } from '@/config/roles';
import { AccountScreen } from '@/screens/Account/AccountScreen';
import { ChangePasswordScreen } from '@/screens/ChangePassword/ChangePasswordScreen';

import type { FeatureRoutes } from '../routeDefinition';

export type AccountTabParams = { AccountTab: undefined };

export type AccountStackParams = { Account: undefined; ChangePassword: undefined };

const accountRoute = { path: 'account', titleKey: 'navigation.account', component: AccountScreen } as const;

export const accountRoutes: FeatureRoutes<AccountTabParams, AccountStackParams> = {
  tabs: { AccountTab: { ...accountRoute, icon: 'account-circle', roles: ['rep'] } },
  screens: {
    Account: { ...accountRoute, roles: [...MANAGER_ROLES, 'display'] },
    ChangePassword: {
      path: 'account/password',
      titleKey: 'navigation.changePassword',
      roles: ['rep', ...MANAGER_ROLES, 'display'],
      component: ChangePasswordScreen,
    },
  },
};
