import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { QuestionSnapshot, UpDetailRead } from '@/api/generated';
import { getAnswerValues } from '@/utils/answers';
import { getTimeWithCustomer } from '@/utils/describeUp';
import { formatTimestamp } from '@/utils/formatDate';

import { DetailCard } from './DetailCard';

export function VisitDetails({ up, timeZone }: { up: UpDetailRead; timeZone: string }): ReactElement {
  const { t } = useTranslation();
  const values = getAnswerValues(up.answers);
  const formatTime = (timestamp: string | null) => timestamp && formatTimestamp(timestamp, timeZone);
  const formatAnswer = ({ id, type }: QuestionSnapshot): string => {
    const value = values[id];
    if (!value) {
      return t('floor.upDetail.notAnswered');
    }
    return type === 'yes_no' ? t(value === 'yes' ? 'common.yes' : 'common.no') : value;
  };
  const hasAcceptedRep = up.accepted_at !== null && up.state !== 'cancelled';

  return (
    <>
      {up.answers.length > 0 && (
        <DetailCard
          title={t('floor.upDetail.outcome')}
          rows={up.question_snapshot.map((question) => ({ label: question.label, value: formatAnswer(question) }))}
        />
      )}
      <DetailCard
        title={t('floor.upDetail.details')}
        rows={[
          { label: t('floor.upDetail.rep'), value: up.assigned_rep_name },
          { label: t('floor.upDetail.arrived'), value: formatTime(up.created_at) },
          { label: t('floor.upDetail.accepted'), value: formatTime(up.accepted_at) },
          { label: t('floor.upDetail.finished'), value: formatTime(up.finished_at) },
          { label: t('floor.upDetail.duration'), value: getTimeWithCustomer(up) },
          {
            label: t('floor.upDetail.turn'),
            value: hasAcceptedRep ? t(up.consumed_turn ? 'common.yes' : 'common.no') : null,
          },
          { label: t('floor.upDetail.note'), value: up.note },
          { label: t('floor.upDetail.repNote'), value: up.rep_note },
        ]}
      />
    </>
  );
}
