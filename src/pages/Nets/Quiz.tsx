import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../Components/Controls/Button';
import { ReportCard } from '../../Components/Notation/ReportCard';
import { SceneScreen } from '../../Components/Scene/SceneScreen';
import { Status } from '../../Components/Text/Status';
import { Txt } from '../../Components/Text/Txt';
import { still } from '../../figure/compose';
import { foldsToCube } from '../../geometry/nets/folding';
import { drawShape } from '../../geometry/nets/quiz';
import { cellsOf } from '../../geometry/nets/shapes';
import { useAppDispatch } from '../../state/hooks';
import { recordQuizAttempt } from '../../state/practice';
import type { SceneParams } from '../../state/scene';
import { colors, space } from '../../theme/theme';
import { foldScene, presentFold } from '../../tools/nets';
import { NetsTabs } from './NetsTabs';
import { Score } from './Score';
import { useLayoutText } from './useLayoutText';

const ask = (previousId?: string) => foldScene({ ...drawShape(Math.random, previousId), unanswered: true });

export function Quiz() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation<NavigationProp<Record<string, SceneParams>>>();
  const [scene, setScene] = useState(() => ask());
  const [correct, setCorrect] = useState<boolean | null>(null);
  const shape = scene.toolState;
  /** Two taps can arrive before the buttons are gone, and must count once. */
  const answeredShape = useRef<typeof shape>(null);
  const cells = useMemo(() => cellsOf(shape), [shape]);
  const { animation, report } = useMemo(() => presentFold(shape), [shape]);
  const flat = useMemo(() => still(animation.at(0), animation.pose), [animation]);

  function answer(userAnswer: boolean) {
    if (answeredShape.current === shape) return;
    answeredShape.current = shape;
    const { shapeId, symmetry } = shape;
    const right = userAnswer === foldsToCube(cells);
    setCorrect(right);
    setScene((before) => ({ ...before, toolState: { shapeId, symmetry } }));
    void dispatch(recordQuizAttempt({ shapeId, userAnswer, correct: right }));
  }

  function next() {
    setScene(ask(shape.shapeId));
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
          <ReportCard report={report} />
        </>
      )}
      <Score />
    </SceneScreen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.m },
  verdict: { justifyContent: 'space-between' },
});
