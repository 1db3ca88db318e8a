import { expect } from '@playwright/test';
import type { Locator, Page } from '@playwright/test';

import { getVisibleText, swipeLeft } from './gestures';

/** Longer than a long press and than the animation that opens a swiped row. */
const GESTURE_DURATION_MS = 1000;

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function getHeading(page: Page, name: string): Locator {
  return page.getByRole('heading', { name, exact: true });
}

/** Launches without a scenario, on the browser's storage, which a reload keeps. */
export async function launchAtSeaLevel(page: Page): Promise<void> {
  await page.goto('/');
  await getButton(page, 'Skip and use sea level').click();
}

export async function startTrial(page: Page): Promise<void> {
  await getButton(page, 'Add egg').click();
  await getButton(page, 'Try free for 24 h').click();
}

export async function startCook(page: Page, buttonName = 'Start'): Promise<void> {
  await getButton(page, buttonName).click();
  await expect(getButton(page, 'Pause')).toBeVisible();
}

/** Fires each due timer once, which skips the animation frames in between. */
export async function advanceSeconds(page: Page, seconds: number): Promise<void> {
  await page.clock.fastForward(seconds * 1000);
}

/** Advances 11 minutes, stops the alarm and returns to Timer Setup. */
export async function finishCook(page: Page): Promise<void> {
  await advanceSeconds(page, 11 * 60);
  await getButton(page, 'Stop').click();
  await getButton(page, 'Back to timer').click();
}

/** react-native-web calls `onLayout` from a timeout that its `ResizeObserver` sets. */
export async function waitForLayout(target: Locator): Promise<void> {
  await target.evaluate(
    (element) =>
      new Promise<void>((resolve) => new ResizeObserver(() => resolve()).observe(element)),
  );
  await target.page().clock.runFor(GESTURE_DURATION_MS);
}

export async function deleteRow(page: Page, text: string): Promise<void> {
  const row = getVisibleText(page, text);
  await waitForLayout(row);
  await swipeLeft(row);
  await page.clock.runFor(GESTURE_DURATION_MS);
  await getButton(page, 'Delete').click();
}

export async function longPressRow(page: Page, text: string): Promise<void> {
  await getVisibleText(page, text).hover();
  await page.mouse.down();
  await page.clock.runFor(GESTURE_DURATION_MS);
  await page.mouse.up();
}
