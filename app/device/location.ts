/** A phone has no address bar: navigation state ends with the navigator. */
export function resetLocation(): void {}

/** A phone has no page title. */
export const setPageTitle: (title: string) => void = () => {};

/** A phone holds the whole bundle, so mounting the app again is enough. */
export function restartApp(remountApp: () => void): void {
  remountApp();
}
