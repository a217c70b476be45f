import type { TFunction } from 'i18next';

import type { VisitType } from '@/api/generated';
import { VISIT_TYPES } from '@/config/appearance';
import { formatCount } from '@/utils/formatNumber';

export interface FigureColumn<Row> {
  label: string;
  /** The value to sort by, shown as a count unless `formatValue` is given. */
  getValue: (row: Row) => number | null;
  formatValue?: (row: Row) => string;
  width: number;
  /** In a narrow table, only these stay columns. The other figures move under the row's name. */
  isEssential?: boolean;
  isEmphasized?: boolean;
}

export interface FigureTableSource<Row> {
  /** In the order to show before the user sorts. */
  rows: readonly Row[];
  columns: readonly FigureColumn<Row>[];
  nameLabel: string;
  getName: (row: Row) => string;
  /** For names such as dates, whose order is that of `rows` and not the alphabet's. */
  isInNameOrder?: boolean;
  /** A line under the name, which the search also matches. */
  getHint?: (row: Row) => string | undefined;
  onPressRow?: (row: Row) => void;
  initialSort?: FigureSort;
}

export interface FigureSort {
  label: string;
  isDescending: boolean;
}

const VISIT_TYPE_COLUMN_WIDTHS = { walk_in: 68, be_back: 76, appointment: 100 };

export function formatCell<Row>(column: FigureColumn<Row>, row: Row): string {
  return column.formatValue?.(row) ?? formatCount(column.getValue(row));
}

export function createVisitTypeColumns(t: TFunction): FigureColumn<Record<`${VisitType}_count`, number>>[] {
  return VISIT_TYPES.map((visitType) => ({
    label: t(`common.visitTypePlural.${visitType}`),
    getValue: (row) => row[`${visitType}_count`],
    width: VISIT_TYPE_COLUMN_WIDTHS[visitType],
  }));
}

/** Rows without a value come last in both directions. */
export function sortRows<Row>(source: FigureTableSource<Row>, sort?: FigureSort): readonly Row[] {
  const { rows, columns, getName, isInNameOrder } = source;
  if (!sort) {
    return rows;
  }
  const sign = sort.isDescending ? -1 : 1;
  const column = columns.find(({ label }) => label === sort.label);
  if (!column && isInNameOrder) {
    return sort.isDescending ? [...rows].reverse() : rows;
  }
  if (!column) {
    const collator = new Intl.Collator('en-US');
    return [...rows].sort((first, second) => sign * collator.compare(getName(first), getName(second)));
  }
  const getSortKey = (row: Row): number => sign * (column.getValue(row) ?? sign * Number.MAX_SAFE_INTEGER);
  return [...rows].sort((first, second) => getSortKey(first) - getSortKey(second));
}
