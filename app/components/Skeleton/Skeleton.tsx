import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';

import { radius, spacing } from '@/config/layout';
import { USE_NATIVE_DRIVER } from '@/config/motion';
import { useControlBackground } from '@/hooks/useControlBackground';
import { useReducedMotion } from '@/hooks/useReducedMotion';

interface SkeletonProps {
  /** The height of each block. The default matches a `ListRow`. */
  height?: number;
  count?: number;
  horizontal?: boolean;
}

const PULSE_CONFIG = { duration: 700, useNativeDriver: USE_NATIVE_DRIVER };

/** Pulsing blocks in the shape of content that is loading. */
export function Skeleton({ height = 58, count = 1, horizontal }: SkeletonProps): ReactElement {
  const { t } = useTranslation();
  const backgroundColor = useControlBackground();
  const isMotionReduced = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    if (isMotionReduced) {
      return undefined;
    }
    const animation = Animated.loop(
      Animated.sequence([
        Animated.timing(opacity, { ...PULSE_CONFIG, toValue: 0.6 }),
        Animated.timing(opacity, { ...PULSE_CONFIG, toValue: 1 }),
      ]),
    );
    animation.start();
    return () => animation.stop();
  }, [opacity, isMotionReduced]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[horizontal ? styles.row : styles.column, { opacity }]}
    >
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={[styles.block, { height, backgroundColor }]} />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.md },
  block: { flexGrow: 1, borderRadius: radius.card },
});
