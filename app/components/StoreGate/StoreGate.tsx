import type { ReactElement } from 'react';

import type { StoreRead } from '@/api/generated';
import { PageHeader } from '@/components/PageHeader/PageHeader';
import { Screen } from '@/components/Screen/Screen';
import { StoreFallback } from '@/components/StoreFallback/StoreFallback';
import { useSelectedStore } from '@/hooks/useSelectedStore';

interface StoreGateProps {
  title: string;
  onBack?: () => void;
  children: (store: StoreRead) => ReactElement;
}

/** Renders a screen for the selected store, or the loading, error or no-store state in its place. */
export function StoreGate({ title, onBack, children }: StoreGateProps): ReactElement {
  const { store, refetch } = useSelectedStore();
  if (store) {
    return children(store);
  }
  return (
    <Screen onRefresh={refetch}>
      <PageHeader title={title} onBack={onBack} />
      <StoreFallback />
    </Screen>
  );
}
