import { randomUUID } from 'node:crypto';

import { expect } from './support/fixtures';
import { test } from './support/repFixtures';
import { blockBoardSocket, createUp } from './support/visits';

const TEN_MINUTES_MS = 600_000;

test('the socket alone brings the card', async ({ floor: { store, manager, maya }, openApp }) => {
  const page = await openApp(maya);
  await page.clock.install();
  const socketPromise = page.waitForEvent('websocket', (socket) => socket.url().endsWith('/board/updates'));
  await page.reload();
  const socket = await socketPromise;
  await expect(page.getByText("You're next")).toBeVisible();
  // The paused clock stops the poll.
  await page.clock.pauseAt(Date.now() + 2_000);
  const boardResponse = page.waitForResponse(
    async (response) =>
      response.url().includes('/board?') && response.status() === 200 && (await response.text()).includes('pending'),
  );

  await createUp(manager, store);
  await boardResponse;
  await page.clock.resume();

  await expect(page.getByRole('button', { name: 'Accept' })).toBeVisible();
  expect(new URL(socket.url()).search).toBe('');
});

test('with the WebSocket blocked, polling brings the card', async ({ floor: { store, manager, maya }, openApp }) => {
  const page = await openApp(maya);
  await blockBoardSocket(page);
  await expect(page.getByText("You're next")).toBeVisible();

  await createUp(manager, store);

  await expect(page.getByRole('button', { name: 'Accept' })).toBeVisible();
});

test('a new up interrupts an open panel', async ({ floor: { store, manager, maya }, openApp }) => {
  const page = await openApp(maya);
  await page.getByRole('tab', { name: 'Account' }).click();
  await page.getByRole('button', { name: /Sign out/ }).click();
  await expect(page.getByRole('dialog')).toBeVisible();

  await createUp(manager, store);
  await page.getByRole('button', { name: 'Accept' }).click();

  await page.getByLabel('Your note').click();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a new up plays the alert sound in a loop', async ({ floor: { store, manager, maya }, openApp }) => {
  const page = await openApp(maya);
  await expect(page.getByText("You're next")).toBeVisible();
  const playback = await page.evaluateHandle(() => {
    const elements: HTMLMediaElement[] = [];
    const play = HTMLMediaElement.prototype.play;
    HTMLMediaElement.prototype.play = function () {
      elements.push(this);
      return play.call(this);
    };
    return elements;
  });

  await createUp(manager, store);

  await expect
    .poll(() => playback.evaluate((elements) => elements.map(({ loop, paused }) => ({ loop, paused }))))
    .toEqual([{ loop: true, paused: false }]);
});

test('a tab without the focus raises a notification', async ({ floor: { store, manager, maya }, openApp }) => {
  const page = await openApp(maya);
  await expect(page.getByText("You're next")).toBeVisible();
  // Headless Chromium always has the focus and shows no notifications.
  const notificationTitles = await page.evaluateHandle(() => {
    const titles: string[] = [];
    class RecordedNotification extends EventTarget {
      constructor(title: string) {
        super();
        titles.push(title);
      }
      close() {}
    }
    document.hasFocus = () => false;
    Object.assign(window, { Notification: Object.assign(RecordedNotification, { permission: 'granted' }) });
    return titles;
  });

  await createUp(manager, store);

  await expect.poll(() => notificationTitles.jsonValue()).toEqual(["You're up!"]);
});

test('with notifications denied, Home warns and still shows the card', async ({ floor, openApp }) => {
  const page = await openApp(floor.maya, { permissions: [] });

  await createUp(floor.manager, floor.store);

  await expect(page.getByText('Notifications are off')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Accept' })).toBeVisible();
});

for (const mode of ['fail', 'stall']) {
  test(`the up stands when the push gateway's mode is ${mode}`, async ({ floor, openApp, request }) => {
    await floor.maya.callApi('PUT /users/me/push-token', { token: randomUUID() });
    const page = await openApp(floor.maya);
    await request.put('/dev/push-mode', { data: { mode }, failOnStatusCode: true });
    try {
      await createUp(floor.manager, floor.store);
    } finally {
      await request.put('/dev/push-mode', { data: { mode: 'deliver' } });
    }

    await page.getByRole('button', { name: 'Accept' }).click();

    await expect(page.getByRole('heading', { name: 'With customer' })).toBeVisible();
  });
}

for (const offsetMs of [TEN_MINUTES_MS, -TEN_MINUTES_MS]) {
  test(`the countdown is right with the device clock off by ${offsetMs} ms`, async ({ floor, openApp }) => {
    const page = await openApp(floor.maya);
    await page.clock.setSystemTime(Date.now() + offsetMs);
    await page.reload();
    await expect(page.getByText("You're next")).toBeVisible();

    await createUp(floor.manager, floor.store);

    // A countdown on the device's clock would be over, or stand still at 60.
    await expect(page.getByRole('timer', { name: /^5\d seconds left$/ })).toBeVisible();
  });
}

test('a rep who misses the deadline is told why', async ({ floor: { store, manager, maya }, openApp }) => {
  await manager.callApi(`PATCH /stores/${store.id}/rules`, { accept_timeout_s: 15 });
  await createUp(manager, store);

  const page = await openApp(maya);

  await expect(page.getByText(/You were skipped for not accepting/)).toBeVisible({ timeout: 30_000 });
});

test('a disabled rep with a pending up returns to Sign-in with no data', async ({ floor, openApp }) => {
  const { store, manager, maya } = floor;
  await createUp(manager, store, { note: 'By the blue pickup' });
  const page = await openApp(maya);
  await expect(page.getByText('By the blue pickup')).toBeVisible();

  await manager.callApi(`PATCH /users/${maya.id}`, { disabled: true });

  await expect(page.getByRole('button', { name: 'Sign in', exact: true })).toBeVisible();
  await expect(page.getByText(/blue pickup|You're up|Hi, Maya/)).toHaveCount(0);
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain('blue pickup');
});
