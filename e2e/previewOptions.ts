import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';
import { existsSync } from 'node:fs';
import path from 'node:path';

const PREVIEW_HOST = '127.0.0.1';
const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string | undefined {
  const directories: string[] = process.env.PATH?.split(path.delimiter) ?? [];
  return CHROMIUM_COMMANDS.flatMap((command) =>
    directories.map((directory) => path.join(directory, command)),
  ).find((file) => existsSync(file));
}

export const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 4173);

export const SIRV_ARGUMENTS = [
  'dist/web',
  `--host=${PREVIEW_HOST}`,
  `--port=${PREVIEW_PORT}`,
  '--quiet',
];

export const LAUNCH_OPTIONS = {
  executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
  args: ['--autoplay-policy=no-user-gesture-required'],
} satisfies LaunchOptions;

export const CONTEXT_OPTIONS = {
  baseURL: `http://${PREVIEW_HOST}:${PREVIEW_PORT}`,
  viewport: { width: 390, height: 844 },
  locale: 'en-US',
  timezoneId: 'UTC',
} satisfies BrowserContextOptions;
