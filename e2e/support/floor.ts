import type { Page } from '@playwright/test';

import type { BoardRead, StoreRead, UpCreate, UpRead } from '@/api/generated';

import type { TestUser } from './organization';
import { createUp } from './visits';

/** Takes a walk-in through to its outcome. `rep` must be next in the queue. */
export async function createLoggedUp(
  { manager, store, rep }: { manager: TestUser; store: StoreRead; rep: TestUser },
  result: string,
  fields: Partial<UpCreate> = {},
): Promise<UpRead> {
  const { id } = await createUp(manager, store, fields);
  await rep.callApi(`POST /ups/${id}/accept`);
  const { question_snapshot } = await rep.callApi<UpRead>(`POST /ups/${id}/finish`);
  const question_id = question_snapshot.find((question) => question.label === 'Result')?.id;
  return rep.callApi(`POST /ups/${id}/outcome`, { answers: [{ question_id, value: result }] });
}

export async function listQueueNames(manager: TestUser, store: StoreRead): Promise<string[]> {
  const { reps } = await manager.callApi<BoardRead>(`GET /board?store=${store.id}`);
  return reps.filter((rep) => rep.queue_position !== null).map((rep) => rep.display_name);
}

export async function confirmWithReason(page: Page, reason: string, confirmLabel: string): Promise<void> {
  await page.getByRole('radio', { name: reason }).click();
  await page.getByRole('dialog').last().getByRole('button', { name: confirmLabel, exact: true }).click();
}
