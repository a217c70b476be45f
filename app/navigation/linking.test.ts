import { getFocusedRouteNameFromRoute } from '@react-navigation/native';

import { createLinking } from './linking';
import { getRoleRoutes } from './routes';

test.each([
  ['/app/manage/rules', 'Manage', 'Rules'],
  ['/app/manage/users/import', 'Manage', 'RosterImport'],
  ['/app/reports/settings', 'Reports', 'ReportSettings'],
])('%s opens over the %s tab', (path, expectedTabName, expectedScreenName) => {
  const linking = createLinking(getRoleRoutes('store_manager'));

  const [tabsRoute, screenRoute] = linking.getStateFromPath?.(path, linking.config)?.routes ?? [];

  expect(tabsRoute && getFocusedRouteNameFromRoute(tabsRoute)).toBe(expectedTabName);
  expect(screenRoute?.name).toBe(expectedScreenName);
});
