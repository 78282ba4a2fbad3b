import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { serveFolder } from '../../scripts/lib/site';
import { expect, test as base } from '../support/browser';
import { builtSite } from '../support/builds';
import { PRO_OWNED, savedScenes, seedStorage } from '../support/seedStorage';

const FOLDER = 'maths/solids/';

/** A copy of the site in a folder of a server, which the test may change or stop. */
const test = base.extend<{ server }>({
  server: async ({}, provide) => {
    const root = mkdtempSync(path.join(tmpdir(), 'solid-geometry-site-'));
    const folder = path.join(root, FOLDER);
    cpSync(builtSite('production'), folder, { recursive: true });
    const site = await serveFolder(root);
    await provide({ ...site, folder });
    site.close();
    rmSync(root, { recursive: true });
  },
  baseURL: ({ server }, provide) => provide(server.url + FOLDER),
});

test.use({ serviceWorkers: 'allow' });

async function firstVisit(page) {
  await seedStorage(page, PRO_OWNED, savedScenes(1));
  await page.goto('./');
  await page.waitForFunction(() => navigator.serviceWorker.controller);
}

test('after one visit to Home the site can be installed, and works without its server', async ({ page, server }) => {
  await firstVisit(page);
  const session = await page.context().newCDPSession(page);
  const { installabilityErrors } = await session.send('Page.getInstallabilityErrors');
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);

  server.close();
  await page.getByTestId('tool-classroom').tap();
  await expect(page.getByTestId('export')).toBeVisible();
  await page.goto('./?from=chat');
  await page.getByTestId('saved-scenes').tap();
  await page.getByTestId('saved-scene').tap();
  await expect(page.getByTestId('measure-volume')).toBeVisible();
});

test('once installed, the site loads the code for figures before one is asked for', async ({ page }) => {
  await firstVisit(page);
  const [response] = await Promise.all([page.waitForResponse(/\/figure-[^/]*\.js$/), page.reload()]);
  expect(response.fromServiceWorker()).toBe(true);
  expect((await response.text()).split('\n')[0]).toBe('//# allFunctionsCalledOnLoad');
});

test('an update leaves an open page alone, and shows once it is closed', async ({ page, context, server }) => {
  await firstVisit(page);
  const edit = (file, change) => {
    const place = path.join(server.folder, file);
    writeFileSync(place, change(readFileSync(place, 'utf8')));
  };
  // The next release has another page, and no longer the files of this one's viewer.
  for (const file of readdirSync(path.join(server.folder, 'assets'))) {
    if (file.startsWith('Viewer-')) rmSync(path.join(server.folder, 'assets', file));
  }
  edit('index.html', (html) => html.replace('<title>', '<title>2 '));
  edit('sw.js', (code) =>
    code.replace('"index.html",revision:"', '$&2').replace(/\{url:"assets\/Viewer-[^}]*\},?/g, ''),
  );
  await page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));
  await expect.poll(() => page.evaluate(async () => (await navigator.serviceWorker.ready).waiting !== null)).toBe(true);

  await page.getByTestId('solid-cube').tap();
  await expect(page.getByTestId('measure-volume')).toBeVisible();
  await page.close();

  await expect(async () => {
    const later = await context.newPage();
    await later.goto('./');
    const title = await later.title();
    await later.close();
    expect(title).toBe('2 立体几何');
  }).toPass();
});
