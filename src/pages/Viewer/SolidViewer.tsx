import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SceneScreen } from '../../Components/Scene/SceneScreen';
import { useScene, useSolid } from '../../Components/Scene/useScene';
import { SizePanel } from '../../Components/Sizes/SizePanel';
import { nameOf, titleOf } from '../../geometry/solids/registry';
import type { Params } from '../../reading/readSolid';
import { viewerAnimation, viewerTool } from '../../tools/viewer';
import type { Cover } from '../../tools/viewer/cover';
import { FormulaCard } from './FormulaCard';
import { GoreChoice } from './GoreChoice';

export function SolidViewer() {
  const { t } = useTranslation();
  const [scene, update] = useScene(viewerTool);
  const { toolState } = scene;
  const solid = useSolid(scene);
  const [editing, setEditing] = useState<string | null>(null);
  const animation = useMemo(() => viewerAnimation(solid, toolState, editing), [solid, toolState, editing]);
  const subject = useMemo(() => titleOf(solid), [solid]);

  const resize = useCallback((params: Params) => update({ params }), [update]);
  const setCover = useCallback((cover?: Cover) => update({ toolState: { ...toolState, cover } }), [update, toolState]);
  const choose = useCallback(
    (chosen: string | null) => {
      setEditing(null);
      update({ toolState: { ...toolState, chosen } });
    },
    [update, toolState],
  );

  return (
    <SceneScreen
      title={t(nameOf(solid))}
      subject={subject}
      scene={scene}
      update={update}
      animation={animation}
      player={animation.motion ? undefined : { disabledReason: t('unfolding.torusReason') }}
    >
      {solid.body.kind === 'sphere' && (
        <GoreChoice value={toolState.gores} onChange={(gores) => update({ toolState: { ...toolState, gores } })} />
      )}
      <SizePanel solidType={scene.solidType} params={scene.params} onChange={resize} onFocusField={setEditing} />
      <FormulaCard
        solid={solid}
        chosen={toolState.chosen}
        onChoose={choose}
        cover={toolState.cover}
        onCover={setCover}
      />
    </SceneScreen>
  );
}
