/** Runs axe on the screens and panels that no feature test checks. */
import type { Page } from '@playwright/test';

import { expect, expectAccessible } from './support/fixtures';
import { createLoggedUp } from './support/floor';
import { test } from './support/repFixtures';

async function expectAccessibleWithText(page: Page, text: string): Promise<void> {
  await expect(page.getByText(text, { exact: true }).last()).toBeVisible();
  await expectAccessible(page);
}

test('My results and Change password are accessible', async ({ floor: { store, manager, maya }, openApp }) => {
  await createLoggedUp({ manager, store, rep: maya }, 'Sold', { customer_label: 'Mr. Okafor' });
  const page = await openApp(maya, { path: 'my-results' });
  await expectAccessibleWithText(page, 'Mr. Okafor');

  await page.goto('/app/account/password');
  await page.getByRole('button', { name: 'Save password' }).click();
  await expectAccessibleWithText(page, 'Enter the password that you signed in with.');
});

test('the store and region lists and the administration forms are accessible', async ({ organization, openApp }) => {
  await organization.createStore();
  const page = await openApp(organization.admin, { reducedMotion: 'reduce' });
  const screens = [
    { path: 'manage/users?section=stores', button: 'Add store', formText: 'Store name' },
    { path: 'manage/users?section=regions', button: 'Add region', formText: 'Region name' },
    { path: 'manage/users', button: 'Add user', formText: 'Login' },
    { path: 'manage/questions', button: 'Add question', formText: 'Type of answer' },
  ];

  for (const { path, button, formText } of screens) {
    await page.goto(`/app/${path}`);
    await expectAccessibleWithText(page, button);
    await page.getByRole('button', { name: button }).last().click();
    await expectAccessibleWithText(page, formText);
  }
});
