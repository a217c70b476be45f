import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/config/colors';
import { radius } from '@/config/layout';
import { useTheme } from '@/config/theme';

export function StatusDot({ tone }: { tone: Tone }): ReactElement {
  const { tones } = useTheme();
  return <View style={[styles.dot, { backgroundColor: tones[tone].foreground }]} />;
}

const styles = StyleSheet.create({ dot: { width: 7, height: 7, borderRadius: radius.pill } });
