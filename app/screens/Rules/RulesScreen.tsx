import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetRulesQuery, type StoreRead } from '@/api/generated';
import { OfflineBanner } from '@/components/OfflineBanner/OfflineBanner';
import { PageHeader } from '@/components/PageHeader/PageHeader';
import { QueryFallback } from '@/components/QueryFallback/QueryFallback';
import { Screen } from '@/components/Screen/Screen';
import { StoreGate } from '@/components/StoreGate/StoreGate';
import { useIsOffline } from '@/hooks/useIsOffline';
import type { StackScreenProps } from '@/navigation/types';

import { RulesForm } from './RulesForm';

function StoreRules({ store, onBack }: { store: StoreRead; onBack: () => void }): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const rulesQuery = useGetRulesQuery({ storeId: store.id });
  const rules = rulesQuery.currentData;

  const header = (
    <>
      <PageHeader title={t('navigation.rules')} subtitle={store.name} onBack={onBack} />
      {isOffline && <OfflineBanner lastUpdatedAt={rulesQuery.fulfilledTimeStamp} />}
    </>
  );

  if (!rules) {
    return (
      <Screen width="form">
        {header}
        <QueryFallback query={rulesQuery} />
      </Screen>
    );
  }
  return <RulesForm key={rules.store_id} header={header} rules={rules} onRefresh={rulesQuery.refetch} />;
}

export function RulesScreen({ navigation }: StackScreenProps<'Rules'>): ReactElement {
  const { t } = useTranslation();
  return (
    <StoreGate title={t('navigation.rules')} onBack={navigation.goBack}>
      {(store) => <StoreRules store={store} onBack={navigation.goBack} />}
    </StoreGate>
  );
}
