import { useMemo, useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';

import { sortRows, type FigureColumn, type FigureSort, type FigureTableSource } from './columns';

const MIN_NAME_WIDTH = 150;
const MIN_NARROW_NAME_WIDTH = 96;
/** The figure columns share the width that remains beside a name column of this width. */
const PREFERRED_NAME_WIDTH = 200;

export interface FigureTable<Row> {
  source: FigureTableSource<Row>;
  sortedRows: readonly Row[];
  visibleColumns: readonly FigureColumn<Row>[];
  getColumnWidth: (column: FigureColumn<Row>) => number;
  sort: FigureSort | undefined;
  toggleSort: (label: string) => void;
  measureWidth: (event: LayoutChangeEvent) => void;
}

function sumWidths(columns: readonly { width: number }[]): number {
  return columns.reduce((sum, column) => sum + column.width, 0);
}

function selectVisibleColumns<Row>(columns: readonly FigureColumn<Row>[], width: number): readonly FigureColumn<Row>[] {
  if (sumWidths(columns) + MIN_NAME_WIDTH <= width) {
    return columns;
  }
  const essentialColumns = columns.filter((column) => column.isEssential);
  return sumWidths(essentialColumns) + MIN_NARROW_NAME_WIDTH <= width
    ? essentialColumns
    : columns.filter((column) => column.isEmphasized);
}

/** Holds a table's sort order, and picks the columns that fit its measured width. */
export function useFigureTable<Row>(source: FigureTableSource<Row>): FigureTable<Row> {
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(windowWidth);
  const [sort, setSort] = useState(source.initialSort);
  const sortedRows = useMemo(() => sortRows(source, sort), [source, sort]);
  const visibleColumns = selectVisibleColumns(source.columns, width / fontScale);
  const spareWidth = Math.max(0, width - (sumWidths(visibleColumns) + PREFERRED_NAME_WIDTH) * fontScale);

  return {
    source,
    sortedRows,
    visibleColumns,
    getColumnWidth: (column) => column.width * fontScale + spareWidth / visibleColumns.length,
    sort,
    toggleSort: (label) =>
      setSort({ label, isDescending: sort?.label === label ? !sort.isDescending : label !== source.nameLabel }),
    measureWidth: ({ nativeEvent }) => setWidth(nativeEvent.layout.width),
  };
}
