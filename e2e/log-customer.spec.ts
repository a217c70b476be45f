import type { BoardRead } from '@/api/generated';

import { expect, expectAccessible, test } from './support/fixtures';
import { createLoggedUp } from './support/floor';
import { checkIn } from './support/visits';

test('a walk-in takes two taps', async ({ organization, openApp }) => {
  const { store, manager, reps } = await organization.createFloor(['Maya Chen']);
  await checkIn(store, ...reps);
  const page = await openApp(manager);

  await page.getByRole('tab', { name: 'Log customer' }).click();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('status')).toContainText('Maya Chen');
  await expectAccessible(page);
});

test('a be-back found by a word of its note goes to the original rep', async ({ organization, openApp }) => {
  const { store, manager, reps } = await organization.createFloor(['Maya Chen', 'Luis Ortega']);
  const [maya, luis] = reps;
  await checkIn(store, maya, luis);
  await createLoggedUp({ manager, store, rep: maya }, 'Lost', { customer_label: 'Ms. Rourke' });
  await createLoggedUp({ manager, store, rep: luis }, 'Coming back', {
    customer_label: 'Mr. Okafor',
    note: 'Blue wagon',
  });
  const page = await openApp(manager, { path: 'log-customer' });

  await page.getByRole('radio', { name: /Be-back/ }).click();
  await page.getByRole('button', { name: /^Earlier visit/ }).click();
  await expect(page.getByText('Ms. Rourke')).toBeVisible();
  await expectAccessible(page);
  await page.getByLabel('Search names and notes').fill('wagon');
  await expect(page.getByText('Ms. Rourke')).toBeHidden();
  await page.getByRole('button', { name: /Mr. Okafor/ }).click();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('status')).toContainText('Luis Ortega');
});

test('an appointment for a rep who is off can be sent to the rotation', async ({ organization, openApp }) => {
  const { store, manager, reps } = await organization.createFloor(['Maya Chen', 'Luis Ortega']);
  await checkIn(store, reps[0]);
  const page = await openApp(manager, { path: 'log-customer' });

  await page.getByRole('radio', { name: /Appointment/ }).click();
  await page.getByRole('button', { name: /^Appointment with/ }).click();
  await page.getByRole('radio', { name: /Luis Ortega/ }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('status')).toContainText('Luis Ortega is not checked in');
  await page.getByRole('button', { name: 'Send to rotation' }).click();

  await expect(page.getByRole('status').filter({ hasText: 'assigned to' })).toContainText('Maya Chen');
});

test('a save whose response is lost logs one customer', async ({ organization, openApp }) => {
  const { store, manager } = await organization.createFloor([]);
  const page = await openApp(manager, { path: 'log-customer' });
  await page.route(
    (url) => url.pathname === '/ups',
    async (route) => {
      await route.fetch();
      await route.abort();
    },
  );

  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('Saved. The customer is waiting.')).toBeVisible();
  expect((await manager.callApi<BoardRead>(`GET /board?store=${store.id}`)).ups).toHaveLength(1);
});
