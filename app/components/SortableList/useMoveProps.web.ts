import type { KeyboardEvent } from 'react';
import { useTranslation } from 'react-i18next';

import type { MoveActions } from './types';

interface MoveProps {
  tabIndex: 0;
  'aria-roledescription': string;
  onKeyDown: (event: KeyboardEvent) => void;
}

/** Offers the moves to a keyboard as the up and down arrow keys. */
export function useMoveProps({ moveUp, moveDown }: MoveActions): MoveProps {
  const { t } = useTranslation();
  return {
    tabIndex: 0,
    'aria-roledescription': t('common.sort.keyboardHint'),
    onKeyDown: (event) => {
      const moveItem = { ArrowUp: moveUp, ArrowDown: moveDown }[event.key];
      if (moveItem) {
        event.preventDefault();
        moveItem();
      }
    },
  };
}
