import { test } from '@playwright/test';

import { openScreenState } from './openScreenState';
import { SCREEN_STATES } from './screenStates';
import { scaleText } from './textLayout';

/** The longest transition, that of the progress ring, takes one second. */
const ANIMATION_SETTLE_MS = 1100;

const SMALL = { width: 320, height: 568 };
const MEDIUM = { width: 390, height: 844 };
const LARGE = { width: 430, height: 932 };
const DEFAULTS = { colorScheme: 'light', language: 'en', fontScale: 1 } as const;

const VARIANTS = [
  ...[SMALL, MEDIUM, LARGE].flatMap((viewport) => [
    { ...DEFAULTS, name: 'light', viewport },
    { ...DEFAULTS, name: 'dark', viewport, colorScheme: 'dark' } as const,
  ]),
  { ...DEFAULTS, name: 'spanish', viewport: SMALL, language: 'es' } as const,
  ...[SMALL, MEDIUM].map((viewport) => ({
    ...DEFAULTS,
    name: 'large-text',
    viewport,
    fontScale: 2,
  })),
];

for (const { name, viewport, colorScheme, language, fontScale } of VARIANTS) {
  const variantName = `${name}-${viewport.width}x${viewport.height}`;

  test.describe(variantName, () => {
    test.use({
      viewport,
      colorScheme,
      locale: language === 'es' ? 'es-CO' : 'en-GB',
      deviceScaleFactor: 2,
    });

    for (const [stateName, state] of Object.entries(SCREEN_STATES)) {
      test(stateName, async ({ page }) => {
        await openScreenState(page, state, language);
        await page.waitForTimeout(ANIMATION_SETTLE_MS / 2);
        await scaleText(page, fontScale);
        await page.waitForTimeout(ANIMATION_SETTLE_MS / 2);
        await page.screenshot({
          path: `screenshots/${variantName}/${stateName}.png`,
          // A phone draws no focus ring.
          style: ':focus-visible { outline: none }',
        });
      });
    }
  });
}
