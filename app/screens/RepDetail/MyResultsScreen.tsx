import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StoreGate } from '@/components/StoreGate/StoreGate';
import { useCurrentUser } from '@/hooks/useCurrentUser';

import { RepResults } from './RepResults';

export function MyResultsScreen(): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  return (
    <StoreGate title={t('navigation.myResults')}>{(store) => <RepResults store={store} repId={user.id} />}</StoreGate>
  );
}
