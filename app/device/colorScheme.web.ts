import type { ThemePreference } from '@/config/theme';

/** Makes what the browser draws (scroll bars, pickers, focus rings) follow the app's theme. */
export function setColorScheme(preference: ThemePreference): void {
  document.documentElement.style.colorScheme = preference === 'system' ? 'light dark' : preference;
}
