import { fireEvent, render, screen } from '@testing-library/react-native';

import { Touchable } from './Touchable';

const onSubmit = jest.fn();
const onTakeBreak = jest.fn();

function pressAt(label: string, pageY: number): void {
  fireEvent.press(screen.getByLabelText(label), { timeStamp: Date.now(), nativeEvent: { pageX: 100, pageY } });
}

beforeAll(() => jest.useFakeTimers());

beforeEach(() => {
  jest.clearAllMocks();
  jest.advanceTimersByTime(1000);
  render(
    <>
      <Touchable aria-label="Submit" onPress={onSubmit} />
      <Touchable aria-label="Take break" onPress={onTakeBreak} />
    </>,
  );
  pressAt('Submit', 700);
});

test('ignores the second tap of a double tap when it hits another control', () => {
  jest.advanceTimersByTime(300);
  pressAt('Take break', 705);

  expect(onTakeBreak).not.toHaveBeenCalled();
});

test('accepts a tap in the same position after the double-tap interval', () => {
  jest.advanceTimersByTime(500);
  pressAt('Take break', 705);

  expect(onTakeBreak).toHaveBeenCalledTimes(1);
});

test('accepts an immediate tap on a neighboring control', () => {
  pressAt('Take break', 744);

  expect(onTakeBreak).toHaveBeenCalledTimes(1);
});

test('accepts repeated taps on one control', () => {
  pressAt('Submit', 700);

  expect(onSubmit).toHaveBeenCalledTimes(2);
});
