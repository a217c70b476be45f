import { fireEvent, render, screen } from '@testing-library/react-native';

import '@/locales';

import { SelectField } from './SelectField';

test('finds the last of 300 options, ignoring case and accents', () => {
  const options = Array.from({ length: 299 }, (_, index) => ({ value: `id-${index}`, label: `Store ${index}` }));
  const onChange = jest.fn();
  render(
    <SelectField
      label="Store"
      options={[...options, { value: 'last', label: 'San José' }]}
      value={null}
      onChange={onChange}
    />,
  );

  fireEvent.press(screen.getByRole('button', { name: 'Store: Choose' }));
  fireEvent.changeText(screen.getByLabelText('Search'), 'JOSE san');
  fireEvent.press(screen.getByRole('radio', { name: 'San José' }));

  expect(onChange).toHaveBeenCalledWith('last');
});
