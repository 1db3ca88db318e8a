import { expect } from '@playwright/test';

import { test } from './fixtures';
import { advanceSeconds, getButton, getHeading, startCook } from './flowSteps';

test('cooks a jammy egg in Denver from the first run to Stop', async ({ page }) => {
  await page.goto('/');
  await getButton(page, 'Enter altitude').click();
  await page.getByRole('textbox', { name: 'Your altitude' }).pressSequentially('5,280 ft');
  await getButton(page, 'Save altitude').click();
  await expect(getButton(page, '5,280 ft boils at 202.2 °F')).toBeVisible();

  await getButton(page, 'Jammy').click();
  await startCook(page);
  await expect(page.getByRole('timer')).toHaveText('07:35');

  await advanceSeconds(page, 454);
  await page.clock.runFor(999);
  await expect(page.getByRole('timer')).toHaveText('00:01');
  await expect(getHeading(page, 'Done')).toBeHidden();

  const alarmSoundRequest = page.waitForRequest(/alarm_cowbell/);
  await page.clock.runFor(1);
  await expect(getHeading(page, 'Done')).toBeVisible();
  await expect(page.getByText('Your jammy egg is ready.')).toBeVisible();
  await alarmSoundRequest;

  await getButton(page, 'Stop').click();
  await expect(getHeading(page, 'Done')).toBeHidden();
  await expect(page.getByText('Cooling in cold water')).toBeVisible();
});
