import { AxeBuilder } from '@axe-core/playwright';
import { test as base, expect, type BrowserContext, type BrowserContextOptions, type Page } from '@playwright/test';

import { runCreateOrganization, TestOrganization, TestUser, type Credentials } from './organization';

export { expect };

export const DESKTOP = { viewport: { width: 1440, height: 900 } };

/** Chromium logs these itself for each refused or failed request, which tests cause on purpose. */
const FAILED_REQUEST_PATTERN = /^Failed to load resource|^WebSocket connection to .* failed/;

interface Fixtures {
  /** Console errors, warnings and uncaught exceptions of every page. Any entry fails the test. */
  consoleProblems: string[];
  /** A new organization with a corporate admin and no stores. */
  organization: TestOrganization;
  /** Signs `user` in on a device of their own: a new browser context. `path` is relative to /app/. */
  openApp: (user: TestUser, options?: BrowserContextOptions & { path?: string }) => Promise<Page>;
}

function recordConsoleProblems(context: BrowserContext, problems: string[]): void {
  context.on('weberror', (webError) => problems.push(String(webError.error().stack)));
  context.on('console', (message) => {
    if (['error', 'warning'].includes(message.type()) && !FAILED_REQUEST_PATTERN.test(message.text())) {
      problems.push(message.text());
    }
  });
}

export async function submitSignInForm(page: Page, { auth_subject, password }: Credentials): Promise<void> {
  await page.getByLabel('E-mail or username').fill(auth_subject);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

/** Fails on a serious or critical axe violation, in the light and in the dark theme. */
export async function expectAccessible(page: Page): Promise<void> {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    const { violations } = await new AxeBuilder({ page }).analyze();
    const severeViolations = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .map(({ id, nodes }) => ({ id, nodes: nodes.map((node) => `${node.html} ${node.failureSummary}`) }));
    expect(severeViolations, `axe violations in the ${colorScheme} theme`).toEqual([]);
  }
}

export const test = base.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern here
  consoleProblems: async ({}, use) => {
    const problems: string[] = [];
    await use(problems);
    expect(problems, 'browser console errors and warnings').toEqual([]);
  },

  context: async ({ context, consoleProblems }, use) => {
    recordConsoleProblems(context, consoleProblems);
    await use(context);
  },

  organization: async ({ request }, use) => {
    await use(new TestOrganization(request, await TestUser.activate(request, await runCreateOrganization())));
  },

  openApp: async ({ browser, consoleProblems }, use) => {
    const contexts: BrowserContext[] = [];
    await use(async (user, { path = '', ...contextOptions } = {}) => {
      const context = await browser.newContext(contextOptions);
      contexts.push(context);
      recordConsoleProblems(context, consoleProblems);
      const page = await context.newPage();
      await page.goto(`/app/${path}`);
      await submitSignInForm(page, user.credentials);
      await expect(page.getByLabel('E-mail or username')).toBeHidden();
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
