import { expect, test } from '../support/browser';

test.use({ viewport: { width: 320, height: 568 } });

const WHOLE = { ratio: 0.99 };

test('the prompt, a refusal and the answer stay in view while points are taken from the list', async ({ page }) => {
  const tap = async (...ids: string[]) => {
    for (const id of ids) await page.getByTestId(id).tap();
  };
  await page.goto('/');
  await tap('tool-measure', 'pick-list', 'pick-A', 'pick-C1', 'pick-C-D@1/2');
  await expect(page.getByTestId('prompt')).toBeInViewport(WHOLE);
  await tap('pick-C-D@1/2');
  await expect(page.getByTestId('headline')).toBeInViewport(WHOLE);
  await tap('pick-D');
  await expect(page.getByTestId('measure-cos')).toBeInViewport(WHOLE);
  await expect(page.getByTestId('measure-cos')).toHaveAccessibleName(/= √3\/3/);
});

test('every solid can be laid out, a typed size is whole, and its refusal outlasts the keypad', async ({ page }) => {
  await page.goto('/');
  await page.getByTestId('tool-spheres').tap();
  await page.getByTestId('show-all').tap();
  const last = (await page.getByRole('radio', { name: '圆环体' }).boundingBox())!;
  expect(last.x + last.width).toBeLessThan(320);

  await page.getByRole('radio', { name: '长方体' }).tap();
  const field = page.getByTestId('param-b');
  await field.tap();
  for (const key of '12√13/5') await page.getByTestId(`key-${key}`).tap();
  await expect(field).toBeInViewport(WHOLE);
  expect(await field.evaluate((input) => input.scrollWidth - input.clientWidth)).toBe(0);
  for (const key of ['/', 'done']) await page.getByTestId(`key-${key}`).tap();
  await expect(page.getByTestId('keypad')).toBeHidden();
  await expect(page.getByTestId('size-message')).toBeInViewport(WHOLE);
});
