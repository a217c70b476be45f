import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';

import type { RoleRoutes } from './routes';
import type { StackParams } from './types';

type LinkedState = ReturnType<typeof getStateFromPath>;

function getPathsByName(routes: { name: string; path: string }[]): Record<string, string> {
  return Object.fromEntries(routes.map(({ name, path }) => [name, path]));
}

/** Puts the tab that a screen's path starts with under that screen: Manage for `manage/rules`. */
function selectParentTab(state: LinkedState, { tabs, screens }: RoleRoutes): LinkedState {
  const screenRoute = state?.routes[1];
  const screenPath = screens.find(({ name }) => name === screenRoute?.name)?.path;
  const parentTab = tabs.find(({ path }) => screenPath?.startsWith(`${path}/`));
  if (!screenRoute || !parentTab) {
    return state;
  }
  return { ...state, routes: [{ name: 'Tabs', state: { routes: [{ name: parentTab.name }] } }, screenRoute] };
}

/** A URL outside the role's routes matches nothing and opens the start screen. */
export function createLinking(routes: RoleRoutes): LinkingOptions<StackParams> {
  const { tabs, screens } = routes;
  return {
    prefixes: [],
    config: {
      path: 'app',
      // Keeps a screen to go back to after a reload.
      initialRouteName: tabs.length > 0 ? 'Tabs' : screens[0]?.name,
      screens: { Tabs: { screens: getPathsByName(tabs) }, ...getPathsByName(screens) },
    },
    getStateFromPath: (path, config) => selectParentTab(getStateFromPath(path, config), routes),
  };
}
