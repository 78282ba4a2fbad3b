import { addJoin, addPoint, type Made } from '../../geometry/model/constructing';
import type { Marking } from '../../geometry/model/marking';
import type { Model, PointDefinition, PointId } from '../../geometry/model/types';
import type { construct } from '../../locales/zh/construct';

export type Mode = keyof typeof construct.modes;

/** One thing that a mode asks for, and the number of points that name it. */
type Step = readonly [ask: keyof typeof construct.ask, points: number];

const STEPS: Record<Mode, readonly Step[]> = {
  midpoint: [['segment', 2]],
  join: [['ends', 2]],
  division: [['directed', 2]],
  free: [['segment', 2]],
  rim: [['rim', Infinity]],
  plane: [['plane', 3]],
  footOnLine: [
    ['from', 1],
    ['line', 2],
  ],
  footOnPlane: [
    ['from', 1],
    ['plane', 3],
  ],
  linesMeet: [
    ['line', 2],
    ['otherLine', 2],
  ],
  lineMeetsPlane: [
    ['line', 2],
    ['plane', 3],
  ],
  centre: [['corners', Infinity]],
  rename: [['rename', 1]],
};

export const MODES = Object.keys(STEPS) as Mode[];

/** The step that is being answered, with the picks that it has so far. Null once the mode has all its points. */
export function stepOf(mode: Mode, picks: readonly PointId[]) {
  let rest = picks;
  for (const [ask, points] of STEPS[mode]) {
    if (rest.length < points) return { ask, points, own: rest };
    rest = rest.slice(points);
  }
  return null;
}

/** What a mode makes of its points. A point on a segment goes at `share`. */
export function makeMark(mode: Mode, model: Model, marking: Marking, picks: PointId[], share: string): Made {
  const [first, second, ...rest] = picks;
  const point = (definition: PointDefinition) => addPoint(model, marking, definition, mode === 'free');
  switch (mode) {
    case 'join':
    case 'plane':
      return addJoin(model, marking, picks);
    case 'footOnLine':
    case 'footOnPlane':
      return point({ kind: 'foot', from: first, on: [second, ...rest] });
    case 'linesMeet':
    case 'lineMeetsPlane':
      return point({ kind: 'intersection', line: [first, second], with: rest });
    case 'centre':
      return point({ kind: 'centre', of: picks });
    default:
      return point({ kind: 'division', from: first, to: second, share });
  }
}
