import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText/AppText';
import { Card } from '@/components/Card/Card';
import { SectionHeader } from '@/components/SectionHeader/SectionHeader';
import { spacing } from '@/config/layout';
import { formatCount } from '@/utils/formatNumber';

import type { FigureTableSource } from './columns';
import { FigureTableHeader } from './FigureTableHeader';
import { FigureTablePanel } from './FigureTablePanel';
import { FigureTableRow } from './FigureTableRow';
import { useFigureTable } from './useFigureTable';

interface FigureTableCardProps<Row> {
  title: string;
  hint?: string;
  source: FigureTableSource<Row>;
  maxRowCount: number;
}

/** A sortable table of the first rows. "See all" opens the rest in a panel. */
export function FigureTableCard<Row>({ title, hint, source, maxRowCount }: FigureTableCardProps<Row>): ReactElement {
  const { t } = useTranslation();
  const [isPanelOpen, setIsPanelOpen] = useState(false);
  const table = useFigureTable(source);
  const rowCount = source.rows.length;
  const seeAllAction = {
    label: t('reports.table.seeAll', { value: formatCount(rowCount) }),
    onPress: () => setIsPanelOpen(true),
  };

  return (
    <Card style={styles.card}>
      <SectionHeader title={title} action={rowCount > maxRowCount ? seeAllAction : undefined} />
      {!!hint && (
        <AppText variant="caption" color="secondaryText">
          {hint}
        </AppText>
      )}
      <View onLayout={table.measureWidth}>
        <FigureTableHeader table={table} />
        {table.sortedRows.slice(0, maxRowCount).map((row, index) => (
          <FigureTableRow key={index} table={table} row={row} />
        ))}
      </View>
      {isPanelOpen && (
        <FigureTablePanel
          title={title}
          source={{ ...source, initialSort: table.sort }}
          onClose={() => setIsPanelOpen(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 0, paddingBottom: spacing.sm } });
