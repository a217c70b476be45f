import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { ModalPanel } from '@/components/ModalPanel/ModalPanel';
import { NoMatchesMessage } from '@/components/NoMatchesMessage/NoMatchesMessage';
import { SearchField } from '@/components/SearchField/SearchField';
import { matchesSearch } from '@/utils/matchesSearch';

import type { FigureTableSource } from './columns';
import { FigureTableHeader } from './FigureTableHeader';
import { FigureTableRow } from './FigureTableRow';
import { useFigureTable } from './useFigureTable';

interface FigureTablePanelProps<Row> {
  title: string;
  source: FigureTableSource<Row>;
  onClose: () => void;
}

/** Every row of a table, virtualized and searchable. Mount it only while it is open. */
export function FigureTablePanel<Row>({ title, source, onClose }: FigureTablePanelProps<Row>): ReactElement {
  const [query, setQuery] = useState('');
  const table = useFigureTable(source);
  const matchesQuery = (row: Row): boolean =>
    matchesSearch(`${source.getName(row)} ${source.getHint?.(row) ?? ''}`, query);

  return (
    <ModalPanel visible title={title} onClose={onClose} scrollable={false}>
      <SearchField value={query} onChangeText={setQuery} />
      <View onLayout={table.measureWidth} style={styles.fill}>
        <FigureTableHeader table={table} />
        <FlatList
          data={query ? table.sortedRows.filter(matchesQuery) : table.sortedRows}
          renderItem={({ item }) => <FigureTableRow table={table} row={item} />}
          initialNumToRender={12}
          windowSize={7}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          ListEmptyComponent={<NoMatchesMessage />}
        />
      </View>
    </ModalPanel>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
