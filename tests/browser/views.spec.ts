import { centreOf, expect, test } from '../support/browser';
import { pictureOf } from '../support/pictures';
import { findPixels, isInk, pixelsApart } from '../support/pixels';
import { PRO_OWNED, seedStorage, storedData } from '../support/seedStorage';

test('three views follow the sizes and the switch, and reopen as they were saved', async ({ page, touch }) => {
  const sheet = () => pictureOf(page.getByTestId('figure'));
  const hideButtons = () =>
    page.addStyleTag({ content: '[data-testid^="view-"], [data-testid="undo"] { visibility: hidden }' });
  /** The front view's width over its height. It is alone in the top left, above its caption. */
  async function frontShape() {
    const { width, height, data } = await sheet();
    const captionTop = height / 2 - 0.08 * width;
    const corner = data.map((value, i) => ((i / 4) % width < width / 2 && i / 4 / width < captionTop ? value : 255));
    const { left, right, top, bottom } = findPixels({ width, height, data: corner }, isInk);
    return (right - left) / (bottom - top);
  }
  await seedStorage(page, PRO_OWNED);
  await page.goto('/');
  await page.getByTestId('tool-views').tap();
  await hideButtons();
  await expect.poll(frontShape).toBeCloseTo(1, 1);

  await page.getByRole('radio', { name: '长方体' }).tap();
  await page.getByTestId('param-a').fill('6');
  await page.getByTestId('param-c').fill('4');
  await page.getByTestId('param-c').blur();
  const centre = await centreOf(page.getByTestId('figure'));
  await touch.drag(centre, { x: centre.x + 110, y: centre.y + 30 });
  await expect.poll(frontShape).toBeCloseTo(1.5, 1);
  await page.getByTestId('views-turned').tap();
  await expect.poll(frontShape).toBeLessThan(1.3);

  const saved = await sheet();
  await page.getByTestId('save-scene').tap();
  await expect.poll(() => storedData(page, 'scene')).toHaveLength(1);
  await page.reload();
  await hideButtons();
  await page.getByTestId('saved-scenes').tap();
  await page.getByTestId('saved-scene').tap();
  await expect.poll(async () => pixelsApart(await sheet(), saved, 0)).toBe(0);
});
