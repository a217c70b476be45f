import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '@/config/layout';

const MIN_BUTTON_WIDTH = 132;

/** Lays buttons out side by side at equal widths, and stacks them when the text size leaves no room. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      {Children.map(children, (button) => button && <View style={[styles.cell, { flexBasis: MIN_BUTTON_WIDTH * fontScale }]}>{button}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  cell: { flexGrow: 1, flexShrink: 1 },
});
