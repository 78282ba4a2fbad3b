/** The figure that is drawn for one part of a problem. */
import { pointsIn } from '../../geometry/conditions/mentions';
import type { Condition } from '../../geometry/conditions/types';
import { joinOf } from '../../geometry/model/points';
import type { Join, Model, PointMark } from '../../geometry/model/types';
import { around } from '../../geometry/space/polygon';
import { conditionsOf } from '../../reading/problem/answer';
import type { Part } from '../../reading/problem/types';
import { build } from '../../state/built';
import { bodyOf } from '../../state/figureName';

/** Where a movable point starts: at no special place. */
const START = { share: '0.4', angleDeg: 303 };
/** Finding a clash takes several solutions, so no more than this many are mended. */
const MOST_CLASHES = 3;

function asFreePoint(condition: Condition, all: readonly Condition[]): PointMark | null {
  if (condition.kind !== 'on' && condition.kind !== 'onRim') return null;
  const id = condition.point;
  if (all.some((other) => other !== condition && pointsIn(other).includes(id))) return null;
  if (condition.kind === 'on') {
    const [from, to] = condition.of;
    return condition.place === 'segment' ? { kind: 'division', from, to, share: START.share, id, free: true } : null;
  }
  const body = bodyOf(all);
  if (!body || !('centre' in body) || body.kind === 'sphere') return null;
  return {
    kind: 'side',
    angleDeg: START.angleDeg,
    share: condition.centre === body.centre ? '0' : '1',
    id,
    free: true,
  };
}

/**
 * A part's conditions, less those that become points for the user to drag. That is done only where nothing can be
 * answered, since a value would then hold for one place of the point alone.
 */
export function withMovablePoints(part: Part): { conditions: Condition[]; movable: PointMark[] } {
  const all = conditionsOf(part);
  const isExplored = part.outOfReach !== undefined || part.questions.every(({ kind }) => kind === 'outOfReach');
  const free = all.map((condition) => (isExplored ? asFreePoint(condition, all) : null));
  return { conditions: all.filter((_, i) => !free[i]), movable: free.filter((mark) => mark !== null) };
}

/** The figure of as many of the conditions as can be met. Of those that clash, the last is left out. */
export function buildMost(conditions: Condition[], clashes = MOST_CLASHES): ReturnType<typeof build> {
  const built = build(conditions);
  if (built.ok || clashes === 0 || built.clashing().length === 0) return built;
  const last = Math.max(...built.clashing());
  return buildMost(
    conditions.filter((_, i) => i !== last),
    clashes - 1,
  );
}

/** The lines that a part's text mentions, and the sides of its planes. */
export function linesOf({ segments, polygons }: Part): Join[] {
  const joins = [...polygons.flatMap((corners) => around(corners)), ...segments].map(joinOf);
  return [...new Map(joins.map((join) => [join.id, join])).values()];
}

export const isEdge = ({ body }: Model, { through: [from, to] }: Join): boolean =>
  body.kind === 'polyhedron' && body.edgeBetween(from, to) !== undefined;
