import { OPERATOR_ROLES, type FeatureRoutes } from '../routeDefinition';

export type RepTabParams = { Home: undefined };

export type RepStackParams = {
  InVisit: { upId: string };
  OutcomeForm: { upId: string };
};

export const repRoutes: FeatureRoutes<RepTabParams, RepStackParams> = {
  tabs: {
    Home: { path: 'home', titleKey: 'navigation.home', icon: 'home', roles: ['rep'] },
  },
  screens: {
    InVisit: { path: 'visits/:upId/in-progress', titleKey: 'navigation.inVisit', roles: ['rep'] },
    OutcomeForm: {
      path: 'visits/:upId/outcome',
      titleKey: 'navigation.outcomeForm',
      roles: ['rep', ...OPERATOR_ROLES],
    },
  },
};
