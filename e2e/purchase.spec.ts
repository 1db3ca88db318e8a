import { expect } from '@playwright/test';

import { test } from './fixtures';
import { advanceSeconds, getButton, getHeading, launchAtSeaLevel } from './flowSteps';

test('a purchase persists across a reload', async ({ page }) => {
  await launchAtSeaLevel(page);
  await page.getByRole('link', { name: /^Ad/ }).click();
  await getButton(page, 'Unlock Pro (one-time)').click();
  // The fake payment sheet closes after a timeout.
  await advanceSeconds(page, 1);
  await expect(getHeading(page, 'Pro is yours')).toBeVisible();

  await page.reload();
  await getButton(page, 'Add egg').click();

  await expect(getButton(page, 'Start 2 eggs')).toBeVisible();
  await expect(page.getByTestId('adSlot')).toBeHidden();
});
