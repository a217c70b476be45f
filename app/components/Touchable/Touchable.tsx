import { useId, useState, type ReactElement, type ReactNode } from 'react';
import { Pressable, StyleSheet, View, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles } from '@/config/theme';

import { acceptPress } from './doubleTapGuard';
import { getSpaceKeyProps } from './getSpaceKeyProps';

export interface TouchableProps extends Omit<PressableProps, 'children' | 'style'> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: a button that tints its background on hover and press. */
export function Touchable({ style, children, onPress, ...pressableProps }: TouchableProps): ReactElement {
  const styles = useStyles();
  const controlId = useId();
  const [isHovered, setIsHovered] = useState(false);
  return (
    <Pressable
      role="button"
      onPress={onPress && ((event) => acceptPress(controlId, event) && onPress(event))}
      onHoverIn={() => setIsHovered(true)}
      onHoverOut={() => setIsHovered(false)}
      style={[styles.container, style]}
      {...getSpaceKeyProps(pressableProps.role)}
      {...pressableProps}
    >
      {({ pressed }) => (
        <>
          {(pressed || isHovered) && !pressableProps.disabled && (
            <View style={[StyleSheet.absoluteFill, styles.layer, pressed && styles.pressedLayer]} />
          )}
          {children}
        </>
      )}
    </Pressable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  // The negative offset keeps the browser's focus ring visible inside a container that clips.
  container: { overflow: 'hidden', outlineOffset: -1 },
  layer: { backgroundColor: colors.hoverLayer, pointerEvents: 'none' },
  pressedLayer: { backgroundColor: colors.pressedLayer },
}));
