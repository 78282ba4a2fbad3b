import { useCallback, useImperativeHandle, useLayoutEffect, useMemo, useRef, type Ref } from 'react';
import { useTranslation } from 'react-i18next';

import type { Board } from '../../Components/Ink/Board';
import type { PenTip } from '../../Components/Ink/Pen';
import { PenLayer, usePenPlace } from '../../Components/Ink/PenLayer';
import { useFigureStyle } from '../../Components/Notation/useFigureStyle';
import type { Playhead } from '../../Components/PlayerBar/Playhead';
import { ViewButtons } from '../../Components/Scene/ViewButtons';
import { Stage, type StageHandle } from '../../Components/Stage/Stage';
import type { Camera } from '../../drawing/camera';
import type { Drawing } from '../../drawing/drawing';
import type { GifSource } from '../../services/exports/makeGif';
import type { Scene } from '../../state/scene';
import { solidName } from '../../state/whichSolid';
import { colors } from '../../theme/theme';
import type { Presentation } from '../../tools/types';
import { gifSourceOf } from './gifSourceOf';
import { worksheetOf } from './worksheetOf';

/** Labels and lines are this much larger than on a page, for the back of the room. */
const EMPHASIS = 1.4;

export interface CanvasHandle extends Pick<StageHandle, 'drawing' | 'rest' | 'preview'> {
  gifSource(): GifSource;
  /** With the figure of `answers`, values and all, or else with the one on screen and only its letters. */
  worksheet(answers: Presentation | null): Drawing;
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
  const { solidType, params, camera, showLabels } = scene;
  const { animation, flat } = presentation;
  const { labelStyle, hiddenStyle } = useFigureStyle();
  const style = useMemo(
    () => ({ labelStyle, hiddenStyle, showLabels, emphasis: EMPHASIS }),
    [labelStyle, hiddenStyle, showLabels],
  );
  const stage = useRef<StageHandle>(null);
  const [pen, placePen] = usePenPlace();
  const drawnScale = useRef<number>(null);
  const onDraw = useCallback(
    (drawing: Drawing) => {
      drawnScale.current = drawing.view.scale;
      placePen(drawing);
    },
    [placePen],
  );
  // Strokes are in the model's units, and a cube of edge 20 looks just like one of edge 2.
  useLayoutEffect(() => {
    const before = drawnScale.current;
    const after = before && stage.current?.drawing()?.view.scale;
    if (!before || !after) return;
    drawnScale.current = after;
    board.rescale(before / after);
  }, [board, solidType, params]);

  useImperativeHandle(ref, () => ({
    drawing: () => stage.current?.drawing() ?? null,
    rest: () => stage.current?.rest(),
    preview: (other) => stage.current?.preview(other),
    gifSource: () => gifSourceOf(presentation, camera, stage.current!.drawing()!, style, stage.current!.labels()),
    worksheet: (answers) => worksheetOf(answers ?? presentation, camera, playhead.value, style, answers !== null),
  }));

  const solid = t(presentation.ownFigure ?? solidName(scene));
  return (
    <>
      <Stage
        ref={stage}
        {...{ animation, flat, camera, onCameraChange, playhead, style, onDraw }}
        room={board.extent}
        name={flat ? t('views.figure', { solid }) : solid}
        background={colors.white}
        locked={tip !== null}
      />
      <PenLayer ref={pen} board={board} tip={tip} stage={stage} />
      <ViewButtons onReset={() => stage.current?.reset()} />
    </>
  );
}
