import { Appearance } from 'react-native';

import type { ThemePreference } from '@/config/theme';

/** Makes what the system draws (pickers, dialogs, the keyboard) follow the app's theme. */
export function setColorScheme(preference: ThemePreference): void {
  Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference);
}
