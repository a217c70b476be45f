import type { ReactElement } from 'react';

import { FirstStorePrompt } from '@/components/FirstStorePrompt/FirstStorePrompt';
import { QueryFallback } from '@/components/QueryFallback/QueryFallback';
import { useSelectedStore } from '@/hooks/useSelectedStore';

/** Stands in for a store's content while no store is selected. */
export function StoreFallback(): ReactElement {
  const storesQuery = useSelectedStore();
  return storesQuery.isLoading || storesQuery.error ? <QueryFallback query={storesQuery} /> : <FirstStorePrompt />;
}
