import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { storedOfType } from '../support/disk';
import { launch, PATIENTLY, PRO_OWNED, savedScene, tap, trial } from '../support/launch';

test('a double tap on an answer of the quiz counts once, and the next shape is another', async () => {
  await launch(PRO_OWNED);
  await tap('tool-nets');
  await tap('open-quiz');
  for (let round = 0; round < 2; round++) {
    const { onClick } = (await screen.findByTestId('quiz-folds', {}, PATIENTLY)).props;
    await act(async () => [1, 2].forEach(() => onClick({ nativeEvent: {} })));
    await tap('quiz-next');
  }
  const attempts = storedOfType('quizAttempt');
  expect(new Set(attempts.map(({ shapeId }) => shapeId)).size).toBe(2);
  expect(attempts.map(({ correct }) => correct)).toEqual(attempts.map(({ shapeId }) => shapeId.startsWith('net')));
});

test('the quiz is a tab beside the gallery, inside its trial, and says its verdict aloud', async () => {
  await launch();
  await tap('tool-nets');
  await tap('open-quiz');
  await tap('quiz-folds');
  expect(screen.getByRole('tab', { selected: true })).toHaveTextContent('测验');
  const [{ correct }] = storedOfType('quizAttempt');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(correct ? '回答正确' : '回答错误');

  await tap('open-gallery');
  expect(screen.getByRole('tab', { selected: true })).toHaveTextContent('展开图');
  expect(storedOfType('trialUse')).toMatchObject([{ toolId: 'nets', state: 'inUse' }]);
});

test('a problem keeps its answer back until the hint has been seen', async () => {
  await launch(PRO_OWNED);
  await tap('tool-problems');
  await tap('problem-7');
  await tap('reveal-answered');
  expect(screen.queryAllByTestId('answer').length).toBe(0);
  await tap('reveal-hintSeen');
  await tap('reveal-answered');
  expect(screen.getByTestId('answer')).toBeVisible();
  expect(storedOfType('problemProgress')).toMatchObject([{ problemId: 7, status: 'answered' }]);
});

test('each question of the quiz is saved as a scene of its own, and the score can be reset', async () => {
  await launch(PRO_OWNED);
  for (const id of ['tool-nets', 'open-quiz', 'quiz-folds', 'save-scene', 'quiz-next', 'save-scene']) await tap(id);
  expect(storedOfType('scene').map(({ toolState }) => toolState.unanswered)).toEqual([undefined, true]);
  await tap('reset-score');
  await tap('confirm-reset');
  expect(storedOfType('quizScore')).toEqual([{ answered: 0, correct: 0 }]);
});

test('a solved problem keeps its three views beside the solution’s figure, and can be done again', async () => {
  await launch(PRO_OWNED);
  for (const id of ['tool-problems', 'problem-5', 'reveal-hintSeen', 'reveal-answered', 'reveal-solved']) await tap(id);
  expect(screen.getAllByRole('img', { name: /配图/ })).toHaveLength(2);
  await tap('reset-problem');
  expect(screen.queryByTestId('answer')).toBeNull();
  expect(storedOfType('problemProgress')).toMatchObject([{ problemId: 5, status: 'new' }]);
});

async function openReadOnly(tool, toolState) {
  await launch(trial(tool, 'used'), savedScene(1, { tool, toolState }));
  await tap('saved-scenes');
  await tap('saved-scene');
  await screen.findByTestId('read-only', {}, PATIENTLY);
}

test('a read-only problem has its statement and not its answer', async () => {
  await openReadOnly('problems', { problemId: 13 });
  expect(screen.getByTestId('given')).toHaveAccessibleName(/所得截面的面积/);
  expect(screen.queryByTestId('measure-area')).toBeNull();
});

test('a read-only net is folded by 折叠', async () => {
  await openReadOnly('nets', { shapeId: 'net-1', symmetry: 0 });
  expect(screen.getByTestId('unfold')).toHaveTextContent('折叠');
});
