import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { RichText } from '../../Components/Notation/RichText';
import { SceneScreen } from '../../Components/Scene/SceneScreen';
import { useScene } from '../../Components/Scene/useScene';
import { problemOf } from '../../state/tools/problems/catalogue';
import { figuresOf } from '../../state/tools/problems/figures';
import { problemsModel } from '../../state/tools/problems';
import { Solution } from './Solution';

export function ProblemScene() {
  const { t } = useTranslation();
  const [scene, update] = useScene(problemsModel);
  const problem = problemOf(scene.toolState.problemId);
  const { solved } = useMemo(() => figuresOf(problem.sceneSeed), [problem]);
  return (
    <SceneScreen
      title={t('problems.numbered', { number: problem.id })}
      scene={scene}
      update={update}
      animation={solved}
      player={
        problem.sceneSeed.tool === 'nets' ? { playLabel: t('nets.fold'), backLabel: t('nets.unfold') } : undefined
      }
    >
      <RichText text={problem.statement} />
      <Solution problem={problem} />
    </SceneScreen>
  );
}
