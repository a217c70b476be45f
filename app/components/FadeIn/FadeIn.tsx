import { useEffect, useState, type ReactElement } from 'react';
import { Animated, type ViewProps } from 'react-native';

import { createTransition } from '@/config/motion';
import { useReducedMotion } from '@/hooks/useReducedMotion';

interface FadeInProps extends ViewProps {
  /** The vertical distance from which the content moves into position. */
  offsetY?: number;
}

/** Animates its content in on mount, unless the user has asked for reduced motion. */
export function FadeIn({ offsetY = 12, style, ...viewProps }: FadeInProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const [progress] = useState(() => new Animated.Value(isMotionReduced ? 1 : 0));

  useEffect(() => {
    const animation = createTransition(progress, 1);
    animation.start();
    return () => animation.stop();
  }, [progress]);

  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [offsetY, 0] });
  return <Animated.View style={[style, { opacity: progress, transform: [{ translateY }] }]} {...viewProps} />;
}
