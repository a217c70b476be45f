import '@/locales';

import { render, screen } from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';

import { ModalPanel } from './ModalPanel';

function NestedPanels({ isInnerVisible }: { isInnerVisible: boolean }) {
  return (
    <ModalPanel visible title="Edit user" onClose={jest.fn()}>
      <ModalPanel visible={isInnerVisible} title="Disable user?" onClose={jest.fn()} />
    </ModalPanel>
  );
}

test('a panel over another is a second native modal on Android only', () => {
  render(<NestedPanels isInnerVisible={false} />);

  screen.rerender(<NestedPanels isInnerVisible />);

  expect(screen.getByText('Disable user?')).toBeOnTheScreen();
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(Platform.OS === 'ios' ? 1 : 2);
});
