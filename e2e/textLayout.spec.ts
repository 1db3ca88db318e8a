import { expect, test } from '@playwright/test';

import { openScreenState } from './openScreenState';
import { SCREEN_STATES } from './screenStates';
import { findTextLayoutFaults, scaleText } from './textLayout';

const VARIANTS = [
  { title: 'Spanish fits', language: 'es', locale: 'es-CO', fontScale: 1 },
  { title: 'text at 200% fits', language: 'en', locale: 'en-US', fontScale: 2 },
] as const;

for (const { title, language, locale, fontScale } of VARIANTS) {
  test.describe(`${title} 320x568`, () => {
    test.use({ viewport: { width: 320, height: 568 }, locale, reducedMotion: 'reduce' });

    for (const [stateName, state] of Object.entries(SCREEN_STATES)) {
      test(stateName, async ({ page }) => {
        await openScreenState(page, state, language);
        await scaleText(page, fontScale);

        expect(await findTextLayoutFaults(page)).toEqual([]);
      });
    }
  });
}

test('findTextLayoutFaults reports each kind of fault', async ({ page }) => {
  await page.setContent(`
    <div style="width: 20px; overflow: hidden">Altitude</div>
    <div style="width: 20px; overflow-wrap: anywhere">Favourites</div>
    <div style="width: 2000px">History</div>`);

  expect(await findTextLayoutFaults(page)).toEqual([
    'truncated: Altitude',
    'broken word: Favourites',
    'overflow: History',
  ]);
});
