import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { StoreRead, UpRead } from '@/api/generated';
import { Button } from '@/components/Button/Button';
import { PageHeader } from '@/components/PageHeader/PageHeader';
import { Screen } from '@/components/Screen/Screen';
import { StaleDataBanner } from '@/components/StaleDataBanner/StaleDataBanner';
import { StoreGate } from '@/components/StoreGate/StoreGate';
import { StorePicker } from '@/components/StorePicker/StorePicker';
import { useBoard } from '@/hooks/useBoard';

import { CustomerForm } from './CustomerForm';
import { SaveResult } from './SaveResult';

function LogCustomer({ store }: { store: StoreRead }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const feed = useBoard(store.id);
  const [savedUp, setSavedUp] = useState<UpRead | null>(null);
  const [formKey, setFormKey] = useState(0);
  // Leaving the tab clears a result that the manager has seen. One that arrives later waits for their return.
  useFocusEffect(useCallback(() => () => setSavedUp(null), []));

  const header = (
    <>
      <PageHeader title={t('navigation.logCustomer')} subtitle={store.name} actions={!savedUp && <StorePicker />} />
      <StaleDataBanner feed={feed} />
    </>
  );

  if (!savedUp) {
    return (
      <CustomerForm
        key={formKey}
        store={store}
        board={feed.board}
        header={header}
        onSaved={setSavedUp}
        onStartOver={() => setFormKey(formKey + 1)}
      />
    );
  }

  const footer = (
    <>
      <Button
        variant="text"
        label={t('floor.log.viewDashboard')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Dashboard' })}
      />
      <Button icon="plus" label={t('floor.log.logAnother')} onPress={() => setSavedUp(null)} />
    </>
  );
  return (
    <Screen width="form" footer={footer}>
      {header}
      <SaveResult savedUp={savedUp} />
    </Screen>
  );
}

export function LogCustomerScreen(): ReactElement {
  const { t } = useTranslation();
  return <StoreGate title={t('navigation.logCustomer')}>{(store) => <LogCustomer store={store} />}</StoreGate>;
}
