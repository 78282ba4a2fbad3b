import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../Components/Controls/Button';
import { ReportCard } from '../../Components/Notation/ReportCard';
import { SceneScreen } from '../../Components/Scene/SceneScreen';
import { useScene } from '../../Components/Scene/useScene';
import { useSceneRoute } from '../../Components/Scene/useSceneRoute';
import { cellsOf } from '../../geometry/nets/shapes';
import { netsTool, presentFold } from '../../tools/nets';
import { useLayoutText } from './useLayoutText';

export function Fold() {
  const { t } = useTranslation();
  const [scene, update] = useScene(netsTool);
  const { animation, report } = useMemo(() => presentFold(scene.toolState), [scene.toolState]);
  const { unanswered, ...shape } = scene.toolState;
  // A saved fold opens as it was saved, and one from the gallery plays.
  const [autoPlay] = useState(useSceneRoute().params?.savedId === undefined);
  return (
    <SceneScreen
      title={t('nets.title')}
      name={t('nets.shape', { layout: useLayoutText(cellsOf(shape)) })}
      scene={scene}
      update={update}
      animation={animation}
      player={{ autoPlay }}
    >
      <ReportCard report={report} />
      {unanswered && (
        <Button label={t('nets.reveal')} onPress={() => update({ toolState: shape })} testID="reveal-fold" />
      )}
    </SceneScreen>
  );
}
