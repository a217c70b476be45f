import { formatCalendarDate, formatTimeOfDay, formatTimestamp, getCalendarDate } from './formatDate';

test('formatTimestamp uses the store time zone', () => {
  expect(formatTimestamp('2027-01-05T07:30:00Z', 'America/Los_Angeles')).toBe('11:30 PM');
});

test.each([
  ['America/Los_Angeles', '2027-01-04'],
  ['America/New_York', '2027-01-05'],
])('getCalendarDate returns the local date in %s', (timeZone, expected) => {
  expect(getCalendarDate('2027-01-05T07:30:00Z', timeZone)).toBe(expected);
});

test('formatCalendarDate keeps the day', () => {
  expect(formatCalendarDate('2027-01-01')).toBe('Jan 1, 2027');
});

test.each(['19:05', '19:05:00'])('formatTimeOfDay accepts %s', (time) => {
  expect(formatTimeOfDay(time)).toBe('7:05 PM');
});
