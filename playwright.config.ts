import { defineConfig } from '@playwright/test';

import {
  CONTEXT_OPTIONS,
  LAUNCH_OPTIONS,
  PREVIEW_PORT,
  SIRV_ARGUMENTS,
} from './e2e/previewOptions';

export default defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'dot',
  timeout: 60_000,
  expect: { timeout: 15_000 },
  use: { ...CONTEXT_OPTIONS, launchOptions: LAUNCH_OPTIONS },
  webServer: { command: `sirv ${SIRV_ARGUMENTS.join(' ')}`, port: PREVIEW_PORT },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testDir: 'e2e', testMatch: 'captureScreenshots.ts' },
  ],
});
