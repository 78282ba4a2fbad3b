import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConstructPanel } from '../../Components/Constructing/ConstructPanel';
import { useConstructing } from '../../Components/Constructing/useConstructing';
import { SceneScreen } from '../../Components/Scene/SceneScreen';
import { useScene, useSolid } from '../../Components/Scene/useScene';
import { useUnsavedFigure } from '../../Components/Scene/useUnsavedFigure';
import { sizePreview } from '../../Components/Sizes/sizePreview';
import type { StageHandle } from '../../Components/Stage/types';
import { nameOf, titleOf } from '../../geometry/solids/registry';
import { viewerAnimation, viewerTool } from '../../tools/viewer';
import { SolidPanel } from './SolidPanel';
import { useUnfolding } from './Unfolding/useUnfolding';

export function SolidViewer() {
  const { t } = useTranslation();
  const [scene, update] = useScene(viewerTool);
  const { toolState } = scene;
  const solid = useSolid(scene);
  const stage = useRef<StageHandle>(null);
  const [editing, setEditing] = useState<string | null>(null);
  const animation = useMemo(() => viewerAnimation(solid, toolState, editing), [solid, toolState, editing]);
  const subject = useMemo(() => titleOf(solid), [solid]);
  const ownUnfolding = useUnfolding(solid, scene, update);
  const withheld = toolState.cover !== undefined;
  const { onSaved } = useUnsavedFigure(scene);
  const constructing = useConstructing({ scene, update, model: solid, animation, withheld, stageRef: stage });
  const unfolding = toolState.revolving || constructing.open ? null : ownUnfolding;
  const preview = sizePreview(stage, scene, (sliding, key) =>
    viewerAnimation(sliding, toolState, editing ?? toolState.chosen ?? key),
  );

  return (
    <SceneScreen
      title={t(nameOf(solid))}
      {...{ subject, scene, update, animation, onSaved }}
      {...unfolding?.screen}
      {...constructing.screen}
    >
      {unfolding?.panel}
      {!constructing.open && <SolidPanel {...{ solid, scene, update }} onEdit={setEditing} onPreview={preview} />}
      {unfolding?.entry}
      <ConstructPanel constructing={constructing} />
    </SceneScreen>
  );
}
