import { expect } from '@playwright/test';

import { test } from './fixtures';
import { advanceSeconds, getButton, getHeading, launchAtSeaLevel, startTrial } from './flowSteps';

const TRIAL_SECONDS = 24 * 3600;

test.beforeEach(async ({ page }) => {
  await launchAtSeaLevel(page);
  await startTrial(page);
});

test('the trial unlocks a second egg', async ({ page }) => {
  await getButton(page, 'Add egg').click();

  await expect(getButton(page, 'Start 2 eggs')).toBeVisible();
});

test('an open Favourites screen locks at the second the trial ends', async ({ page }) => {
  await getButton(page, 'Favourites').click();

  await advanceSeconds(page, TRIAL_SECONDS - 1);
  await expect(getHeading(page, 'Save a setup from the timer.')).toBeVisible();

  await advanceSeconds(page, 1);
  await expect(getHeading(page, 'Favourites come with Pro')).toBeVisible();
});

test('an expired trial is not offered again after a reload', async ({ page }) => {
  await advanceSeconds(page, TRIAL_SECONDS);
  await page.reload();

  await getButton(page, 'Add egg').click();

  await expect(getButton(page, 'Unlock Pro (one-time)')).toBeVisible();
  await expect(getButton(page, 'Try free for 24 h')).toBeHidden();
});
