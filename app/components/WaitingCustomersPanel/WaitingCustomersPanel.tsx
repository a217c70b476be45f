import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BoardRead, UpRead } from '@/api/generated';
import { AppText } from '@/components/AppText/AppText';
import { Card } from '@/components/Card/Card';
import { ElapsedTime } from '@/components/ElapsedTime/ElapsedTime';
import { ListRow } from '@/components/ListRow/ListRow';
import { ModalPanel } from '@/components/ModalPanel/ModalPanel';
import { UpActions } from '@/components/UpActions/UpActions';
import { VISIT_TYPE_APPEARANCE } from '@/config/appearance';
import { useCanOperateFloor } from '@/hooks/useCanOperateFloor';
import { describeWaitCause, describeWaitingUp } from '@/utils/describeUp';

export function listWaitingUps(board: BoardRead): UpRead[] {
  return board.ups.filter((up) => up.state === 'unassigned');
}

/** Closes itself when the last customer has stopped waiting. */
export function WaitingCustomersPanel({ board, onClose }: { board: BoardRead; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const canOperate = useCanOperateFloor();
  const ups = listWaitingUps(board);
  const isEmpty = ups.length === 0;

  useEffect(() => {
    if (isEmpty) {
      onClose();
    }
  }, [isEmpty, onClose]);

  return (
    <ModalPanel visible title={t('floor.waiting.title', { count: ups.length })} onClose={onClose}>
      {ups.map((up) => (
        <Card key={up.id}>
          <ListRow
            appearance="plain"
            icon={VISIT_TYPE_APPEARANCE[up.visit_type].icon}
            tone={VISIT_TYPE_APPEARANCE[up.visit_type].tone}
            title={describeWaitingUp(up, board)}
            subtitle={up.note}
            value={<ElapsedTime since={up.created_at} />}
          />
          <AppText variant="captionMedium" color={up.needs_manager ? 'danger' : 'secondaryText'}>
            {describeWaitCause(up, board)}
          </AppText>
          {canOperate && <UpActions up={up} board={board} />}
        </Card>
      ))}
    </ModalPanel>
  );
}
