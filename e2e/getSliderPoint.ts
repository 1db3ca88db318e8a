import type { Page } from '@playwright/test';

import { getDonenessRatio } from '../src/utils/doneness';

/** The web slider insets its track at each end by half the width of its own thumb. */
const TRACK_INSET = 10;

/** The page coordinates at which the doneness slider reports `yolkTempC`. */
export async function getSliderPoint(
  page: Page,
  yolkTempC: number,
): Promise<[x: number, y: number]> {
  const box = await page.getByTestId('nativeDonenessSlider').boundingBox();
  if (box === null) throw new Error('nativeDonenessSlider must be visible');
  const trackWidth = box.width - 2 * TRACK_INSET;
  return [box.x + TRACK_INSET + trackWidth * getDonenessRatio(yolkTempC), box.y + box.height / 2];
}
