import { useCallback, useMemo, type ReactNode, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { cameraAt, homeCamera, type Camera } from '../../drawing/camera';
import type { Scene } from '../../state/scene';
import { useFigureStyle } from '../Notation/useFigureStyle';
import { Stage } from '../Stage/Stage';
import type { StageHandle, StageSettings } from '../Stage/types';
import { ViewButtons } from './ViewButtons';

export type ViewPatch = Partial<Pick<Scene, 'camera' | 'progress' | 'showLabels'>>;

interface Props extends Pick<StageSettings, 'animation' | 'playhead' | 'onTap' | 'onGrab' | 'onDraw'> {
  scene: Scene;
  name?: string;
  update(patch: ViewPatch): void;
  stage: RefObject<StageHandle | null>;
  overlay?: ReactNode;
}

/** A scene's live figure, with the buttons that change how it is seen. */
export function SceneStage({ scene, name, update, stage, overlay, ...settings }: Props) {
  const { t } = useTranslation();
  const { solidType, camera, showLabels } = scene;
  const { labelStyle, hiddenStyle } = useFigureStyle();
  const style = useMemo(
    () => ({ labelStyle, hiddenStyle, showLabels, emphasis: 1 }),
    [labelStyle, hiddenStyle, showLabels],
  );
  const { pose } = settings.animation;

  const reset = useCallback(() => stage.current?.reset(), [stage]);
  const setLabels = useCallback((shown: boolean) => update({ showLabels: shown }), [update]);
  const setOblique = useCallback(
    (on: boolean) => update({ camera: on ? homeCamera(pose, 'oblique') : null }),
    [update, pose],
  );

  return (
    <>
      <Stage
        ref={stage}
        name={name ?? t(`solids.${solidType}`)}
        camera={camera}
        onCameraChange={(moved: Camera | null) => update({ camera: moved })}
        style={style}
        {...settings}
      />
      {overlay}
      <ViewButtons
        onReset={reset}
        showLabels={showLabels}
        onShowLabels={setLabels}
        oblique={pose.front === undefined ? null : cameraAt(settings.animation, camera, 0).projection === 'oblique'}
        onOblique={setOblique}
      />
    </>
  );
}
