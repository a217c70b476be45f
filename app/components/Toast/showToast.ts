import { AccessibilityInfo } from 'react-native';
import { Notifier } from 'react-native-notifier';

import { Toast, TOAST_DURATION_MS, type ToastProps } from './Toast';

export function showToast(toast: ToastProps): void {
  Notifier.showNotification({ Component: Toast, componentProps: toast, duration: TOAST_DURATION_MS });
  AccessibilityInfo.announceForAccessibility(toast.title);
}
