import { useLayoutEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Animated } from 'react-native';

import { createTransition } from '@/config/motion';
import { useReducedMotion } from '@/hooks/useReducedMotion';

interface SlideOnReorderProps {
  index: number;
  /** The list's gap between rows. */
  gap: number;
  children: ReactNode;
}

/** Slides a row from its previous position when `index` changes. The rows must be of similar height. */
export function SlideOnReorder({ index, gap, children }: SlideOnReorderProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const [translateY] = useState(() => new Animated.Value(0));
  const height = useRef(0);
  const previousIndex = useRef(index);

  useLayoutEffect(() => {
    const rowOffset = previousIndex.current - index;
    previousIndex.current = index;
    if (rowOffset !== 0 && !isMotionReduced) {
      translateY.setValue(rowOffset * (height.current + gap));
      createTransition(translateY, 0).start();
    }
  }, [gap, index, isMotionReduced, translateY]);

  return (
    <Animated.View
      onLayout={({ nativeEvent }) => (height.current = nativeEvent.layout.height)}
      style={{ transform: [{ translateY }] }}
    >
      {children}
    </Animated.View>
  );
}
