import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

import { readPng } from './pixels';
import { settle } from './settle';

/** The pages below the classroom keep their figures. */
export const onlyTop = (page: Page) => page.getByTestId('figure').filter({ visible: true });

/** The figure and its strokes, without the buttons that lie over them. */
export async function onScreen(page: Page) {
  await settle(page);
  return readPng(await onlyTop(page).screenshot({ style: '[role=button], [role=switch] { opacity: 0 !important }' }));
}

export async function present(page: Page, opener: string) {
  await page.getByTestId(opener).tap();
  await page.getByTestId('open-tools').tap();
  await page.getByTestId('menu-classroom').tap();
  await page.getByTestId('export').waitFor();
}

/** From Home, opens the newest saved scene, which is one of the classroom. */
export async function openSavedClassroom(page: Page): Promise<void> {
  await page.getByTestId('saved-scenes').tap();
  await page.getByTestId('saved-scene').first().tap();
  await page.getByTestId('export').waitFor();
}

/** Taps one of the export's choices, and returns the file that the browser downloads. */
export async function exported(page: Page, choice: string, withCard = false) {
  await page.getByTestId('export').tap();
  await page.getByRole('switch', { name: '图片附上公式或结果' }).setChecked(withCard);
  const [download] = await Promise.all([
    page.waitForEvent('download', { timeout: 100_000 }),
    page.getByTestId(`export-${choice}`).tap(),
  ]);
  return { name: download.suggestedFilename(), bytes: readFileSync(await download.path()) };
}
