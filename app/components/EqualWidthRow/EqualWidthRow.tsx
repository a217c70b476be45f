import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '@/config/layout';

interface EqualWidthRowProps {
  /** The width, at the default text size, under which a child wraps to the next line. */
  minChildWidth: number;
  children: ReactNode;
}

export function EqualWidthRow({ minChildWidth, children }: EqualWidthRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const cellStyle = [styles.cell, { flexBasis: minChildWidth * fontScale }];
  return (
    <View style={styles.row}>{Children.map(children, (child) => child && <View style={cellStyle}>{child}</View>)}</View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  cell: { flexGrow: 1, flexShrink: 1 },
});
