import i18next from 'i18next';

/** Formats a duration in its largest units: "45 s", "18 min", "2 h 5 min", "3 days". */
export function formatDuration(durationSeconds: number): string {
  const seconds = Math.max(0, Math.floor(durationSeconds));
  const hours = Math.floor(seconds / 3600);
  const minutes = Math.floor(seconds / 60) % 60;
  if (seconds < 60) {
    return i18next.t('common.duration.seconds', { seconds });
  }
  if (hours === 0) {
    return i18next.t('common.duration.minutes', { minutes });
  }
  if (hours >= 48) {
    return i18next.t('common.duration.days', { count: Math.floor(hours / 24) });
  }
  if (minutes === 0) {
    return i18next.t('common.duration.hours', { hours });
  }
  return i18next.t('common.duration.hoursMinutes', { hours, minutes });
}

/** Formats a duration as a stopwatch: "0:07", "18:42", "1:02:03". */
export function formatStopwatch(durationSeconds: number): string {
  const seconds = Math.max(0, Math.floor(durationSeconds));
  const hours = Math.floor(seconds / 3600);
  const minutes = Math.floor(seconds / 60) % 60;
  const padNumber = (value: number): string => String(value).padStart(2, '0');
  return `${hours > 0 ? `${hours}:${padNumber(minutes)}` : minutes}:${padNumber(seconds % 60)}`;
}
