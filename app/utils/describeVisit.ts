import { t } from 'i18next';

import type { UpRead } from '@/api/generated';

import { getTimeWithCustomer } from './describeUp';
import { joinDetails } from './joinDetails';

/** Returns, for example, "The Hendersons · Walk-in · 24 min". */
export function describeVisit(up: UpRead): string {
  return joinDetails(up.customer_label, t(`common.visitType.${up.visit_type}`), getTimeWithCustomer(up));
}
