import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BoardRead, BoardRepRead } from '@/api/generated';
import { ElapsedTime } from '@/components/ElapsedTime/ElapsedTime';
import { ListRow } from '@/components/ListRow/ListRow';
import { Section } from '@/components/Section/Section';
import { VISIT_TYPE_APPEARANCE } from '@/config/appearance';
import { describeVisit } from '@/utils/describeVisit';

/** The be-backs and appointments that wait for this rep. */
export function ReservedUps({ board, rep }: { board: BoardRead; rep: BoardRepRead }): ReactElement | null {
  const { t } = useTranslation();
  const ups = board.ups.filter((up) => up.state === 'unassigned' && up.reserved_rep_id === rep.user_id);
  if (ups.length === 0) {
    return null;
  }
  return (
    <Section title={t('rep.reserved.title')}>
      {ups.map((up) => (
        <ListRow
          key={up.id}
          icon={VISIT_TYPE_APPEARANCE[up.visit_type].icon}
          tone={VISIT_TYPE_APPEARANCE[up.visit_type].tone}
          title={describeVisit(up)}
          subtitle={t(up.needs_manager ? 'rep.reserved.missed' : 'rep.reserved.waiting')}
          value={<ElapsedTime since={up.created_at} />}
          appearance="warning"
        />
      ))}
    </Section>
  );
}
