import { countActivity } from '../support/activity';
import { expect, test } from '../support/browser';
import { endTrial } from '../support/endTrial';
import { pictureOf } from '../support/pictures';
import { findPixels } from '../support/pixels';
import { seedStorage, storedData, PRO_OWNED } from '../support/seedStorage';
import { settle } from '../support/settle';

const PAIRS = {
  yellow: (red, green, blue) => red > blue + 70 && green > blue + 40,
  blue: (red, green, blue) => blue > red + 55 && green > red + 20,
  green: (red, green, blue) => green > red + 25 && green > blue + 15,
};

const onTop = (page, id) => page.getByTestId(id).filter({ visible: true });
const back = (page) => page.getByRole('button', { name: '返回', exact: true }).tap();

test.beforeEach(({ page }) => countActivity(page));

test('acceptance 7: Net fold with matched colors', async ({ page, touch }) => {
  await page.goto('/');
  await page.getByTestId('tool-nets').tap();
  await expect(page.getByTestId(/^net-\d+$/)).toHaveCount(11);
  await expect(page.getByTestId(/^trick-\d+$/)).toHaveCount(24);
  await page.getByTestId('net-1').tap();
  await expect(page.getByTestId('scrubber')).toHaveAttribute('aria-valuenow', '100');
  await expect(page.getByTestId('headline')).toContainText('能折成正方体');

  async function areas() {
    await settle(page);
    const picture = await pictureOf(page.getByTestId('figure'));
    return Object.values(PAIRS).map((isPair) => findPixels(picture, isPair).count);
  }
  const near = await areas();
  for (const area of near) expect(area).toBeGreaterThan(10_000);
  // Tipped by half a turn, the cube shows the three opposite faces, each as large as its partner was.
  for (let half = 0; half < 2; half++) await touch.drag({ x: 195, y: 150 }, { x: 195, y: 345 });
  (await areas()).forEach((area, pair) => expect(area / near[pair]).toBeCloseTo(1, 1));
});

test('acceptance 8: Quiz saved', async ({ page }) => {
  await page.goto('/');
  await page.getByTestId('tool-nets').tap();
  // The upper half of the range draws a trick shape.
  await page.evaluate('Math.random = ((random) => () => 0.5 + random() / 2)(Math.random)');
  await page.getByTestId('open-quiz').tap();
  await page.getByTestId('quiz-folds').tap();
  await expect(page.getByTestId('verdict')).toHaveText('回答错误');
  await expect(page.getByTestId('scrubber')).toHaveAttribute('aria-valuenow', '100');
  await expect
    .poll(() => storedData(page, 'quizAttempt'))
    .toMatchObject([{ shapeId: expect.stringMatching(/^trick/), userAnswer: true, correct: false }]);

  await page.getByTestId('quiz-next').tap();
  await page.getByTestId('quiz-does-not').tap();
  await expect(page.getByTestId('verdict')).toHaveText('回答正确');
  await expect(page.getByTestId('score')).toHaveText('已答 2 题，答对 1 题');
  await expect.poll(() => storedData(page, 'quizScore')).toEqual([{ answered: 2, correct: 1 }]);
});

test('a problem reveals its parts in order, and its scene stays inside the trial', async ({ page }) => {
  await page.goto('/');
  await page.getByTestId('tool-problems').tap();
  await page.getByTestId('problem-13').tap();
  await expect(page.getByTestId('reveal-answered')).toBeDisabled();
  await page.getByTestId('reveal-hintSeen').tap();
  await expect(page.getByTestId('reveal-solved')).toBeDisabled();
  await page.getByTestId('open-scene').tap();
  await expect(page.getByTestId('figure')).toBeVisible();
  await onTop(page, 'reveal-answered').tap();
  await back(page);
  await expect(page.getByTestId('figure')).toHaveCount(0);
  await back(page);
  await expect(page.getByTestId('problem-13')).toContainText('已看答案');
  expect(await storedData(page, 'trialUse')).toMatchObject([{ toolId: 'problems', state: 'inUse' }]);
  await endTrial(page);
  await page.getByTestId('tool-problems').tap();
  await expect(page.getByTestId('paywall')).toBeVisible();
});

test("a problem's status and its saved scene outlast a relaunch", async ({ page }) => {
  await seedStorage(page, PRO_OWNED);
  await page.goto('/');
  await page.getByTestId('tool-problems').tap();
  await page.getByTestId('problem-24').tap();
  for (const part of ['hintSeen', 'answered', 'solved']) await page.getByTestId(`reveal-${part}`).tap();
  await page.getByTestId('open-scene').tap();
  await page.getByTestId('save-scene').tap();
  await expect.poll(() => storedData(page, 'scene')).toHaveLength(1);

  await page.reload();
  await page.getByTestId('saved-scenes').tap();
  await page.getByTestId('saved-scene').tap();
  await expect(page.getByRole('heading', { name: '第 24 题' })).toBeVisible();
  await expect(page.getByRole('heading', { name: '解析' })).toBeVisible();
});
