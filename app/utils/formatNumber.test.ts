import { formatCount, formatPercentage } from './formatNumber';

test.each([
  [25, '25.0%'],
  [0, '0.0%'],
  [null, '—'],
])('formatPercentage(%s) is %s', (percentage, expected) => {
  expect(formatPercentage(percentage)).toBe(expected);
});

test('formatCount groups thousands', () => {
  expect(formatCount(2846)).toBe('2,846');
});
