import { useEffect } from 'react';

const closeHandlers = new Set<() => void>();

/** Closes every open panel. A native modal covers all other views, and iOS cannot show a second one over it. */
export function closeOpenPanels(): void {
  closeHandlers.forEach((onClose) => onClose());
}

export function useOpenPanelRegistration(isOpen: boolean, onClose: () => void): void {
  useEffect(() => {
    if (!isOpen) {
      return undefined;
    }
    closeHandlers.add(onClose);
    return () => void closeHandlers.delete(onClose);
  }, [isOpen, onClose]);
}
