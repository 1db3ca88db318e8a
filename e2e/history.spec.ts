import { expect } from '@playwright/test';
import type { Locator, Page } from '@playwright/test';

import { test } from './fixtures';
import { deleteRow, finishCook, getButton, launchAtSeaLevel, startCook } from './flowSteps';
import { getVisibleText } from './gestures';

function getEntryTitles(page: Page): Locator {
  return getVisibleText(page, /^\w+ · \d\d:\d\d$/);
}

test.beforeEach(async ({ page }) => {
  await launchAtSeaLevel(page);
  for (const doneness of ['Runny', 'Firm']) {
    await getButton(page, doneness).click();
    await startCook(page);
    await finishCook(page);
  }
  await getButton(page, 'History').click();
});

test('"Cook again" starts a timer with the settings of its entry', async ({ page }) => {
  await getButton(page, 'Cook again').last().click();

  await expect(getButton(page, 'Pause')).toBeVisible();
  await expect(page.getByRole('timer')).toHaveText('05:40');
});

test('an entry deleted with a swipe stays deleted after a reload', async ({ page }) => {
  await deleteRow(page, 'Firm · 10:20');

  await page.reload();
  await getButton(page, 'History').click();

  await expect(getEntryTitles(page)).toHaveText(['Runny · 05:40']);
});

test('Undo restores a deleted entry at its index', async ({ page }) => {
  await deleteRow(page, 'Firm · 10:20');
  await expect(getEntryTitles(page)).toHaveText(['Runny · 05:40']);

  await getButton(page, 'Undo').click();

  await expect(getEntryTitles(page)).toHaveText(['Firm · 10:20', 'Runny · 05:40']);
});
