import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReportScopeRead } from '@/api/generated';
import { PickerPill } from '@/components/PickerPill/PickerPill';
import { useSelectedStore } from '@/hooks/useSelectedStore';

const SCOPE_ICONS = { org: 'domain', region: 'layers-triple', store: 'store' } as const;

interface ScopePickerProps {
  scopes: ReportScopeRead[];
  value: ReportScopeRead;
  onChange: (scope: ReportScopeRead) => void;
}

/** Picks all stores, a region or one store. Hidden when there is no choice. */
export function ScopePicker({ scopes, value, onChange }: ScopePickerProps): ReactElement | null {
  const { t } = useTranslation();
  const { stores } = useSelectedStore();
  if (scopes.length < 2) {
    return null;
  }
  const regionNames = new Map(stores.map((store) => [store.id, store.region_name ?? undefined]));
  const options = scopes.map(({ scope, scope_id, name, store_count }) => ({
    value: scope_id,
    label: scope === 'org' ? t('reports.scope.allStores') : name,
    hint: scope === 'store' ? regionNames.get(scope_id) : t(`reports.scope.${scope}`, { name, count: store_count }),
    icon: SCOPE_ICONS[scope],
  }));

  return (
    <PickerPill
      title={t('reports.scope.title')}
      options={options}
      value={value.scope_id}
      onChange={(scopeId) => onChange(scopes.find((scope) => scope.scope_id === scopeId) ?? value)}
    />
  );
}
