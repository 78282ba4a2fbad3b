import { useMemo, useState } from 'react';
import { pick } from '../../drawing/picking';
import type { ScreenPoint, View } from '../../drawing/View';
import { overlay } from '../../figure/compose';
import type { FigureAnimation } from '../../figure/types';
import { candidateParts, candidatesOf, type Candidate, type Ratio } from '../../geometry/candidates';
import type { PointRef } from '../../geometry/points';
import type { Solid } from '../../geometry/solids/registry';

interface Options {
  solid: Solid;
  /** The tool's figure, without the points on offer. */
  animation: FigureAnimation;
  picks: readonly PointRef[];
  /** How many picks the tool takes. */
  needed: number;
  /** True where the last pick cannot be used, so that the next one takes its place. */
  refused?: boolean;
  onChange(picks: PointRef[]): void;
}

export interface Picking {
  solid: Solid;
  picks: readonly PointRef[];
  /** Empty once the tool has all its points. */
  candidates: Candidate[];
  /** The tool's figure, with a dot on each candidate. */
  animation: FigureAnimation;
  ratio: Ratio;
  setRatio(ratio: Ratio): void;
  add(ref: PointRef): void;
  undo(): void;
  clear(): void;
  onTap(point: ScreenPoint, view: View): void;
}

/** Lets the user choose points of a solid, on the figure or from `PickingPanel`'s list. */
export function usePicking({ solid, animation, picks, needed, refused = false, onChange }: Options): Picking {
  const [ratio, setRatio] = useState<Ratio>([1, 1]);
  const open = refused || picks.length < needed;
  const candidates = useMemo(() => (open ? candidatesOf(solid, ratio) : []), [open, solid, ratio]);
  const offering = useMemo((): FigureAnimation => {
    const { dots, labels } = candidateParts(solid, candidates);
    return {
      ...animation,
      at(t) {
        const figure = animation.at(t);
        // The tool's own marks go on top, so that a picked point keeps its colour.
        return overlay({ ...figure, dots, labels }, { dots: figure.dots, labels: figure.labels });
      },
    };
  }, [animation, solid, candidates]);
  const add = (ref: PointRef) => onChange([...(refused ? picks.slice(0, -1) : picks), ref]);
  return {
    solid,
    picks,
    candidates,
    animation: offering,
    ratio,
    setRatio,
    add,
    undo: () => onChange(picks.slice(0, -1)),
    clear: () => onChange([]),
    onTap(point, view) {
      const target = pick(candidates, point, view);
      if (target) add(target.ref);
    },
  };
}
