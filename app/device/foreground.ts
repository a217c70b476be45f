import { AppState } from 'react-native';

import type { Cleanup } from './types';

/** In a browser, AppState follows the page's visibility. On iOS, `inactive` (a system prompt) is still foreground. */
export function subscribeToForeground(listener: (isForeground: boolean) => void): Cleanup {
  const subscription = AppState.addEventListener('change', (state) => listener(state !== 'background'));
  return () => subscription.remove();
}
