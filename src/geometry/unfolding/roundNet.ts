import type { Quaternion, Vector3 } from 'three';

import type { Radians } from '../../exact/angles';
import { Real } from '../../exact/Real';
import { joinParts, viewFrom } from '../../figure/compose';
import { segment } from '../../figure/parts';
import type { Line, Sheet } from '../../figure/types';
import type { Tone } from '../../theme/theme';
import { labelOf } from '../model/modelFigure';
import { pointAt } from '../model/points';
import type { Region } from '../model/Polyhedron';
import { profileOf } from '../model/revolved';
import type { Model, Revolved } from '../model/types';
import { Vector } from '../space/Vector';
import { bentSide, type BentSide, leanOf, type Spine, spineAt } from './bending';
import { TAGS, vertexTag } from './following';
import { progress, type Span } from './hinges';
import { type Lid, lidAt } from './lid';
import { fillsOf, type Unfolding } from './opening';
import { spanning, STRIPS, TURNS } from './rim';
import { roundDimensions } from './roundDimensions';

export interface RoundNet extends Unfolding {
  spine: Spine;
  /** The base, and the top if there is one. */
  lids: readonly Lid[];
  /** Where each place on the side is at time t. */
  sideAt(t: number): BentSide;
  endView: Quaternion;
}

/** When each part moves, and the tone of its cut edge. */
export type Staging = Record<Region, { span: Span; tone: Tone }>;

const TOP = STRIPS + 1;
const strips = (facet: (i: number) => number[]) => Array.from({ length: STRIPS }, (_, i) => facet(i));
const QUADS = strips((i) => [i, i + 1, TOP + i + 1, TOP + i]);
const WEDGES = strips((i) => [i, i + 1, TOP]);

/** Unrolls a cylinder, cone or frustum about its generatrix at the azimuth `facing`. The cut is opposite that. */
export function roundNet(
  model: Model,
  body: Revolved,
  facing: Radians,
  lit: readonly Region[],
  staging: Staging,
): RoundNet {
  const profile = profileOf(body);
  const [baseLabel, topLabel] = [Real.ZERO, body.height].map((z) => {
    const centre = pointAt(model, new Vector(0, 0, z))!;
    return { ...labelOf(centre), tags: [vertexTag(centre.id)] };
  });
  const pointed = body.topRadius.isZero();
  const lean = leanOf(profile);
  const spine = spineAt(facing, profile.baseRadius, lean);
  const sideAt = (t: number) => bentSide(spine, profile, 1 - progress(t, staging.side.span));

  const head = sideAt(0).point(0, 1);
  const base: Lid = { ...staging.base, label: baseLabel, hinge: spine.foot, radius: profile.baseRadius, way: -1, lean };
  const top: Lid = { ...staging.top, label: topLabel, hinge: head, radius: profile.topRadius, way: 1, lean };
  const lids = pointed ? [base] : [base, top];
  const cutEdge = (from: Vector3, to: Vector3): Line => ({
    ...segment(from, to, staging.side.tone),
    tags: [TAGS.lateral],
  });

  return {
    spine,
    lids,
    sideAt,
    at(t) {
      const side = sideAt(t);
      const lines = lids.map(({ tone }, share): Line => ({
        points: TURNS.map((turn) => side.point(turn, share)),
        tone,
        tags: [share ? TAGS.topRim : TAGS.baseRim],
      }));
      const [lower, upper = [head]] = lines.map(({ points }) => points);
      const normals = TURNS.map(side.normal);
      const sheet: Sheet = {
        kind: 'sheet',
        points: lower.concat(upper),
        normals: normals.concat(pointed ? [spine.out] : normals),
        facets: pointed ? WEDGES : QUADS,
        tags: ['side'],
        ...fillsOf('side', lit),
      };
      lines.push(cutEdge(lower[0], upper[0]));
      if (t > staging.side.span[0]) lines.push(cutEdge(lower[STRIPS], upper[upper.length - 1]));
      const opened = lids.map((lid) => lidAt(spine, lid, t, staging.side.span[0], lit));
      return {
        ...joinParts({ surfaces: [sheet], lines, labels: pointed ? [topLabel] : [] }, ...opened),
        hull: spanning(lower).concat(spanning(upper), ...opened.map(({ hull }) => hull)),
      };
    },
    dimensions: () => roundDimensions(body, spine, sideAt(1)),
    endView: viewFrom(spine.out, spine.up),
  };
}
