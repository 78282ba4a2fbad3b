import type { Vector3 } from 'three';

import { Real } from '../../exact/Real';
import { joinParts } from '../../figure/compose';
import { lengthLabel, segment } from '../../figure/parts';
import type { Label, Line, Parts } from '../../figure/types';
import type { Expr } from '../../notation/expr';
import { math } from '../../notation/math';
import { inDegrees, shortForm } from '../../notation/quantity';
import type { Revolved } from '../model/types';
import { valuesOf } from '../solids/formulas';
import { SOLIDS } from '../solids/registry';
import { along, type BentSide, type Spine } from './bending';
import { TURNS } from './rim';

/** The sector's angle is marked this share of the way from the rim to the apex. */
const ANGLE_MARK = 0.86;
/** A rim's length is written at this turn, away from the base that hangs at its middle. */
const RIM_LABEL = -0.6 * Math.PI;

const circumference = (r: Real): Expr => math`2πr = ${r.mul(2).mul(Real.PI)}`;

/** A value for the flat side's parallel at the height `share`, written at `turn`. */
function parallelLabel(id: string, text: Expr, flat: BentSide, turn: number, share: number, awayFrom: Vector3): Label {
  const line = TURNS.map((each) => flat.point(each, share));
  return { id, at: flat.point(turn, share), along: line, text, tone: 'accent', role: 'value', awayFrom };
}

/** A value for the cut generatrix, outside the flat side. */
const generatrixLabel = (id: string, text: Expr, flat: BentSide): Label => ({
  ...lengthLabel(id, flat.point(Math.PI, 0), flat.point(Math.PI, 1), text, 'accent'),
  awayFrom: flat.point(0.8 * Math.PI, 0.5),
});

function radiusParts(r: Real, spine: Spine): Partial<Parts> {
  const center = along(spine, 0, -r.toNumber(), 0).add(spine.foot);
  const rim = along(spine, r.toNumber(), 0, 0).add(center);
  return {
    lines: [segment(center, rim, 'helper')],
    labels: [{ ...lengthLabel('radius', center, rim, math`r = ${r}`, 'helper'), awayFrom: spine.foot }],
  };
}

/** The rectangle's sides and the base's radius. */
export function cylinderDimensions({ baseRadius: r, height: h }: Revolved, spine: Spine, flat: BentSide): Parts {
  const labels = [
    parallelLabel('circumference', circumference(r), flat, RIM_LABEL, 1, flat.point(RIM_LABEL, 0)),
    generatrixLabel('height', math`h = ${h}`, flat),
  ];
  return joinParts({ labels }, radiusParts(r, spine));
}

/** The sector's radius, arc and angle, and the base's radius. */
export function coneDimensions({ baseRadius: r, height: h }: Revolved, spine: Spine, flat: BentSide): Parts {
  const { slantHeight: generatrix, sectorAngleDeg } = valuesOf(SOLIDS.cone, { r, h });
  const apex = flat.point(0, 1);
  const labels = [
    generatrixLabel('generatrix', math`l = ${generatrix}`, flat),
    parallelLabel('circumference', circumference(r), flat, RIM_LABEL, 0, apex),
    parallelLabel('angle', math`θ = ${shortForm(inDegrees(sectorAngleDeg))}`, flat, 0, ANGLE_MARK, apex),
  ];
  const mark: Line = { points: TURNS.map((turn) => flat.point(turn, ANGLE_MARK)), tone: 'accentFine' };
  return joinParts({ lines: [mark], labels }, radiusParts(r, spine));
}
