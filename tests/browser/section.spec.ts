import { countActivity } from '../support/activity';
import { expect, test } from '../support/browser';
import { knobOf, tapPoint } from '../support/figure';
import { settle } from '../support/settle';

const CUBE = { a: '2' };

test.beforeEach(async ({ page }) => {
  await countActivity(page);
  await page.goto('/');
  await page.getByTestId('tool-section').tap();
  await expect(page.getByTestId('headline')).toContainText('还差');
  await settle(page);
});

test('acceptance 3: Regular hexagon section', async ({ page, touch }) => {
  for (const ref of ['A-B@1/2', 'C-C1@1/2', 'A1-D1@1/2']) await tapPoint(page, touch, 'cube', CUBE, ref);
  await expect(page.getByTestId('headline')).toContainText('正六边形');
  await expect(page.getByTestId('measure-area')).toHaveAttribute('aria-label', '面积 = 3√3 ≈ 5.196');
  await expect(page.getByTestId('measure-perimeter')).toHaveAttribute('aria-label', '周长 = 6√2 ≈ 8.485');
});

test('a knob moves the plane out of the cube, with the readout following before the finger lifts', async ({
  page,
  touch,
}) => {
  await page.getByTestId('section-byHandles').tap();
  await settle(page);
  const knob = await knobOf(page, 'cube', CUBE, 'position');
  const live = page.getByTestId('live-section');
  const moveDown = async (from: number, to: number) => {
    for (let dy = from; dy <= to; dy += 10) await touch.move({ x: knob.x, y: knob.y + dy });
  };
  await touch.down(knob);
  await moveDown(10, 70);
  await expect(live).toContainText(/三角形.*面积 ≈ \d/);
  await moveDown(80, 160);
  await expect(live).toContainText('没有截面');
  await touch.up();
  await expect(page.getByTestId('headline')).toContainText('没有截面');
  await expect(live).toBeHidden();
});
