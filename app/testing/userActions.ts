import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { advanceTime } from './renderApp';

/** Long enough for a write, the refetch that follows, and RTK Query's batched notification of each. */
const SETTLE_TIME_MS = 300;

/** Presses a control and lets the requests that it starts finish. */
export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  await userEvent.press(await screen.findByRole(role, { name }));
  await advanceTime(SETTLE_TIME_MS);
}

export async function fillField(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime(0);
}

export async function setSwitch(name: string, value: boolean): Promise<void> {
  fireEvent(await screen.findByLabelText(name), 'valueChange', value);
  await advanceTime(0);
}
