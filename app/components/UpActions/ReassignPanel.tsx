import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useReassignUpMutation, type BoardRead, type UpRead } from '@/api/generated';
import { Banner } from '@/components/Banner/Banner';
import { ReasonPanel } from '@/components/ReasonPanel/ReasonPanel';
import { SelectField } from '@/components/SelectField/SelectField';
import { buildRepOption } from '@/components/SelectionPanel/repOptions';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useWriteAction } from '@/hooks/useWriteAction';
import { describeUp } from '@/utils/describeUp';

interface ReassignPanelProps {
  up: UpRead;
  board: BoardRead | undefined;
  onClose: () => void;
}

export function ReassignPanel({ up, board, onClose }: ReassignPanelProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [reassignUp] = useReassignUpMutation();
  const { runAction, runningName, errorMessage } = useWriteAction();
  const eligibleReps = board?.reps.filter((rep) => rep.is_eligible) ?? [];
  // The suggestion is fixed on opening, so that a board change never replaces the rep just before Assign is pressed.
  const [repId, setRepId] = useState(
    () =>
      eligibleReps.find(({ user_id }) => user_id !== up.reserved_rep_id && !up.skipped_rep_ids.includes(user_id))
        ?.user_id,
  );
  const selectedRep = eligibleReps.find((rep) => rep.user_id === repId);

  const submitReassignment = async (reason: string): Promise<void> => {
    if (!selectedRep) {
      return;
    }
    const request = reassignUp({ upId: up.id, upReassignRequest: { rep_id: selectedRep.user_id, reason } });
    if (await runAction('reassign', request, t('floor.upAction.reassignDone', { name: selectedRep.display_name }))) {
      onClose();
    }
  };

  return (
    <ReasonPanel
      visible
      title={t('floor.upAction.reassign')}
      subtitle={describeUp(up)}
      confirmLabel={t('floor.upAction.reassignConfirm')}
      commonReasons={Object.values(t('floor.upAction.reassignReasons', { returnObjects: true }))}
      loading={runningName !== null}
      disabled={isOffline || !selectedRep}
      error={errorMessage}
      onConfirm={submitReassignment}
      onClose={onClose}
    >
      {eligibleReps.length === 0 && runningName === null ? (
        <Banner tone="warning" title={t('floor.upAction.noEligibleRep')} />
      ) : (
        <SelectField
          label={t('floor.upAction.reassignRep')}
          options={eligibleReps.map(buildRepOption)}
          value={repId}
          onChange={setRepId}
        />
      )}
    </ReasonPanel>
  );
}
