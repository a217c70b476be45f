import { useEffect } from 'react';

const closeHandlers = new Set<() => void>();

export function hasOpenPanel(): boolean {
  return closeHandlers.size > 0;
}

/** A native modal covers all other views, so an alert has to close it to be seen. */
export function closeOpenPanels(): void {
  closeHandlers.forEach((onClose) => onClose());
}

export function useOpenPanelRegistration(onClose: () => void): void {
  useEffect(() => {
    closeHandlers.add(onClose);
    return () => void closeHandlers.delete(onClose);
  }, [onClose]);
}
