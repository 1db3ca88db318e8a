import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { encodeWav } from './sounds/encodeWav';
import { masterSignal } from './sounds/masterSignal';
import { SCORES } from './sounds/scores';
import { mixClips } from './sounds/signal';

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/sounds');

for (const { fileName, durationSeconds, levelDbfs, composeClips } of SCORES) {
  const signal = masterSignal(mixClips(durationSeconds, composeClips()), levelDbfs);
  writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), encodeWav(signal));
  console.log(`Wrote ${fileName}`);
}
