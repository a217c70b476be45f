import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { UpDetailRead } from '@/api/generated';
import { Badge } from '@/components/Badge/Badge';
import { ListRow } from '@/components/ListRow/ListRow';
import { VISIT_TYPE_APPEARANCE } from '@/config/appearance';
import { getUpStatus } from '@/utils/describeUp';
import { formatTimestamp, type DateFormat } from '@/utils/formatDate';
import { joinDetails } from '@/utils/joinDetails';

interface UpRowProps {
  up: UpDetailRead;
  timeZone: string;
  dateFormat?: DateFormat;
  /** Follows the time in the second line. Defaults to the rep's name. */
  detail?: string;
  onPress: () => void;
}

export function UpRow({ up, timeZone, dateFormat = 'time', detail, onPress }: UpRowProps): ReactElement {
  const { t } = useTranslation();
  const { icon, tone, labelKey } = VISIT_TYPE_APPEARANCE[up.visit_type];
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={up.customer_label ?? t(labelKey)}
      subtitle={joinDetails(
        formatTimestamp(up.created_at, timeZone, dateFormat),
        up.customer_label && t(labelKey),
        detail ?? up.assigned_rep_name,
      )}
      accessory={<Badge {...getUpStatus(up)} />}
      onPress={onPress}
    />
  );
}
