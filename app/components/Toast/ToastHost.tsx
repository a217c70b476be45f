import type { ReactElement } from 'react';
import { NotifierRoot } from 'react-native-notifier';

import { TRANSITION_DURATION_MS } from '@/config/motion';
import { useReducedMotion } from '@/hooks/useReducedMotion';

/** Displays the toasts of `showToast`. Mount it once, after the navigator. */
export function ToastHost(): ReactElement {
  return <NotifierRoot animationDuration={useReducedMotion() ? 0 : TRANSITION_DURATION_MS} />;
}
