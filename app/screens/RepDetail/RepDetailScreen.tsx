import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StoreGate } from '@/components/StoreGate/StoreGate';
import type { StackScreenProps } from '@/navigation/types';

import { RepResults } from './RepResults';

export function RepDetailScreen({ navigation, route }: StackScreenProps<'RepDetail'>): ReactElement {
  const { t } = useTranslation();
  return (
    <StoreGate title={t('navigation.repDetail')} onBack={navigation.goBack}>
      {(store) => <RepResults store={store} repId={route.params.repId} />}
    </StoreGate>
  );
}
