import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button/Button';
import { NoMatchesMessage } from '@/components/NoMatchesMessage/NoMatchesMessage';
import { OfflineBanner } from '@/components/OfflineBanner/OfflineBanner';
import { QueryFallback } from '@/components/QueryFallback/QueryFallback';
import { SearchField } from '@/components/SearchField/SearchField';
import { spacing } from '@/config/layout';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useLayout } from '@/hooks/useLayout';
import { useRefreshControl } from '@/hooks/useRefreshControl';

interface DirectoryListProps<Item> {
  query: { error?: unknown; isFetching: boolean; fulfilledTimeStamp?: number; refetch: () => unknown };
  /** Undefined until loaded. */
  items: Item[] | undefined;
  renderRow: (item: Item) => ReactElement;
  search: { label: string; value: string; onChangeText: (text: string) => void };
  add: { label: string; onPress: () => void };
  /** Shown when there are no items and no search. */
  emptyMessage: ReactElement;
  filter?: ReactNode;
  footer?: ReactElement | null;
  onEndReached?: () => void;
}

/** A searchable, virtualized grid of rows with an Add button, in every loading state. */
export function DirectoryList<Item extends { id: string }>({
  query,
  items,
  renderRow,
  search,
  add,
  emptyMessage,
  filter,
  footer,
  onEndReached,
}: DirectoryListProps<Item>): ReactElement {
  const isOffline = useIsOffline();
  const { isCompact, columnCount } = useLayout();
  const refreshControl = useRefreshControl(query.refetch);
  const addButton = <Button {...add} icon="plus" size={isCompact ? undefined : 'pill'} disabled={isOffline} />;

  return (
    <>
      {isOffline && <OfflineBanner lastUpdatedAt={query.fulfilledTimeStamp} />}
      <View style={styles.toolbar}>
        <View style={styles.fill}>
          <SearchField {...search} />
        </View>
        {filter}
        {!isCompact && addButton}
      </View>
      <View style={[styles.fill, items && styles.list]}>
        {items ? (
          <FlatList
            // A FlatList cannot change its column count while mounted.
            key={columnCount}
            numColumns={columnCount}
            data={items}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => (
              <View style={[styles.cell, { width: `${100 / columnCount}%` }]}>{renderRow(item)}</View>
            )}
            initialNumToRender={15}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            onEndReached={onEndReached}
            ListEmptyComponent={search.value.trim() ? <NoMatchesMessage /> : emptyMessage}
            ListFooterComponent={footer}
            contentContainerStyle={styles.grid}
          />
        ) : (
          <QueryFallback query={query} />
        )}
      </View>
      {isCompact && <View style={styles.bottomAction}>{addButton}</View>}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  toolbar: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  // Cancels the cells' outer padding, so that the rows line up with the toolbar.
  list: { marginHorizontal: -spacing.xs },
  grid: { gap: spacing.sm, paddingBottom: spacing.sm },
  cell: { paddingHorizontal: spacing.xs },
  bottomAction: { paddingBottom: spacing.md },
});
