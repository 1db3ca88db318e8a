import { appendFileSync } from 'node:fs';
import { Platform } from 'react-native';

export type CountName =
  | 'tapsToCook'
  | 'commitsPerSliderStep'
  | 'writesDuringDrag'
  | 'commitsPerSecond'
  | 'dispatchesBetweenDeadlines'
  | 'writesBetweenDeadlines';

export type RecordedCount = { name: CountName; platform: string; count: number };

/** Appends a line of JSON to `RENDER_COUNTS_FILE`, which only `npm run bench` sets. */
export function recordCount(name: CountName, count: number): void {
  const filePath = process.env.RENDER_COUNTS_FILE;
  const recordedCount: RecordedCount = { name, platform: Platform.OS, count };
  if (filePath) appendFileSync(filePath, `${JSON.stringify(recordedCount)}\n`);
}
