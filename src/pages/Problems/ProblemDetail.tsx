import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../Components/Controls/Button';
import { Page } from '../../Components/Layout/Page';
import { RichText } from '../../Components/Notation/RichText';
import { useFigureStyle } from '../../Components/Notation/useFigureStyle';
import { FlatPicture } from '../../Components/SkiaView/FlatPicture';
import { drawAnimation } from '../../drawing/drawFigure';
import { DEFAULT_STYLE } from '../../drawing/drawing';
import type { ScreenProps } from '../../routes/types';
import { useAppSelector } from '../../state/hooks';
import { problemStatusOf } from '../../state/practice';
import { problemOf, sceneOfProblem } from '../../state/tools/problems/catalogue';
import { figuresOf } from '../../state/tools/problems/figures';
import { space } from '../../theme/theme';
import { Solution } from './Solution';

const PICTURE = { width: 288, height: 288 };

export function ProblemDetail({ route, navigation }: ScreenProps<'problem'>) {
  const { t } = useTranslation();
  const problem = problemOf(route.params.problemId);
  const settings = useFigureStyle();
  // The steps name points that the statement's figure does not have.
  const withSteps = useAppSelector((state) => problemStatusOf(state, problem.id) === 'solved');
  const drawing = useMemo(() => {
    const figure = figuresOf(problem.sceneSeed)[withSteps ? 'solved' : 'stated'];
    const style = { ...DEFAULT_STYLE, ...settings, emphasis: 0.85 };
    return typeof figure === 'function' ? figure(null, PICTURE, style) : drawAnimation(figure, null, 0, PICTURE, style);
  }, [problem, settings, withSteps]);

  return (
    <Page title={t('problems.numbered', { number: problem.id })}>
      <View style={styles.column}>
        <RichText text={problem.statement} />
        <View accessible role="img" aria-label={t('problems.figure', { number: problem.id })} style={styles.picture}>
          <FlatPicture drawing={drawing} />
        </View>
        <Button
          kind="primary"
          label={t('problems.open')}
          onPress={() => navigation.push('problems', { scene: sceneOfProblem(problem) })}
          testID="open-scene"
        />
        <Solution problem={problem} />
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({ column: { gap: space.m }, picture: { alignSelf: 'center' } });
