import { type RefObject, useMemo, useRef, useState } from 'react';

import { still } from '../../figure/compose';
import type { FigureAnimation } from '../../figure/types';
import type { Marking } from '../../geometry/model/marking';
import { modelFigure } from '../../geometry/model/modelFigure';
import { isJoin } from '../../geometry/model/points';
import type { Mark, Model } from '../../geometry/model/types';
import { lengthOf } from '../../geometry/model/wording';
import type { Scene } from '../../state/scene';
import { pickingPose } from '../../tools/picks';
import type { StageHandle } from '../Stage/types';
import { type Entry, withLitEntry, withOffers } from './constructingFigure';
import { Prompt } from './Prompt';
import { usePointDrag } from './usePointDrag';
import { useSteps } from './useSteps';

type Part = Marking & Pick<Scene, 'progress'>;

interface Options {
  scene: Part;
  update(patch: Partial<Part>): void;
  /** The scene's model, with its marks. */
  model: Model;
  /** What the page shows while nothing is being constructed. */
  animation: FigureAnimation;
  /** Holds the segments' lengths back, while results are covered. */
  withheld?: boolean;
  stageRef?: RefObject<StageHandle | null>;
}

const entriesOf = (model: Model, marks: readonly Mark[], withheld?: boolean): Entry[] =>
  marks
    .filter((mark) => (isJoin(mark) ? mark.through : [mark.id]).every((id) => model.points.has(id)))
    .map((mark) => ({ mark, length: mark.kind === 'segment' && !withheld ? lengthOf(model, mark) : undefined }));

/** Lets the user add points, segments and planes to any model. `screen` is for `SceneScreen`, and the whole for `ConstructPanel`. */
export function useConstructing({ scene, update, model, animation: own, withheld, stageRef }: Options) {
  const { marks, names, progress } = scene;
  const [open, setOpen] = useState(false);
  const steps = useSteps(model, { marks, names }, update);
  const entries = useMemo(() => entriesOf(model, marks, withheld), [model, marks, withheld]);
  const lit = entries.find(({ mark }) => mark.id === steps.chosen);

  const { picks } = steps;
  const animation = useMemo((): FigureAnimation => {
    // A figure from conditions has a view that was chosen for its own points.
    const pose = model.freedom ? own.pose : pickingPose(model);
    if (open) return still(withLitEntry(withOffers(modelFigure(model), model, picks), model, lit), pose);
    if (!lit) return own;
    const closed = withLitEntry(own.at(0), model, lit);
    return { ...own, at: (t) => (t === 0 ? closed : own.at(t)) };
  }, [open, model, picks, lit, own]);

  const ownStage = useRef<StageHandle>(null);
  const stage = stageRef ?? ownStage;
  const onRest = (moved: Mark[]) => update({ marks: moved });
  const { dragging, onGrab } = usePointDrag({ model, marks, animation, stage, onRest });

  const whileOpen = {
    onTap: steps.onTap,
    player: undefined,
    pinned: <Prompt model={model} steps={steps} lit={dragging ? undefined : lit} onDone={() => show(false)} />,
  };

  function show(shown: boolean) {
    steps.restart();
    setOpen(shown);
    update({ progress: 0 });
  }

  return {
    open,
    show,
    model,
    steps,
    entries,
    dragging,
    screen: { animation, stageRef: stage, ...(progress === 0 && { onGrab }), ...(open && whileOpen) },
  };
}

export type Constructing = ReturnType<typeof useConstructing>;
