import { expect, type Page } from '@playwright/test';

const DRAG_STEP_COUNT = 12;

type Point = { x: number; y: number };
type PointerEventSender = (phase: 'start' | 'move', point: Point) => Promise<unknown>;

export async function getHandleCenter(page: Page, rowName: string): Promise<Point> {
  const handle = page.getByRole('button', { name: `Reorder ${rowName}` });
  // A trial hover waits until the row has stopped moving.
  await handle.hover({ trial: true });
  return handle.evaluate((element) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    return { x: x + width / 2, y: y + height / 2 };
  });
}

function createMouseSender(page: Page): PointerEventSender {
  return async (phase, { x, y }) => {
    await page.mouse.move(x, y);
    if (phase === 'start') {
      await page.mouse.down();
    }
  };
}

/** Presses the handle of `rowName` and moves it up over `targetName`, without releasing it. */
export async function dragRowUp(
  page: Page,
  rowName: string,
  targetName: string,
  sendPointerEvent = createMouseSender(page),
): Promise<void> {
  const target = await getHandleCenter(page, targetName);
  const start = await getHandleCenter(page, rowName);
  await sendPointerEvent('start', start);
  for (let step = 1; step <= DRAG_STEP_COUNT; step += 1) {
    await sendPointerEvent('move', { x: start.x, y: start.y + ((target.y - 10 - start.y) * step) / DRAG_STEP_COUNT });
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }
  const targetHandle = page.getByRole('button', { name: `Reorder ${targetName}` });
  await expect.poll(async () => (await targetHandle.boundingBox())?.y).toBeGreaterThan(target.y);
}
