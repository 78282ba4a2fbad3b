import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { RichText } from '../../Components/Notation/RichText';
import { SceneScreen } from '../../Components/Scene/SceneScreen';
import { useScene } from '../../Components/Scene/useScene';
import { presentProblem, problemsTool } from '../../tools/problems';
import { problemOf } from '../../tools/problems/catalogue';
import { figuresOf } from '../../tools/problems/figures';
import { ProblemPicture } from './ProblemPicture';
import { Solution } from './Solution';

export function ProblemScene() {
  const { t } = useTranslation();
  const [scene, update] = useScene(problemsTool);
  const problem = problemOf(scene.toolState.problemId);
  const { animation } = useMemo(() => presentProblem(scene.toolState), [scene.toolState]);
  const { views } = useMemo(() => figuresOf(problem.sceneSeed), [problem]);
  return (
    <SceneScreen
      title={t('problems.numbered', { number: problem.id })}
      scene={scene}
      update={update}
      animation={animation}
    >
      <RichText text={problem.statement} />
      {views && <ProblemPicture figure={views} name={t('problems.figure', { number: problem.id })} />}
      <Solution problem={problem} onReset={() => update({ progress: 0 })} />
    </SceneScreen>
  );
}
