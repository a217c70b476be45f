import { Platform } from 'react-native';

/** react-native-web has no native driver, and logs a warning when an animation asks for it. */
export const USE_NATIVE_DRIVER = Platform.OS !== 'web';

export const TRANSITION_DURATION_MS = 220;
