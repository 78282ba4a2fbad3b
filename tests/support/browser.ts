import { test as base, expect } from '@playwright/test';

import { serveFolder, type BuildMode } from '../../scripts/lib/site';
import { builtSite } from './builds';
import { Touch } from './touch';

interface Fixtures {
  /** `test.use({ build: 'development' })` opens the build that has the demonstration store. */
  build: BuildMode;
  /** Console errors that the test provokes on purpose: `allowedErrors.push(/pattern/)`. */
  allowedErrors: RegExp[];
  touch: Touch;
  watchForFaults: void;
}

/** Playwright's `test` with the app served at `/`. Any outside request, page error or console error fails it. */
export const test = base.extend<Fixtures>({
  build: ['production', { option: true }],

  baseURL: async ({ build }, provide) => {
    const site = await serveFolder(builtSite(build));
    await provide(site.url);
    site.close();
  },

  allowedErrors: ({}, provide) => provide([]),

  touch: async ({ page }, provide) => provide(await Touch.on(page)),

  watchForFaults: [
    async ({ context, baseURL, allowedErrors }, provide) => {
      const faults: string[] = [];
      await context.route(
        (url) => url.protocol.startsWith('http') && !url.href.startsWith(baseURL!),
        (route) => {
          faults.push(`Outside request: ${route.request().url()}`);
          return route.abort();
        },
      );
      context.on('weberror', (error) => faults.push(`Page error: ${error.error().stack ?? error.error().message}`));
      context.on('console', (message) => {
        if (message.type() === 'error') faults.push(`Console error: ${message.text()} (${message.location().url})`);
      });
      await provide();
      expect(faults.filter((fault) => !allowedErrors.some((pattern) => pattern.test(fault)))).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
export { centreOf, nextFrame, type Point } from './touch';
