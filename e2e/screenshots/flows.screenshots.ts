/** The states that only a change of data reaches. Each test has an organization of its own. */
import { expect, submitSignInForm } from '../support/fixtures';
import { runCreateOrganization } from '../support/organization';
import { test } from '../support/repFixtures';
import { createFinishedUp, createUp } from '../support/visits';
import { captureScene } from './capture';
import { runSteps, stallWrites } from './scene';

const VISIT_FIELDS = { customer_label: 'The Hendersons', note: 'Couple by the blue pickup, asking about towing' };

test('sign-in', async ({ page }) => {
  await page.goto('/app/');
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await captureScene(page, 'sign-in');
  await runSteps(page, ['Sign in']);
  await captureScene(page, 'sign-in-invalid');
  await submitSignInForm(page, { auth_subject: 'never.issued', password: 'any password at all' });
  await expect(page.getByText('Account not authorized')).toBeVisible();
  await captureScene(page, 'sign-in-error');
  await submitSignInForm(page, await runCreateOrganization());
  await expect(page.getByLabel('Temporary password')).toBeVisible();
  await captureScene(page, 'sign-in-choose-password');
});

test('offer, in-visit and outcome', async ({ floor: { store, manager, maya }, openApp }) => {
  await manager.callApi(`PATCH /stores/${store.id}/rules`, { accept_timeout_s: 300 });
  await createUp(manager, store, VISIT_FIELDS);
  const page = await openApp(maya);
  await expect(page.getByRole('button', { name: 'Accept' })).toBeVisible();
  await captureScene(page, 'offer');
  await runSteps(page, ['Account']);
  await captureScene(page, 'offer-over-another-screen');
  await page.getByRole('button', { name: 'Accept' }).click();
  await expect(page.getByLabel('Your note')).toBeVisible();
  await captureScene(page, 'in-visit');
  await runSteps(page, ['Finish with customer']);
  await expect(page.getByRole('button', { name: 'Submit' })).toBeVisible();
  await captureScene(page, 'outcome');
  await runSteps(page, ['Yes', 'Submit']);
  await captureScene(page, 'outcome-invalid');
  await runSteps(page, ['Skip for now']);
  await expect(page.getByText('Pending outcomes')).toBeVisible();
  await captureScene(page, 'home-outcome-needed');
});

test('outcome-saving', async ({ floor: { store, manager, maya }, openApp }) => {
  await createFinishedUp(manager, store, maya);
  const page = await openApp(maya);
  await runSteps(page, ['Sold']);
  await stallWrites(page);
  await runSteps(page, ['Submit']);
  await captureScene(page, 'outcome-saving', { isBusy: true });
});

test('log-customer-saved and manager-alert', async ({ floor: { store, manager, maya }, openApp }) => {
  await manager.callApi(`PATCH /stores/${store.id}/rules`, { accept_timeout_s: 300 });
  const page = await openApp(manager, { path: 'log-customer' });
  await runSteps(page, ['Save']);
  await expect(page.getByRole('status')).toContainText('Maya Chen');
  await captureScene(page, 'log-customer-saved');
  await maya.callApi('POST /queue/break', { store_id: store.id });
  await maya.callApi('POST /queue/check-in', { store_id: store.id });
  await expect(page.getByText('A customer needs you')).toBeVisible();
  await captureScene(page, 'manager-alert');
});

test('first-store and roster-import', async ({ organization, openApp }) => {
  const page = await openApp(organization.admin);
  await expect(page.getByText('Create your first store')).toBeVisible();
  await captureScene(page, 'first-store');

  async function chooseRoster(secondRole: string): Promise<void> {
    const { id } = organization.admin;
    const rows = [`Maya Chen,maya.${id},Sales rep,Northgate`, `Luis Ortega,luis.${id},${secondRole},Valley`];
    const buffer = Buffer.from(['Name,Login,Role,Stores', ...rows].join('\n'));
    const fileChooser = page.waitForEvent('filechooser');
    await runSteps(page, [/^(Choose|Change) file/]);
    await (await fileChooser).setFiles({ name: 'staff.csv', mimeType: 'text/csv', buffer });
  }

  await page.goto('/app/manage/users/import');
  await chooseRoster('Greeter');
  await expect(page.getByText('1 row needs fixing')).toBeVisible();
  await captureScene(page, 'roster-import-invalid');
  await chooseRoster('Store manager');
  await expect(page.getByText('1 row needs fixing')).toBeHidden();
  await captureScene(page, 'roster-import-preview');
  await runSteps(page, ['Import 2 users']);
  await expect(page.getByText('2 users imported')).toBeVisible();
  await captureScene(page, 'roster-import-done');
});
