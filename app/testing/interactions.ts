import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from './renderApp';

const POLL_INTERVAL_MS = 5_000;
const SETTLE_TIME_MS = 100;

/** Presses the last match, which is the one in the topmost panel, and lets the resulting requests finish. */
export async function pressControl(name: string | RegExp, role: 'button' | 'radio' = 'button'): Promise<void> {
  const control = screen.getAllByRole(role, { name }).at(-1);
  if (control) {
    fireEvent.press(control);
  }
  await advanceTime(SETTLE_TIME_MS);
}

export async function waitForPoll(): Promise<void> {
  await advanceTime(POLL_INTERVAL_MS);
  await advanceTime(SETTLE_TIME_MS);
}
