import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText/AppText';
import { Touchable } from '@/components/Touchable/Touchable';
import { sizes, spacing } from '@/config/layout';
import { createStyles } from '@/config/theme';

import { formatCell, type FigureColumn } from './columns';
import type { FigureTable } from './useFigureTable';

const NO_BREAK_SPACE = '\u00A0';

export function FigureTableRow<Row>({ table, row }: { table: FigureTable<Row>; row: Row }): ReactElement {
  const styles = useStyles();
  const { source, visibleColumns, fontScale } = table;
  const { columns, getName, getHint, onPressRow } = source;
  const describeCell = (column: FigureColumn<Row>): string => `${column.label} ${formatCell(column, row)}`;
  const hint = getHint?.(row);
  const label = [getName(row), hint, ...columns.map(describeCell)].filter(Boolean).join(', ');
  const collapsedCells = columns
    .filter((column) => !visibleColumns.includes(column))
    .map((column) => describeCell(column).replaceAll(' ', NO_BREAK_SPACE));
  const detail = [hint, ...collapsedCells].filter(Boolean).join(' · ');

  const content = (
    <>
      <View style={styles.cells}>
        <AppText variant="bodyMedium" style={styles.name}>
          {getName(row)}
        </AppText>
        {visibleColumns.map((column) => (
          <AppText
            key={column.label}
            variant={column.isEmphasized ? 'bodyBold' : 'body'}
            align="right"
            style={{ width: column.width * fontScale }}
          >
            {formatCell(column, row)}
          </AppText>
        ))}
      </View>
      {!!detail && (
        <AppText variant="caption" color="secondaryText">
          {detail}
        </AppText>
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
}));
