import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { storedOfType } from '../support/disk';
import { launch, PATIENTLY, PRO_OWNED, tap } from '../support/launch';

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
