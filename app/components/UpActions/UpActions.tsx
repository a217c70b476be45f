import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  useCancelUpMutation,
  useMarkUpUnservedMutation,
  useOfferUpAgainMutation,
  useSendUpToRotationMutation,
  type BoardRead,
  type UpRead,
} from '@/api/generated';
import { Banner } from '@/components/Banner/Banner';
import { Button } from '@/components/Button/Button';
import { ConfirmPanel } from '@/components/ConfirmPanel/ConfirmPanel';
import { ReasonPanel } from '@/components/ReasonPanel/ReasonPanel';
import { SmallButtonRow } from '@/components/SmallButtonRow/SmallButtonRow';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useWriteAction } from '@/hooks/useWriteAction';
import { describeUp } from '@/utils/describeUp';

import { ReassignPanel } from './ReassignPanel';

type PanelName = 'reassign' | 'markLeft' | 'cancel';
type ActionName = 'offerAgain' | 'sendToRotation' | 'markLeft' | 'cancel';

const OPEN_STATES: readonly UpRead['state'][] = ['unassigned', 'pending', 'accepted'];

/** A manager's interventions that apply to `up` in its current state. */
export function UpActions({ up, board }: { up: UpRead; board: BoardRead | undefined }): ReactElement | null {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [openPanel, setOpenPanel] = useState<PanelName | null>(null);
  const { runAction, runningName, errorMessage, clearError } = useWriteAction<ActionName>();
  const [offerUpAgain] = useOfferUpAgainMutation();
  const [sendUpToRotation] = useSendUpToRotationMutation();
  const [markUpUnserved] = useMarkUpUnservedMutation();
  const [cancelUp] = useCancelUpMutation();
  if (up.state === 'cancelled') {
    return null;
  }

  const upId = up.id;
  const isWaiting = up.state === 'unassigned';
  const showPanel = (name: PanelName | null): void => {
    clearError();
    setOpenPanel(name);
  };
  const submitAction = async (name: ActionName, request: Parameters<typeof runAction>[1]): Promise<void> => {
    if (await runAction(name, request, t(`floor.upAction.${name}Done`))) {
      setOpenPanel(null);
    }
  };
  const getButtonProps = (name: ActionName | PanelName) =>
    ({
      label: t(`floor.upAction.${name}`),
      variant: 'secondary',
      size: 'small',
      loading: runningName === name && openPanel === null,
      disabled: isOffline || (runningName !== null && runningName !== name),
    }) as const;
  const panelProps = {
    subtitle: describeUp(up),
    loading: runningName !== null,
    disabled: isOffline,
    error: errorMessage,
    onClose: () => showPanel(null),
  };

  return (
    <>
      {!!errorMessage && openPanel === null && <Banner tone="danger" title={errorMessage} />}
      <SmallButtonRow>
        {up.needs_manager && (
          <Button
            {...getButtonProps('offerAgain')}
            variant="primary"
            icon="refresh"
            onPress={() => submitAction('offerAgain', offerUpAgain({ upId }))}
          />
        )}
        {OPEN_STATES.includes(up.state) && (
          <Button {...getButtonProps('reassign')} icon="account-switch" onPress={() => showPanel('reassign')} />
        )}
        {isWaiting && up.reserved_rep_id !== null && (
          <Button
            {...getButtonProps('sendToRotation')}
            icon="rotate-right"
            onPress={() => submitAction('sendToRotation', sendUpToRotation({ upId }))}
          />
        )}
        {isWaiting && <Button {...getButtonProps('markLeft')} icon="exit-run" onPress={() => showPanel('markLeft')} />}
        <Button {...getButtonProps('cancel')} icon="cancel" color="danger" onPress={() => showPanel('cancel')} />
      </SmallButtonRow>
      {openPanel === 'reassign' && <ReassignPanel up={up} board={board} onClose={() => showPanel(null)} />}
      {openPanel === 'markLeft' && (
        <ConfirmPanel
          {...panelProps}
          visible
          title={t('floor.upAction.markLeftTitle')}
          message={t('floor.upAction.markLeftMessage')}
          confirmLabel={t('floor.upAction.markLeftConfirm')}
          onConfirm={() => submitAction('markLeft', markUpUnserved({ upId }))}
        />
      )}
      <ReasonPanel
        {...panelProps}
        visible={openPanel === 'cancel'}
        title={t('floor.upAction.cancelTitle')}
        message={t('floor.upAction.cancelMessage')}
        confirmLabel={t('floor.upAction.cancel')}
        cancelLabel={t('floor.upAction.keepVisit')}
        commonReasons={Object.values(t('floor.upAction.cancelReasons', { returnObjects: true }))}
        destructive
        onConfirm={(reason) => submitAction('cancel', cancelUp({ upId, upCancelRequest: { reason } }))}
      />
    </>
  );
}
