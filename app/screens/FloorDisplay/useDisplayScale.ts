import { useWindowDimensions } from 'react-native';

/** The screen that the display's sizes are written for. */
const REFERENCE = { longSide: 1920, shortSide: 1080 };
const MIN_SCALE = 0.32;

/** Returns the factor from the reference screen's pixels to this window's. */
export function useDisplayScale(): { scale: number; isPortrait: boolean } {
  const { width, height } = useWindowDimensions();
  const scale = Math.min(Math.max(width, height) / REFERENCE.longSide, Math.min(width, height) / REFERENCE.shortSide);
  return { scale: Math.max(scale, MIN_SCALE), isPortrait: height > width };
}
