import { useCallback, useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import type { ScrollView } from 'react-native';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable, { type SortableGridDragEndParams, type SortableGridRenderItem } from 'react-native-sortables';

import { spacing } from '@/config/layout';
import { moveItem } from '@/utils/moveItem';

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
  disabled?: boolean;
  /** The enclosing scroll view, which then scrolls when a drag nears its edge. */
  scrollRef?: AnimatedRef<ScrollView>;
}

interface SortableItemProps<Item> extends Pick<SortableListProps<Item>, 'renderItem'> {
  item: Item;
  index: number;
  name: string;
  isLast: boolean;
  onMove?: (fromIndex: number, toIndex: number) => void;
}

/** The handle and the move actions keep their identity, so that a memoized row skips the list's renders. */
function SortableItem<Item>({ item, index, name, isLast, onMove, renderItem }: SortableItemProps<Item>): ReactElement {
  const controls = useMemo(() => {
    if (!onMove) {
      return { dragHandle: null };
    }
    const actions: MoveActions = {
      moveUp: index > 0 ? () => onMove(index, index - 1) : undefined,
      moveDown: isLast ? undefined : () => onMove(index, index + 1),
    };
    return { ...actions, dragHandle: <DragHandle name={name} {...actions} /> };
  }, [index, isLast, name, onMove]);
  return renderItem({ item, index, ...controls });
}

export function SortableList<Item>({
  items,
  getKey,
  getLabel,
  renderItem,
  onReorder,
  disabled = false,
  scrollRef,
}: SortableListProps<Item>): ReactElement {
  // A drag keeps the items that it started with, so that a refresh does not move rows under the pointer.
  const [dragItems, setDragItems] = useState<Item[] | null>(null);
  const displayedItems = dragItems ?? items;

  const latestProps = useRef({ items: displayedItems, onReorder });
  useEffect(() => {
    latestProps.current = { items: displayedItems, onReorder };
  });

  const handleMove = useCallback((fromIndex: number, toIndex: number): void => {
    const latest = latestProps.current;
    const item = latest.items[fromIndex];
    if (item !== undefined && fromIndex !== toIndex) {
      latest.onReorder(moveItem(latest.items, fromIndex, toIndex), { item, fromIndex, toIndex });
    }
  }, []);

  const handleDragEnd = ({ fromIndex, toIndex }: SortableGridDragEndParams<Item>): void => {
    setDragItems(null);
    handleMove(fromIndex, toIndex);
  };

  const renderSortableItem: SortableGridRenderItem<Item> = ({ item, index }) => (
    <SortableItem
      item={item}
      index={index}
      name={getLabel(item)}
      isLast={index === displayedItems.length - 1}
      onMove={disabled ? undefined : handleMove}
      renderItem={renderItem}
    />
  );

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
      // By default, moving 5 px before the first frame cancels the drag. A press on the handle is never a scroll.
      dragActivationFailOffset={Infinity}
      enableActiveItemSnap={false}
      activeItemScale={1.02}
      inactiveItemOpacity={1}
      itemEntering={null}
      itemExiting={null}
      onDragStart={() => setDragItems(items)}
      onDragEnd={handleDragEnd}
    />
  );
}
