import { fireEvent, render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { RepRow } from '@/components/RepRow/RepRow';
import '@/locales';

import { SortableList } from './SortableList';

function renderList() {
  const onReorder = jest.fn();
  render(
    <GestureHandlerRootView>
      <SortableList
        items={['Ana', 'Ben', 'Cy']}
        getKey={String}
        getLabel={String}
        onReorder={onReorder}
        renderItem={({ item, dragHandle }) => <RepRow name={item} control={dragHandle} />}
      />
    </GestureHandlerRootView>,
  );
  return onReorder;
}

test('the Move down action reports the new order', () => {
  const onReorder = renderList();

  fireEvent(screen.getByRole('button', { name: 'Reorder Ana' }), 'accessibilityAction', {
    nativeEvent: { actionName: 'moveDown' },
  });

  expect(onReorder).toHaveBeenCalledWith(['Ben', 'Ana', 'Cy'], { item: 'Ana', fromIndex: 0, toIndex: 1 });
});

test('the first item has no Move up action', () => {
  renderList();

  expect(screen.getByRole('button', { name: 'Reorder Ana' })).toHaveProp('accessibilityActions', [
    { name: 'moveDown', label: 'Move down' },
  ]);
});
