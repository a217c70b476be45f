/** Returns the address to the app's root, so that the next user starts on their own first screen. */
export function resetLocation(): void {
  window.history.replaceState(null, '', import.meta.env.BASE_URL);
}

export function setPageTitle(title: string): void {
  document.title = title;
}

/** Loads the page again, which also recovers from a chunk that a deployment has replaced. */
export const restartApp: (remountApp: () => void) => void = () => window.location.assign(import.meta.env.BASE_URL);
