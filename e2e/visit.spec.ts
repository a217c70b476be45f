import type { UpDetailRead } from '@/api/generated';

import { DESKTOP, expect, expectAccessible } from './support/fixtures';
import { test } from './support/repFixtures';
import { checkIn, createFinishedUp, createUp, submitOutcome } from './support/visits';

test('a manager and two reps run a whole visit', async ({ organization, openApp }) => {
  const {
    manager,
    reps: [maya, luis],
  } = await organization.createFloor(['Maya Chen', 'Luis Ortega']);
  const mayaPage = await openApp(maya);
  const luisPage = await openApp(luis);
  const managerPage = await openApp(manager, DESKTOP);

  await mayaPage.getByRole('button', { name: 'Check in' }).click();
  await expect(mayaPage.getByText("You're next")).toBeVisible();
  await luisPage.getByRole('button', { name: 'Check in' }).click();
  await expect(luisPage.getByText('1 customer ahead of you')).toBeVisible();

  await managerPage.getByRole('tab', { name: 'Log customer' }).click();
  await managerPage.getByRole('button', { name: 'Save' }).click();
  await expect(managerPage.getByRole('status')).toContainText('Maya Chen');

  await mayaPage.getByRole('button', { name: 'Accept' }).click();
  await expect(luisPage.getByText("You're next")).toBeVisible();
  await mayaPage.getByRole('button', { name: 'Finish with customer' }).click();
  await submitOutcome(mayaPage, 'Sold');

  await expect(mayaPage.getByText('#2')).toBeVisible();
  await expect(mayaPage.getByText('100.0%')).toBeVisible();
  await managerPage.getByRole('tab', { name: 'Dashboard' }).click();
  await expect(managerPage.getByText('100.0%')).toBeVisible();
});

test("the rep's screens are accessible", async ({ floor, openApp }) => {
  const { store, manager, maya } = floor;
  await manager.callApi(`PATCH /stores/${store.id}/rules`, { accept_timeout_s: 300 });
  const page = await openApp(maya, { reducedMotion: 'reduce' });
  await expect(page.getByText("You're next")).toBeVisible();
  await expectAccessible(page);

  await createUp(manager, store, { note: 'By the blue pickup' });
  await expect(page.getByRole('button', { name: 'Accept' })).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('tab', { name: 'Account' }).click();
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Accept' }).click();
  await expect(page.getByLabel('Your note')).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Finish with customer' }).click();
  await page.getByRole('button', { name: 'Submit' }).click();
  await expect(page.getByText('Answer this to submit.')).toBeVisible();
  await expectAccessible(page);
});

test('a note saves itself, and the start page reopens the visit', async ({ floor, openApp }) => {
  const { store, manager, maya } = floor;
  const up = await createUp(manager, store);
  await maya.callApi(`POST /ups/${up.id}/accept`);
  const page = await openApp(maya);

  await page.getByLabel('Your note').pressSequentially('Needs 9,000 lb of towing');
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
  await page.goto('/app/');

  await expect(page.getByLabel('Your note')).toHaveValue('Needs 9,000 lb of towing');
  expect(await manager.callApi<UpDetailRead>(`GET /ups/${up.id}`)).toMatchObject({
    rep_note: 'Needs 9,000 lb of towing',
  });
});

test('a half-filled outcome form survives a reload', async ({ floor, openApp }) => {
  const { store, manager, maya } = floor;
  await createFinishedUp(manager, store, maya);
  const page = await openApp(maya);
  await page.getByRole('radio', { name: 'Coming back' }).click();
  await page.waitForFunction(() => localStorage['persist:floorturn-outbox']?.includes('Coming back'));

  await page.reload();

  await expect(page.getByRole('radio', { name: 'Coming back' })).toBeChecked();
});

test('a rep whose visit is cancelled gets the turn back, with the reason', async ({ organization, openApp }) => {
  const {
    store,
    manager,
    reps: [maya, luis],
  } = await organization.createFloor(['Maya Chen', 'Luis Ortega']);
  await checkIn(store, maya, luis);
  const up = await createUp(manager, store);
  const page = await openApp(maya);
  await page.getByRole('button', { name: 'Accept' }).click();
  await expect(page.getByLabel('Your note')).toBeVisible();

  await manager.callApi(`POST /ups/${up.id}/cancel`, { reason: 'Here for service' });

  await expect(page.getByText("You're next")).toBeVisible();
  await page.getByRole('button', { name: /Jordan Lee cancelled.*Here for service/ }).click();
  await expect(page.getByRole('heading', { name: 'Activity' })).toBeVisible();
});
