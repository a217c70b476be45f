import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';

import type { ReportRunPage, UpDetailRead } from '@/api/generated';

import { test as base, expect } from '../../e2e/support/fixtures';
import { TestOrganization, TestUser } from '../../e2e/support/organization';
import { createUp, submitOutcome } from '../../e2e/support/visits';
import { INSTALLATION } from './installation';

const test = base.extend({
  organization: async ({ request }, use) => {
    const auth_subject = randomUUID();
    const output = execFileSync(
      'venv/bin/floorturn',
      ['create-organization', '--name=Harbor Group', '--admin-name=Avery Stone', `--admin-subject=${auth_subject}`],
      { cwd: INSTALLATION.cwd, env: { ...process.env, ...INSTALLATION.env }, encoding: 'utf8' },
    );
    const credentials = { auth_subject, password: output.trim().split('\n').at(-1) ?? '' };
    await use(new TestOrganization(request, await TestUser.activate(request, credentials)));
  },
});

// The fixtures fail a test on any console error, and so on anything that the Content-Security-Policy blocks.
test('a rep takes a customer from the alert to a sale', async ({ organization, openApp }) => {
  const { store, manager, reps } = await organization.createFloor(['Maria Santos']);
  const page = await openApp(reps[0]);
  await page.getByRole('button', { name: 'Check in' }).click();
  await expect(page.getByText("You're next")).toBeVisible();

  const up = await createUp(manager, store);
  await page.getByRole('button', { name: 'Accept' }).click();
  await page.getByRole('button', { name: 'Finish with customer' }).click();
  await submitOutcome(page, 'Sold');

  await expect
    .poll(() => manager.callApi<UpDetailRead>(`GET /ups/${up.id}`))
    .toMatchObject({ state: 'outcome_logged', is_sold: true });
});

test('the page receives board signals over its WebSocket', async ({ organization, openApp }) => {
  const { reps } = await organization.createFloor(['Maria Santos']);
  const page = await openApp(reps[0]);
  const frames: unknown[] = [];
  page.on('websocket', (socket) => socket.on('framereceived', ({ payload }) => frames.push(payload)));

  await page.reload();

  await expect.poll(() => frames).toContain('{"type":"board_changed"}');
});

test('the worker e-mails a report', async ({ organization }) => {
  const store = await organization.createStore();
  const manager = await organization.createUser({
    display_name: 'Jordan Lee',
    role: 'store_manager',
    email: 'jordan@example.com',
    store_ids: [store.id],
  });
  const period = { period: 'day', from: '2026-01-05', to: '2026-01-05' };

  await manager.callApi('POST /reports/send', { scope: 'store', scope_id: store.id, ...period });

  await expect
    .poll(() => manager.callApi<ReportRunPage>(`GET /reports/runs?scope=store&scope_id=${store.id}`))
    .toMatchObject({ items: [{ status: 'sent' }] });
});
