import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import type { UpRead } from '@/api/generated';

import { DESKTOP, expect, expectAccessible, test } from './support/fixtures';
import type { TestOrganization } from './support/organization';
import { INBOX_URL } from './support/settings';

interface InboxMessage {
  to: { address: string }[];
  text: string;
  attachments: unknown[];
}

/** A store in which Maya Chen has sold to one of two customers today. */
async function createFloorWithVisits(organization: TestOrganization) {
  const { store, manager, reps } = await organization.createFloor(['Maya Chen']);
  const [rep] = reps;
  await rep.callApi('POST /queue/check-in', { store_id: store.id });
  for (const [customer_label, value] of [
    ['=1+1', 'Sold'],
    ['Müller', 'Lost'],
  ]) {
    const id = randomUUID();
    await manager.callApi('POST /ups', { id, store_id: store.id, visit_type: 'walk_in', customer_label });
    await rep.callApi(`POST /ups/${id}/accept`);
    const { question_snapshot } = await rep.callApi<UpRead>(`POST /ups/${id}/finish`);
    await rep.callApi(`POST /ups/${id}/outcome`, { answers: [{ question_id: question_snapshot.at(-1)?.id, value }] });
  }
  return { manager };
}

test('an admin opens a store from the comparison, and a reload keeps it', async ({ organization, openApp }) => {
  await createFloorWithVisits(organization);
  await organization.createStore({ name: 'Valley Auto' });
  const page = await openApp(organization.admin, { ...DESKTOP, path: 'reports' });
  await page.getByRole('radio', { name: 'Day' }).click();
  const storeRow = page.getByRole('button', { name: /^Northgate Motors, Traffic 2.*Sold 1 of 2, Closing 50.0%/ });
  await expect(storeRow).toBeVisible();
  await expectAccessible(page);

  await storeRow.click();
  await expect(page).toHaveURL(/scope=store/);
  await page.reload();

  await expect(page.getByRole('group', { name: /^Maya Chen.*Walk-ins 2.*Skips 0/ })).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Day' })).toBeChecked();
  await expectAccessible(page);
});

test('the visits download as a CSV file that Excel reads as text', async ({ organization, openApp }) => {
  const { manager } = await createFloorWithVisits(organization);
  const page = await openApp(manager, { ...DESKTOP, path: 'reports' });
  const downloadPromise = page.waitForEvent('download');

  await page.getByRole('button', { name: 'CSV' }).click();
  await page.getByRole('button', { name: /One row for each customer/ }).click();

  const download = await downloadPromise;
  expect(download.suggestedFilename()).toMatch(/^northgate-motors-visits-[\d-]+\.csv$/);
  expect(await readFile(await download.path(), 'utf8')).toMatch(/^\uFEFF"Date",.*"'=1\+1".*"Müller"/s);
});

test('E-mail now reaches a recipient who was added in the settings', async ({ organization, openApp, request }) => {
  const address = `${randomUUID()}@harbor.example`;
  const { manager } = await createFloorWithVisits(organization);
  const page = await openApp(manager, { path: 'reports' });
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByLabel('E-mail address').fill(address);
  // Otherwise the scheduler may send yesterday's report to the new store's recipient during the test.
  for (const name of ['Daily report', 'Weekly report', 'Monthly report']) {
    await page.getByRole('switch', { name }).click();
  }
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await page.getByRole('button', { name: 'E-mail now' }).click();
  await expect(page.getByRole('dialog').getByText(address)).toBeVisible();
  await page.getByRole('button', { name: 'Send' }).click();

  await expect(page.getByText('Sent', { exact: true })).toBeInViewport({ timeout: 30_000 });
  const messages: InboxMessage[] = await (await request.get(`${INBOX_URL}/email`)).json();
  const message = messages.find(({ to }) => to[0]?.address === address);
  expect(message?.text).toContain('Maya Chen: 50.0% (2 customers · 1 of 2 sold)');
  expect(message?.attachments).toHaveLength(2);
});
