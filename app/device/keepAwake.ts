import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';

import type { Cleanup } from './types';

export function keepScreenAwake(): Cleanup {
  activateKeepAwake();
  return deactivateKeepAwake;
}
