import type { Role } from '@/api/generated';

import { accountRoutes } from './features/account';
import { adminRoutes } from './features/admin';
import { floorRoutes } from './features/floor';
import { repRoutes } from './features/rep';
import { reportsRoutes } from './features/reports';
import type { RouteDefinition, TabDefinition } from './routeDefinition';
import type { StackParams, TabParams } from './types';

/** In tab order. */
const FEATURES = [repRoutes, floorRoutes, reportsRoutes, adminRoutes, accountRoutes];

type NamedRoute<Name, Definition> = Definition & { name: Name };

export type TabRoute = NamedRoute<keyof TabParams, TabDefinition>;

function listRoutes<Name, Definition extends RouteDefinition>(groups: Record<string, Definition>[], role: Role) {
  return groups
    .flatMap((group) => Object.entries(group))
    .filter(([, definition]) => definition.roles.includes(role))
    .map(([name, definition]) => ({ ...definition, name }) as NamedRoute<Name, Definition>);
}

function listSlotComponents(slotName: 'overlay' | 'banner', role: Role) {
  return FEATURES.flatMap(({ [slotName]: slot }) => (slot?.roles.includes(role) ? [slot.component] : []));
}

/** Returns what `role` may open. The first tab is its start screen, or the first screen for a role without tabs. */
export function getRoleRoutes(role: Role) {
  const tabGroups = FEATURES.map((feature) => feature.tabs);
  const screenGroups = FEATURES.map((feature) => feature.screens);
  return {
    tabs: listRoutes<keyof TabParams, TabDefinition>(tabGroups, role),
    screens: listRoutes<keyof StackParams, RouteDefinition>(screenGroups, role),
    overlays: listSlotComponents('overlay', role),
    banners: listSlotComponents('banner', role),
  };
}

export type RoleRoutes = ReturnType<typeof getRoleRoutes>;
