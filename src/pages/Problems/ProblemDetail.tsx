import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../Components/Controls/Button';
import { Page } from '../../Components/Layout/Page';
import { RichText } from '../../Components/Notation/RichText';
import type { ScreenProps } from '../../routes/types';
import { useAppSelector } from '../../state/hooks';
import { problemStatusOf } from '../../state/practice';
import { space } from '../../theme/theme';
import { problemOf, sceneOfProblem } from '../../tools/problems/catalogue';
import { figuresOf } from '../../tools/problems/figures';
import { ProblemPicture } from './ProblemPicture';
import { Solution } from './Solution';

export function ProblemDetail({ route, navigation }: ScreenProps<'problem'>) {
  const { t } = useTranslation();
  const problem = problemOf(route.params.problemId);
  const { views, stated, solved } = useMemo(() => figuresOf(problem.sceneSeed), [problem]);
  // The steps name points that the statement's figure does not have.
  const withSteps = useAppSelector((state) => problemStatusOf(state, problem.id) === 'solved');

  return (
    <Page title={t('problems.numbered', { number: problem.id })}>
      <View style={styles.column}>
        <RichText text={problem.statement} />
        <ProblemPicture
          figure={views ?? (withSteps ? solved : stated)}
          name={t('problems.figure', { number: problem.id })}
        />
        <Button
          kind="primary"
          label={t('problems.open')}
          onPress={() => navigation.push('problems', { scene: sceneOfProblem(problem) })}
          testID="open-scene"
        />
        <Solution
          problem={problem}
          figure={views && <ProblemPicture figure={solved} name={t('problems.solutionFigure')} />}
        />
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({ column: { gap: space.m } });
