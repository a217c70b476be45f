import type { GestureResponderEvent } from 'react-native';

import { isSingleMouseClick } from '@/device/pointer';

const DOUBLE_TAP_INTERVAL_MS = 500;
const DOUBLE_TAP_RADIUS = 20;

let lastPress: { controlId: string; pageX: number; pageY: number; pressedAt: number } | undefined;

/**
 * Records a press. Returns false for the second tap of a double tap when the first tap put another control under the
 * finger, such as "Take break" in the position of "Submit".
 */
export function acceptPress(controlId: string, event: GestureResponderEvent | undefined): boolean {
  // A keyboard or a screen reader activates a control without a position.
  if (!event?.nativeEvent.pageY) {
    return true;
  }
  const { pageX, pageY } = event.nativeEvent;
  // The time of the touch, because rendering the first tap's result can delay this call.
  const pressedAt = event.timeStamp;
  const isSecondTap =
    lastPress &&
    lastPress.controlId !== controlId &&
    pressedAt - lastPress.pressedAt < DOUBLE_TAP_INTERVAL_MS &&
    Math.hypot(pageX - lastPress.pageX, pageY - lastPress.pageY) < DOUBLE_TAP_RADIUS &&
    !isSingleMouseClick?.(event);
  if (!isSecondTap) {
    lastPress = { controlId, pageX, pageY, pressedAt };
  }
  return !isSecondTap;
}
