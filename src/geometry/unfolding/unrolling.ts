/** A cylinder, cone or frustum as a lesson opens it: cut at the front, with each rim in its own colour. */
import type { Vector3 } from 'three';

import { toRadians } from '../../exact/angles';
import { joinParts, viewFrom } from '../../figure/compose';
import type { Line, Parts } from '../../figure/types';
import type { Region } from '../model/Polyhedron';
import { profileOf } from '../model/revolved';
import type { Model, Revolved } from '../model/types';
import { leanOf } from './bending';
import { progress, type Span } from './hinges';
import { type Lid, lidPlaces } from './lid';
import type { Timing, Unfolding } from './opening';
import { ON_SURFACE, passengersOf } from './passengers';
import { type RoundNet, roundNet, type Staging } from './roundNet';

/** The cut is this many degrees to the right of the front, where the axis does not lie behind it. */
const CUT_AZIMUTH = 22.5;
const CUTTING: Span = [0, 0.15];
const FIRST_LID: Span = [CUTTING[1], 0.3];
const LAST_LID: Span = [0.76, 1];
/** A side that leans in by more than this would be edge-on as it opens. */
const FLAT_LEAN = toRadians(50);

const isSeenFromAbove = (body: Revolved): boolean => leanOf(profileOf(body)) > FLAT_LEAN;

/** The wider base lies still while the side unrolls, so that the one is seen to peel off the other's rim. */
function stagingOf({ baseRadius, topRadius }: Revolved): Staging {
  const isUpsideDown = topRadius.compare(baseRadius) > 0;
  return {
    top: { span: isUpsideDown ? LAST_LID : FIRST_LID, tone: 'topRim' },
    base: { span: isUpsideDown ? FIRST_LID : LAST_LID, tone: 'baseRim' },
    side: { span: [topRadius.isZero() ? CUTTING[1] : FIRST_LID[1], LAST_LID[0]], tone: 'cut' },
  };
}

/** The cut is one step, and so is the opening of each part. The camera waits until the side is flat, unless it has to rise. */
export const unrollingTiming = (body: Revolved): Timing => ({
  stops: [...new Set([CUTTING[1], ...stagingOf(body).side.span])],
  turnsFrom: isSeenFromAbove(body) ? 0 : LAST_LID[0],
});

/** A lid, or the half of the side whose turns have this sign. Each half has one edge of the cut. */
type Patch = Lid | 1 | -1;

function passengersAt(model: Model, body: Revolved, { spine, lids, sideAt, at: netAt }: RoundNet) {
  const { baseRadius, topRadius, height } = profileOf(body);
  const outward = spine.foot.clone().normalize();
  const lettered = netAt(0).labels.map(({ at }) => at);
  const passengers = passengersOf<Patch>(model, lettered, [1, -1, ...lids], (patch, at) => {
    const fromAxis = Math.hypot(at.x, at.y);
    if (typeof patch !== 'number')
      return Math.abs(at.z - patch.hinge.z) < ON_SURFACE && fromAxis < patch.radius + ON_SURFACE;
    const offSide = Math.abs(fromAxis - baseRadius - ((topRadius - baseRadius) * at.z) / height);
    return Math.max(offSide, -at.z, at.z - height, -patch * at.dot(spine.across)) < ON_SURFACE;
  });
  return (t: number): Partial<Parts> =>
    passengers((patch, at: Vector3) => {
      const [across, out] = [at.dot(spine.across), at.dot(outward)];
      return typeof patch === 'number'
        ? sideAt(t).point(patch * Math.atan2(Math.abs(across), out), at.z / height)
        : lidPlaces(spine, patch, t)(across / patch.radius, 1 - out / patch.radius);
    });
}

/** The generatrix as a thin line, and the cut as far as it has run up that. */
function beingCut(line: Line, done: number): Line[] {
  if (line.tone !== 'cut' || done === 1) return [line];
  const [from, to] = line.points;
  const cut: Line[] = done > 0 ? [{ points: [from, from.clone().lerp(to, done)], tone: 'cut' }] : [];
  return [{ ...line, tone: 'helper' }, ...cut];
}

/** It opens toward the viewer as a polyhedron does, and ends with its inside showing. A very flat side shows its outside. */
export function unrolling(model: Model, body: Revolved, lit: readonly Region[]): Unfolding {
  const facing = toRadians(model.pose.azimuth + CUT_AZIMUTH + 180);
  const net = roundNet(model, body, facing, lit, stagingOf(body));
  const passengers = passengersAt(model, body, net);
  const { out, up } = net.spine;
  return {
    at(t) {
      const opened = net.at(t);
      const lines = opened.lines.flatMap((line) => beingCut(line, progress(t, CUTTING)));
      return { ...joinParts({ ...opened, lines }, passengers(t)), hull: opened.hull };
    },
    dimensions: net.dimensions,
    endView: isSeenFromAbove(body) ? viewFrom(out, up.clone().negate()) : viewFrom(out.clone().negate(), up),
  };
}
