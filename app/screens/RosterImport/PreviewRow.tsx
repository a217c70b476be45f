import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { RosterRowRead } from '@/api/generated';
import { ListRow } from '@/components/ListRow/ListRow';
import { joinDetails } from '@/utils/joinDetails';

export const ROW_APPEARANCE = {
  new: { icon: 'account-plus', tone: 'success' },
  existing: { icon: 'account-check', tone: 'info' },
  error: { icon: 'alert-circle', tone: 'danger' },
} as const;

export function PreviewRow({ row }: { row: RosterRowRead }): ReactElement {
  const { t } = useTranslation();
  const name = row.display_name || row.auth_subject;
  const details = [row.auth_subject, row.role && t(`common.role.${row.role}`), row.assignment_names.join(', ')];
  return (
    <ListRow
      {...ROW_APPEARANCE[row.status]}
      title={row.error ? joinDetails(t('roster.row', { number: row.row_number }), name) : name}
      subtitle={row.error ?? joinDetails(...details)}
    />
  );
}
