/** An action is undefined when the item is already at that end of the list. */
export interface MoveActions {
  moveUp?: () => void;
  moveDown?: () => void;
}
