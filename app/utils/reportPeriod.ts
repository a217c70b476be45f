import {
  addDays,
  differenceInCalendarDays,
  endOfISOWeek,
  endOfMonth,
  formatISO,
  isValid,
  parseISO,
  startOfISOWeek,
  startOfMonth,
} from 'date-fns';
import i18next from 'i18next';

import type { ReportPeriod } from '@/api/generated';

import { formatCalendarDate } from './formatDate';

/** Inclusive 'YYYY-MM-DD' dates. */
export interface DateRange {
  from: string;
  to: string;
}

export const REPORT_PERIODS = ['day', 'week', 'month', 'custom'] as const;

const ANY_MONDAY = '2024-01-01';

const formatIsoDate = (date: Date): string => formatISO(date, { representation: 'date' });

export function isCalendarDate(text: string | undefined): text is string {
  return text !== undefined && /^\d{4}-\d\d-\d\d$/.test(text) && isValid(parseISO(text));
}

export function addCalendarDays(date: string, dayCount: number): string {
  return formatIsoDate(addDays(parseISO(date), dayCount));
}

export function countDays({ from, to }: DateRange): number {
  return differenceInCalendarDays(parseISO(to), parseISO(from)) + 1;
}

/** Returns the day, week or month that contains `date`. Weeks start on Monday. */
export function getPeriodRange(period: ReportPeriod, date: string): DateRange {
  const day = parseISO(date);
  if (period === 'week') {
    return { from: formatIsoDate(startOfISOWeek(day)), to: formatIsoDate(endOfISOWeek(day)) };
  }
  if (period === 'month') {
    return { from: formatIsoDate(startOfMonth(day)), to: formatIsoDate(endOfMonth(day)) };
  }
  return { from: date, to: date };
}

/** Returns the period before or after `range`. A custom range moves by its own length. */
export function getAdjacentRange(period: ReportPeriod, range: DateRange, direction: -1 | 1): DateRange {
  if (period === 'custom') {
    const offset = direction * countDays(range);
    return { from: addCalendarDays(range.from, offset), to: addCalendarDays(range.to, offset) };
  }
  return getPeriodRange(period, addCalendarDays(direction === 1 ? range.to : range.from, direction));
}

/** Shows the year when `today` is given and the range is not within its year. */
export function formatDateRange({ from, to }: DateRange, today?: string): string {
  const month = getPeriodRange('month', from);
  if (from === month.from && to === month.to) {
    return formatCalendarDate(from, 'monthYear');
  }
  const hasYear = (date: string): boolean => today !== undefined && date.slice(0, 4) !== today.slice(0, 4);
  if (from === to) {
    return formatCalendarDate(from, hasYear(from) ? 'date' : 'weekdayDate');
  }
  const spansYears = today !== undefined && from.slice(0, 4) !== to.slice(0, 4);
  return i18next.t('reports.dateRange', {
    from: formatCalendarDate(from, spansYears ? 'date' : 'monthDay'),
    to: formatCalendarDate(to, spansYears || hasYear(to) ? 'date' : 'monthDay'),
  });
}

/** Formats a weekday from 0, which is Monday, to 6: "Mon". */
export function formatWeekday(weekday: number): string {
  return formatCalendarDate(addCalendarDays(ANY_MONDAY, weekday), 'weekday');
}
