import { Exact } from '../../exact/Exact';
import { points, type Expr } from '../../notation/expr';
import { math } from '../../notation/math';
import { phrase } from '../../notation/phrase';
import { closedForm, exactly, inDegrees, rootOf, shortForm } from '../../notation/quantity';
import { parseSize } from '../../reading/parseSize';
import { hypotenuse } from '../solids/measures';
import type { Solid } from '../solids/registry';
import type { RoundShape } from '../unfolding/roundNet';
import { exactCosine } from './cosine';
import { sideAnimation } from './sideFigures';
import { isApex, shareOf, turnBetween } from './sidePoints';
import type { Ends, ShortestPath, SidePoint } from './types';
import { equalities } from './working';

type Working = Pick<ShortestPath, 'length' | 'steps'>;

const degreesExpr = (degrees: Exact): Expr => shortForm(inDegrees(exactly(degrees)));

/** The path along one generatrix, of which it takes the given length. */
function alongGeneratrix(name: Expr, length: Exact): Working {
  const steps = length.isZero() ? [] : [phrase('path.steps.generatrix', { length: math`${name} = ${length}` })];
  return { length: exactly(length), steps };
}

function onCylinder({ r, h }: RoundShape, [from, to]: Exact[], turn: Exact, names: string[]): Working {
  const name = points(...names);
  const rise = from.sub(to).abs().mul(h);
  if (turn.isZero()) return alongGeneratrix(name, rise);
  const arc = r.mul(Exact.PI).mul(turn).div(180);
  const length = rootOf(rise.square().add(arc.square()));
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
function thirdSide(a: Exact, b: Exact, degrees: Exact) {
  const [squares, product] = [a.square().add(b.square()), a.mul(b).mul(2)];
  const cosine = exactCosine(degrees);
  if (cosine) return rootOf(squares.sub(product.mul(cosine)));
  const radians = degrees.mul(Exact.PI).div(180);
  const term = product.equals(1) ? math`\cos(${radians})` : math`${product}·\cos(${radians})`;
  // The law of cosines in a form that loses no digits at small angles.
  const value = Math.hypot(a.sub(b).toNumber(), Math.sqrt(2 * product.toNumber()) * Math.sin(radians.toNumber() / 2));
  return closedForm(math`\sqrt{${squares}−${term}}`, value);
}

function onCone({ r, h }: RoundShape, shares: Exact[], turn: Exact, [from, to]: string[]): Working {
  const name = points(from, to);
  const generatrix = hypotenuse(r, h);
  const [a, b] = shares.map((share) => generatrix.mul(Exact.ONE.sub(share)));
  if (turn.isZero()) return alongGeneratrix(name, a.sub(b).abs());
  const degrees = turn.mul(r).div(generatrix);
  const length = thirdSide(a, b, degrees);
  const [first, second, angle] = [points('P', from), points('P', to), math`∠${points(from, 'P', to)}`];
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

const sideNames = ({ from, to }: Ends<SidePoint>): string[] => [from.name ?? 'M', to.name ?? 'N'];

/** The shortest way between two places that keeps to the side of a cylinder or cone. */
export function sidePath(solid: Solid, shape: RoundShape, ends: Ends<SidePoint>): ShortestPath {
  const names = sideNames(ends);
  const turn = turnBetween(shape, ends);
  const shares = [ends.from, ends.to].map(shareOf);
  const exactTurn = parseSize(Math.abs(turn).toFixed(9));
  const { length, steps } = (shape.kind === 'cone' ? onCone : onCylinder)(shape, shares, exactTurn, names);
  const middle = (isApex(shape, ends.from) ? ends.to : ends.from).angleDeg + turn / 2;
  const course = { middle, turn, shares: shares.map((share) => share.toNumber()), names, length };
  return { length, steps, name: points(...names), animation: sideAnimation(solid, shape, course) };
}
