import { DESKTOP, expect, expectAccessible, submitSignInForm, test } from './support/fixtures';
import { runCreateOrganization } from './support/organization';

test('an account that was never issued is refused and sees no data', async ({ page }) => {
  await page.goto('/app/dashboard');

  await submitSignInForm(page, { auth_subject: 'never.issued', password: 'any password at all' });

  await expect(page.getByRole('alert')).toHaveText('Account not authorized');
  await expect(page.getByRole('tab')).toHaveCount(0);
  await expectAccessible(page);
});

test('a new admin must replace the temporary password before the requested page opens', async ({ page }) => {
  const credentials = await runCreateOrganization();
  await page.goto('/app/account');
  await submitSignInForm(page, credentials);
  await expect(page).toHaveTitle('Choose your password · Floorturn');
  await expectAccessible(page);

  await page.getByLabel('Temporary password').fill(credentials.password);
  await page.getByLabel('New password', { exact: true }).fill('three blue showrooms');
  await page.getByLabel('Repeat new password').fill('three blue showrooms');
  await page.keyboard.press('Enter');

  await expect(page.getByRole('heading', { name: 'Account' })).toBeVisible();
});

test('a reload keeps the session and the screen', async ({ organization, openApp }) => {
  const page = await openApp(organization.admin, { ...DESKTOP, path: 'account' });
  await expect(page.getByRole('heading', { name: 'Account' })).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Change password' }).click();
  await expect(page).toHaveURL('/app/account/password');

  await page.reload();

  await expect(page.getByLabel('Current password')).toBeVisible();
  await expect(page).toHaveTitle('Change password · Floorturn');
});

test('signing out in one browser tab signs out the others', async ({ organization, openApp }) => {
  const page = await openApp(organization.admin, { path: 'account' });
  await expect(page.getByRole('heading', { name: 'Account' })).toBeVisible();
  const secondPage = await page.context().newPage();
  await secondPage.goto('/app/account');

  await secondPage.getByRole('button', { name: 'Sign out' }).click();
  await secondPage.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await expect(page).toHaveURL('/app/');
});

test('a disabled user is returned to Sign-in at the next request', async ({ organization, openApp }) => {
  const { reps } = await organization.createFloor(['Maya Chen']);
  const page = await openApp(reps[0], { path: 'account' });
  await expect(page.getByText('Maya Chen')).toBeVisible();

  await organization.admin.callApi(`PATCH /users/${reps[0].id}`, { disabled: true });
  await page.reload();

  await expect(page.getByRole('alert')).toHaveText('You were signed out. Sign in again to continue.');
  await expect(page.getByText('Maya Chen')).toHaveCount(0);
});
