import { expect } from '@playwright/test';

import { test } from './fixtures';
import { advanceSeconds, getButton, getHeading, launchAtSeaLevel, startCook } from './flowSteps';

test.beforeEach(async ({ page }) => {
  await launchAtSeaLevel(page);
  await startCook(page);
  await advanceSeconds(page, 60);
});

test('a running cook continues after a reload and finishes on time', async ({ page }) => {
  await page.reload();
  await expect(page.getByRole('timer')).toHaveText('05:35');

  await advanceSeconds(page, 334);
  await expect(page.getByRole('timer')).toHaveText('00:01');

  await advanceSeconds(page, 1);
  await expect(getHeading(page, 'Done')).toBeVisible();
});

test('a paused cook keeps its remaining time after a reload', async ({ page }) => {
  await getButton(page, 'Pause').click();
  await advanceSeconds(page, 600);

  await page.reload();

  await expect(getButton(page, 'Resume')).toBeVisible();
  await expect(page.getByRole('timer')).toHaveText('05:35');
});
