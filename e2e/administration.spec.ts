import { randomUUID } from 'node:crypto';

import type { QuestionRead, RegionRead } from '@/api/generated';

import { DESKTOP, expect, expectAccessible, test } from './support/fixtures';
import { completeFirstSignIn } from './support/onboarding';
import { dragRowUp } from './support/sortableList';
import { createFinishedUp, submitOutcome } from './support/visits';

test('an empty organization gets as far as a new rep accepting a customer', async ({ organization, openApp, page }) => {
  const login = `maya.${randomUUID()}`;
  const adminPage = await openApp(organization.admin, DESKTOP);
  await expect(adminPage.getByText('Create your first store')).toBeVisible();
  await adminPage.getByRole('button', { name: 'Add store' }).click();
  await adminPage.getByLabel('Store name').fill('Northgate Motors');
  await adminPage.getByRole('button', { name: /^Time zone/ }).click();
  await adminPage.getByPlaceholder('Search').fill('chicago');
  await adminPage.getByRole('radio', { name: /Chicago/ }).click();
  await adminPage.getByRole('button', { name: 'Create store' }).click();

  await adminPage.getByRole('tab', { name: 'Manage' }).click();
  await adminPage.getByRole('button', { name: 'Users & stores' }).click();
  await adminPage.getByRole('button', { name: 'Add user' }).click();
  await adminPage.getByLabel('Name', { exact: true }).fill('Maya Chen');
  await adminPage.getByLabel('Login').fill(login);
  await adminPage.getByRole('button', { name: 'Create user' }).click();
  const password = await adminPage.getByText(/^\w{4}(-\w{4}){3}$/).innerText();
  await adminPage.getByRole('button', { name: 'Done' }).click();

  await completeFirstSignIn(page, { auth_subject: login, password });
  await page.getByRole('button', { name: 'Check in' }).click();
  await adminPage.getByRole('tab', { name: 'Log customer' }).click();
  await adminPage.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'Accept' }).click();

  await expect(page.getByRole('button', { name: 'Finish with customer' })).toBeVisible();
});

test("acceptance 9: a regional manager's store picker lists only their region's stores", async ({
  organization,
  openApp,
}) => {
  const west = await organization.admin.callApi<RegionRead>('POST /regions', { name: 'West' });
  const east = await organization.admin.callApi<RegionRead>('POST /regions', { name: 'East' });
  await organization.createStore({ name: 'Bayview', region_id: west.id });
  await organization.createStore({ name: 'Hilltop', region_id: west.id });
  await organization.createStore({ name: 'Eastside', region_id: east.id });
  await organization.createStore({ name: 'Outlet' });
  const regional = await organization.createUser({
    display_name: 'Renee Ito',
    role: 'regional',
    region_ids: [west.id],
  });
  const page = await openApp(regional);

  await page.getByRole('button', { name: 'Store: Bayview' }).click();

  await expect(page.getByRole('dialog').getByRole('radio')).toHaveText([/Bayview/, /Hilltop/]);
});

test('acceptance 11: a new required question must be answered on the next outcome form', async ({
  organization,
  openApp,
}) => {
  const { store, manager, reps } = await organization.createFloor(['Maya Chen']);
  const managerPage = await openApp(manager, { path: 'manage/questions' });
  await managerPage.getByRole('button', { name: 'Add question' }).click();
  const panel = managerPage.getByRole('dialog');
  await panel.getByLabel('Question', { exact: true }).fill('Payment');
  await panel.getByRole('radio', { name: 'Choice' }).click();
  await panel.getByLabel('Answer 1').fill('Cash');
  await panel.getByLabel('Answer 2').fill('Loan');
  await panel.getByRole('switch', { name: 'Required' }).click();
  await panel.getByRole('button', { name: 'Save' }).click();
  await expect(panel).toBeHidden();
  const up = await createFinishedUp(manager, store, reps[0]);
  const page = await openApp(reps[0], { path: `visits/${up.id}/outcome` });
  const getUp = () => manager.callApi(`GET /ups/${up.id}`);

  await submitOutcome(page, 'Sold');

  await expect(page.getByRole('alert').first()).toBeVisible();
  expect(await getUp()).toMatchObject({ state: 'finished' });
  await submitOutcome(page, 'Loan');
  await expect.poll(getUp).toMatchObject({ state: 'outcome_logged' });
});

test('dragging a question saves the new order', async ({ organization, openApp }) => {
  const { store, manager } = await organization.createFloor([]);
  const page = await openApp(manager, { ...DESKTOP, path: 'manage/questions' });

  await dragRowUp(page, 'Result', 'Quote given?');
  await page.mouse.up();

  await expect
    .poll(async () => (await manager.callApi<QuestionRead[]>(`GET /stores/${store.id}/questions`))[0]?.label)
    .toBe('Result');
});

test("the browser's back button asks before it discards typed text", async ({ organization, openApp }) => {
  const { manager } = await organization.createFloor([]);
  const page = await openApp(manager, { path: 'manage' });
  await page.getByRole('button', { name: 'Users & stores' }).click();
  await page.getByRole('button', { name: 'Add user' }).click();
  await page.getByLabel('Name', { exact: true }).fill('Maya Chen');

  await page.goBack();
  await page.getByRole('button', { name: 'Keep editing' }).click();

  await expect(page.getByLabel('Name', { exact: true })).toHaveValue('Maya Chen');
  await expect(page).toHaveURL('/app/manage/users');
});

test('a /manage/ address selects Manage in the sidebar', async ({ organization, openApp }) => {
  const { manager } = await organization.createFloor([]);

  const page = await openApp(manager, { ...DESKTOP, path: 'manage/rules' });

  await expect(page.getByRole('tab', { name: 'Manage' })).toHaveAttribute('aria-selected', 'true');
});

test('the sidebar asks before it leaves unsaved rules', async ({ organization, openApp }) => {
  const { manager } = await organization.createFloor([]);
  const page = await openApp(manager, { ...DESKTOP, path: 'manage/rules' });
  await page.getByLabel('Time to accept').fill('30');

  await page.getByRole('tab', { name: 'Log customer' }).click();
  await page.getByRole('button', { name: 'Discard' }).click();

  await expect(page).toHaveURL('/app/log-customer');
});

test('the administration screens are accessible', async ({ organization, openApp }) => {
  await organization.createFloor(['Maya Chen']);
  const page = await openApp(organization.admin);
  const loadedTextByPath = {
    manage: '4 active',
    'manage/rules': 'Time to accept',
    'manage/questions': 'What reps see',
    'manage/users': 'Maya Chen',
    'manage/users/import': 'Columns',
  };

  for (const [path, text] of Object.entries(loadedTextByPath)) {
    await page.goto(`/app/${path}`);
    await expect(page.getByText(text, { exact: true }).last()).toBeVisible();
    await expectAccessible(page);
  }
});
