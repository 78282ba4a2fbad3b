import { chromium, type Browser, type BrowserContextOptions } from '@playwright/test';

import { CHROME_FLAGS, requireChrome } from './chrome';

/** The screen on which the tests, the benchmarks and the screenshots open the app. */
export const PHONE = {
  viewport: { width: 390, height: 844 },
  deviceScaleFactor: 2,
  hasTouch: true,
  isMobile: true,
  locale: 'zh-CN',
  // Otherwise every fresh tab would download the whole site in the background.
  serviceWorkers: 'block',
} satisfies BrowserContextOptions;

export const launchOptions = () => ({ executablePath: requireChrome(), args: CHROME_FLAGS });

export const launchChrome = (): Promise<Browser> => chromium.launch(launchOptions());
