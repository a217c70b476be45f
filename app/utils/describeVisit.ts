import { t } from 'i18next';

import type { UpRead } from '@/api/generated';

import { formatDuration } from './formatDuration';

/** Returns, for example, "The Hendersons · Walk-in · 24 min". */
export function describeVisit({ customer_label, visit_type, accepted_at, finished_at }: UpRead): string {
  const duration =
    accepted_at && finished_at && formatDuration((Date.parse(finished_at) - Date.parse(accepted_at)) / 1000);
  return [customer_label, t(`common.visitType.${visit_type}`), duration].filter(Boolean).join(' · ');
}
