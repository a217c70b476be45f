import { fireEvent, render, screen } from '@testing-library/react-native';
import DateTimePickerModal from 'react-native-modal-datetime-picker';

import '@/locales';

import { DateTimeInput } from './DateTimeInput';

jest.mock('react-native-modal-datetime-picker', () => jest.fn(() => null));

test.each([
  ['date', '2027-01-04', '2027-02-15'],
  ['time', '07:30', '23:45'],
] as const)('reports the picked %s without a time zone shift', (mode, value, expected) => {
  const onChange = jest.fn();
  render(<DateTimeInput mode={mode} label="From" value={value} onChange={onChange} />);

  fireEvent.press(screen.getByRole('button', { name: /^From/ }));
  fireEvent(screen.UNSAFE_getByType(DateTimePickerModal), 'confirm', new Date(2027, 1, 15, 23, 45));

  expect(onChange).toHaveBeenCalledWith(expected);
});
