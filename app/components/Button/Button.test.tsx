import { fireEvent, render, screen } from '@testing-library/react-native';

import { Button } from './Button';

test('ignores presses while loading', () => {
  const onPress = jest.fn();
  render(<Button label="Save" loading onPress={onPress} />);

  fireEvent.press(screen.getByRole('button', { name: 'Save', busy: true }));

  expect(onPress).not.toHaveBeenCalled();
});
