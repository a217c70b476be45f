import { MANAGER_ROLES, OPERATOR_ROLES } from '@/config/roles';
import { ManageScreen } from '@/screens/Manage/ManageScreen';
import { OutcomeQuestionsScreen } from '@/screens/OutcomeQuestions/OutcomeQuestionsScreen';
import { RosterImportScreen } from '@/screens/RosterImport/RosterImportScreen';
import { RulesScreen } from '@/screens/Rules/RulesScreen';
import { UsersAndStoresScreen } from '@/screens/UsersAndStores/UsersAndStoresScreen';

import type { FeatureRoutes } from '../routeDefinition';

export type AdminTabParams = { Manage: undefined };

export type AdminStackParams = {
  Rules: undefined;
  OutcomeQuestions: undefined;
  UsersAndStores: { section?: 'users' | 'stores' | 'regions' } | undefined;
  RosterImport: undefined;
};

export const adminRoutes: FeatureRoutes<AdminTabParams, AdminStackParams> = {
  tabs: {
    Manage: {
      path: 'manage',
      titleKey: 'navigation.manage',
      icon: 'cog',
      roles: MANAGER_ROLES,
      component: ManageScreen,
    },
  },
  screens: {
    Rules: { path: 'manage/rules', titleKey: 'navigation.rules', roles: MANAGER_ROLES, component: RulesScreen },
    OutcomeQuestions: {
      path: 'manage/questions',
      titleKey: 'navigation.outcomeQuestions',
      roles: MANAGER_ROLES,
      component: OutcomeQuestionsScreen,
    },
    UsersAndStores: {
      path: 'manage/users',
      titleKey: 'navigation.usersAndStores',
      roles: OPERATOR_ROLES,
      component: UsersAndStoresScreen,
    },
    RosterImport: {
      path: 'manage/users/import',
      titleKey: 'navigation.rosterImport',
      roles: OPERATOR_ROLES,
      component: RosterImportScreen,
    },
  },
};
