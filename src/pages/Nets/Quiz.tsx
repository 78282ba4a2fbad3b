import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../Components/Controls/Button';
import { ReportCard } from '../../Components/Notation/ReportCard';
import { SceneScreen } from '../../Components/Scene/SceneScreen';
import { Status } from '../../Components/Text/Status';
import { Txt } from '../../Components/Text/Txt';
import { still } from '../../figure/compose';
import { foldAnimation } from '../../geometry/nets/foldAnimation';
import { foldsToCube } from '../../geometry/nets/folding';
import { drawShape } from '../../geometry/nets/quiz';
import { cellsOf } from '../../geometry/nets/shapes';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { quizScoreOf, recordQuizAttempt } from '../../state/practice';
import { foldScene, presentFold } from '../../state/tools/nets';
import { colors, space } from '../../theme/theme';
import { NetsTabs } from './NetsTabs';
import { useLayoutText } from './useLayoutText';

export function Quiz() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const score = useAppSelector(quizScoreOf);
  const [scene, setScene] = useState(() => foldScene(drawShape(Math.random)));
  const [correct, setCorrect] = useState<boolean | null>(null);
  const shape = scene.toolState;
  /** Two taps can arrive before the buttons are gone, and must count once. */
  const answeredShape = useRef<typeof shape>(null);
  const cells = useMemo(() => cellsOf(shape), [shape]);
  const folded = useMemo(() => presentFold(shape), [shape]);
  const asked = useMemo(() => {
    const plain = foldAnimation(cells, { plain: true });
    return still(plain.at(0), plain.pose);
  }, [cells]);

  function answer(userAnswer: boolean) {
    if (answeredShape.current === shape) return;
    answeredShape.current = shape;
    const right = userAnswer === foldsToCube(cells);
    setCorrect(right);
    void dispatch(recordQuizAttempt({ shapeId: shape.shapeId, userAnswer, correct: right }));
  }

  function next() {
    setScene(foldScene(drawShape(Math.random, shape.shapeId)));
    setCorrect(null);
  }

  return (
    <SceneScreen
      title={<NetsTabs />}
      name={t('nets.shape', { layout: useLayoutText(cells) })}
      scene={scene}
      update={(patch) => setScene((before) => (before.toolState === shape ? { ...before, ...patch } : before))}
      animation={correct === null ? asked : folded.animation}
      player={{ playLabel: t('nets.fold'), backLabel: t('nets.unfold'), autoPlay: true }}
    >
      {correct === null ? (
        <>
          <Txt variant="title">{t('nets.question')}</Txt>
          <View style={styles.row}>
            <Button label={t('nets.yes')} onPress={() => answer(true)} testID="quiz-folds" />
            <Button label={t('nets.no')} onPress={() => answer(false)} testID="quiz-does-not" />
          </View>
        </>
      ) : (
        <>
          <View style={[styles.row, styles.verdict]}>
            <Status
              variant="title"
              color={correct ? colors.success : colors.error}
              testID="verdict"
              text={t(correct ? 'nets.correct' : 'nets.incorrect')}
            />
            <Button kind="primary" label={t('nets.next')} onPress={next} testID="quiz-next" />
          </View>
          <ReportCard report={folded.report} />
        </>
      )}
      <Txt variant="caption" color={colors.quiet} testID="score">
        {t('nets.score', { ...score })}
      </Txt>
    </SceneScreen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.m },
  verdict: { justifyContent: 'space-between' },
});
