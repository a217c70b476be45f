import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { StoreRead, UpCreate, UpRead } from '@/api/generated';

import type { TestUser } from './organization';

export async function checkIn(store: StoreRead, ...reps: TestUser[]): Promise<void> {
  for (const rep of reps) {
    await rep.callApi('POST /queue/check-in', { store_id: store.id });
  }
}

export function createUp(manager: TestUser, store: StoreRead, fields: Partial<UpCreate> = {}): Promise<UpRead> {
  return manager.callApi('POST /ups', { id: randomUUID(), store_id: store.id, visit_type: 'walk_in', ...fields });
}

/** Checks `rep` in and takes a walk-in as far as the outcome form. */
export async function createFinishedUp(manager: TestUser, store: StoreRead, rep: TestUser): Promise<UpRead> {
  await checkIn(store, rep);
  const up = await createUp(manager, store);
  await rep.callApi(`POST /ups/${up.id}/accept`);
  return rep.callApi(`POST /ups/${up.id}/finish`);
}

export async function submitOutcome(page: Page, result: string): Promise<void> {
  await page.getByRole('radio', { name: result }).click();
  await page.getByRole('button', { name: 'Submit' }).click();
}

/** Reloads the page with its board sockets refused, as behind a proxy without WebSocket support. */
export async function blockBoardSocket(page: Page): Promise<void> {
  await page.routeWebSocket('**/board/updates', (socket) => socket.close());
  await page.reload();
}
