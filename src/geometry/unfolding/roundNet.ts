import type { Radians } from '../../exact/angles';
import { Real } from '../../exact/Real';
import { joinParts, viewFrom } from '../../figure/compose';
import { segment } from '../../figure/parts';
import type { Label, Line, Sheet } from '../../figure/types';
import { labelOf } from '../model/modelFigure';
import { pointAt } from '../model/points';
import type { Region } from '../model/Polyhedron';
import type { Model, Revolved } from '../model/types';
import { Vector } from '../space/Vector';
import { bentCone, bentCylinder, type BentSide, spineAt } from './bending';
import { progress, type Span } from './hinges';
import { type Lid, lidAt } from './lid';
import { fillsOf, type Unfolding } from './opening';
import { spanning, STRIPS, TURNS } from './rim';
import { coneDimensions, cylinderDimensions } from './roundDimensions';

export interface RoundNet extends Unfolding {
  /** Where each place on the side is at time t. */
  sideAt(t: number): BentSide;
}

const LIDS: Span = [0, 0.4];
const SIDE: Span = [0.25, 1];

const TOP = STRIPS + 1;
const strips = (facet: (i: number) => number[]) => Array.from({ length: STRIPS }, (_, i) => facet(i));
const QUADS = strips((i) => [i, i + 1, TOP + i + 1, TOP + i]);
const WEDGES = strips((i) => [i, i + 1, TOP]);

/** Unrolls a cylinder or cone about its generatrix at the azimuth `facing`. The cut is opposite that. */
export function roundNet(model: Model, body: Revolved, facing: Radians, lit: readonly Region[]): RoundNet {
  const [r, h] = [body.baseRadius.toNumber(), body.height.toNumber()];
  const [baseLabel, topLabel] = [Real.ZERO, body.height].map((z) => labelOf(pointAt(model, new Vector(0, 0, z))!));
  const pointed = body.topRadius.isZero();
  const lean = pointed ? Math.atan2(r, h) : 0;
  const spine = spineAt(facing, r, lean);
  const sideAt = (t: number) => (pointed ? bentCone : bentCylinder)(spine, r, h, 1 - progress(t, SIDE));

  const head = sideAt(0).point(0, 1);
  const lids: Lid[] = [
    { label: baseLabel, region: 'base', hinge: spine.foot, radius: r, way: -1, swing: Math.PI / 2 + lean },
  ];
  if (!pointed) lids.push({ label: topLabel, region: 'top', hinge: head, radius: r, way: 1, swing: Math.PI / 2 });
  const apex: Label[] = pointed ? [{ ...topLabel, at: head }] : [];

  return {
    sideAt,
    at(t) {
      const side = sideAt(t);
      const bottom = TURNS.map((turn) => side.point(turn, 0));
      const top = pointed ? [head] : TURNS.map((turn) => side.point(turn, 1));
      const normals = TURNS.map(side.normal);
      const sheet: Sheet = {
        kind: 'sheet',
        points: bottom.concat(top),
        normals: normals.concat(pointed ? [spine.out] : normals),
        facets: pointed ? WEDGES : QUADS,
        ...fillsOf('side', lit),
      };
      const lines: Line[] = [{ points: bottom, tone: 'edge' }, segment(bottom[0], top[0], 'edge')];
      if (t > SIDE[0]) lines.push(segment(bottom[STRIPS], top[top.length - 1], 'edge'));
      if (!pointed) lines.push({ points: top, tone: 'edge' });
      const opened = lids.map((lid) => lidAt(spine, lid, progress(t, LIDS), lit));
      return {
        ...joinParts({ surfaces: [sheet], lines, labels: apex }, ...opened),
        hull: spanning(bottom).concat(spanning(top), ...opened.map(({ hull }) => hull)),
      };
    },
    dimensions: () => (pointed ? coneDimensions : cylinderDimensions)(body, spine, sideAt(1)),
    endView: viewFrom(spine.out, spine.up),
  };
}
