import { expect, type Page } from '@playwright/test';

import type { Role } from '@/api/generated';

import { submitSignInForm, test } from '../support/fixtures';
import type { Credentials } from '../support/organization';
import { captureScene, waitForContent } from './capture';

/** The accessible name of a button, option or tab to press, or a field's label and the text to type into it. */
type Step = string | RegExp | { label: string; text: string };

export interface Scene {
  name: string;
  role: Role;
  /** Relative to /app/. */
  path: string;
  steps?: Step[];
  /** `loading` and `error` replace the answers to reads. `saving` leaves writes unanswered. */
  state?: 'loading' | 'error' | 'offline' | 'saving';
}

/** The session and the store list stay intact, so that the screen itself shows the state. */
function isScreenRequest({ pathname }: URL): boolean {
  return !/^\/(app\/|auth\/(login|refresh)$|users\/me|stores$|reports\/scopes$)/.test(pathname);
}

/** Runs in the page. A capture can outlast the app's request timeout. */
function disableRequestTimeout(): void {
  Object.defineProperty(XMLHttpRequest.prototype, 'timeout', { value: 0, writable: true });
}

export async function stallWrites(page: Page): Promise<void> {
  await page.evaluate(disableRequestTimeout);
  await page.route('**', (route) => (route.request().method() === 'GET' ? route.fallback() : undefined));
}

async function withholdData(page: Page, state: 'loading' | 'error'): Promise<void> {
  const serverError = { status: 500, headers: { 'x-server-time': new Date().toISOString() } };
  await page.addInitScript(disableRequestTimeout);
  await page.routeWebSocket('**/board/updates', (socket) => socket.close());
  await page.route(isScreenRequest, (route) => (state === 'error' ? route.fulfill(serverError) : undefined));
}

export async function runSteps(page: Page, steps: Step[]): Promise<void> {
  for (const step of steps) {
    await waitForContent(page);
    const dialogs = page.getByRole('dialog');
    const root = (await dialogs.count()) > 0 ? dialogs.last() : page;
    if (typeof step === 'object' && 'label' in step) {
      await root.getByLabel(step.label, { exact: true }).fill(step.text);
    } else {
      const options = { name: step, exact: true };
      const controls = root.getByRole('button', options).or(root.getByRole('radio', options));
      await controls.or(root.getByRole('tab', options)).first().click();
    }
  }
}

/** Declares one test for each scene. No scene may change data, because they run in parallel. */
export function defineScenes(scenes: Scene[], getCredentials: (role: Role) => Credentials): void {
  for (const { name, role, path, steps = [], state } of scenes) {
    const sceneName = state ? `${name}-${state}` : name;
    test(sceneName, async ({ page }) => {
      if (state === 'loading' || state === 'error') {
        await withholdData(page, state);
      }
      await page.goto(`/app/${path}`);
      await submitSignInForm(page, getCredentials(role));
      await expect(page.getByLabel('E-mail or username')).toBeHidden();
      await expect(page.getByRole('heading').first()).toBeVisible();
      if (state === 'saving') {
        await stallWrites(page);
      }
      await runSteps(page, steps);
      if (state === 'offline') {
        await waitForContent(page);
        await page.context().setOffline(true);
      }
      await captureScene(page, sceneName, { isBusy: state === 'loading' || state === 'saving' });
    });
  }
}
