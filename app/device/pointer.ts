import type { GestureResponderEvent } from 'react-native';

/** Null on a phone, where a press carries no click count. */
export const isSingleMouseClick: ((event: GestureResponderEvent) => boolean) | null = null;
