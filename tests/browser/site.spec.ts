import { expect, test } from '../support/browser';
import { openSavedClassroom } from '../support/classroom';
import { sceneWithInk, wavyStrokes } from '../support/savedInk';
import { PRO_OWNED, savedScenes, seedStorage, storedData } from '../support/seedStorage';
import { Touch } from '../support/touch';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const back = (page) => page.evaluate(() => history.back());
const expectDepth = (page, depth) => expect.poll(() => page.evaluate(() => history.state?.depth ?? 0)).toBe(depth);

async function scribble(page, y) {
  await page.getByTestId('mode-pen').tap();
  await (await Touch.on(page)).drag({ x: 100, y }, { x: 250, y });
}

test('the browser’s Back closes a dialog, or else one screen, and leaves the app only from Home', async ({ page }) => {
  await page.goto('/');
  await page.getByTestId('solid-cube').tap();
  await page.getByTestId('open-tools').tap();
  await page.getByTestId('menu-spheres').tap();
  await expect(page.getByTestId('on-trial')).toBeVisible();
  await button(page, '工具').tap();
  await back(page);
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expectDepth(page, 2);
  await back(page);
  await page.getByTestId('leave').tap();
  await expectDepth(page, 1);
  await back(page);
  await expect(page.getByTestId('solid-cube')).toBeVisible();

  // The app's own button and a reload leave no entries to step through.
  await page.getByTestId('settings').tap();
  await button(page, '返回').tap();
  await expectDepth(page, 0);
  await page.getByTestId('settings').tap();
  await expectDepth(page, 1);
  await page.reload();
  await expect(page.getByTestId('solid-cube')).toBeVisible();
  await expectDepth(page, 0);
  await page.goBack();
  expect(page.url()).toBe('about:blank');
});

test('Back and a reload ask once about a trial and unsaved strokes together', async ({ page }) => {
  await page.goto('/');
  await page.getByTestId('tool-classroom').tap();
  await expect(page.getByTestId('on-trial')).toBeVisible();
  await scribble(page, 200);

  const asked = page.waitForEvent('dialog');
  await page.evaluate(() => void setTimeout(() => location.reload()));
  expect((await asked).type()).toBe('beforeunload');
  await (await asked).dismiss();

  await back(page);
  await expect(page.getByRole('dialog')).toContainText(/笔迹还没有保存.*只能试用一次/);
  await expectDepth(page, 1);
  await page.getByTestId('leave').tap();
  await expect(page.getByTestId('tool-classroom')).toContainText('已试用');
  await expectDepth(page, 0);
});

test('what fails to load spends no trial, is not called damaged, and loads on a retry', async ({
  page,
  context,
  allowedErrors,
}) => {
  allowedErrors.push(
    /ERR_INTERNET_DISCONNECTED|ERR_FAILED|Could not load|dynamically imported|wasm|Aborted|ArrayBuffer/,
  );
  await seedStorage(page, savedScenes(1));
  await page.goto('/');
  await page.getByTestId('saved-scenes').tap();
  await expect(page.getByTestId('saved-scene')).toBeVisible();
  await context.setOffline(true);
  await page.getByTestId('saved-scene').tap();
  await expect(page.getByText('加载失败，请检查网络后重试')).toBeVisible();
  await button(page, '返回').tap();
  await page.getByTestId('tool-nets').tap();
  await expect(page.getByRole('heading', { name: '加载失败' })).toBeVisible();

  await page.route('**/*.wasm', (route) => route.abort());
  await context.setOffline(false);
  await Promise.all([
    page.waitForEvent('requestfailed', (request) => request.url().endsWith('.wasm')),
    button(page, '重试').tap(),
  ]);
  expect(await storedData(page, 'trialUse')).toEqual([]);
  await page.unroute('**/*.wasm');
  await expect(page.getByTestId('net-1').locator('canvas')).toBeVisible();
  expect(await storedData(page, 'trialUse')).toMatchObject([{ toolId: 'nets', state: 'inUse' }]);
});

test('Escape cancels half-typed pinyin, and only then the dialog', async ({ page, context }) => {
  await seedStorage(page, savedScenes(1));
  await page.goto('/');
  await page.getByTestId('saved-scenes').tap();
  await button(page, '重命名“场景 1”').tap();
  await page.getByTestId('scene-name').press('End');
  const session = await context.newCDPSession(page);
  const compose = (text) =>
    session.send('Input.imeSetComposition', { text, selectionStart: text.length, selectionEnd: text.length });
  await compose('zheng');
  await page.keyboard.down('Escape');
  await compose('');
  await page.keyboard.up('Escape');
  await expect(page.getByTestId('scene-name')).toHaveValue('场景 1');
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test.describe('two tabs', () => {
  async function secondTab(context) {
    const tab = await context.newPage();
    await tab.goto('/');
    await tab.getByTestId('solid-cube').waitFor();
    return tab;
  }

  test('share one trial, which goes on in the tab that started it', async ({ page, context }) => {
    await page.goto('/');
    const earlier = await secondTab(context);
    await page.getByTestId('tool-section').tap();
    await expect(page.getByTestId('on-trial')).toBeVisible();
    for (const tab of [earlier, await secondTab(context)]) {
      await expect(tab.getByTestId('tool-section')).toContainText('已试用');
    }
    await expect.poll(() => storedData(page, 'trialUse')).toMatchObject([{ state: 'used' }]);
    await page.getByTestId('save-scene').tap();
    await expect(page.getByTestId('on-trial')).toBeVisible();
  });

  test('add to one quiz score', async ({ page, context }) => {
    await seedStorage(page, PRO_OWNED);
    await page.goto('/');
    const tabs = [page, await secondTab(context)];
    for (const tab of tabs) {
      await tab.bringToFront();
      await tab.getByTestId('tool-nets').tap();
      await tab.getByTestId('open-quiz').tap();
      await tab.getByTestId('quiz-folds').tap();
    }
    for (const tab of tabs) await expect(tab.getByTestId('score')).toContainText('已答 2 题');
  });

  test('both keep the strokes that they add to one scene', async ({ page, context }) => {
    await seedStorage(page, PRO_OWNED, sceneWithInk(wavyStrokes(1)));
    await page.goto('/');
    const tabs = [page, await secondTab(context)];
    for (const tab of tabs) await tab.bringToFront().then(() => openSavedClassroom(tab));
    for (const [index, tab] of tabs.entries()) {
      await tab.bringToFront();
      await scribble(tab, 200 + 100 * index);
      await tab.getByTestId('save-scene').tap();
      await button(tab, '更新原场景').tap();
      await expect(tab.getByText(index === 0 ? '场景已保存' : /已另存一份/)).toBeVisible();
    }
    const [first, second] = (await storedData(page, 'annotation')).map(({ strokes }) => strokes);
    expect([first.length, second.length]).toEqual([2, 2]);
    expect(first[1]).not.toEqual(second[1]);
  });
});
