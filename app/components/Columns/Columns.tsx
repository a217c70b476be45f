import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/config/layout';
import { useLayout } from '@/hooks/useLayout';

interface ColumnsProps {
  /** Each child is one column. Group several elements in a fragment. */
  children: ReactNode;
  /** The relative width of each column. */
  weights?: readonly number[];
}

/** Columns side by side, up to the layout's column count. The remaining children stack in the last column. */
export function Columns({ children, weights }: ColumnsProps): ReactElement {
  const layout = useLayout();
  const items = Children.toArray(children);
  const columnCount = Math.min(layout.columnCount, items.length);
  return (
    <View style={[styles.row, columnCount > 2 && styles.spaciousRow]}>
      {Array.from({ length: columnCount }, (_, index) => (
        <View key={index} style={[styles.column, { flex: weights?.[index] ?? 1 }]}>
          {items.slice(index, index === columnCount - 1 ? undefined : index + 1)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.lg },
  spaciousRow: { gap: spacing.xl },
  column: { minWidth: 0, gap: spacing.md },
});
