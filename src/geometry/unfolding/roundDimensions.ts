import { Real } from '../../exact/Real';
import { joinParts } from '../../figure/compose';
import { lengthLabel, segment } from '../../figure/parts';
import type { Label, Line, Parts } from '../../figure/types';
import type { Expr } from '../../notation/expr';
import { math, readMath } from '../../notation/math';
import { inDegrees, shortForm } from '../../notation/quantity';
import type { Tone } from '../../theme/theme';
import { generatrixOf, isCylinder } from '../model/revolved';
import type { Revolved } from '../model/types';
import { along, type BentSide, type Spine } from './bending';
import { TAGS } from './following';
import { TURNS } from './rim';

/** The angle is marked this share of the generatrix from its narrow end. */
const ANGLE_MARK = { sector: 0.2, ring: 0.3 };
/** A rim's length is written at this turn, away from the base that hangs at its middle. */
const RIM_LABEL = 0.6 * Math.PI;

/** A value for the flat side's parallel at the height `share`, written at `turn`. */
function parallelLabel(id: string, text: Expr, tone: Tone, flat: BentSide, turn: number, share: number): Label {
  const line = TURNS.map((each) => flat.point(each, share));
  return { id, at: flat.point(turn, share), along: line, text, tone, role: 'value', awayFrom: flat.point(turn, 0.5) };
}

/** The radius of the base at the height `share`, 0 or 1, and the length of the edge that its rim meets. */
function baseParts(letter: string, radius: Real, share: number, spine: Spine, flat: BentSide): Partial<Parts> {
  const [name, tone] = share ? (['top ', 'topRim'] as const) : (['', 'baseRim'] as const);
  const [r, hinge] = [readMath(letter), flat.point(0, share)];
  const center = along(spine, 0, (share ? 1 : -1) * radius.toNumber(), 0).add(hinge);
  const rim = along(spine, -radius.toNumber(), 0, 0).add(center);
  const length = math`2π${r} = ${radius.mul(2).mul(Real.PI)}`;
  return {
    lines: [segment(center, rim, 'helper')],
    labels: [
      parallelLabel(`${name}circumference`, length, tone, flat, RIM_LABEL, share),
      { ...lengthLabel(`${name}radius`, center, rim, math`${r} = ${radius}`, 'helper'), awayFrom: hinge },
    ],
  };
}

/** The angle between the two cut edges. A ring's is marked across the ring, since the smaller base may cover its centre. */
function angleParts({ baseRadius, topRadius }: Revolved, generatrix: Real, flat: BentSide): Partial<Parts> {
  const isUpsideDown = topRadius.compare(baseRadius) > 0;
  const fromNarrow = topRadius.isZero() ? ANGLE_MARK.sector : ANGLE_MARK.ring;
  const degrees = shortForm(inDegrees(baseRadius.sub(topRadius).abs().div(generatrix).mul(360)));
  const label = parallelLabel(
    'angle',
    math`θ = ${degrees}`,
    'accent',
    flat,
    0,
    isUpsideDown ? fromNarrow : 1 - fromNarrow,
  );
  const mark: Line = { points: [...label.along!], tone: 'accentFine', tags: [TAGS.angle] };
  return { lines: [mark], labels: [{ ...label, awayFrom: flat.point(0, isUpsideDown ? 0 : 1) }] };
}

/** The radii, the lengths of the flat side's edges, and its angle unless it is a rectangle. */
export function roundDimensions(body: Revolved, spine: Spine, flat: BentSide): Parts {
  const { baseRadius, topRadius, height } = body;
  const tapers = !isCylinder(body);
  const isFrustum = tapers && !topRadius.isZero();
  const generatrix = generatrixOf(body);
  const text = tapers ? math`l = ${generatrix}` : math`h = ${height}`;
  const cut = lengthLabel('generatrix', flat.point(-Math.PI, 0), flat.point(-Math.PI, 1), text, 'cut');
  return joinParts(
    { labels: [{ ...cut, awayFrom: flat.point(-0.8 * Math.PI, 0.5) }] },
    baseParts(isFrustum ? 'R' : 'r', baseRadius, 0, spine, flat),
    isFrustum ? baseParts('r', topRadius, 1, spine, flat) : {},
    tapers ? angleParts(body, generatrix, flat) : {},
  );
}
