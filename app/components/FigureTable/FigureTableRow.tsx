import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText/AppText';
import { Touchable } from '@/components/Touchable/Touchable';
import { sizes, spacing } from '@/config/layout';
import { createStyles } from '@/config/theme';

import { formatCell, type FigureColumn } from './columns';
import type { FigureTable } from './useFigureTable';

const MAX_SINGLE_LINE_CELL_COUNT = 3;

export function FigureTableRow<Row>({ table, row }: { table: FigureTable<Row>; row: Row }): ReactElement {
  const styles = useStyles();
  const { source, visibleColumns } = table;
  const { columns, getName, getHint, onPressRow } = source;
  const describeCell = (column: FigureColumn<Row>): string => `${column.label} ${formatCell(column, row)}`;
  const hint = getHint?.(row);
  const label = [getName(row), hint, ...columns.map(describeCell)].filter(Boolean).join(', ');
  const collapsedColumns = columns.filter((column) => !visibleColumns.includes(column));
  const isGrid = collapsedColumns.length > MAX_SINGLE_LINE_CELL_COUNT;

  const content = (
    <>
      <View style={styles.cells}>
        <View style={styles.name}>
          <AppText variant="bodyMedium">{getName(row)}</AppText>
          {!!hint && (
            <AppText variant="caption" color="secondaryText">
              {hint}
            </AppText>
          )}
        </View>
        {visibleColumns.map((column) => (
          <AppText
            key={column.label}
            variant={column.isEmphasized ? 'bodyBold' : 'body'}
            align="right"
            style={{ width: table.getColumnWidth(column) }}
          >
            {formatCell(column, row)}
          </AppText>
        ))}
      </View>
      {collapsedColumns.length > 0 && (
        <View style={styles.collapsedCells}>
          {collapsedColumns.map((column) => (
            <AppText
              key={column.label}
              variant="caption"
              color="secondaryText"
              style={[styles.collapsedCell, isGrid && styles.gridCell]}
            >
              {column.label} <AppText variant="captionMedium">{formatCell(column, row)}</AppText>
            </AppText>
          ))}
        </View>
      )}
    </>
  );

  return onPressRow ? (
    <Touchable aria-label={label} onPress={() => onPressRow(row)} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={label} style={styles.row}>
      {content}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  cells: { flexDirection: 'row', alignItems: 'center' },
  name: { flex: 1 },
  collapsedCells: { flexDirection: 'row', flexWrap: 'wrap', paddingTop: spacing.xs },
  collapsedCell: { paddingRight: spacing.sm },
  gridCell: { minWidth: '50%' },
}));
