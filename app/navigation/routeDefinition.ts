import type { ParseKeys } from 'i18next';
import type { ComponentType } from 'react';

import type { Role } from '@/api/generated';
import type { IconName } from '@/config/icons';

export interface RouteDefinition {
  /** The URL under /app/. Params that it does not name go into the query string. */
  path: string;
  /** The tab's label and the browser's page title. */
  titleKey: ParseKeys;
  roles: readonly Role[];
  /** Takes `StackScreenProps` or `TabScreenProps`. */
  // eslint-disable-next-line @typescript-eslint/no-explicit-any -- React Navigation's own type for a screen component
  component: ComponentType<any>;
}

export interface TabDefinition extends RouteDefinition {
  icon: IconName;
}

interface SlotDefinition {
  roles: readonly Role[];
  component: ComponentType;
}

export interface FeatureRoutes<TabParams, StackParams> {
  tabs: Record<keyof TabParams, TabDefinition>;
  screens: Record<keyof StackParams, RouteDefinition>;
  /** Mounted over every screen. */
  overlay?: SlotDefinition;
  /** Mounted above every screen, which it pushes down. When visible, it applies the top safe-area inset itself. */
  banner?: SlotDefinition;
}
