import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getApiError } from '@/api/errors';
import { useReorderQueueMutation } from '@/api/generated';
import { Button } from '@/components/Button/Button';
import { ReasonPanel } from '@/components/ReasonPanel/ReasonPanel';
import { SmallButtonRow } from '@/components/SmallButtonRow/SmallButtonRow';
import { showToast } from '@/components/Toast/showToast';
import { useIsOffline } from '@/hooks/useIsOffline';

import type { QueueMove } from './useQueueDraft';

interface MoveRepPanelProps {
  storeId: string;
  move: QueueMove;
  onChangeTargetIndex: (toIndex: number) => void;
  refetchBoard: () => Promise<void>;
  onClose: () => void;
}

export function MoveRepPanel({
  storeId,
  move,
  onChangeTargetIndex,
  refetchBoard,
  onClose,
}: MoveRepPanelProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [reorderQueue] = useReorderQueueMutation();
  const [errorMessage, setErrorMessage] = useState<string>();
  // Keeps the positions on screen fixed while the board reloads with the move applied.
  const [submittedMove, setSubmittedMove] = useState<QueueMove | null>(null);
  const { rep, fromIndex, toIndex, reorderedQueue } = submittedMove ?? move;
  const name = rep.display_name;
  const isSaving = submittedMove !== null;

  const submitMove = async (reason: string): Promise<void> => {
    setSubmittedMove(move);
    setErrorMessage(undefined);
    const repIds = reorderedQueue.map(({ user_id }) => user_id);
    const result = await reorderQueue({ queueOrderUpdate: { store_id: storeId, rep_ids: repIds, reason } });
    const error = result.error && getApiError(result.error);
    if (error && error.status !== 409) {
      setErrorMessage(error.message);
      setSubmittedMove(null);
      return;
    }
    // Closing first would show the old order until the board arrives.
    await refetchBoard();
    onClose();
    showToast(
      error
        ? { title: error.message, tone: 'warning' }
        : { title: t('floor.reorder.done', { name, position: toIndex + 1 }) },
    );
  };

  return (
    <ReasonPanel
      visible
      title={t('floor.reorder.title', { name })}
      subtitle={t('floor.reorder.subtitle', { from: fromIndex + 1, to: toIndex + 1 })}
      confirmLabel={t('floor.reorder.confirm')}
      commonReasons={Object.values(t('floor.reorder.reasons', { returnObjects: true }))}
      loading={isSaving}
      disabled={isOffline || fromIndex === toIndex}
      error={errorMessage}
      onConfirm={submitMove}
      onClose={onClose}
    >
      <SmallButtonRow>
        <Button
          variant="secondary"
          size="small"
          icon="arrow-up"
          label={t('common.sort.moveUp')}
          disabled={isSaving || toIndex === 0}
          onPress={() => onChangeTargetIndex(toIndex - 1)}
        />
        <Button
          variant="secondary"
          size="small"
          icon="arrow-down"
          label={t('common.sort.moveDown')}
          disabled={isSaving || toIndex === reorderedQueue.length - 1}
          onPress={() => onChangeTargetIndex(toIndex + 1)}
        />
      </SmallButtonRow>
    </ReasonPanel>
  );
}
