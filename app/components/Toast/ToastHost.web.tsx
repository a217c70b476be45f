import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { FadeIn } from '@/components/FadeIn/FadeIn';

import { Toast, TOAST_DURATION_MS, type ToastProps } from './Toast';
import { toastEvents } from './toastEvents.web';

/**
 * Displays the toasts of `showToast`. In a browser, react-native-notifier would log a native driver warning and
 * add the gesture handler to the first download.
 */
export function ToastHost(): ReactElement | null {
  const [toast, setToast] = useState<ToastProps | null>(null);

  useEffect(() => {
    const handleShow = (event: Event): void => setToast((event as CustomEvent<ToastProps>).detail);
    toastEvents.addEventListener('show', handleShow);
    return () => toastEvents.removeEventListener('show', handleShow);
  }, []);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    const timeout = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [toast]);

  return (
    toast && (
      <FadeIn key={toast.title} offsetY={-16} style={styles.host}>
        <Toast {...toast} />
      </FadeIn>
    )
  );
}

const styles = StyleSheet.create({ host: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' } });
