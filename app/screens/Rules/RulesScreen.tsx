import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetRulesQuery } from '@/api/generated';
import { OfflineBanner } from '@/components/OfflineBanner/OfflineBanner';
import { PageHeader } from '@/components/PageHeader/PageHeader';
import { QueryFallback } from '@/components/QueryFallback/QueryFallback';
import { Screen } from '@/components/Screen/Screen';
import { StoreFallback } from '@/components/StoreFallback/StoreFallback';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useSelectedStore } from '@/hooks/useSelectedStore';
import type { StackScreenProps } from '@/navigation/types';

import { RulesForm } from './RulesForm';

export function RulesScreen({ navigation }: StackScreenProps<'Rules'>): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { store } = useSelectedStore();
  const rulesQuery = useGetRulesQuery(store ? { storeId: store.id } : skipToken);
  const rules = rulesQuery.currentData;

  const header = (
    <>
      <PageHeader title={t('navigation.rules')} subtitle={store?.name} onBack={navigation.goBack} />
      {isOffline && <OfflineBanner lastUpdatedAt={rulesQuery.fulfilledTimeStamp} />}
    </>
  );

  if (!rules) {
    return (
      <Screen width="form">
        {header}
        {store ? <QueryFallback query={rulesQuery} /> : <StoreFallback />}
      </Screen>
    );
  }
  return <RulesForm key={rules.store_id} header={header} rules={rules} onRefresh={rulesQuery.refetch} />;
}
