import type { Cleanup } from '@/device/types';

import type { AppStore } from './createAppStore';

/** A phone runs one instance of the app, so there is nothing to share. */
export const shareAcrossTabs: (store: AppStore) => Cleanup = () => () => {};
