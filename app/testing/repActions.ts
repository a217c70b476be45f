import { fireEvent, screen } from '@testing-library/react-native';

import type { FakeApi } from '../../dev/fakeApi';
import type { BoardRead } from '@/api/generated';

import { FakeWebSocket } from './fakeWebSocket';
import { advanceTime } from './renderApp';

const SETTLE_TIME_MS = 100;

/** Replaces the fake's board and signals the change over the socket. */
export async function publishBoard(fakeApi: FakeApi, board: BoardRead): Promise<void> {
  fakeApi.respond({ getBoard: board });
  await FakeWebSocket.getLatest().signalBoardChange();
  await advanceTime(SETTLE_TIME_MS);
  // Effects of the new board run after the first interval, and may send requests of their own.
  await advanceTime(SETTLE_TIME_MS);
}

export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime(SETTLE_TIME_MS);
}

export async function submitResult(result: string): Promise<void> {
  fireEvent.press(screen.getByRole('radio', { name: result }));
  await pressButton('Submit');
}

/** Makes the API unreachable and waits for the poll that detects it. */
export async function goOffline(fakeApi: FakeApi): Promise<void> {
  fakeApi.isUnreachable = true;
  await advanceTime(5_100);
}

/** Waits for the health check that detects the API, and for the requests that follow. */
export async function goOnline(fakeApi: FakeApi): Promise<void> {
  fakeApi.isUnreachable = false;
  await advanceTime(3_100);
  await advanceTime(SETTLE_TIME_MS);
}
