import { expect, test } from '../support/browser';
import { onCube, tapAll } from '../support/constructing';

test('a free point is put on an edge, joined, dragged, renamed, deleted and saved', async ({ page, touch }) => {
  await page.goto('/');
  await page.getByTestId('solid-cube').tap();
  await page.getByTestId('param-a').fill('4');
  await page.getByTestId('key-done').tap();
  await page.getByTestId('construct').tap();
  const length = (name: string) => page.getByTestId('panel').getByTestId(`measure-${name}`);

  await tapAll(page, 'free');
  await touch.tap(await onCube(page, 'C-C1@1/2'));
  await tapAll(page, 'join');
  for (const ref of ['A', 'C-C1@1/2']) await touch.tap(await onCube(page, ref));
  await expect(length('AE')).toHaveAccessibleName('AE = 6');

  await touch.drag(await onCube(page, 'C-C1@1/2'), await onCube(page, 'C-C1@1/4'));
  await expect(length('AE')).toHaveAccessibleName(/= √33/);

  await tapAll(page, 'rename E');
  await page.getByTestId('letter').fill('p');
  await page.getByTestId('letter').press('Enter');
  await expect(length('AP')).toBeAttached();

  await page.getByTestId('made-remove').first().tap();
  await expect(page.getByTestId('made')).toHaveCount(0);
  await page.getByTestId('undo').tap();
  await page.getByTestId('construct-done').tap();
  await page.getByRole('button', { name: '返回', exact: true }).tap();
  await page.getByTestId('stay').tap();
  await page.getByTestId('save-scene').tap();
  await expect(page.getByText(/已保存/).filter({ visible: true })).toBeVisible();

  await page.goto('/');
  await page.getByTestId('saved-scenes').tap();
  await page.getByTestId('saved-scene').tap();
  await expect(length('AP')).toHaveAccessibleName(/= √33/);
});
