import { expect } from '@playwright/test';
import type { Page } from '@playwright/test';

import { test } from './fixtures';
import { getHeading, launchAtSeaLevel, waitForLayout } from './flowSteps';
import { getSliderPoint } from './getSliderPoint';

async function moveMouse(page: Page, yolkTempC: number): Promise<void> {
  const [x, y] = await getSliderPoint(page, yolkTempC);
  await page.mouse.move(x, y, { steps: 5 });
}

test.beforeEach(async ({ page }) => {
  await launchAtSeaLevel(page);
  // The first layout gives the slider its width, and the second reports that width to it.
  const slider = page.getByTestId('nativeDonenessSlider');
  await waitForLayout(slider);
  await expect(slider).toBeVisible();
  await waitForLayout(slider);
  await moveMouse(page, 68);
  await page.mouse.down();
});

test('the time and the doneness follow the mouse during a drag', async ({ page }) => {
  await moveMouse(page, 64);
  await expect(getHeading(page, 'Runny')).toBeVisible();
  await expect(page.getByRole('timer')).toHaveText('05:40');

  await moveMouse(page, 78);
  await expect(getHeading(page, 'Firm')).toBeVisible();
  await expect(page.getByRole('timer')).toHaveText('09:35');
});

test('the value at release persists across a reload', async ({ page }) => {
  await moveMouse(page, 78);
  await page.mouse.up();

  await page.reload();

  await expect(page.getByRole('timer')).toHaveText('09:35');
});
