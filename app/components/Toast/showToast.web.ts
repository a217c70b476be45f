import type { ToastProps } from './Toast';
import { toastEvents } from './toastEvents.web';

export function showToast(toast: ToastProps): void {
  toastEvents.dispatchEvent(new CustomEvent('show', { detail: toast }));
}
