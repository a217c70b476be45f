import type { GestureResponderEvent } from 'react-native';

/** Whether the browser counted a mouse click as the first of a series. Not every browser counts touches. */
export const isSingleMouseClick: ((event: GestureResponderEvent) => boolean) | null = ({ nativeEvent }) =>
  nativeEvent instanceof PointerEvent && nativeEvent.pointerType === 'mouse' && nativeEvent.detail === 1;
