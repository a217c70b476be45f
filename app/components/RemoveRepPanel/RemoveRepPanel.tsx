import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRemoveRepMutation, type BoardRepRead } from '@/api/generated';
import { ReasonPanel } from '@/components/ReasonPanel/ReasonPanel';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useWriteAction } from '@/hooks/useWriteAction';

interface RemoveRepPanelProps {
  storeId: string;
  rep: BoardRepRead;
  onClose: () => void;
}

export function RemoveRepPanel({ storeId, rep, onClose }: RemoveRepPanelProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [removeRep] = useRemoveRepMutation();
  const { runAction, runningName, errorMessage } = useWriteAction();
  const name = rep.display_name;

  const submitRemoval = async (reason: string): Promise<void> => {
    const request = removeRep({ queueRemoveRequest: { store_id: storeId, rep_id: rep.user_id, reason } });
    if (await runAction('remove', request, t('floor.remove.done', { name }))) {
      onClose();
    }
  };

  return (
    <ReasonPanel
      visible
      title={t('floor.remove.title', { name })}
      message={t('floor.remove.message')}
      confirmLabel={t('common.remove')}
      commonReasons={Object.values(t('floor.remove.reasons', { returnObjects: true }))}
      destructive
      loading={runningName !== null}
      disabled={isOffline}
      error={errorMessage}
      onConfirm={submitRemoval}
      onClose={onClose}
    />
  );
}
