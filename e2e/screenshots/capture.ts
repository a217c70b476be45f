import path from 'node:path';

import { expect, type Page } from '@playwright/test';

import { ROOT_DIRECTORY } from '../../scripts/environment';

export const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');

const PHONE_VIEWPORT = { width: 390, height: 844 };
const VIEWPORTS = [
  PHONE_VIEWPORT,
  { width: 320, height: 568 },
  { width: 820, height: 1180 },
  { width: 1440, height: 900 },
];
const MAX_EXTRA_HEIGHT = 2400;
/** A resize takes a frame each to render, to measure and to render the measured layout. */
const LAYOUT_FRAME_COUNT = 4;

/** Runs in the page. Returns the largest height that a scrolled element hides. */
function measureHiddenHeight(): number {
  const root = [...document.querySelectorAll('[role="dialog"]')].at(-1) ?? document;
  const scrollViews = [...root.querySelectorAll('div')].filter((div) => getComputedStyle(div).overflowY === 'auto');
  return Math.max(0, ...scrollViews.map((view) => view.scrollHeight - view.clientHeight));
}

async function waitForLayout(page: Page): Promise<void> {
  await page.evaluate(async (frameCount) => {
    await document.fonts.ready;
    for (let frame = 0; frame < frameCount; frame += 1) {
      await new Promise(requestAnimationFrame);
    }
  }, LAYOUT_FRAME_COUNT);
}

export async function waitForContent(page: Page): Promise<void> {
  await waitForLayout(page);
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
}

/**
 * Saves the page's current state under screenshots/`name`/, at each width in both themes. A page that scrolls also gets
 * a full-height picture. `isBusy` skips the wait for the skeletons to disappear.
 */
export async function captureScene(page: Page, name: string, { isBusy = false } = {}): Promise<void> {
  async function saveScreenshot(variant: string): Promise<void> {
    await (isBusy ? waitForLayout(page) : waitForContent(page));
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, name, `${variant}.png`) });
  }

  await page.mouse.move(0, 0);
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      await saveScreenshot(`${viewport.width}-${colorScheme}`);
    }
    const extraHeight = Math.min(await page.evaluate(measureHiddenHeight), MAX_EXTRA_HEIGHT);
    if (extraHeight > 0) {
      await page.setViewportSize({ ...viewport, height: viewport.height + extraHeight });
      await saveScreenshot(`${viewport.width}-scrolled`);
    }
  }
  await page.setViewportSize(PHONE_VIEWPORT);
}
