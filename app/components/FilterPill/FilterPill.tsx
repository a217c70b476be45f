import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText/AppText';
import { Touchable } from '@/components/Touchable/Touchable';
import { radius, sizes, spacing } from '@/config/layout';
import { useTheme } from '@/config/theme';
import { useControlBackground } from '@/hooks/useControlBackground';

interface FilterPillProps {
  label: string;
  selected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
}

export function FilterPill({ label, selected, onPress, role = 'radio' }: FilterPillProps): ReactElement {
  const { colors } = useTheme();
  const controlBackground = useControlBackground();
  const backgroundColor = selected ? colors.primaryFill : controlBackground;
  return (
    <Touchable role={role} aria-checked={selected} onPress={() => onPress()} style={[styles.pill, { backgroundColor }]}>
      <AppText variant="captionMedium" color={selected ? 'onFill' : 'text'} align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: sizes.touchTarget,
    flexShrink: 1,
    justifyContent: 'center',
    minWidth: 60,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
  },
});
