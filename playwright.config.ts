import { tmpdir } from 'node:os';
import path from 'node:path';

import { defineConfig } from '@playwright/test';

import { launchOptions, PHONE } from './scripts/lib/phone';

// Workers inherit the variable, so each run has one folder of its own, and two runs at once cannot collide.
process.env.BROWSER_RUN_DIR ??= path.join(tmpdir(), `solid-geometry-browser-${process.pid}`);

export default defineConfig({
  testDir: 'tests/browser',
  testMatch: '**/*.spec.ts',
  outputDir: path.join(process.env.BROWSER_RUN_DIR, 'results'),
  globalSetup: './tests/support/builds.ts',
  snapshotPathTemplate: 'tests/fixtures/pictures/{arg}{ext}',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: { ...PHONE, launchOptions: launchOptions(), actionTimeout: 30_000, screenshot: 'only-on-failure' },
});
