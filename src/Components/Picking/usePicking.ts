import { useMemo, useState } from 'react';
import { pick } from '../../figure/picking';
import type { ScreenPoint, View } from '../../figure/View';
import { candidateParts, candidatesOf, type Candidate, type Ratio } from '../../geometry/candidates';
import { overlay } from '../../geometry/figure/compose';
import type { Show } from '../../geometry/figure/types';
import type { PointRef } from '../../geometry/points';
import type { Solid } from '../../geometry/solids/registry';

interface Options {
  solid: Solid;
  /** The tool's figure, without the points on offer. */
  show: Show;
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
  show: Show;
  ratio: Ratio;
  setRatio(ratio: Ratio): void;
  add(ref: PointRef): void;
  undo(): void;
  clear(): void;
  onTap(point: ScreenPoint, view: View): void;
}

/** Lets the user choose points of a solid, on the figure or from `PickingPanel`'s list. */
export function usePicking({ solid, show, picks, needed, refused = false, onChange }: Options): Picking {
  const [ratio, setRatio] = useState<Ratio>([1, 1]);
  const open = refused || picks.length < needed;
  const candidates = useMemo(() => (open ? candidatesOf(solid, ratio) : []), [open, solid, ratio]);
  const offering = useMemo((): Show => {
    const { dots, labels } = candidateParts(solid, candidates);
    return {
      ...show,
      at(t) {
        const figure = show.at(t);
        // The tool's own marks go on top, so that a picked point keeps its colour.
        return overlay({ ...figure, dots, labels }, { dots: figure.dots, labels: figure.labels });
      },
    };
  }, [show, solid, candidates]);
  const add = (ref: PointRef) => onChange([...(refused ? picks.slice(0, -1) : picks), ref]);
  return {
    solid,
    picks,
    candidates,
    show: offering,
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
