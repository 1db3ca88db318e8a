import { expect } from '@playwright/test';
import type { Page } from '@playwright/test';

import { test } from './fixtures';
import {
  deleteRow,
  getButton,
  getHeading,
  launchAtSeaLevel,
  longPressRow,
  startTrial,
} from './flowSteps';

async function saveName(page: Page, name: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await getButton(page, 'Save').click();
}

test.beforeEach(async ({ page }) => {
  await launchAtSeaLevel(page);
  await startTrial(page);
  await getButton(page, 'Runny').click();
  await getButton(page, 'Save favourite').click();
  await saveName(page, 'Toast soldiers');
  // Timer Setup now differs from the favourite.
  await getButton(page, 'Firm').click();
  await getButton(page, 'Favourites').click();
});

test('a saved favourite persists across a reload', async ({ page }) => {
  await page.reload();
  await getButton(page, 'Favourites').click();

  await expect(getButton(page, /^Toast soldiers/)).toContainText('Runny · L · Fridge');
});

test('a tap starts a timer with the settings of the favourite', async ({ page }) => {
  await getButton(page, /^Toast soldiers/).click();

  await expect(getButton(page, 'Pause')).toBeVisible();
  await expect(page.getByRole('timer')).toHaveText('05:40');
});

test('a long press renames the favourite', async ({ page }) => {
  await longPressRow(page, 'Toast soldiers');
  await saveName(page, 'Sunday egg');

  await expect(getButton(page, /^Sunday egg/)).toBeVisible();
  await expect(getButton(page, /^Toast soldiers/)).toBeHidden();
});

test('a swipe deletes the favourite', async ({ page }) => {
  await deleteRow(page, 'Toast soldiers');

  await expect(page.getByText('Deleted “Toast soldiers”')).toBeVisible();
  await expect(getHeading(page, 'Save a setup from the timer.')).toBeVisible();
});
