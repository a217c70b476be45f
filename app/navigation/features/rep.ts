import { OPERATOR_ROLES } from '@/config/roles';
import { InVisitScreen } from '@/screens/InVisit/InVisitScreen';
import { OutcomeFormScreen } from '@/screens/OutcomeForm/OutcomeFormScreen';
import { RepHomeScreen } from '@/screens/RepHome/RepHomeScreen';
import { RepOverlay } from '@/screens/RepOverlay/RepOverlay';

import type { FeatureRoutes } from '../routeDefinition';

export type RepTabParams = { Home: undefined };

export type RepStackParams = {
  InVisit: { upId: string };
  OutcomeForm: { upId: string };
};

export const repRoutes: FeatureRoutes<RepTabParams, RepStackParams> = {
  tabs: {
    Home: { path: 'home', titleKey: 'navigation.home', icon: 'home', roles: ['rep'], component: RepHomeScreen },
  },
  screens: {
    InVisit: {
      path: 'visits/:upId/in-progress',
      titleKey: 'navigation.inVisit',
      roles: ['rep'],
      component: InVisitScreen,
    },
    OutcomeForm: {
      path: 'visits/:upId/outcome',
      titleKey: 'navigation.outcomeForm',
      roles: ['rep', ...OPERATOR_ROLES],
      component: OutcomeFormScreen,
    },
  },
  overlay: { roles: ['rep'], component: RepOverlay },
};
