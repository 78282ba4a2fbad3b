import { cosDegrees } from '../../exact/angles';
import { Real } from '../../exact/Real';
import { type Expr, points } from '../../notation/expr';
import { math } from '../../notation/math';
import { phrase } from '../../notation/phrase';
import { equalities, inDegrees, shortForm } from '../../notation/quantity';
import { pointAt, shareValue } from '../model/points';
import type { Model, Revolved } from '../model/types';
import { Vector } from '../space/Vector';
import type { Ends, ShortestPath } from './ends';
import { sideAnimation } from './sideFigures';
import { isApex, type SidePoint, turnBetween } from './sidePoints';

type Working = Pick<ShortestPath, 'length' | 'steps'>;

const degreesExpr = (degrees: Real): Expr => shortForm(inDegrees(degrees));

/** The path along one generatrix, of which it takes the given length. */
function alongGeneratrix(name: Expr, length: Real): Working {
  const steps = length.isZero() ? [] : [phrase('path.steps.generatrix', { length: math`${name} = ${length}` })];
  return { length, steps };
}

function onCylinder(
  { baseRadius: r, height: h }: Revolved,
  [from, to]: Real[],
  turn: Real,
  [start, finish]: string[],
): Working {
  const name = points(start, finish);
  const rise = from.sub(to).abs().mul(h);
  if (turn.isZero()) return alongGeneratrix(name, rise);
  const arc = r.mul(Real.PI).mul(turn).div(180);
  const length = rise.square().add(arc.square()).sqrt();
  const across = math`\frac{${turn}}{360}×2π×${r} = ${arc}`;
  const last = rise.isZero()
    ? phrase('path.steps.level', { length: math`${name} = ${arc}` })
    : phrase('path.steps.pythagoras', {
        rise: math`${rise}`,
        length: equalities(name, math`\sqrt{${rise}^2+${arc}^2}`, shortForm(length)),
      });
  return { length, steps: [phrase('path.steps.rectangle', { turn: degreesExpr(turn), across }), last] };
}

/** The third side of a triangle, from two sides and the angle between them in degrees. */
const thirdSide = (a: Real, b: Real, degrees: Real): Real =>
  a
    .square()
    .add(b.square())
    .sub(a.mul(b).mul(2).mul(cosDegrees(degrees)))
    .sqrt();

function onCone(
  { baseRadius: r, height: h }: Revolved,
  shares: Real[],
  turn: Real,
  [from, to, apex]: string[],
): Working {
  const name = points(from, to);
  const generatrix = r.square().add(h.square()).sqrt();
  const [a, b] = shares.map((share) => generatrix.mul(Real.ONE.sub(share)));
  if (turn.isZero()) return alongGeneratrix(name, a.sub(b).abs());
  const degrees = turn.mul(r).div(generatrix);
  const length = thirdSide(a, b, degrees);
  const [first, second, angle] = [points(apex, from), points(apex, to), math`∠${points(from, apex, to)}`];
  const square = degrees.equals(90);
  const squares = math`${first}^2+${second}^2`;
  const rule = square ? math`\sqrt{${squares}}` : math`\sqrt{${squares}−2${first}·${second}·\cos${angle}}`;
  return {
    length,
    steps: [
      phrase('path.steps.sector', {
        generatrix: math`l = ${generatrix}`,
        first: math`${first} = ${a}`,
        second: math`${second} = ${b}`,
      }),
      phrase('path.steps.sectorAngle', {
        turn: degreesExpr(turn),
        angle: math`${angle} = \frac{r}{l}×${degreesExpr(turn)} = ${degreesExpr(degrees)}`,
      }),
      phrase(square ? 'path.steps.rightAngle' : 'path.steps.cosines', {
        length: equalities(name, rule, shortForm(length)),
      }),
    ],
  };
}

/** The shortest way between two places that keeps to the side of a cylinder or cone. */
export function sidePath(model: Model, body: Revolved, ends: Ends<SidePoint>): ShortestPath {
  const { from, to } = ends;
  const turn = turnBetween(body, ends);
  const shares = [from.share, to.share];
  const letters = [from, to, pointAt(model, new Vector(0, 0, body.height))!].map(({ name }) => name);
  const work = body.topRadius.isZero() ? onCone : onCylinder;
  const { length, steps } = work(body, shares, shareValue(Math.abs(turn).toFixed(9)), letters);
  const middle = (isApex(body, from) ? to : from).angle + turn / 2;
  const course = { middle, turn, shares: shares.map((share) => share.toNumber()), ends: [from, to], length };
  return { length, steps, animation: sideAnimation(model, body, course) };
}
