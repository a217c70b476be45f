import { createNavigationContainerRef } from '@react-navigation/native';

import type { StackParams } from './types';

/** For navigation from outside a screen. */
export const navigationRef = createNavigationContainerRef<StackParams>();
