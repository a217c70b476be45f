import type { Page, Route } from '@playwright/test';

import type { QueueEventPage, StoreRead, UpDetailRead, UpRead } from '@/api/generated';

import { expect } from './support/fixtures';
import type { TestUser } from './support/organization';
import { test } from './support/repFixtures';
import { createFinishedUp, createUp, submitOutcome } from './support/visits';

const OFFLINE_BANNER = 'Offline – not in rotation updates';

/** The web build itself must stay reachable, as an installed app's code is. */
function isApiUrl(url: URL): boolean {
  return /^\/(health|auth|users|stores|board|queue|ups)\b/.test(url.pathname);
}

function abortRequest(route: Route): Promise<void> {
  return route.abort();
}

function getOfflineBanner(page: Page) {
  return page.getByRole('alert').filter({ hasText: OFFLINE_BANNER });
}

async function expectOneSale(manager: TestUser, store: StoreRead, up: UpRead): Promise<void> {
  const { answers } = await manager.callApi<UpDetailRead>(`GET /ups/${up.id}`);
  const { items: events } = await manager.callApi<QueueEventPage>(`GET /queue/events?store=${store.id}`);
  expect(answers.map(({ value }) => value)).toEqual(['Sold']);
  expect(events.filter(({ kind }) => kind === 'outcome')).toHaveLength(1);
}

test('an outcome submitted offline survives a reload and is stored once', async ({ floor, openApp }) => {
  const { store, manager, maya } = floor;
  const up = await createFinishedUp(manager, store, maya);
  const page = await openApp(maya);
  await expect(page.getByRole('button', { name: 'Submit' })).toBeVisible();
  await page.route(isApiUrl, abortRequest);
  await expect(getOfflineBanner(page)).toBeVisible();

  await submitOutcome(page, 'Sold');
  await expect(page.getByText('Waiting to send')).toBeVisible();
  await page.reload();
  await expect(page.getByText('Waiting to send')).toBeVisible();
  await page.unroute(isApiUrl);

  await expect(page.getByText("You're next")).toBeVisible();
  await expect(page.getByText('Waiting to send')).toBeHidden();
  await expectOneSale(manager, store, up);
});

test('an outcome whose response is lost after the commit is stored once', async ({ floor, openApp }) => {
  const { store, manager, maya } = floor;
  const up = await createFinishedUp(manager, store, maya);
  const page = await openApp(maya);
  const dropResponse = async (route: Route) => {
    await route.fetch();
    await route.abort();
  };
  await page.route('**/ups/*/outcome', dropResponse, { times: 1 });
  const resend = page.waitForResponse('**/ups/*/outcome');

  await submitOutcome(page, 'Sold');

  expect((await resend).status()).toBe(200);
  await expect(page.getByText('Pending outcomes')).toBeHidden();
  await expectOneSale(manager, store, up);
});

test('an outcome queued in one tab is known to the other', async ({ floor, openApp }) => {
  const { store, manager, maya } = floor;
  await createFinishedUp(manager, store, maya);
  const page = await openApp(maya);
  await expect(page.getByRole('button', { name: 'Submit' })).toBeVisible();
  const otherPage = await page.context().newPage();
  await otherPage.goto('/app/');
  await expect(otherPage.getByRole('button', { name: 'Submit' })).toBeVisible();
  await page.context().setOffline(true);

  await submitOutcome(page, 'Sold');

  await expect(otherPage.getByText('Your answers are saved on this device')).toBeVisible();
});

test('without a network, Accept is disabled until it returns', async ({ floor, openApp }) => {
  const { store, manager, maya } = floor;
  await createUp(manager, store);
  const page = await openApp(maya);
  const acceptButton = page.getByRole('button', { name: 'Accept' });
  await expect(acceptButton).toBeEnabled();

  await page.context().setOffline(true);
  await expect(getOfflineBanner(page)).toBeVisible();
  await expect(acceptButton).toBeDisabled();
  await page.context().setOffline(false);

  await expect(acceptButton).toBeEnabled();
});

test('parallel 401s cause one refresh', async ({ organization, openApp }) => {
  const {
    reps: [maya],
  } = await organization.createFloor(['Maya Chen']);
  const page = await openApp(maya);
  const { authorization: expiredAuthorization } = (await page.waitForRequest('**/board?*')).headers();
  const refreshRequests: unknown[] = [];
  const refusedPaths = new Set<string>();
  page.on('request', (request) => request.url().endsWith('/auth/refresh') && refreshRequests.push(request));
  await page.route(isApiUrl, (route) => {
    // Within one second, a refresh can return the same token.
    if (route.request().headers().authorization !== expiredAuthorization || refreshRequests.length > 0) {
      return route.continue();
    }
    refusedPaths.add(new URL(route.request().url()).pathname);
    return route.continue({ headers: { ...route.request().headers(), authorization: 'Bearer expired' } });
  });

  await page.reload();
  await page.getByRole('button', { name: 'Check in' }).click();

  await expect(page.getByText("You're next")).toBeVisible();
  expect(refusedPaths.size).toBeGreaterThan(1);
  expect(refreshRequests).toHaveLength(1);
});
