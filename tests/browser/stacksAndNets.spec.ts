import { countActivity } from '../support/activity';
import { centreOf, expect, test } from '../support/browser';
import { exported, onScreen } from '../support/classroom';
import { endTrial } from '../support/endTrial';
import { pixelsApart } from '../support/pixels';
import { PRO_OWNED, seedStorage, storedData } from '../support/seedStorage';

const onTop = (page, id) => page.getByTestId(id).filter({ visible: true });
const squares = (places: string) => places.split(' ').map(([row, column]) => `square-${row}-${column}`);

async function tap(page, ...ids: string[]) {
  for (const id of ids) await onTop(page, id).tap();
}

test('an own net is drawn, written on, marked and guessed, and opens whole after the trial', async ({ page }) => {
  await countActivity(page);
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.goto('/');
  await tap(page, 'tool-nets', 'own-net', ...squares('01 10 11 12 13 31'));
  await expect(page.getByTestId('headline')).toContainText('连成一片');
  await tap(page, ...squares('31 21'), 'net-done', 'net-write');
  await page.getByTestId('face-0').fill('建设美丽中😀');
  await tap(page, 'write-done');
  await expect(page.getByTestId('write-fault')).toContainText('写不了“😀”');
  await page.getByTestId('face-0').fill('建设美丽中国');
  await tap(page, 'write-done', 'net-mark');
  const { x, y } = await centreOf(onTop(page, 'figure'));
  // The two ends of the side in the middle of the cross.
  for (const down of [-35, 35]) await page.touchscreen.tap(x, y + down);
  await tap(page, 'net-done');
  await expect(page.getByTestId('unfold')).toHaveCount(0);
  await tap(page, 'quiz-does-not');
  await expect(page.getByTestId('verdict')).toHaveText('回答错误');
  await tap(page, 'upright-5');
  const saved = await onScreen(page);
  await tap(page, 'save-scene');
  await expect.poll(() => storedData(page, 'scene')).toHaveLength(1);

  await page.getByRole('button', { name: '返回', exact: true }).tap();
  await endTrial(page);
  await page.reload();
  await tap(page, 'saved-scenes', 'saved-scene');
  await expect(page.getByTestId('read-only')).toBeVisible();
  await expect(page.getByTestId('headline')).toContainText('面“建”与面“国”相对');
  await expect(page.getByTestId('measure-AB')).toHaveAccessibleName(/= 1$/);
  await expect.poll(async () => pixelsApart(await onScreen(page), saved, 0)).toBe(0);
});

test('the quiz asks for an opposite face, and keeps the answer', async ({ page }) => {
  await page.goto('/');
  await tap(page, 'tool-nets', 'open-quiz');
  // The foot of the range draws one of the first two nets as it lies, and its top square.
  await page.evaluate('Math.random = ((random) => () => random() / 20)(Math.random)');
  await tap(page, 'quiz-kind-opposite', 'quiz-face-6');
  await expect(page.getByTestId('verdict')).toHaveText('回答正确');
  await expect.poll(() => storedData(page, 'quizAttempt')).toMatchObject([{ asked: 0, userAnswer: 5, correct: true }]);
});

test('a stack is built, then found from views, and its worksheet gives nothing away', async ({ page }) => {
  const value = (id, wanted) => expect(onTop(page, `measure-${id}`)).toHaveAccessibleName(new RegExp(`= ${wanted}$`));
  await seedStorage(page, PRO_OWNED);
  await page.goto('/');
  await tap(page, 'tool-views', 'views-built', 'stack-clear', 'square-2-1', 'height-2', 'height-1', 'height-2');
  await value('surfaceArea', 22);
  const { x, y } = await centreOf(page.getByTestId('figure'));
  await tap(page, 'stack-remove');
  await page.touchscreen.tap(x, y);
  await value('cubes', 4);
  await tap(page, 'undo');
  await value('cubes', 5);

  await tap(page, 'views-fromViews', 'stack-clear', ...squares('30 41'));
  await expect(page.getByTestId('misfit')).toContainText('长对正');
  await tap(page, 'draw-top', 'square-0-2');
  await value('fewest', 5);
  await value('most', 6);
  await tap(page, 'open-tools', 'menu-classroom');
  // Six straight lines draw each of the two views.
  expect(String((await exported(page, 'svg')).bytes).match(/<polyline/g)).toHaveLength(12);
});
