import { expect } from '@playwright/test';
import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { getVisibleText, longPress, swipeLeft } from './gestures';
import type { ScreenState, Step } from './screenStates';
import { createI18n } from '../src/libs/i18n/createI18n';
import type { Language } from '../src/types/device';

const START_TIME = '2027-01-09T07:42:00Z';

/** The status bar and home indicator of the iPhones that have these screen heights. */
const SAFE_AREA_INSETS: Record<number, { top: number; bottom: number }> = {
  568: { top: 20, bottom: 0 },
  844: { top: 47, bottom: 34 },
  932: { top: 59, bottom: 34 },
};

/** Moves the frozen date in steps, because the app treats a jump as a change of the clock. */
async function elapseSeconds(page: Page, seconds: number): Promise<void> {
  for (let second = 1; second <= seconds; second += 1) {
    await page.clock.setFixedTime(Date.parse(START_TIME) + second * 1000);
    await page.clock.fastForward(1000);
  }
}

/** The preview has no keyboard, so this leaves the height that one would leave. */
async function shrinkViewport(page: Page, keyboardHeight: number): Promise<void> {
  const [width, height] = await page.evaluate(() => [innerWidth, innerHeight]);
  await page.setViewportSize({ width, height: height - keyboardHeight });
}

async function performStep(page: Page, t: TFunction, step: Step): Promise<void> {
  if (typeof step === 'string') {
    const text = t(step);
    const control = page
      .getByText(text, { exact: true })
      .or(page.getByLabel(text, { exact: true }));
    await control.filter({ visible: true }).first().click();
  } else if ('type' in step) await page.getByRole('textbox').fill(step.type);
  else if ('tapText' in step) await getVisibleText(page, step.tapText).click();
  else if ('longPressText' in step) await longPress(getVisibleText(page, step.longPressText));
  else if ('swipeText' in step) await swipeLeft(getVisibleText(page, step.swipeText));
  else if ('elapseSeconds' in step) await elapseSeconds(page, step.elapseSeconds);
  else if ('keyboardHeight' in step) await shrinkViewport(page, step.keyboardHeight);
  else await page.getByLabel(/back$/).filter({ visible: true }).click();
}

export async function openScreenState(
  page: Page,
  [scenario, ...steps]: ScreenState,
  language: Language,
): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', {
    insets: SAFE_AREA_INSETS[page.viewportSize()?.height ?? 0] ?? {},
  });
  await page.clock.setFixedTime(START_TIME);
  await page.goto(`/?scenario=${scenario}`);
  await expect(page.getByRole('heading').first()).toBeVisible();

  const { t } = createI18n(language);
  for (const step of steps) await performStep(page, t, step);
}
