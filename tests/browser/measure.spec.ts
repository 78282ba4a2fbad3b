import type { Page } from '@playwright/test';

import { countActivity } from '../support/activity';
import { expect, test } from '../support/browser';
import { tapPoint } from '../support/figure';
import { PRO_OWNED, seedStorage } from '../support/seedStorage';
import { settle } from '../support/settle';

const expectFinding = (page: Page, id: string, result: string) =>
  expect.poll(() => page.getByTestId(`measure-${id}`).getAttribute('aria-label')).toContain(result);

async function open(page: Page, tool: string): Promise<void> {
  await countActivity(page);
  await seedStorage(page, PRO_OWNED);
  await page.goto('/');
  await page.getByTestId(`tool-${tool}`).tap();
  await page.getByTestId('figure').waitFor();
  await settle(page);
}

async function saveAndReopen(page: Page): Promise<void> {
  await page.getByTestId('save-scene').tap();
  await expect(page.getByText('场景已保存')).toBeVisible();
  await page.goto('/');
  await page.getByTestId('saved-scenes').tap();
  await page.getByTestId('saved-scene').tap();
}

test('each measure is taken by tapping the figure, and the last is saved and reopened', async ({ page, touch }) => {
  await open(page, 'measure');
  const measures = [
    ['lineLineAngle', 'A1 B B1 C', 'degrees', '= 60°'],
    ['linePlaneAngle', 'A C1 A B D', 'sin', '= √3/3 ≈ 0.577'],
    ['dihedralAngle', 'B A1 C D', 'cos', '= -1/2'],
    ['pointPlaneDistance', 'A A1 B D', 'distance', '= 2√3/3 ≈ 1.155'],
    ['lineLineDistance', 'A A1 B C-D@1/2', 'distance', '= 4√5/5 ≈ 1.789'],
  ];
  for (const [kind, picks, finding, result] of measures) {
    await page.getByTestId(`kind-${kind}`).tap();
    for (const [count, ref] of picks.split(' ').entries()) {
      await expect(page.getByTestId('prompt')).toContainText(`（${count}/`);
      await settle(page);
      await tapPoint(page, touch, 'cube', { a: '2' }, ref);
    }
    await expectFinding(page, finding, result);
  }
  await saveAndReopen(page);
  await expectFinding(page, 'distance', '= 4√5/5 ≈ 1.789');
  await expect(page.getByRole('group', { name: /E.*是.*CD.*的中点/ })).toBeVisible();
});

test('the coordinate method and a faced plane are saved with the scene', async ({ page }) => {
  await open(page, 'measure');
  for (const id of ['kind-planePlaneAngle', 'example', 'method-coordinates', 'face-plane'])
    await page.getByTestId(id).tap();
  await saveAndReopen(page);
  await expectFinding(page, 'cos', '= √6/3');
  await expect(page.getByRole('group', { name: /建立空间直角坐标系/ })).toBeAttached();
  await expect(page.getByTestId('face-plane')).toHaveText('正对另一平面');
});

test('four tapped points get their sphere, and it is saved and reopened', async ({ page, touch }) => {
  await open(page, 'spheres');
  await page.getByTestId('sphere-byPoints').tap();
  for (const ref of ['A', 'B', 'C', 'D', 'A-A1@1/2']) {
    await settle(page);
    await tapPoint(page, touch, 'cube', { a: '2' }, ref);
    if (ref === 'D') await expect(page.getByTestId('headline')).toContainText('四点共面');
  }
  await saveAndReopen(page);
  await expectFinding(page, 'radius', '= 3/2');
});

test('a cone gets both spheres, and the chosen one is saved and reopened', async ({ page }) => {
  await open(page, 'spheres');
  await page.getByRole('radio', { name: '圆锥' }).tap();
  await page.getByTestId('param-r').fill('3');
  await page.getByTestId('param-h').fill('4');
  await expectFinding(page, 'radius', '= 25/8');
  await page.getByTestId('sphere-inscribed').tap();
  await expectFinding(page, 'radius', '= 3/2');
  await saveAndReopen(page);
  await expect(page.getByTestId('sphere-inscribed')).toBeChecked();
  await expectFinding(page, 'area', '= 9π');
  await expectFinding(page, 'volume', '= 9π/2');
});
