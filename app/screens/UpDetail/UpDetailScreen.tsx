import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetUpQuery, type BoardRead, type UpDetailRead } from '@/api/generated';
import { Badge } from '@/components/Badge/Badge';
import { Button } from '@/components/Button/Button';
import { Countdown } from '@/components/Countdown/Countdown';
import { ElapsedTime } from '@/components/ElapsedTime/ElapsedTime';
import { ListRow } from '@/components/ListRow/ListRow';
import { PageHeader } from '@/components/PageHeader/PageHeader';
import { QueryFallback } from '@/components/QueryFallback/QueryFallback';
import { Screen } from '@/components/Screen/Screen';
import { StaleDataBanner } from '@/components/StaleDataBanner/StaleDataBanner';
import { UpActions } from '@/components/UpActions/UpActions';
import { VISIT_TYPE_APPEARANCE } from '@/config/appearance';
import { useBoard } from '@/hooks/useBoard';
import { useCanOperateFloor } from '@/hooks/useCanOperateFloor';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useRefetchOnBoardChange } from '@/hooks/useRefetchOnBoardChange';
import { useSelectedStore } from '@/hooks/useSelectedStore';
import type { StackScreenProps } from '@/navigation/types';
import { describeWaitCause, getUpStatus } from '@/utils/describeUp';
import { formatCalendarDate } from '@/utils/formatDate';

import { CorrectOutcomePanel } from './CorrectOutcomePanel';
import { VisitDetails } from './VisitDetails';

function StatusRow({ up, board }: { up: UpDetailRead; board: BoardRead | undefined }): ReactElement {
  const { t } = useTranslation();
  const { icon, tone, labelKey } = VISIT_TYPE_APPEARANCE[up.visit_type];
  const timers: Partial<Record<UpDetailRead['state'], ReactElement | '' | null>> = {
    unassigned: <ElapsedTime since={up.created_at} />,
    pending: up.accept_deadline_at && <Countdown deadline={up.accept_deadline_at} />,
    accepted: up.accepted_at && <ElapsedTime since={up.accepted_at} />,
  };
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={t(labelKey)}
      subtitle={up.state === 'unassigned' && describeWaitCause(up, board)}
      accessory={<Badge {...getUpStatus(up)} />}
      value={timers[up.state]}
    />
  );
}

export function UpDetailScreen({ navigation, route }: StackScreenProps<'UpDetail'>): ReactElement {
  const { t } = useTranslation();
  const { upId } = route.params;
  const isRep = useCurrentUser().role === 'rep';
  const canOperate = useCanOperateFloor();
  const isOffline = useIsOffline();
  const { stores } = useSelectedStore();
  const [isCorrecting, setIsCorrecting] = useState(false);
  const query = useGetUpQuery({ upId });
  const up = query.currentData;
  const feed = useBoard(up?.store_id);
  useRefetchOnBoardChange(query, feed.board?.version);
  const timeZone = feed.board?.timezone ?? stores.find((store) => store.id === up?.store_id)?.timezone;
  const originalUpId = isRep ? null : up?.original_up_id;

  const renderMainAction = (): ReactElement | null => {
    if (up?.state === 'finished' && (canOperate || isRep)) {
      return (
        <Button label={t('floor.upAction.logOutcome')} onPress={() => navigation.navigate('OutcomeForm', { upId })} />
      );
    }
    if (up?.state === 'outcome_logged' && canOperate) {
      return <Button label={t('floor.upAction.correct')} disabled={isOffline} onPress={() => setIsCorrecting(true)} />;
    }
    return null;
  };

  return (
    <Screen width="form" footer={renderMainAction()} onRefresh={query.refetch}>
      <PageHeader
        title={up?.customer_label ?? t('navigation.upDetail')}
        subtitle={up && formatCalendarDate(up.business_date)}
        onBack={navigation.goBack}
      />
      <StaleDataBanner feed={feed} />
      {up && timeZone ? (
        <>
          <StatusRow up={up} board={feed.board} />
          <VisitDetails up={up} timeZone={timeZone} />
          {!!originalUpId && (
            <ListRow
              icon="backup-restore"
              tone="info"
              title={t('floor.upDetail.earlierVisit')}
              chevron
              onPress={() => navigation.push('UpDetail', { upId: originalUpId })}
            />
          )}
          {canOperate && <UpActions up={up} board={feed.board} />}
          {isCorrecting && <CorrectOutcomePanel up={up} onClose={() => setIsCorrecting(false)} />}
        </>
      ) : (
        <QueryFallback query={up ? feed : query} />
      )}
    </Screen>
  );
}
