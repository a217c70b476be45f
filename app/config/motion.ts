import { Animated, Easing, Platform } from 'react-native';

/** react-native-web has no native driver, and logs a warning when an animation asks for it. */
export const USE_NATIVE_DRIVER = Platform.OS !== 'web';

export const TRANSITION_DURATION_MS = 220;

export function createTransition(value: Animated.Value, toValue: number): Animated.CompositeAnimation {
  return Animated.timing(value, {
    toValue,
    duration: TRANSITION_DURATION_MS,
    easing: Easing.out(Easing.cubic),
    useNativeDriver: USE_NATIVE_DRIVER,
  });
}
