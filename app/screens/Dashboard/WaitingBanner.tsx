import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BoardRead } from '@/api/generated';
import { Banner } from '@/components/Banner/Banner';
import { ElapsedTime } from '@/components/ElapsedTime/ElapsedTime';
import { listWaitingUps, WaitingCustomersPanel } from '@/components/WaitingCustomersPanel/WaitingCustomersPanel';
import { describeWaitingUp } from '@/utils/describeUp';
import { formatDuration } from '@/utils/formatDuration';
import { joinDetails } from '@/utils/joinDetails';

export function WaitingBanner({ board }: { board: BoardRead }): ReactElement {
  const { t } = useTranslation();
  const [isReviewing, setIsReviewing] = useState(false);
  const ups = listWaitingUps(board);
  const oldestUp = ups[0];
  return (
    <>
      {oldestUp && (
        <Banner
          tone="warning"
          icon="account-clock"
          title={t('floor.waiting.title', { count: ups.length })}
          message={
            <ElapsedTime
              since={oldestUp.created_at}
              format={(seconds) => joinDetails(describeWaitingUp(oldestUp, board), formatDuration(seconds))}
            />
          }
          action={{ label: t('floor.waiting.review'), onPress: () => setIsReviewing(true) }}
        />
      )}
      {isReviewing && <WaitingCustomersPanel board={board} onClose={() => setIsReviewing(false)} />}
    </>
  );
}
