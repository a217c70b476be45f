import { fireEvent, render, screen } from '@testing-library/react-native';

import '@/locales';

import { ReasonPanel } from './ReasonPanel';

function renderPanel() {
  const handlers = { onConfirm: jest.fn(), onClose: jest.fn() };
  render(<ReasonPanel visible title="Why?" confirmLabel="Move" commonReasons={['Missed turn']} {...handlers} />);
  return handlers;
}

test('confirms a common reason', () => {
  const { onConfirm } = renderPanel();

  fireEvent.press(screen.getByRole('radio', { name: 'Missed turn' }));
  fireEvent.press(screen.getByRole('button', { name: 'Move' }));

  expect(onConfirm).toHaveBeenCalledWith('Missed turn');
});

test('rejects a reason of under 3 characters after trimming', () => {
  const { onConfirm } = renderPanel();

  fireEvent.changeText(screen.getByLabelText('Reason'), ' ok ');
  fireEvent.press(screen.getByRole('button', { name: 'Move' }));

  expect(screen.getByRole('alert')).toHaveTextContent('Give a reason of at least 3 characters.');
  expect(onConfirm).not.toHaveBeenCalled();
});

test('asks before discarding a typed reason', () => {
  const { onClose } = renderPanel();

  fireEvent.changeText(screen.getByLabelText('Reason'), 'Covered a delivery');
  fireEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(screen.getByRole('button', { name: 'Discard' })).toBeOnTheScreen();
  expect(onClose).not.toHaveBeenCalled();
});
