import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { StoreResults } from '@/api/generated';
import { FigureTableCard } from '@/components/FigureTable/FigureTableCard';

import { createClosingColumns, formatPendingCount } from './figures';

export const MAX_STORE_ROW_COUNT = 8;

interface StoresCardProps {
  stores: StoreResults[];
  onOpenStore: (storeId: string) => void;
}

export function StoresCard({ stores, onOpenStore }: StoresCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <FigureTableCard<StoreResults>
      title={t('reports.section.stores')}
      maxRowCount={MAX_STORE_ROW_COUNT}
      source={{
        rows: stores,
        columns: createClosingColumns(t, stores),
        nameLabel: t('reports.table.store'),
        getName: (store) => store.name,
        getHint: formatPendingCount,
        onPressRow: (store) => onOpenStore(store.store_id),
        initialSort: { label: t('reports.figure.closing'), isDescending: true },
      }}
    />
  );
}
