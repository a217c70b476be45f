import '@/locales';

import { formatDateRange, getAdjacentRange, getPeriodRange } from './reportPeriod';

test('a Sunday belongs to the week that began on Monday', () => {
  expect(getPeriodRange('week', '2027-01-03')).toEqual({ from: '2026-12-28', to: '2027-01-03' });
});

test('the month after January ends on the leap day', () => {
  const january = { from: '2028-01-01', to: '2028-01-31' };

  expect(getAdjacentRange('month', january, 1)).toEqual({ from: '2028-02-01', to: '2028-02-29' });
});

test('a custom range moves by its own length', () => {
  const range = { from: '2027-03-15', to: '2027-03-17' };

  expect(getAdjacentRange('custom', range, -1)).toEqual({ from: '2027-03-12', to: '2027-03-14' });
});

test.each([
  ['2027-01-04', '2027-01-10', 'Jan 4 – Jan 10'],
  ['2026-12-07', '2026-12-13', 'Dec 7 – Dec 13, 2026'],
  ['2026-12-28', '2027-01-03', 'Dec 28, 2026 – Jan 3, 2027'],
  ['2027-01-13', '2027-01-13', 'Wed, Jan 13'],
])('the range %s to %s reads "%s"', (from, to, expected) => {
  expect(formatDateRange({ from, to }, '2027-01-13')).toBe(expected);
});
