import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/api/errors';
import { api, type BoardRead, type BoardRepRead } from '@/api/generated';
import { Button } from '@/components/Button/Button';
import { ButtonRow } from '@/components/ButtonRow/ButtonRow';
import { ConfirmPanel } from '@/components/ConfirmPanel/ConfirmPanel';
import { showToast } from '@/components/Toast/showToast';
import { unlockAudio } from '@/device/sound';
import { useIsOffline } from '@/hooks/useIsOffline';
import { refreshBoard } from '@/store/boardFeed';
import { useAppDispatch } from '@/store/hooks';

type ShiftAction = 'checkIn' | 'takeBreak' | 'checkOut';

const ICONS = { checkIn: 'login', takeBreak: 'coffee-outline', checkOut: 'logout' } as const;

interface ShiftActionsProps {
  board: BoardRead;
  rep: BoardRepRead;
  onCheckIn: () => void;
}

function listActions({ state }: BoardRepRead): ShiftAction[] {
  if (state === 'off') {
    return ['checkIn'];
  }
  return state === 'break' ? ['checkIn', 'checkOut'] : ['takeBreak', 'checkOut'];
}

export function ShiftActions({ board, rep, onCheckIn }: ShiftActionsProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOffline = useIsOffline();
  const [runningAction, setRunningAction] = useState<ShiftAction | null>(null);
  const [unconfirmedAction, setUnconfirmedAction] = useState<'takeBreak' | 'checkOut' | null>(null);
  const position = rep.queue_position;
  // Leaving costs something only when another rep is behind.
  const needsConfirmation = position !== null && board.reps.some((other) => (other.queue_position ?? 0) > position);

  async function runAction(action: ShiftAction): Promise<void> {
    setUnconfirmedAction(null);
    setRunningAction(action);
    const queueRequest = { store_id: board.store_id };
    const { error } = await dispatch(api.endpoints[action].initiate({ queueRequest }, { track: false }));
    if (error) {
      showToast({ tone: 'danger', title: getErrorMessage(error) });
    } else {
      await dispatch(refreshBoard(board.store_id));
    }
    setRunningAction(null);
  }

  function handlePress(action: ShiftAction): void {
    if (action === 'checkIn') {
      // Browsers allow both only during a user gesture.
      unlockAudio();
      onCheckIn();
    } else if (needsConfirmation) {
      setUnconfirmedAction(action);
      return;
    }
    void runAction(action);
  }

  return (
    <>
      <ButtonRow>
        {listActions(rep).map((action) => (
          <Button
            key={action}
            variant={action === 'checkIn' ? 'primary' : 'secondary'}
            icon={ICONS[action]}
            label={t(`rep.shift.${action}`)}
            loading={runningAction === action}
            disabled={isOffline || (runningAction !== null && runningAction !== action)}
            onPress={() => handlePress(action)}
          />
        ))}
      </ButtonRow>
      {unconfirmedAction && needsConfirmation && (
        <ConfirmPanel
          visible
          title={t('rep.shift.leaveTitle', { position })}
          message={t('rep.shift.leaveMessage')}
          confirmLabel={t(`rep.shift.${unconfirmedAction}`)}
          cancelLabel={t('rep.shift.stay')}
          disabled={isOffline}
          onConfirm={() => runAction(unconfirmedAction)}
          onClose={() => setUnconfirmedAction(null)}
        />
      )}
    </>
  );
}
