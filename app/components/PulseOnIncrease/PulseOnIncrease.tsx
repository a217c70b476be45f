import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Animated, StyleSheet } from 'react-native';

import { createTransition } from '@/config/motion';
import { useReducedMotion } from '@/hooks/useReducedMotion';

const PEAK_SCALE = 1.08;

/** Briefly enlarges its content each time that `count` increases. */
export function PulseOnIncrease({ count, children }: { count: number; children: ReactNode }): ReactElement {
  const isMotionReduced = useReducedMotion();
  const [scale] = useState(() => new Animated.Value(1));
  const previousCount = useRef(count);

  useEffect(() => {
    if (count > previousCount.current && !isMotionReduced) {
      Animated.sequence([createTransition(scale, PEAK_SCALE), createTransition(scale, 1)]).start();
    }
    previousCount.current = count;
  }, [count, isMotionReduced, scale]);

  return <Animated.View style={[styles.fill, { transform: [{ scale }] }]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({ fill: { flexGrow: 1 } });
