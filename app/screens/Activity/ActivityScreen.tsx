import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { StoreRead } from '@/api/generated';
import { useListEventPagesInfiniteQuery } from '@/api/pagedQueries';
import { DayStepper } from '@/components/DayStepper/DayStepper';
import { EmptyMessage } from '@/components/EmptyMessage/EmptyMessage';
import { EventRow } from '@/components/EventRow/EventRow';
import { PagedList } from '@/components/PagedList/PagedList';
import { PageHeader } from '@/components/PageHeader/PageHeader';
import { PickerPill } from '@/components/PickerPill/PickerPill';
import { Screen } from '@/components/Screen/Screen';
import { buildRepOptionsByName } from '@/components/SelectionPanel/repOptions';
import { StaleDataBanner } from '@/components/StaleDataBanner/StaleDataBanner';
import { StoreGate } from '@/components/StoreGate/StoreGate';
import { useBoard } from '@/hooks/useBoard';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useRefetchOnBoardChange } from '@/hooks/useRefetchOnBoardChange';
import { useStoreDate } from '@/hooks/useStoreDate';
import type { StackScreenProps } from '@/navigation/types';

const ALL_REPS = 'all';

function Activity({ store, navigation, route }: StackScreenProps<'Activity'> & { store: StoreRead }): ReactElement {
  const { t } = useTranslation();
  const isRep = useCurrentUser().role === 'rep';
  const today = useStoreDate(store.timezone);
  const [date, setDate] = useState<string | null>(null);
  const repId = route.params?.repId;
  const feed = useBoard(store.id);
  const query = useListEventPagesInfiniteQuery({ store: store.id, date: date ?? today, repId });
  useRefetchOnBoardChange(query, date === null ? feed.board?.version : undefined);

  return (
    <Screen width="form" scrollable={false}>
      <PageHeader
        title={t('activity.title')}
        subtitle={isRep ? t('activity.repSubtitle') : store.name}
        onBack={navigation.goBack}
        actions={
          !isRep && (
            <PickerPill
              title={t('activity.repFilter')}
              icon="account"
              options={[
                { value: ALL_REPS, label: t('activity.allReps'), icon: 'account-group' },
                ...buildRepOptionsByName(feed.board?.reps),
              ]}
              value={repId ?? ALL_REPS}
              onChange={(value) => navigation.setParams({ repId: value === ALL_REPS ? undefined : value })}
            />
          )
        }
      />
      <StaleDataBanner feed={feed} />
      <DayStepper value={date} today={today} onChange={setDate} />
      <PagedList
        query={query}
        renderItem={(event) => <EventRow event={event} timeZone={store.timezone} />}
        emptyMessage={
          <EmptyMessage
            icon="history"
            title={t('activity.emptyTitle')}
            message={t(date === null ? 'activity.emptyToday' : 'activity.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}

export function ActivityScreen(props: StackScreenProps<'Activity'>): ReactElement {
  const { t } = useTranslation();
  return (
    <StoreGate title={t('activity.title')} onBack={props.navigation.goBack}>
      {(store) => <Activity {...props} store={store} />}
    </StoreGate>
  );
}
