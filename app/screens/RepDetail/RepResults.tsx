import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { StoreRead, UpDetailRead } from '@/api/generated';
import { Card } from '@/components/Card/Card';
import { Columns } from '@/components/Columns/Columns';
import { EmptyMessage } from '@/components/EmptyMessage/EmptyMessage';
import { listPagedItems, PagedListFooter } from '@/components/PagedList/PagedList';
import { PageHeader } from '@/components/PageHeader/PageHeader';
import { QueryFallback } from '@/components/QueryFallback/QueryFallback';
import { Screen } from '@/components/Screen/Screen';
import { Section } from '@/components/Section/Section';
import { StaleDataBanner } from '@/components/StaleDataBanner/StaleDataBanner';
import { StorePicker } from '@/components/StorePicker/StorePicker';
import { UpRow } from '@/components/UpRow/UpRow';
import { REP_STATE_APPEARANCE } from '@/config/appearance';
import { useCanOperateFloor } from '@/hooks/useCanOperateFloor';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useLayout } from '@/hooks/useLayout';
import { describeRepStatus } from '@/utils/describeRep';
import { findRep, getTimeWithCustomer } from '@/utils/describeUp';

import { ActForRepCard } from './ActForRepCard';
import { ClosingFigures } from './ClosingFigures';
import { RepMenu } from './RepMenu';
import { useRepResults } from './useRepResults';

/** The body of both Rep Detail and the rep's own My results. */
export function RepResults({ store, repId }: { store: StoreRead; repId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isCompact } = useLayout();
  const isSelf = useCurrentUser().id === repId;
  const canOperate = useCanOperateFloor();
  const { today, feed, resultsQuery, visitsQuery, pendingQuery, refetchAll } = useRepResults(store, repId);
  const rep = findRep(feed.board, repId);
  const visits = listPagedItems(visitsQuery);
  const pendingUps = listPagedItems(pendingQuery);

  const renderUp = (up: UpDetailRead): ReactElement => (
    <UpRow
      key={up.id}
      up={up}
      timeZone={store.timezone}
      dateFormat={up.business_date === today ? 'time' : 'dateTime'}
      detail={getTimeWithCustomer(up) ?? ''}
      onPress={() => navigation.navigate('UpDetail', { upId: up.id })}
    />
  );
  const menu = <RepMenu storeId={store.id} repId={repId} rep={rep} isSelf={isSelf} />;

  return (
    <Screen onRefresh={refetchAll}>
      {isSelf ? (
        <PageHeader title={t('navigation.myResults')} subtitle={store.name} actions={<StorePicker />} />
      ) : (
        <PageHeader
          title={rep?.display_name ?? resultsQuery.currentData?.display_name ?? t('navigation.repDetail')}
          subtitle={rep ? describeRepStatus(rep) : store.name}
          statusTone={rep && REP_STATE_APPEARANCE[rep.state].tone}
          onBack={navigation.goBack}
        />
      )}
      <StaleDataBanner feed={feed} />
      <Columns>
        <>
          <ClosingFigures query={resultsQuery} />
          {canOperate && rep && <ActForRepCard storeId={store.id} rep={rep} />}
          {!isCompact && menu}
        </>
        <>
          {pendingUps.length > 0 && (
            <Section title={t('floor.dashboard.pendingOutcomes')} detail={rep?.pending_outcome_count}>
              {pendingUps.map(renderUp)}
              <PagedListFooter query={pendingQuery} />
            </Section>
          )}
          <Section title={t('floor.repDetail.todaysCustomers')} detail={resultsQuery.currentData?.day.traffic_count}>
            {visits.map(renderUp)}
            {!visitsQuery.currentData && <QueryFallback query={visitsQuery} />}
            {visitsQuery.currentData && visits.length === 0 && (
              <Card>
                <EmptyMessage
                  icon="handshake"
                  title={t('floor.repDetail.noCustomersTitle')}
                  message={t('floor.repDetail.noCustomersMessage')}
                />
              </Card>
            )}
            <PagedListFooter query={visitsQuery} />
          </Section>
          {isCompact && menu}
        </>
      </Columns>
    </Screen>
  );
}
