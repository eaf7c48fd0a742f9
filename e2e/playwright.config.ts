import path from 'node:path';
import { defineConfig } from '@playwright/test';
import { findProgram } from '@yukgak/dev/emulators/prerequisites';
import { BUILD_DIRECTORY } from '@yukgak/dev/paths';
import type { SceneOptions } from './support/sceneFixtures';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const SCENES = { testDir: 'screenshots/scenes', testMatch: '*.ts' };

export default defineConfig<SceneOptions>({
  globalSetup: './support/startStack.ts',
  outputDir: path.join(BUILD_DIRECTORY, 'e2e'),
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-US',
    colorScheme: 'dark',
    timezoneId: 'America/Los_Angeles',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath:
        process.env.CHROMIUM_PATH ??
        findProgram(CHROMIUM_NAMES, 'Install Chromium, or set CHROMIUM_PATH.'),
      // Chromium looks up Google's hosts at every start; no name but localhost resolves.
      args: ['--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1'],
    },
  },
  projects: [
    { name: 'acceptance', testDir: 'acceptance' },
    { name: 'flows', testDir: 'flows' },
    { name: 'benchmark', testDir: 'benchmark', workers: 1 },
    { name: 'dark-en', ...SCENES, use: { deviceScaleFactor: 2 } },
    {
      name: 'light-ko',
      ...SCENES,
      use: { deviceScaleFactor: 2, locale: 'ko-KR', colorScheme: 'light' },
    },
    {
      name: 'small-large-text',
      ...SCENES,
      use: { deviceScaleFactor: 2, viewport: { width: 320, height: 568 }, textSize: 'L' },
    },
    // Publishing changes the market under every other test, so it runs after them.
    {
      name: 'next-day',
      testDir: 'nextDay',
      dependencies: ['acceptance', 'flows', 'dark-en'],
      workers: 1,
    },
  ],
});
