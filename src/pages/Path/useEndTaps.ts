import { useMemo } from 'react';
import type { Vector3 } from 'three';

import { pick } from '../../drawing/picking';
import type { ScreenPoint, View } from '../../drawing/View';
import type { Dot, FigureAnimation } from '../../figure/types';
import { candidatesOf, type Ratio } from '../../geometry/model/candidates';
import type { PointChoice } from '../../geometry/model/marking';
import { onSide, shareValue } from '../../geometry/model/points';
import type { Model, Revolved } from '../../geometry/model/types';
import type { PathFigures } from '../../geometry/paths/ends';
import { ANGLE_STEP, HEIGHTS, sidePointAt } from '../../geometry/paths/sidePoints';
import { openedBy } from '../../geometry/unfolding/opening';

/** How far off a round side a finger may land, in points. */
const SLACK = 12;

type Target = { choice: PointChoice; at: Vector3 };

const sideGrid = (body: Revolved): Target[] =>
  HEIGHTS.flatMap((share) =>
    Array.from({ length: 360 / ANGLE_STEP }, (_, i) => ({
      choice: { kind: 'side', angleDeg: i * ANGLE_STEP, share },
      at: onSide(body, i * ANGLE_STEP, shareValue(share)).toVector3(),
    })),
  );

/** Offers a path's ends on the closed solid and on the flat net. With a `ratio`, the points that divide edges are dotted. */
export function useEndTaps(model: Model, { animation, onNet }: PathFigures, ratio: Ratio | null) {
  return useMemo(() => {
    const { body } = model;
    const candidates = candidatesOf(model, ratio ?? [1, 1]).filter(({ choice }) => ratio || typeof choice === 'string');
    const shownAt = (t: number, targets: readonly Target[]): readonly Target[] => {
      if (t === 0 || !animation.motion) return targets;
      return openedBy(t) < 1 ? [] : targets.flatMap(({ choice, at }) => onNet(at).map((at) => ({ choice, at })));
    };
    const dotted: FigureAnimation = {
      ...animation,
      at(t) {
        const figure = animation.at(t);
        const dots = shownAt(t, candidates).map(({ at }): Dot => ({ at, tone: 'helper' }));
        return { ...figure, dots: [...dots, ...figure.dots] };
      },
    };
    return {
      animation: ratio ? dotted : animation,
      endAt(t: number, finger: ScreenPoint, view: View): PointChoice | null {
        if (body.kind === 'revolved' && (t === 0 || !animation.motion)) {
          return sidePointAt(body, view.unproject(finger), view.towardEye, SLACK / view.scale);
        }
        return pick(shownAt(t, body.kind === 'revolved' ? sideGrid(body) : candidates), finger, view)?.choice ?? null;
      },
    };
  }, [model, animation, onNet, ratio]);
}
