import type { Vector3 } from 'three';
import { Exact } from '../../exact/Exact';
import { joinParts } from '../../figure/compose';
import { curve, lengthLabel, segment } from '../../figure/parts';
import type { Label, Parts } from '../../figure/types';
import type { Expr } from '../../notation/expr';
import { math } from '../../notation/math';
import { exactly, inDegrees, isBrief, shortForm } from '../../notation/quantity';
import { hypotenuse } from '../solids/measures';
import { along, type BentSide, type Spine } from './bending';

interface Sizes {
  r: Exact;
  h: Exact;
}

/** The sector's angle is marked this share of the way from the rim to the apex. */
const ANGLE_MARK = 0.86;
/** In degrees. A narrower sector is too tight under its mark, and a wider one has the apex's letter there. */
const ROOMY_SECTOR = { least: 90, most: 200 };

const value = (id: string, text: Expr, at: Vector3, awayFrom: Vector3): Label => ({
  id,
  at,
  text,
  tone: 'accent',
  role: 'value',
  awayFrom,
});

export const circumference = (r: Exact): Expr => math`2πr = ${r.mul(2).mul(Exact.PI)}`;

function baseRadius(r: Exact, spine: Spine): Partial<Parts> {
  const center = along(spine, 0, -r.toNumber(), 0).add(spine.foot);
  const rim = along(spine, r.toNumber(), 0, 0).add(center);
  return {
    lines: [segment(center, rim, 'helper')],
    labels: [{ ...lengthLabel('radius', rim, rim, math`r = ${r}`, 'helper'), awayFrom: center }],
  };
}

/** The rectangle's sides and the base's radius. */
export function cylinderDimensions({ r, h }: Sizes, spine: Spine, flat: BentSide): Parts {
  const labels = [
    value('circumference', circumference(r), flat.point(-0.62 * Math.PI, 1), flat.point(-0.62 * Math.PI, 0)),
    value('height', math`h = ${h}`, flat.point(Math.PI, 0.5), flat.point(2 * Math.PI, 0.5)),
  ];
  return joinParts({ labels }, baseRadius(r, spine));
}

/** The angle's value stands under its mark. Where the sector lacks the room, only θ does, and the value goes outside. */
function angleLabels(degrees: Exact, flat: BentSide): Label[] {
  const angle = inDegrees(exactly(degrees));
  const text = math`θ = ${shortForm(angle)}`;
  const apex = flat.point(0, 1);
  if (angle.value >= ROOMY_SECTOR.least && angle.value <= ROOMY_SECTOR.most && isBrief(angle)) {
    return [value('angle', text, flat.point(0, ANGLE_MARK), apex)];
  }
  const outside =
    angle.value <= 180
      ? value('angle', text, flat.point(-Math.PI, 0.75), flat.point(-0.8 * Math.PI, 0.75))
      : value('angle', text, flat.point(0.6 * Math.PI, 0), apex);
  return [value('theta', math`θ`, flat.point(-0.45 * Math.PI, ANGLE_MARK), apex), outside];
}

/** The sector's radius, arc and angle, and the base's radius. */
export function coneDimensions({ r, h }: Sizes, spine: Spine, flat: BentSide): Parts {
  const generatrix = hypotenuse(r, h);
  const labels = [
    value('generatrix', math`l = ${generatrix}`, flat.point(Math.PI, 0.45), flat.point(0.8 * Math.PI, 0.45)),
    value('circumference', circumference(r), flat.point(-0.6 * Math.PI, 0), flat.point(0, 1)),
    ...angleLabels(r.mul(360).div(generatrix), flat),
  ];
  const mark = curve((u) => flat.point((2 * u - 1) * Math.PI, ANGLE_MARK), 24, 'accentFine');
  return joinParts({ lines: [mark], labels }, baseRadius(r, spine));
}
