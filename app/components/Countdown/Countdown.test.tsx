import { act, render, screen } from '@testing-library/react-native';

import '@/locales';
import { setServerTime } from '@/utils/serverClock';

import { Countdown } from './Countdown';

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse('2027-01-04T12:10:00Z') });
  setServerTime('2027-01-04T12:00:00.000Z');
});

afterEach(() => jest.useRealTimers());

test('counts down on the server clock when the device clock is 10 minutes ahead', () => {
  render(<Countdown deadline="2027-01-04T12:01:00Z" />);

  act(() => jest.advanceTimersByTime(13_000));

  expect(screen.getByText('47 s')).toBeOnTheScreen();
});

test('stops at zero', () => {
  render(<Countdown deadline="2027-01-04T12:00:02Z" />);

  act(() => jest.advanceTimersByTime(5000));

  expect(screen.getByText('0 s')).toBeOnTheScreen();
});
