import type { Page } from '@playwright/test';

import { zh } from '../../src/locales/zh';

/** Goes back out of a tool that is on trial, and answers its question. Takes a browser's page, or a screen test's `press`. */
export async function endTrial(on: Page | ((button: string) => Promise<unknown>)): Promise<void> {
  for (const name of [zh.common.back, zh.pro.leave.go]) {
    await (typeof on === 'function' ? on(name) : on.getByRole('button', { name, exact: true }).tap());
  }
}
