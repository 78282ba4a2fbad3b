import { useImperativeHandle, useMemo, useRef, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import type { Board } from '../../Components/Ink/Board';
import type { PenTip } from '../../Components/Ink/Pen';
import { PenLayer, usePenPlace } from '../../Components/Ink/PenLayer';
import { useFigureStyle } from '../../Components/Notation/useFigureStyle';
import type { Playhead } from '../../Components/PlayerBar/Playhead';
import { FlatStage, type FlatStageHandle } from '../../Components/Stage/FlatStage';
import { Stage, type StageHandle } from '../../Components/Stage/Stage';
import type { Camera } from '../../drawing/camera';
import type { Drawing } from '../../drawing/drawing';
import type { GifSource } from '../../services/exports/makeGif';
import type { Scene } from '../../state/scene';
import type { Presentation } from '../../state/tools/types';
import { colors } from '../../theme/theme';
import { gifSourceOf } from './gifSourceOf';

/** Labels and lines are this much larger than on a page, for the back of the room. */
const EMPHASIS = 1.4;

export interface CanvasHandle {
  /** What is on screen. */
  drawing(): Drawing | null;
  gifSource(shown: Drawing): GifSource;
  /** Stops a glide, so that the scene's camera is what is on screen. */
  rest(): void;
}

interface Props {
  scene: Scene;
  presentation: Presentation;
  playhead: Playhead;
  onCameraChange(camera: Camera | null): void;
  board: Board;
  tip: PenTip | null;
  ref: Ref<CanvasHandle>;
}

/** The figure on white, and the strokes over it. */
export function Canvas({ scene, presentation, playhead, onCameraChange, board, tip, ref }: Props) {
  const { t } = useTranslation();
  const { camera, showLabels } = scene;
  const { animation, flat } = presentation;
  const { labelStyle, hiddenStyle } = useFigureStyle();
  const style = useMemo(
    () => ({ labelStyle, hiddenStyle, showLabels, emphasis: EMPHASIS }),
    [labelStyle, hiddenStyle, showLabels],
  );
  const stage = useRef<StageHandle>(null);
  const sheet = useRef<FlatStageHandle>(null);
  const [pen, onDraw] = usePenPlace();

  useImperativeHandle(ref, () => ({
    drawing: () => (stage.current ?? sheet.current)?.drawing() ?? null,
    gifSource: (shown) => gifSourceOf(presentation, camera, shown, style, stage.current?.labels()),
    rest: () => stage.current?.rest(),
  }));

  const solid = t(`solids.${scene.solidType}`);
  const shared = { animation, camera, onCameraChange, style, onDraw };
  return (
    <>
      {flat ? (
        <FlatStage ref={sheet} {...shared} flat={flat} name={t('views.figure', { solid })} />
      ) : (
        <Stage
          ref={stage}
          {...shared}
          playhead={playhead}
          name={solid}
          background={colors.white}
          locked={tip !== null}
        />
      )}
      <PenLayer ref={pen} board={board} tip={tip} />
    </>
  );
}
