import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { DESKTOP, expect, expectAccessible, test } from './support/fixtures';
import { completeFirstSignIn } from './support/onboarding';
import type { Credentials } from './support/organization';

function buildRoster(userCount: number, storeCount: number): Buffer {
  const loginSuffix = randomUUID();
  const rows = Array.from({ length: userCount }, (_, index) => {
    const storeNumber = (index % storeCount) + 1;
    return `Rep ${index + 1};rep${index + 1}.${loginSuffix};Sales Rep;Store ${storeNumber};Region ${storeNumber % 3}`;
  });
  return Buffer.from(['Staff list', 'Name;Login;Role;Stores;Region', ...rows].join('\r\n'));
}

async function chooseFile(page: Page, buffer: Buffer): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose file' }).click();
  await (await fileChooser).setFiles({ name: 'staff.csv', mimeType: 'text/csv', buffer });
}

async function downloadCredentials(page: Page): Promise<Credentials[]> {
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Download passwords' }).click();
  const [, ...lines] = (await readFile(await (await download).path(), 'utf8')).trim().split('\r\n');
  return lines.map((line) => {
    const [, auth_subject = '', password = ''] = line.replaceAll('"', '').split(',');
    return { auth_subject, password };
  });
}

test('400 users are imported into 30 stores, and one signs in and checks in', async ({
  organization,
  openApp,
  page,
}) => {
  const adminPage = await openApp(organization.admin, { ...DESKTOP, path: 'manage/users' });
  await adminPage.getByRole('button', { name: 'Import' }).click();
  await chooseFile(adminPage, buildRoster(400, 30));
  await expect(adminPage.getByText('30 new stores')).toBeVisible();
  await expectAccessible(adminPage);

  await adminPage.getByRole('button', { name: 'Import 400 users' }).click();
  const credentials = await downloadCredentials(adminPage);

  expect(credentials).toHaveLength(400);
  expect(await organization.admin.callApi('GET /stores')).toHaveLength(30);
  await completeFirstSignIn(page, credentials[399] as Credentials);
  await page.getByRole('button', { name: 'Check in' }).click();
  await expect(page.getByRole('button', { name: 'Check out' })).toBeVisible();
});

test('an import whose response is lost still hands over working passwords', async ({ organization, openApp, page }) => {
  const adminPage = await openApp(organization.admin, { ...DESKTOP, path: 'manage/users/import' });
  await chooseFile(adminPage, buildRoster(2, 1));
  await adminPage.route(
    '**/roster/import',
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await adminPage.getByRole('button', { name: 'Import 2 users' }).click();

  await adminPage.getByRole('switch', { name: 'Issue new temporary passwords' }).click();
  await adminPage.getByRole('button', { name: 'Issue passwords' }).click();
  const [credentials] = await downloadCredentials(adminPage);

  await completeFirstSignIn(page, credentials as Credentials);
  await expect(page.getByRole('button', { name: 'Check in' })).toBeVisible();
});
