const FORMAT_OPTIONS = {
  /** 2:14 PM */
  time: { hour: 'numeric', minute: '2-digit' },
  /** Jan 4 */
  monthDay: { month: 'short', day: 'numeric' },
  /** Jan 4, 2027 */
  date: { month: 'short', day: 'numeric', year: 'numeric' },
  /** Jan 4, 2:14 PM */
  dateTime: { month: 'short', day: 'numeric', hour: 'numeric', minute: '2-digit' },
  /** Mon */
  weekday: { weekday: 'short' },
  /** Mon, Jan 4 */
  weekdayDate: { weekday: 'short', month: 'short', day: 'numeric' },
  /** January 2027 */
  monthYear: { month: 'long', year: 'numeric' },
  /** 01/04/2027 */
  numericDate: { month: '2-digit', day: '2-digit', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateFormat = keyof typeof FORMAT_OPTIONS;

/** An ISO 8601 timestamp, or epoch milliseconds. */
export type Timestamp = string | number;

// Constructing a formatter costs far more than using one, and lists format a timestamp per row.
const formatters = new Map<string, Intl.DateTimeFormat>();

/** Formats an instant in a store's IANA `timeZone`, whatever the device's zone is. */
export function formatTimestamp(timestamp: Timestamp, timeZone: string, format: DateFormat = 'time'): string {
  const cacheKey = `${timeZone} ${format}`;
  let formatter = formatters.get(cacheKey);
  if (!formatter) {
    formatter = new Intl.DateTimeFormat('en-US', { ...FORMAT_OPTIONS[format], timeZone });
    formatters.set(cacheKey, formatter);
  }
  return formatter.format(new Date(timestamp));
}

/** Returns the 'YYYY-MM-DD' date of an instant in a store's `timeZone`. */
export function getCalendarDate(timestamp: Timestamp, timeZone: string): string {
  const [month, day, year] = formatTimestamp(timestamp, timeZone, 'numericDate').split('/');
  return `${year}-${month}-${day}`;
}

/** Formats a 'YYYY-MM-DD' date, which has no time zone. */
export function formatCalendarDate(date: string, format: DateFormat = 'date'): string {
  return formatTimestamp(`${date}T00:00:00Z`, 'UTC', format);
}

/** Formats an 'HH:mm' or 'HH:mm:ss' time, which has no time zone. */
export function formatTimeOfDay(time: string): string {
  return formatTimestamp(`2000-01-01T${time}Z`, 'UTC');
}

/** Formats an hour from 0 to 23: "9 AM". */
export function formatHour(hour: number): string {
  return `${hour % 12 || 12} ${hour < 12 ? 'AM' : 'PM'}`;
}
