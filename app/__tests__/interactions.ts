import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, settleRequests } from './renderApp';

/** Presses the last match, which is the one in the topmost panel, and lets the resulting requests finish. */
export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  const control = (await screen.findAllByRole(role, { name })).at(-1);
  if (control) {
    fireEvent.press(control);
  }
  await settleRequests();
}

export async function fillField(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime(0);
}

export async function setSwitch(name: string, value: boolean): Promise<void> {
  fireEvent(await screen.findByLabelText(name), 'valueChange', value);
  await advanceTime(0);
}

export async function submitResult(result: string): Promise<void> {
  fireEvent.press(screen.getByRole('radio', { name: result }));
  await pressControl('Submit');
}
