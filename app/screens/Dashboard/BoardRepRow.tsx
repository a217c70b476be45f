import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';

import type { BoardRepRead, UpRead } from '@/api/generated';
import { Badge } from '@/components/Badge/Badge';
import { Countdown } from '@/components/Countdown/Countdown';
import { ElapsedTime } from '@/components/ElapsedTime/ElapsedTime';
import { RepRow } from '@/components/RepRow/RepRow';
import { REP_STATE_APPEARANCE } from '@/config/appearance';
import { useClockValue } from '@/hooks/useClockValue';
import { describeUp } from '@/utils/describeUp';
import { formatTimestamp, getCalendarDate } from '@/utils/formatDate';
import { formatDuration } from '@/utils/formatDuration';

/** What every row of a board shares. Its identity is stable. */
export interface RowContext {
  timeZone: string;
  businessDate: string;
  openRep: (repId: string) => void;
}

interface BoardRepRowProps {
  rep: BoardRepRead;
  /** The rep's pending or accepted up. */
  up: UpRead | undefined;
  context: RowContext;
  /** Set for a row in the queue. */
  queuePosition?: number;
  control?: ReactNode;
}

function LastUpTime({ rep, context }: Pick<BoardRepRowProps, 'rep' | 'context'>): ReactElement {
  const { t } = useTranslation();
  const lastUpAt = rep.last_up_at;
  const hasUpToday = lastUpAt !== null && getCalendarDate(lastUpAt, context.timeZone) === context.businessDate;
  return (
    <ElapsedTime
      since={hasUpToday ? lastUpAt : (rep.checked_in_at ?? rep.state_changed_at)}
      format={(seconds) =>
        t(hasUpToday ? 'floor.rep.lastUp' : 'floor.rep.checkedIn', { duration: formatDuration(seconds) })
      }
    />
  );
}

function RepSubtitle({ rep, up, context, queuePosition }: BoardRepRowProps): ReactNode {
  const { t } = useTranslation();
  const time = formatTimestamp(rep.state_changed_at, context.timeZone);
  if (rep.is_turn_held && queuePosition !== undefined) {
    return t(`common.repState.${rep.state}`);
  }
  switch (rep.state) {
    case 'available':
    case 'break':
      return <LastUpTime rep={rep} context={context} />;
    case 'pending_accept':
    case 'with_customer':
      return up ? describeUp(up) : t(`common.repState.${rep.state}`);
    case 'awaiting_outcome':
      return t('floor.rep.finishedAt', { time });
    case 'off':
      return rep.checked_in_at && getCalendarDate(rep.checked_in_at, context.timeZone) === context.businessDate
        ? t('floor.rep.checkedOut', { time })
        : t('floor.rep.notInToday');
  }
}

function RepBadges({ rep, isIdle, isInQueue }: { rep: BoardRepRead; isIdle: boolean; isInQueue: boolean }): ReactNode {
  const { t } = useTranslation();
  if (rep.accept_deadline_at) {
    return <Badge filled icon="bell-ring" label={<Countdown deadline={rep.accept_deadline_at} />} />;
  }
  return (
    <>
      {rep.is_turn_held && isInQueue && <Badge label={t('floor.rep.turnHeld')} />}
      {rep.is_blocked && <Badge tone="accent" label={t('floor.rep.outcomeNeeded')} />}
      {isIdle && <Badge tone="warning" label={t('floor.rep.idle')} />}
    </>
  );
}

/** `customers_ahead_count` is not shown here, and one rep's change alters it for every rep behind. */
function areRowPropsEqual(previous: BoardRepRowProps, next: BoardRepRowProps): boolean {
  return (
    shallowEqual({ ...previous, rep: null }, { ...next, rep: null }) &&
    shallowEqual({ ...previous.rep, customers_ahead_count: null }, { ...next.rep, customers_ahead_count: null })
  );
}

export const BoardRepRow = memo(function BoardRepRow(props: BoardRepRowProps): ReactElement {
  const { rep, context, queuePosition, control } = props;
  const isInQueue = queuePosition !== undefined;
  const isIdle = useClockValue((nowMs) => rep.idle_threshold_at !== null && nowMs >= Date.parse(rep.idle_threshold_at));

  const getAppearance = () => {
    if (rep.state === 'pending_accept') {
      return 'selected';
    }
    if (isInQueue && rep.is_turn_held) {
      return 'dimmed';
    }
    return isIdle ? 'warning' : 'card';
  };

  return (
    <RepRow
      name={rep.display_name}
      queuePosition={queuePosition}
      tone={REP_STATE_APPEARANCE[rep.state].tone}
      appearance={getAppearance()}
      subtitle={<RepSubtitle {...props} />}
      accessory={<RepBadges rep={rep} isIdle={isIdle} isInQueue={isInQueue} />}
      value={isInQueue || rep.state === 'off' ? undefined : <ElapsedTime since={rep.state_changed_at} />}
      control={control}
      onPress={() => context.openRep(rep.user_id)}
    />
  );
}, areRowPropsEqual);
