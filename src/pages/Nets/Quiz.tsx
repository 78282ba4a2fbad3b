import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../Components/Controls/Button';
import { Choice } from '../../Components/Controls/Choice';
import { WrapRow } from '../../Components/Layout/WrapRow';
import { ReportCard } from '../../Components/Notation/ReportCard';
import { SceneScreen } from '../../Components/Scene/SceneScreen';
import { still } from '../../figure/compose';
import { drawFace, drawShape } from '../../geometry/nets/quiz';
import { cellsOf, type PlacedShape } from '../../geometry/nets/shapes';
import { useAppDispatch } from '../../state/hooks';
import { recordQuizAttempt } from '../../state/practice';
import type { SceneParams } from '../../state/scene';
import { foldScene, presentFold } from '../../tools/nets';
import { answered } from '../../tools/nets/edits';
import { rightGuess, type Guess } from '../../tools/nets/state';
import { NetsTabs } from './NetsTabs';
import { Guesses, GuessVerdict } from './Guesses';
import { Score } from './Score';
import { useLayoutText } from './useLayoutText';

const KINDS = ['folds', 'opposite'] as const;

type Kind = (typeof KINDS)[number];
type Question = PlacedShape & { asked?: number; unanswered?: boolean };

const ask = (kind: Kind, previousId?: string) =>
  foldScene<Question>({ ...(kind === 'folds' ? drawShape : drawFace)(Math.random, previousId), unanswered: true });

export function Quiz() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation<NavigationProp<Record<string, SceneParams>>>();
  const [scene, setScene] = useState(() => ask('folds'));
  const [correct, setCorrect] = useState<boolean | null>(null);
  const shape = scene.toolState;
  const kind: Kind = shape.asked === undefined ? 'folds' : 'opposite';
  /** Two taps can arrive before the buttons are gone, and must count once. */
  const answeredShape = useRef<typeof shape>(null);
  const cells = useMemo(() => cellsOf(shape), [shape]);
  const { animation, report } = useMemo(() => presentFold(shape), [shape]);
  const flat = useMemo(() => still(animation.at(0), animation.pose), [animation]);

  function answer(userAnswer: Guess) {
    if (answeredShape.current === shape) return;
    answeredShape.current = shape;
    const { shapeId, asked } = shape;
    const right = userAnswer === rightGuess(shape);
    setCorrect(right);
    setScene((before) => ({ ...before, toolState: answered(shape) }));
    void dispatch(recordQuizAttempt({ shapeId, asked, userAnswer, correct: right }));
  }

  function next(wanted: Kind) {
    setScene(ask(wanted, shape.shapeId));
    setCorrect(null);
    // Each question is a scene of its own, and is never saved over the one before.
    navigation.setParams({ savedId: undefined });
  }

  return (
    <SceneScreen
      title={<NetsTabs />}
      name={t('nets.shape', { layout: useLayoutText(cells) })}
      scene={scene}
      update={(patch) => setScene((before) => (before.toolState === shape ? { ...before, ...patch } : before))}
      animation={correct === null ? flat : animation}
      player={{ autoPlay: true }}
    >
      {correct !== null && (
        <WrapRow arrange="spread">
          <GuessVerdict correct={correct} />
          <Button kind="primary" label={t('nets.next')} onPress={() => next(kind)} testID="quiz-next" />
        </WrapRow>
      )}
      <ReportCard report={{ ...report, given: undefined }} />
      {correct === null && (
        <WrapRow arrange="centred">
          <Guesses state={shape} onGuess={answer} />
        </WrapRow>
      )}
      <Score />
      <Choice
        label={t('nets.kind')}
        options={KINDS.map((value) => ({ value, label: t(`nets.kinds.${value}`), testID: `quiz-kind-${value}` }))}
        value={kind}
        onChange={(chosen) => chosen === kind || next(chosen)}
      />
    </SceneScreen>
  );
}
