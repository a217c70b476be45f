import '@/locales';

import { formatDuration, formatStopwatch } from './formatDuration';

test.each([
  [-3, '0 s'],
  [59.9, '59 s'],
  [60, '1 min'],
  [7200, '2 h'],
  [7500, '2 h 5 min'],
  [259200, '3 days'],
])('formatDuration(%d) is %s', (durationSeconds, expected) => {
  expect(formatDuration(durationSeconds)).toBe(expected);
});

test.each([
  [7, '0:07'],
  [1122, '18:42'],
  [3723, '1:02:03'],
])('formatStopwatch(%d) is %s', (durationSeconds, expected) => {
  expect(formatStopwatch(durationSeconds)).toBe(expected);
});
