import type { Page } from '@playwright/test';

import { DESKTOP, expect, expectAccessible, test } from './support/fixtures';
import { confirmWithReason, listQueueNames } from './support/floor';
import { dragRowUp } from './support/sortableList';
import { checkIn, createUp } from './support/visits';

const REP_NAMES = ['Maya Chen', 'Luis Ortega', 'Dana Brooks'] as const;

/** Moves the server's clock, as the page sees it, forward from the next response on. */
async function shiftServerTime(page: Page, offsetMinutes: number): Promise<void> {
  await page.route(
    (url) => url.pathname === '/board',
    async (route) => {
      const response = await route.fetch();
      const serverTime = new Date(Date.now() + offsetMinutes * 60_000).toISOString();
      await route.fulfill({ response, headers: { ...response.headers(), 'x-server-time': serverTime } });
    },
  );
}

test('acceptance 7: a rep is idle after 121 minutes without an up, and not after 118', async ({
  organization,
  openApp,
}) => {
  const { store, manager, reps } = await organization.createFloor(['Maya Chen']);
  await checkIn(store, ...reps);
  const page = await openApp(manager);
  const row = page.getByRole('button', { name: /Maya Chen.*Checked in/ });

  await shiftServerTime(page, 118);
  await expect(row).toContainText(/1 h 5[89] min/);
  await expect(row).not.toContainText('Idle');
  await shiftServerTime(page, 121);

  await expect(row).toContainText('Idle');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});

test('a mouse drag reorders the queue', async ({ organization, openApp }) => {
  const { store, manager, reps } = await organization.createFloor(REP_NAMES);
  await checkIn(store, ...reps);
  const page = await openApp(manager, DESKTOP);

  await dragRowUp(page, 'Dana Brooks', 'Maya Chen');
  await page.mouse.up();
  await confirmWithReason(page, 'Covered a delivery', 'Move');

  await expect(page.getByText('Jordan Lee moved Dana Brooks to #1: “Covered a delivery”')).toBeVisible();
  expect(await listQueueNames(manager, store)).toEqual(['Dana Brooks', 'Maya Chen', 'Luis Ortega']);
  await expectAccessible(page);
});

test('a touch drag reorders the queue', async ({ organization, openApp }) => {
  const { store, manager, reps } = await organization.createFloor(REP_NAMES);
  await checkIn(store, ...reps);
  const page = await openApp(manager, { hasTouch: true, isMobile: true });
  const session = await page.context().newCDPSession(page);

  await dragRowUp(page, 'Dana Brooks', 'Maya Chen', (phase, point) =>
    session.send('Input.dispatchTouchEvent', {
      type: phase === 'start' ? 'touchStart' : 'touchMove',
      touchPoints: [point],
    }),
  );
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await confirmWithReason(page, 'Covered a delivery', 'Move');

  await expect(page.getByText('Dana Brooks is now #1')).toBeVisible();
  expect(await listQueueNames(manager, store)).toEqual(['Dana Brooks', 'Maya Chen', 'Luis Ortega']);
});

test('a board change leaves a drag alone, and its 409 reloads the queue', async ({ organization, openApp }) => {
  const { store, manager, reps } = await organization.createFloor([...REP_NAMES, 'Omar Haddad']);
  const [maya, luis, dana, omar] = reps;
  await checkIn(store, maya, luis, dana);
  const page = await openApp(manager);
  const omarHandle = page.getByRole('button', { name: 'Reorder Omar Haddad' });

  await dragRowUp(page, 'Dana Brooks', 'Maya Chen');
  await checkIn(store, omar);
  await expect(page.getByText('Live · 4 on the floor')).toBeVisible();
  await expect(omarHandle).toBeHidden();
  await page.mouse.up();
  await confirmWithReason(page, 'Covered a delivery', 'Move');

  await expect(page.getByText('The queue has just changed. Check it and try again.')).toBeVisible();
  await expect(omarHandle).toBeVisible();
  expect(await listQueueNames(manager, store)).toEqual([...REP_NAMES, 'Omar Haddad']);
});

test('a manager removes a rep with a reason', async ({ organization, openApp }) => {
  const { store, manager, reps } = await organization.createFloor(['Maya Chen']);
  await checkIn(store, ...reps);
  const page = await openApp(manager);

  await page.getByRole('button', { name: 'Edit' }).click();
  await page.getByRole('button', { name: 'Remove Maya Chen' }).click();
  await confirmWithReason(page, 'Left for the day', 'Remove');

  await expect(page.getByText('No reps on the floor – customers cannot be assigned.')).toBeVisible();
  await expectAccessible(page);
});

test('a skipped customer alerts the manager on another screen until it is offered again', async ({
  organization,
  openApp,
}) => {
  const { store, manager, reps } = await organization.createFloor(['Maya Chen']);
  const [maya] = reps;
  const page = await openApp(manager, { path: 'log-customer' });
  await checkIn(store, maya);
  await createUp(manager, store);
  await maya.callApi('POST /queue/break', { store_id: store.id });
  await checkIn(store, maya);

  await page.getByRole('button', { name: 'Review' }).click();
  await expect(page.getByText('Not accepted by Maya Chen.')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Offer again' }).click();

  await expect(page.getByText('A customer needs you')).toBeHidden();
  await expect(page.getByRole('dialog')).toBeHidden();
});
