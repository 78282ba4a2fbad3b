/** Completing a box (补形): a body whose vertices are corners of a box has that box's sphere. */
import { segment } from '../../figure/parts';
import type { Expr } from '../../notation/expr';
import { math } from '../../notation/math';
import { listOf, phrase } from '../../notation/phrase';
import type { Construction } from '../construction/Construction';
import { concluding, lengthIs, names } from '../construction/wording';
import type { Polyhedron } from '../model/Polyhedron';
import type { Point } from '../model/types';
import { pairsOf } from '../space/polygon';
import { Vector } from '../space/Vector';
import { type Argument, cornersOf, type Derivation } from './derivation';
import type { Sphere } from './findSphere';

const SAME_PLACE = 1e-9;
const BOX_CORNERS = 8;
const SIGNS = [1, -1];

/** Draws the box that reaches from a centre by three vectors either way, except where the solid has an edge already. */
function drawBox(construction: Construction, { centre, radius }: Sphere, halves: readonly Vector[]): void {
  const arms = halves.map((half) => half.toVector3());
  const slack = SAME_PLACE * radius.toNumber();
  const edges = arms.flatMap((along, i) =>
    SIGNS.flatMap((first) =>
      SIGNS.map((second) => {
        const middle = centre
          .toVector3()
          .addScaledVector(arms[(i + 1) % 3], first)
          .addScaledVector(arms[(i + 2) % 3], second);
        return segment(middle.clone().sub(along), middle.add(along), 'fold');
      }),
    ),
  );
  const lines = edges.filter(({ points }) =>
    construction.plain.lines.every((own) => own.points.some((end) => points.every((at) => at.distanceTo(end) > slack))),
  );
  construction.draw({ lines });
}

/** Three segments between named points that are the edges of a box round the body, two of them the body's own. */
function boxEdges(construction: Construction, { centre }: Sphere, body: Polyhedron): Point[][] | null {
  if (Object.keys(body.vertices).length > BOX_CORNERS) return null;
  const along = ([from, to]: readonly Point[]) => to.at.sub(from.at);
  const offsets = Object.values(body.vertices).map((at) => at.sub(centre).scale(2));
  const spansBox = (ends: readonly Point[]) => {
    const edge = along(ends);
    const square = edge.lengthSquared();
    return !square.isZero() && offsets.every((offset) => offset.dot(edge).abs().equals(square));
  };
  const own = body.edges
    .map(({ ends }) => ends.map((id) => construction.point(body.vertices[id], 'Q')))
    .filter(spansBox);
  const two = pairsOf(own).find(([first, second]) => along(first).isPerpendicularTo(along(second)));
  if (!two) return null;
  const across = along(two[0]).cross(along(two[1]));
  const third = [...own, ...pairsOf(construction.shown)].find(
    (ends) => along(ends).isParallelTo(across) && spansBox(ends),
  );
  return third ? [...two, third] : null;
}

function endInBox(construction: Construction, sphere: Sphere, halfDiagonal: Expr, radiusTo: Point): Derivation {
  const centre = construction.point(sphere.centre, 'O');
  const equation = concluding([math`R`, halfDiagonal], sphere.radius);
  construction.say(phrase('spheres.sameAsBox', { center: names(centre), equation }));
  return { centre, radiusTo, polygon: [] };
}

export const byEdgesOfBox: Argument = (construction, sphere, body) => {
  const edges = boxEdges(construction, sphere, body);
  if (!edges) return null;
  const [a, b, c] = edges.map(([from, to]) => from.at.distanceTo(to.at));
  drawBox(
    construction,
    sphere,
    edges.map(([from, to]) => Vector.mean([from.at, to.at]).sub(from.at)),
  );
  construction.say(phrase('spheres.completeBox', { edges: listOf(edges.map(([from, to]) => lengthIs(from, to))) }));
  return endInBox(construction, sphere, math`\frac{1}{2}\sqrt{${a}^2+${b}^2+${c}^2}`, edges[0][0]);
};

/** A tetrahedron whose opposite edges are equal has them as the diagonals of a box's faces. */
export const byDiagonalsOfBox: Argument = (construction, sphere, body) => {
  const [apex, ...base] = cornersOf(construction, body);
  const squares = base.map(({ at }) => at.distanceSquaredTo(apex.at));
  const opposite = (i: number) => base[(i + 1) % 3].at.distanceSquaredTo(base[(i + 2) % 3].at);
  if (base.length !== 3 || !squares.every((square, i) => square.equals(opposite(i)))) return null;
  drawBox(
    construction,
    sphere,
    base.map(({ at }) => Vector.mean([apex.at, at]).sub(sphere.centre)),
  );
  if (squares.every((square) => square.equals(squares[0]))) {
    const edge = math`a = \frac{\sqrt{2}}{2}${names(apex, base[0])} = ${squares[0].div(2).sqrt()}`;
    construction.say(phrase('spheres.completeCube', { equation: edge }));
    return endInBox(construction, sphere, math`\frac{\sqrt{3}}{2}a`, apex);
  }
  const sums = [math`a^2+b^2`, math`b^2+c^2`, math`a^2+c^2`];
  construction.say(phrase('spheres.oppositeEdgesEqual'));
  construction.say(
    phrase('spheres.boxSizes', {
      a: math`a`,
      b: math`b`,
      c: math`c`,
      equations: listOf(base.map((corner, i) => math`${sums[i]} = ${names(apex, corner)}^2 = ${squares[i]}`)),
      sum: math`a^2+b^2+c^2 = ${squares[0].add(squares[1]).add(squares[2]).div(2)}`,
    }),
  );
  return endInBox(construction, sphere, math`\frac{1}{2}\sqrt{a^2+b^2+c^2}`, apex);
};
