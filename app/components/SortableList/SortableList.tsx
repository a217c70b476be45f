import { useState, type ReactElement } from 'react';
import type { ScrollView } from 'react-native';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable, { type SortableGridDragEndParams, type SortableGridRenderItem } from 'react-native-sortables';

import { spacing } from '@/config/layout';

import { DragHandle } from './DragHandle';
import type { MoveActions } from './types';

export interface SortableItemInfo<Item> extends MoveActions {
  item: Item;
  index: number;
  /** Pass it to the row's `control`. Null while the list is disabled. */
  dragHandle: ReactElement | null;
}

export interface ItemMove<Item> {
  item: Item;
  fromIndex: number;
  toIndex: number;
}

interface SortableListProps<Item> {
  items: Item[];
  getKey: (item: Item) => string;
  /** Names the item in its handle's accessible label. */
  getLabel: (item: Item) => string;
  renderItem: (info: SortableItemInfo<Item>) => ReactElement;
  /** Must pass `reorderedItems` back as `items` at once. Restoring the previous `items` undoes the move. */
  onReorder: (reorderedItems: Item[], move: ItemMove<Item>) => void;
  onDragStart?: () => void;
  onDragEnd?: () => void;
  disabled?: boolean;
  /** The enclosing scroll view, which then scrolls when a drag nears its edge. */
  scrollRef?: AnimatedRef<ScrollView>;
}

export function SortableList<Item>({
  items,
  getKey,
  getLabel,
  renderItem,
  onReorder,
  onDragStart,
  onDragEnd,
  disabled = false,
  scrollRef,
}: SortableListProps<Item>): ReactElement {
  // A drag keeps the items that it started with, so that a refresh does not move rows under the pointer.
  const [dragItems, setDragItems] = useState<Item[] | null>(null);
  const displayedItems = dragItems ?? items;

  const moveItem = (fromIndex: number, toIndex: number): void => {
    const item = displayedItems[fromIndex];
    if (item === undefined || fromIndex === toIndex) {
      return;
    }
    const reorderedItems = displayedItems.filter((_, index) => index !== fromIndex);
    reorderedItems.splice(toIndex, 0, item);
    onReorder(reorderedItems, { item, fromIndex, toIndex });
  };

  const handleDragStart = (): void => {
    setDragItems(items);
    onDragStart?.();
  };

  const handleDragEnd = ({ fromIndex, toIndex }: SortableGridDragEndParams<Item>): void => {
    setDragItems(null);
    moveItem(fromIndex, toIndex);
    onDragEnd?.();
  };

  const renderSortableItem: SortableGridRenderItem<Item> = ({ item, index }) => {
    if (disabled) {
      return renderItem({ item, index, dragHandle: null });
    }
    const actions: MoveActions = {
      moveUp: index > 0 ? () => moveItem(index, index - 1) : undefined,
      moveDown: index < displayedItems.length - 1 ? () => moveItem(index, index + 1) : undefined,
    };
    return renderItem({ item, index, ...actions, dragHandle: <DragHandle name={getLabel(item)} {...actions} /> });
  };

  return (
    <Sortable.Grid
      data={displayedItems}
      keyExtractor={getKey}
      renderItem={renderSortableItem}
      columns={1}
      rowGap={spacing.sm}
      customHandle
      sortEnabled={!disabled}
      scrollableRef={scrollRef}
      overDrag="vertical"
      dragActivationDelay={0}
      enableActiveItemSnap={false}
      activeItemScale={1.02}
      inactiveItemOpacity={1}
      itemEntering={null}
      itemExiting={null}
      onDragStart={handleDragStart}
      onDragEnd={handleDragEnd}
    />
  );
}
