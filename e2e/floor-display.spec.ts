import { expect, expectAccessible, test } from './support/fixtures';
import type { TestOrganization } from './support/organization';
import { checkIn, createUp } from './support/visits';

const TELEVISION = { viewport: { width: 1920, height: 1080 } };

async function createDisplayedFloor(organization: TestOrganization) {
  const floor = await organization.createFloor(['Maya Chen', 'Luis Ortega']);
  await checkIn(floor.store, ...floor.reps);
  const display = await organization.createUser({ display_name: 'TV', role: 'display', store_ids: [floor.store.id] });
  return { ...floor, display };
}

test('shows who is up and who is next, without customer details', async ({ organization, openApp }) => {
  const { store, manager, display } = await createDisplayedFloor(organization);
  const page = await openApp(display, TELEVISION);
  await expect(page.getByRole('status')).toContainText(/Next up\s*Maya Chen/);

  await createUp(manager, store, { customer_label: 'Mr. Okafor' });

  await expect(page.getByRole('status')).toContainText(/Up now\s*Maya Chen.*Next: Luis Ortega/);
  await expect(page.getByText('Okafor')).toBeHidden();
  await expectAccessible(page);
});

test('chimes for a new up after the tap that enables sound', async ({ organization, openApp }) => {
  const { store, manager, display } = await createDisplayedFloor(organization);
  const page = await openApp(display, TELEVISION);
  await page.getByRole('button', { name: 'Tap to turn on the chime' }).click();
  await expect(page.getByRole('status')).toContainText('Maya Chen');
  const playback = await page.evaluateHandle(() => {
    const sources: string[] = [];
    const startPlayback = HTMLMediaElement.prototype.play;
    HTMLMediaElement.prototype.play = function recordPlayback() {
      return startPlayback.call(this).then(() => void sources.push(this.src));
    };
    return sources;
  });

  await createUp(manager, store);

  await expect.poll(() => playback.evaluate((sources) => sources.length)).toBe(1);
});

test('says when it is offline, and catches up by itself', async ({ organization, openApp }) => {
  const { store, manager, display } = await createDisplayedFloor(organization);
  const page = await openApp(display, TELEVISION);
  await expect(page.getByRole('status')).toContainText('Maya Chen');

  await page.context().setOffline(true);
  await expect(page.getByText(/^Offline since/)).toBeVisible();
  await createUp(manager, store);
  await page.context().setOffline(false);

  await expect(page.getByRole('status')).toContainText('Up now');
  await expect(page.getByText(/^Offline/)).toBeHidden();
});
