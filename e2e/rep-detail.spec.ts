import { expect, expectAccessible, test } from './support/fixtures';
import { confirmWithReason, createLoggedUp, listQueueNames } from './support/floor';
import { checkIn, createUp, submitOutcome } from './support/visits';

test('acceptance 8: one sale in four outcomes and a cancelled up show 25.0%', async ({ organization, openApp }) => {
  const { store, manager, reps } = await organization.createFloor(['Maya Chen']);
  const floor = { manager, store, rep: reps[0] };
  await checkIn(store, ...reps);
  for (const result of ['Sold', 'Lost', 'Coming back', 'Just looking']) {
    await createLoggedUp(floor, result);
  }
  const cancelledUp = await createLoggedUp(floor, 'Sold');
  await manager.callApi(`POST /ups/${cancelledUp.id}/cancel`, { reason: 'Logged twice' });
  const page = await openApp(manager);

  await page.getByRole('button', { name: /Maya Chen.*Last up/ }).click();

  await expect(page.getByText('25.0%')).toHaveCount(3);
  await expectAccessible(page);
});

test('a manager runs a visit for a rep, and Activity names the manager', async ({ organization, openApp }) => {
  const { store, manager, reps } = await organization.createFloor(['Maya Chen']);
  await createUp(manager, store);
  const page = await openApp(manager, { path: `reps/${reps[0].id}` });

  for (const name of ['Check in', 'Accept customer', 'Finish with customer', 'Log outcome']) {
    await page.getByRole('button', { name, exact: true }).click();
  }
  await submitOutcome(page, 'Sold');
  await page.getByRole('button', { name: 'Start break' }).click();
  await expect(page.getByRole('button', { name: 'End break' })).toBeVisible();
  await page.getByRole('button', { name: 'Check out' }).click();
  await page.getByRole('button', { name: /Activity/ }).click();

  await expect(page.getByText('Maya Chen logged a sale, entered by Jordan Lee')).toBeVisible();
  await expect(page.getByText(/entered by Jordan Lee$/)).toHaveCount(6);
  await expectAccessible(page);
});

test('a manager reassigns an accepted visit', async ({ organization, openApp }) => {
  const { store, manager, reps } = await organization.createFloor(['Maya Chen', 'Luis Ortega', 'Dana Brooks']);
  await checkIn(store, ...reps);
  const up = await createUp(manager, store, { customer_label: 'Mr. Okafor' });
  await reps[0].callApi(`POST /ups/${up.id}/accept`);
  const page = await openApp(manager, { path: `visits/${up.id}` });

  await page.getByRole('button', { name: 'Assign to another rep' }).click();
  await page.getByRole('button', { name: /^New rep/ }).click();
  await page.getByRole('radio', { name: /Dana Brooks/ }).click();
  await confirmWithReason(page, 'Customer asked for them', 'Assign');

  await expect(page.getByText('Offered to Dana Brooks')).toBeVisible();
  expect(await listQueueNames(manager, store)).toEqual(['Maya Chen', 'Luis Ortega', 'Dana Brooks']);
});

test("a manager cancels a visit from the day's list", async ({ organization, openApp }) => {
  const { store, manager } = await organization.createFloor([]);
  await createUp(manager, store, { customer_label: 'Courier' });
  const page = await openApp(manager);

  await page.getByRole('button', { name: /Today's visits/ }).click();
  await page.getByRole('button', { name: /Courier/ }).click();
  await page.getByRole('button', { name: 'Cancel visit' }).click();
  await confirmWithReason(page, 'Not a customer', 'Cancel visit');
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.goBack();

  await expect(page.getByRole('button', { name: /Courier.*Cancelled/ })).toBeVisible();
  await expectAccessible(page);
});

test('a corrected outcome changes the closing percentage', async ({ organization, openApp }) => {
  const { store, manager, reps } = await organization.createFloor(['Maya Chen']);
  await checkIn(store, ...reps);
  await createLoggedUp({ manager, store, rep: reps[0] }, 'Lost');
  const page = await openApp(manager, { path: `reps/${reps[0].id}` });

  await page.getByRole('button', { name: /Lost/ }).click();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Correct outcome' }).click();
  await page.getByRole('radio', { name: 'Sold' }).click();
  await confirmWithReason(page, 'Bought later', 'Save');
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.goBack();

  await expect(page.getByText('100.0%')).toHaveCount(3);
});

test('a rep finds out from My results why they lost their turn', async ({ organization, openApp }) => {
  const { store, manager, reps } = await organization.createFloor(['Maya Chen', 'Luis Ortega']);
  const [maya, luis] = reps;
  await checkIn(store, maya, luis);
  await manager.callApi('PATCH /queue/order', { store_id: store.id, rep_ids: [luis.id, maya.id], reason: 'Delivery' });
  const page = await openApp(maya, { path: 'my-results' });

  await page.getByRole('button', { name: /My turn history/ }).click();

  const activity = page.getByRole('main');
  await expect(activity.getByText('Jordan Lee moved Luis Ortega to #1: “Delivery”')).toBeVisible();
  await expect(activity.getByText(/You went from #1 to #2/)).toBeVisible();
});
