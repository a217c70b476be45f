import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BoardRead, BoardRepRead, QueueEventRead } from '@/api/generated';
import { FadeIn } from '@/components/FadeIn/FadeIn';
import { IconButton } from '@/components/IconButton/IconButton';
import { ListRow } from '@/components/ListRow/ListRow';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { noticeDismissed, selectNoticeEvent } from '@/store/noticeSlice';
import { describeEvent, describePositionChange } from '@/utils/describeEvent';
import { formatTimestamp } from '@/utils/formatDate';
import { joinDetails } from '@/utils/joinDetails';

/** An event explains the rep's position until their next customer or shift. */
function isEventCurrent(event: QueueEventRead, board: BoardRead, rep: BoardRepRead): boolean {
  const isOutdated = [rep.checked_in_at, rep.last_up_at].some((at) => at && Date.parse(at) > Date.parse(event.at));
  return event.id === board.notice_event_id && event.business_date === board.business_date && !isOutdated;
}

/** Tells the rep why they were skipped or moved. */
export function TurnNotice({ board, rep }: { board: BoardRead; rep: BoardRepRead }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const event = useAppSelector(selectNoticeEvent);
  if (!event || !isEventCurrent(event, board, rep)) {
    return null;
  }
  const details = [
    describePositionChange(event) ?? formatTimestamp(event.at, board.timezone),
    t('rep.notice.activity'),
  ];
  return (
    <FadeIn role="status" aria-live="polite">
      <ListRow
        appearance="warning"
        icon={event.kind === 'skip' ? 'skip-next' : 'swap-vertical'}
        tone="warning"
        title={describeEvent(event, rep.user_id)}
        subtitle={joinDetails(...details)}
        onPress={() => navigation.navigate('Activity')}
        control={
          <IconButton
            icon="close"
            color="secondaryText"
            label={t('rep.notice.dismiss')}
            onPress={() => dispatch(noticeDismissed())}
          />
        }
      />
    </FadeIn>
  );
}
