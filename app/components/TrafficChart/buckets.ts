import type { Traffic, TrafficBucket } from '@/api/generated';
import { formatCalendarDate, formatHour } from '@/utils/formatDate';
import { formatDateRange } from '@/utils/reportPeriod';

const DEFAULT_FIRST_HOUR = 9;
const DEFAULT_LAST_HOUR = 19;
const DAYS_PER_WEEK = 7;

/** A day shows the usual opening hours, widened to every hour that has traffic. */
export function listVisibleBuckets({ bucket_unit, traffic_buckets }: Traffic): TrafficBucket[] {
  if (bucket_unit !== 'hour') {
    return traffic_buckets;
  }
  const busyHours = traffic_buckets.flatMap(({ hour, traffic_count }) => (traffic_count > 0 ? (hour ?? []) : []));
  const firstHour = Math.min(DEFAULT_FIRST_HOUR, ...busyHours);
  const lastHour = Math.max(DEFAULT_LAST_HOUR, ...busyHours);
  return traffic_buckets.filter(({ hour }) => hour !== null && hour >= firstHour && hour <= lastHour);
}

export function formatBucketLabel({ hour, start_date, end_date }: TrafficBucket): string {
  return hour === null ? formatDateRange({ from: start_date, to: end_date }) : formatHour(hour);
}

export function formatAxisLabel({ hour, start_date }: TrafficBucket, bucketCount: number): string {
  if (hour !== null) {
    return formatHour(hour);
  }
  return formatCalendarDate(start_date, bucketCount <= DAYS_PER_WEEK ? 'weekday' : 'monthDay');
}
