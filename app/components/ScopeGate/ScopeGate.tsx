import type { ReactElement } from 'react';

import { useListReportScopesQuery, type ReportScopeRead } from '@/api/generated';
import { FirstStorePrompt } from '@/components/FirstStorePrompt/FirstStorePrompt';
import { PageHeader } from '@/components/PageHeader/PageHeader';
import { QueryFallback } from '@/components/QueryFallback/QueryFallback';
import { Screen } from '@/components/Screen/Screen';
import { useSelectedStore } from '@/hooks/useSelectedStore';

interface ScopeGateProps {
  title: string;
  onBack?: () => void;
  /** From the route. An unknown id falls back to the default scope. */
  scopeId: string | undefined;
  children: (scope: ReportScopeRead, scopes: ReportScopeRead[]) => ReactElement;
}

/** Renders a screen for a report scope, or the loading, error or no-store state in its place. */
export function ScopeGate({ title, onBack, scopeId, children }: ScopeGateProps): ReactElement {
  const query = useListReportScopesQuery();
  const { store } = useSelectedStore();
  const scopes = query.data ?? [];
  const findScope = (id: string | undefined) => scopes.find((scope) => scope.scope_id === id);
  // The widest scope that compares stores, or else the store that the user is working in.
  const defaultScope =
    scopes.find((scope) => scope.store_count > 1) ??
    findScope(store?.id) ??
    scopes.find((scope) => scope.scope === 'store');
  const scope = findScope(scopeId) ?? defaultScope;

  if (scope) {
    return children(scope, scopes);
  }
  return (
    <Screen onRefresh={query.refetch}>
      <PageHeader title={title} onBack={onBack} />
      {query.data ? <FirstStorePrompt /> : <QueryFallback query={query} />}
    </Screen>
  );
}
