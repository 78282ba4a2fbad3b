import { useCallback, useMemo, type ReactNode, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import type { Camera } from '../../drawing/camera';
import type { Scene } from '../../state/scene';
import { solidName } from '../../state/whichSolid';
import { useFigureStyle } from '../Notation/useFigureStyle';
import { Stage } from '../Stage/Stage';
import type { StageHandle, StageSettings } from '../Stage/types';
import { useOblique } from './useOblique';
import { ViewButtons } from './ViewButtons';

export type ViewPatch = Partial<Pick<Scene, 'camera' | 'progress' | 'showLabels'>>;

interface Props extends Pick<
  StageSettings,
  'animation' | 'flat' | 'playhead' | 'room' | 'stacked' | 'onTap' | 'onGrab' | 'onDraw'
> {
  scene: Scene;
  name?: string;
  update(patch: ViewPatch): void;
  stage: RefObject<StageHandle | null>;
  overlay?: ReactNode;
}

/** A scene's live figure, with the buttons that change how it is seen. */
export function SceneStage({ scene, name, update, stage, overlay, ...settings }: Props) {
  const { t } = useTranslation();
  const { camera, showLabels } = scene;
  const { labelStyle, hiddenStyle } = useFigureStyle();
  const style = useMemo(
    () => ({ labelStyle, hiddenStyle, showLabels, emphasis: 1 }),
    [labelStyle, hiddenStyle, showLabels],
  );

  const reset = useCallback(() => stage.current?.reset(), [stage]);
  const setLabels = useCallback((shown: boolean) => update({ showLabels: shown }), [update]);
  const setCamera = useCallback((moved: Camera | null) => update({ camera: moved }), [update]);
  const [oblique, setOblique] = useOblique(settings.animation.pose, camera, setCamera);

  return (
    <>
      <Stage
        ref={stage}
        name={name ?? t(solidName(scene))}
        camera={camera}
        onCameraChange={setCamera}
        style={style}
        {...settings}
      />
      {overlay}
      <ViewButtons
        onReset={reset}
        showLabels={settings.flat ? null : showLabels}
        onShowLabels={setLabels}
        oblique={oblique}
        onOblique={setOblique}
      />
    </>
  );
}
