import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BoardRead, BoardRepRead } from '@/api/generated';
import { Badge } from '@/components/Badge/Badge';
import { Button } from '@/components/Button/Button';
import { Card } from '@/components/Card/Card';
import { ElapsedTime } from '@/components/ElapsedTime/ElapsedTime';
import { EmptyMessage } from '@/components/EmptyMessage/EmptyMessage';
import { RepRow } from '@/components/RepRow/RepRow';
import { Section } from '@/components/Section/Section';
import { SlideOnReorder } from '@/components/SlideOnReorder/SlideOnReorder';
import { REP_STATE_APPEARANCE } from '@/config/appearance';
import { spacing } from '@/config/layout';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { formatDuration } from '@/utils/formatDuration';
import { joinDetails } from '@/utils/joinDetails';

const COLLAPSED_ROW_COUNT = 8;

interface QueueRowProps {
  rep: BoardRepRead;
  isNext: boolean;
  isViewer: boolean;
}

function QueueRowSubtitle({ rep, isNext }: Omit<QueueRowProps, 'isViewer'>): ReactElement | string {
  const { t } = useTranslation();
  const stateLabel = t(REP_STATE_APPEARANCE[rep.state].labelKey);
  if (rep.is_turn_held) {
    return t('rep.queue.turnHeld', { state: stateLabel });
  }
  if (rep.is_blocked) {
    return t('rep.queue.blocked');
  }
  if (isNext) {
    return t('rep.queue.next');
  }
  if (rep.state !== 'available' || !rep.checked_in_at) {
    return stateLabel;
  }
  const { checked_in_at, last_up_at } = rep;
  const lastUpAt = last_up_at && Date.parse(last_up_at) > Date.parse(checked_in_at) ? last_up_at : null;
  const formatAge = (seconds: number) =>
    t(lastUpAt ? 'rep.queue.lastCustomer' : 'rep.queue.checkedIn', { duration: formatDuration(seconds) });
  return <ElapsedTime since={lastUpAt ?? checked_in_at} format={formatAge} />;
}

const QueueRow = memo(function QueueRow({ rep, isNext, isViewer }: QueueRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <RepRow
      name={rep.display_name}
      queuePosition={rep.queue_position}
      tone={isViewer ? 'primary' : REP_STATE_APPEARANCE[rep.state].tone}
      subtitle={<QueueRowSubtitle rep={rep} isNext={isNext} />}
      appearance={rep.is_turn_held || rep.is_blocked ? 'dimmed' : 'card'}
      accessory={isViewer && <Badge tone="primary" label={t('rep.queue.you')} />}
    />
  );
});

export function QueueSection({ board }: { board: BoardRead }): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const [isExpanded, setIsExpanded] = useState(false);
  const queue = board.reps.filter((rep) => rep.queue_position !== null);
  const collapsedQueue = queue.filter((rep, index) => index < COLLAPSED_ROW_COUNT || rep.user_id === user.id);
  const detail = [
    t('rep.queue.availableCount', { count: queue.filter((rep) => rep.is_eligible).length }),
    board.waiting_count > 0 && t('rep.queue.waitingCount', { count: board.waiting_count }),
  ];

  return (
    <Section title={t('rep.queue.title')} detail={joinDetails(...detail)}>
      {queue.length === 0 && (
        <Card>
          <EmptyMessage icon="account-group" title={t('rep.queue.emptyTitle')} message={t('rep.queue.emptyMessage')} />
        </Card>
      )}
      {(isExpanded ? queue : collapsedQueue).map((rep, index) => (
        <SlideOnReorder key={rep.user_id} index={index} gap={spacing.sm}>
          <QueueRow rep={rep} isNext={rep.user_id === board.next_rep_id} isViewer={rep.user_id === user.id} />
        </SlideOnReorder>
      ))}
      {collapsedQueue.length < queue.length && (
        <Button
          variant="text"
          label={isExpanded ? t('rep.queue.showFewer') : t('rep.queue.showAll', { count: queue.length })}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </Section>
  );
}
