// How the browser tests and the benchmarks launch the system's Chromium.
import { existsSync } from 'node:fs';
import path from 'node:path';

import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';

import { PREVIEW_URL } from '../../../dev/server/serverConfig';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export const CONTEXT_OPTIONS = {
  baseURL: PREVIEW_URL,
  viewport: { width: 390, height: 844 },
  locale: 'en-GB',
  timezoneId: 'Europe/London',
} satisfies BrowserContextOptions;

function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const candidatePaths = EXECUTABLE_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidatePaths.find(existsSync);
  if (!executablePath) {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  }
  return executablePath;
}

export function getLaunchOptions(): LaunchOptions {
  return {
    executablePath: findChromium(),
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      // A phone app needs no user gesture to start audio.
      '--autoplay-policy=no-user-gesture-required',
    ],
  };
}
