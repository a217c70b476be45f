import type { FakeApi } from '../../dev/fakeApi';
import type { BoardRead } from '@/api/generated';

import { FakeWebSocket } from './fakeWebSocket';
import { advanceTime, settleRequests } from './renderApp';

const BOARD_POLL_INTERVAL_MS = 5_000;
const HEALTH_POLL_INTERVAL_MS = 3_000;

export async function waitForPoll(): Promise<void> {
  await advanceTime(BOARD_POLL_INTERVAL_MS);
  await settleRequests();
}

/** Replaces the fake's board and signals the change over the socket. */
export async function publishBoard(fakeApi: FakeApi, board: BoardRead): Promise<void> {
  fakeApi.respond({ getBoard: board });
  await FakeWebSocket.getLatest().signalBoardChange();
  await settleRequests();
}

/** Makes the API unreachable and waits for the poll that detects it. */
export async function goOffline(fakeApi: FakeApi): Promise<void> {
  fakeApi.isUnreachable = true;
  await waitForPoll();
}

/** Waits for the health check that detects the API, and for the requests that follow. */
export async function goOnline(fakeApi: FakeApi): Promise<void> {
  fakeApi.isUnreachable = false;
  await advanceTime(HEALTH_POLL_INTERVAL_MS);
  await settleRequests();
}
