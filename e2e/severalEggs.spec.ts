import { expect } from '@playwright/test';
import type { Page } from '@playwright/test';

import { test } from './fixtures';
import { advanceSeconds, getButton, launchAtSeaLevel, startCook, startTrial } from './flowSteps';

async function expectAddInAlertAfter(page: Page, seconds: number, eggLabel: string): Promise<void> {
  const alert = page.getByRole('alert').filter({ hasText: 'Add egg now' });
  await advanceSeconds(page, seconds - 1);
  await expect(page.getByLabel(eggLabel).filter({ visible: true })).toContainText(/Add in\s*00:01/);
  await expect(alert).toBeHidden();

  await advanceSeconds(page, 1);
  await expect(alert).toContainText(eggLabel);
}

test('three eggs finish together, with an add-in alert for the later two', async ({ page }) => {
  await launchAtSeaLevel(page);
  await startTrial(page);
  for (const doneness of ['Firm', 'Runny']) {
    await getButton(page, 'Add egg').click();
    await getButton(page, doneness).click();
  }
  await expect(page.getByText('Egg 2 goes into boiling water first')).toBeVisible();

  await startCook(page, 'Start 3 eggs');
  await expect(page.getByRole('timer')).toHaveText('10:20');

  await expectAddInAlertAfter(page, 225, 'Egg 1 · Jammy');
  await getButton(page, 'It’s in').click();

  await expectAddInAlertAfter(page, 55, 'Egg 3 · Runny');
  await getButton(page, 'It’s in').click();

  await advanceSeconds(page, 340);
  await expect(page.getByText('Your 3 eggs are ready.')).toBeVisible();
  await expect(page.getByText('Finished 00:00 ago')).toBeVisible();
});
