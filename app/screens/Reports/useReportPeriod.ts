import type { ReportPeriod } from '@/api/generated';
import { useStoreDate } from '@/hooks/useStoreDate';
import type { TabScreenProps } from '@/navigation/types';
import { getAdjacentRange, getPeriodRange, isCalendarDate, REPORT_PERIODS, type DateRange } from '@/utils/reportPeriod';

export interface PeriodSelection {
  period: ReportPeriod;
  range: DateRange;
  today: string;
  hasNext: boolean;
  selectPeriod: (period: ReportPeriod) => void;
  selectCustomRange: (range: DateRange) => void;
  movePeriod: (direction: -1 | 1) => void;
}

/** Keeps the period in the route's params, so that a reload or a shared link shows the same report. */
export function useReportPeriod({ route, navigation }: TabScreenProps<'Reports'>, timeZone: string): PeriodSelection {
  const today = useStoreDate(timeZone);
  const period = REPORT_PERIODS.find((candidate) => candidate === route.params?.period) ?? 'week';
  const from = isCalendarDate(route.params?.from) ? route.params.from : today;
  const to = isCalendarDate(route.params?.to) ? route.params.to : from;
  const range = period === 'custom' ? { from, to } : getPeriodRange(period, from);
  const hasNext = range.to < today;

  return {
    period,
    range,
    today,
    hasNext,
    // Without dates in the params, the report follows today across midnight.
    selectPeriod: (newPeriod) =>
      navigation.setParams({
        period: newPeriod,
        ...(hasNext ? getPeriodRange(newPeriod, range.to) : { from: undefined, to: undefined }),
      }),
    selectCustomRange: (newRange) => navigation.setParams({ period: 'custom', ...newRange }),
    movePeriod: (direction) => navigation.setParams({ period, ...getAdjacentRange(period, range, direction) }),
  };
}
