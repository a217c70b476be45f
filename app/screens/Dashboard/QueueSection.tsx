import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import type { AnimatedRef } from 'react-native-reanimated';

import type { BoardRead, BoardRepRead } from '@/api/generated';
import { RemoveRepPanel } from '@/components/RemoveRepPanel/RemoveRepPanel';
import { Section } from '@/components/Section/Section';
import { SortableList, type SortableItemInfo } from '@/components/SortableList/SortableList';
import { useCanOperateFloor } from '@/hooks/useCanOperateFloor';
import { useIsOffline } from '@/hooks/useIsOffline';
import { moveItem } from '@/utils/moveItem';

import { BoardRepRow, type RowContext } from './BoardRepRow';
import { EmptyGroup } from './EmptyGroup';
import { MoveRepPanel } from './MoveRepPanel';
import { QueueEditRow } from './QueueEditRow';
import { useQueueDraft } from './useQueueDraft';

interface QueueSectionProps {
  board: BoardRead;
  context: RowContext;
  scrollRef: AnimatedRef<ScrollView>;
  refetchBoard: () => Promise<void>;
}

export function QueueSection({ board, context, scrollRef, refetchBoard }: QueueSectionProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const isEditable = useCanOperateFloor() && !isOffline;
  const queue = board.reps.filter((rep) => rep.queue_position !== null);
  const { move, startMove, setTargetIndex, discardMove } = useQueueDraft(queue);
  const [isEditing, setIsEditing] = useState(false);
  const [repToRemove, setRepToRemove] = useState<BoardRepRead | null>(null);

  const renderRow = ({ item: rep, index, dragHandle, moveUp, moveDown }: SortableItemInfo<BoardRepRead>) =>
    isEditing && isEditable ? (
      <QueueEditRow rep={rep} queuePosition={index + 1} moveUp={moveUp} moveDown={moveDown} onRemove={setRepToRemove} />
    ) : (
      <BoardRepRow
        rep={rep}
        up={board.ups.find((up) => up.id === rep.current_up_id)}
        context={context}
        queuePosition={index + 1}
        control={dragHandle}
      />
    );

  return (
    <Section
      title={t('common.repState.available')}
      detail={t('floor.dashboard.queueDetail', { count: queue.length })}
      action={
        isEditable && queue.length > 0
          ? { label: t(isEditing ? 'common.done' : 'common.edit'), onPress: () => setIsEditing(!isEditing) }
          : undefined
      }
    >
      {queue.length === 0 ? (
        <EmptyGroup message={t('floor.dashboard.emptyQueue')} />
      ) : (
        <SortableList
          items={move?.reorderedQueue ?? queue}
          getKey={(rep) => rep.user_id}
          getLabel={(rep) => rep.display_name}
          renderItem={renderRow}
          onReorder={(reorderedQueue, { item: rep, fromIndex, toIndex }) =>
            startMove({ rep, toIndex, originalQueue: moveItem(reorderedQueue, toIndex, fromIndex) })
          }
          disabled={!isEditable}
          scrollRef={scrollRef}
        />
      )}
      {move && (
        <MoveRepPanel
          storeId={board.store_id}
          move={move}
          onChangeTargetIndex={setTargetIndex}
          refetchBoard={refetchBoard}
          onClose={discardMove}
        />
      )}
      {repToRemove && (
        <RemoveRepPanel storeId={board.store_id} rep={repToRemove} onClose={() => setRepToRemove(null)} />
      )}
    </Section>
  );
}
