import { useMemo, useState } from 'react';

import { pick } from '../../drawing/picking';
import type { ScreenPoint, View } from '../../drawing/View';
import { overlay } from '../../figure/compose';
import type { FigureAnimation } from '../../figure/types';
import { type Candidate, candidateParts, candidatesOf, type Ratio } from '../../geometry/model/candidates';
import { pickedPoints, type PointChoice } from '../../geometry/model/marking';
import type { Model, ModelPoint, PointId } from '../../geometry/model/types';

interface Options {
  model: Model;
  /** The tool's figure, without the points on offer. */
  animation: FigureAnimation;
  picks: readonly PointId[];
  /** How many picks the tool takes. */
  needed: number;
  /** True where the last pick cannot be used, so that the next one takes its place. */
  refused?: boolean;
  onChange(choices: PointChoice[]): void;
}

export interface Picking {
  model: Model;
  picked: ModelPoint[];
  /** Empty once the tool has all its points. */
  candidates: Candidate[];
  /** The tool's figure, with a dot on each candidate. */
  animation: FigureAnimation;
  ratio: Ratio;
  setRatio(ratio: Ratio): void;
  add(choice: PointChoice): void;
  undo(): void;
  clear(): void;
  onTap(point: ScreenPoint, view: View): void;
}

/** Lets the user choose points of a solid, on the figure or from `PickingPanel`'s list. */
export function usePicking({ model, animation, picks: wanted, needed, refused = false, onChange }: Options): Picking {
  const [ratio, setRatio] = useState<Ratio>([1, 1]);
  const picked = pickedPoints(model, wanted);
  const picks = picked.map(({ id }) => id);
  const open = refused || picks.length < needed;
  const candidates = useMemo(() => (open ? candidatesOf(model, ratio) : []), [open, model, ratio]);
  const offering = useMemo((): FigureAnimation => {
    const { dots, labels } = candidateParts(model, candidates);
    return {
      ...animation,
      at(t) {
        const figure = animation.at(t);
        // The tool's own marks go on top, so that a picked point keeps its colour.
        return overlay({ ...figure, dots, labels }, { dots: figure.dots, labels: figure.labels });
      },
    };
  }, [animation, model, candidates]);
  const add = (choice: PointChoice) => onChange([...(refused ? picks.slice(0, -1) : picks), choice]);
  return {
    model,
    picked,
    candidates,
    animation: offering,
    ratio,
    setRatio,
    add,
    undo: () => onChange(picks.slice(0, -1)),
    clear: () => onChange([]),
    onTap(point, view) {
      const target = pick(candidates, point, view);
      if (target) add(target.choice);
    },
  };
}
