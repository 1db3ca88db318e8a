import type { Locator, Page } from '@playwright/test';

const SWIPE_DISTANCE = 110;

/** Screens further down the stack stay in the page, hidden. */
export function getVisibleText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).filter({ visible: true });
}

export async function swipeLeft(target: Locator): Promise<void> {
  await target.scrollIntoViewIfNeeded();
  const { x, y } = await target.evaluate((element) => element.getBoundingClientRect());
  const { mouse } = target.page();
  await mouse.move(x + 60, y + 8);
  await mouse.down();
  await mouse.move(x + 60 - SWIPE_DISTANCE, y + 8, { steps: 6 });
  await mouse.up();
}

export async function longPress(target: Locator): Promise<void> {
  await target.click({ delay: 1000 });
}
