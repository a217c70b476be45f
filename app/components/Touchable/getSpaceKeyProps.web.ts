import type { KeyboardEvent } from 'react';
import type { Role } from 'react-native';

function clickOnSpaceKey(event: KeyboardEvent<HTMLElement>): void {
  if (event.key === ' ') {
    event.preventDefault();
    event.currentTarget.click();
  }
}

/** react-native-web handles the space key for buttons only, and radios and checkboxes need it too. */
export function getSpaceKeyProps(role?: Role): object | undefined {
  return role === 'radio' || role === 'checkbox' ? { onKeyDown: clickOnSpaceKey } : undefined;
}
