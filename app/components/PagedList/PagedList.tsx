import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { getErrorMessage } from '@/api/errors';
import { Banner } from '@/components/Banner/Banner';
import { Button } from '@/components/Button/Button';
import { QueryFallback } from '@/components/QueryFallback/QueryFallback';
import { spacing } from '@/config/layout';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useRefreshControl } from '@/hooks/useRefreshControl';

/** The part of an RTK Query infinite query result that a paged list reads. */
export interface PagedQuery<Item> {
  currentData?: { pages: { items: Item[] }[] };
  error?: unknown;
  isFetching: boolean;
  isFetchingNextPage: boolean;
  hasNextPage: boolean;
  fetchNextPage: () => unknown;
  refetch: () => unknown;
}

interface PagedListProps<Item> {
  query: PagedQuery<Item>;
  renderItem: (item: Item) => ReactElement;
  emptyMessage: ReactElement;
}

export function listPagedItems<Item>(query: PagedQuery<Item>): Item[] {
  return query.currentData?.pages.flatMap((page) => page.items) ?? [];
}

export function PagedListFooter<Item>({ query }: { query: PagedQuery<Item> }): ReactElement | null {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  return (
    <>
      {!!query.error && !!query.currentData && !isOffline && (
        <Banner
          tone="danger"
          title={getErrorMessage(query.error)}
          action={{ label: t('common.retry'), onPress: query.refetch, loading: query.isFetching }}
        />
      )}
      {query.hasNextPage && (
        <Button
          variant="text"
          label={t('floor.loadMore')}
          loading={query.isFetchingNextPage}
          disabled={isOffline}
          onPress={query.fetchNextPage}
        />
      )}
    </>
  );
}

/** A virtualized list that loads the next page near its end. */
export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  emptyMessage,
}: PagedListProps<Item>): ReactElement {
  const refreshControl = useRefreshControl(query.refetch);
  const fetchNextPage = (): void => {
    if (query.hasNextPage && !query.isFetching && !query.error) {
      query.fetchNextPage();
    }
  };
  return (
    <FlatList
      data={listPagedItems(query)}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => renderItem(item)}
      onEndReached={fetchNextPage}
      initialNumToRender={14}
      windowSize={9}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      // Rows without a control would otherwise leave a keyboard no way to scroll the list.
      tabIndex={0}
      contentContainerStyle={styles.content}
      ListEmptyComponent={query.currentData ? emptyMessage : <QueryFallback query={query} />}
      ListFooterComponent={<PagedListFooter query={query} />}
    />
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.sm, paddingBottom: spacing.lg } });
