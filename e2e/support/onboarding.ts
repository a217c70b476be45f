import { expect, type Page } from '@playwright/test';

import { submitSignInForm } from './fixtures';
import type { Credentials } from './organization';

const CHOSEN_PASSWORD = 'three blue showrooms';

/** Signs in with a temporary password and replaces it. */
export async function completeFirstSignIn(page: Page, credentials: Credentials): Promise<void> {
  await page.goto('/app/');
  await submitSignInForm(page, credentials);
  await page.getByLabel('Temporary password').fill(credentials.password);
  await page.getByLabel('New password', { exact: true }).fill(CHOSEN_PASSWORD);
  await page.getByLabel('Repeat new password').fill(CHOSEN_PASSWORD);
  await page.keyboard.press('Enter');
  await expect(page.getByLabel('Temporary password')).toBeHidden();
}
