import type { Cleanup } from './types';

/** Makes the browser ask before the page is reloaded or closed. */
export const warnBeforeUnload: (() => Cleanup) | null = () => {
  const requestConfirmation = (event: BeforeUnloadEvent): void => event.preventDefault();
  window.addEventListener('beforeunload', requestConfirmation);
  return () => window.removeEventListener('beforeunload', requestConfirmation);
};
