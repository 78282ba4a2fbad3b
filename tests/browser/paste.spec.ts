import { expect, test } from '../support/browser';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

const PROBLEM = String.raw`正方体 $ABCD-A_1B_1C_1D_1$ 的棱长为 $\sqrt{3}$，饕餮<img src=x>。（1）求 $AC_1$ 的长；（2）求证：$BD \perp AC_1$。`;

test('a problem goes from the clipboard to its answers, and is saved with its text', async ({ page }) => {
  await page.goto('/');
  await page.evaluate((text) => navigator.clipboard.writeText(text), PROBLEM);
  for (const id of ['open-problem', 'problem-paste']) await page.getByTestId(id).tap();
  await expect(page.getByTestId('problem-text')).toHaveValue(/正方体/);
  await page.getByTestId('problem-draw').tap();
  await expect(page.getByTestId('clause-unread')).toContainText('饕餮');
  for (const id of ['toggle-unread', 'question-1-0']) await page.getByTestId(id).tap();
  await expect(page.getByTestId('answer-vectors')).toBeVisible();
  await page.getByTestId('save-scene').tap();
  await expect(page.getByText(/已保存/).filter({ visible: true })).toBeVisible();

  await page.goto('/');
  for (const id of ['saved-scenes', 'saved-scene', 'question-0-0']) await page.getByTestId(id).tap();
  await expect(page.getByTestId('answer')).toHaveAccessibleName('答案：3');
  await expect(page.getByTestId('problem-read')).toContainText('饕餮');
});

test("an example leads to its solid's formulas", async ({ page }) => {
  await page.goto('/');
  for (const id of ['open-problem', 'problem-example-1', 'question-0-0', 'answer-working'])
    await page.getByTestId(id).tap();
  await expect(page.getByTestId('param-h')).toHaveValue('12');
  await expect(page.getByTestId('measure-lateralArea').filter({ visible: true })).toHaveAccessibleName(/65π/);
});
