import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useListQueueEventsQuery, type BoardRead } from '@/api/generated';
import { Card } from '@/components/Card/Card';
import { EventRow } from '@/components/EventRow/EventRow';
import { QueryFallback } from '@/components/QueryFallback/QueryFallback';
import { Section } from '@/components/Section/Section';
import { useRefetchOnBoardChange } from '@/hooks/useRefetchOnBoardChange';

import { EmptyGroup } from './EmptyGroup';

const LATEST_EVENT_COUNT = 8;

export function LatestActivity({ board }: { board: BoardRead }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useListQueueEventsQuery({ store: board.store_id, date: board.business_date });
  useRefetchOnBoardChange(query, board.version);
  const events = query.currentData?.items.slice(0, LATEST_EVENT_COUNT);

  return (
    <Section
      title={t('activity.title')}
      action={{ label: t('common.seeAll'), onPress: () => navigation.navigate('Activity') }}
    >
      {!events && <QueryFallback inline query={query} />}
      {events?.length === 0 && <EmptyGroup message={t('activity.emptyToday')} />}
      {!!events?.length && (
        <Card>
          {events.map((event) => (
            <EventRow key={event.id} event={event} timeZone={board.timezone} plain />
          ))}
        </Card>
      )}
    </Section>
  );
}
