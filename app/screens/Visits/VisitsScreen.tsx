import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { StoreRead } from '@/api/generated';
import { useListUpPagesInfiniteQuery } from '@/api/pagedQueries';
import { DayStepper } from '@/components/DayStepper/DayStepper';
import { EmptyMessage } from '@/components/EmptyMessage/EmptyMessage';
import { FilterPillGroup } from '@/components/FilterPillGroup/FilterPillGroup';
import { PagedList } from '@/components/PagedList/PagedList';
import { PageHeader } from '@/components/PageHeader/PageHeader';
import { Screen } from '@/components/Screen/Screen';
import { SearchField } from '@/components/SearchField/SearchField';
import { StaleDataBanner } from '@/components/StaleDataBanner/StaleDataBanner';
import { StoreGate } from '@/components/StoreGate/StoreGate';
import { UpRow } from '@/components/UpRow/UpRow';
import { useBoard } from '@/hooks/useBoard';
import { useRefetchOnBoardChange } from '@/hooks/useRefetchOnBoardChange';
import { useSearchText } from '@/hooks/useSearchText';
import { useStoreDate } from '@/hooks/useStoreDate';
import type { StackScreenProps } from '@/navigation/types';

const FILTERS = ['day', 'pending', 'search'] as const;

const EMPTY_ICONS = { day: 'account-off', pending: 'clipboard-check-outline', search: 'magnify' } as const;

function Visits({ store, navigation, route }: StackScreenProps<'Visits'> & { store: StoreRead }): ReactElement {
  const { t } = useTranslation();
  const today = useStoreDate(store.timezone);
  const [date, setDate] = useState<string | null>(null);
  const { text, setText, search } = useSearchText();
  const filter = FILTERS.find((name) => name === route.params?.filter) ?? 'day';
  const feed = useBoard(store.id);
  const filterArguments = { day: { date: date ?? today }, pending: { state: 'finished' }, search: { search } } as const;
  const query = useListUpPagesInfiniteQuery({ store: store.id, ...filterArguments[filter] });
  useRefetchOnBoardChange(query, filter === 'search' ? undefined : feed.board?.version);

  return (
    <Screen width="form" scrollable={false}>
      <PageHeader title={t('floor.visits.title')} subtitle={store.name} onBack={navigation.goBack} />
      <StaleDataBanner feed={feed} />
      <FilterPillGroup
        label={t('floor.visits.filterLabel')}
        options={FILTERS.map((value) => ({ value, label: t(`floor.visits.${value}.label`) }))}
        value={filter}
        onChange={(value) => navigation.setParams({ filter: value })}
      />
      {filter === 'day' && <DayStepper value={date} today={today} onChange={setDate} />}
      {filter === 'search' && <SearchField label={t('floor.visits.searchLabel')} value={text} onChangeText={setText} />}
      <PagedList
        query={query}
        renderItem={(up) => (
          <UpRow
            up={up}
            timeZone={store.timezone}
            dateFormat={filter === 'day' || up.business_date === today ? 'time' : 'date'}
            onPress={() => navigation.navigate('UpDetail', { upId: up.id })}
          />
        )}
        emptyMessage={
          <EmptyMessage
            icon={EMPTY_ICONS[filter]}
            title={t(`floor.visits.${filter}.emptyTitle`)}
            message={t(`floor.visits.${filter}.emptyMessage`)}
          />
        }
      />
    </Screen>
  );
}

export function VisitsScreen(props: StackScreenProps<'Visits'>): ReactElement {
  const { t } = useTranslation();
  return (
    <StoreGate title={t('floor.visits.title')} onBack={props.navigation.goBack}>
      {(store) => <Visits {...props} store={store} />}
    </StoreGate>
  );
}
