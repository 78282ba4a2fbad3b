/** A round solid as its plane figure turning about the z axis. */
import { Vector3 } from 'three';

import { joinParts, overlay } from '../../figure/compose';
import { arc, segment, sides, translucentPolygon } from '../../figure/parts';
import type { Figure, FigureAnimation, Parts, Sheet } from '../../figure/types';
import type { Tone } from '../../theme/theme';
import { profileOf } from '../model/revolved';
import type { Body, Model } from '../model/types';

const SECONDS = 5;
const FULL_TURN = 2 * Math.PI;
/** Facets round the axis, and along a curved outline. */
const STEPS = { around: 36, along: 14 };
/** The axis reaches this share of the frame's radius from its centre. */
const AXIS_REACH = 0.98;
const ON_AXIS = 1e-9;

/** The figure that revolves, in the half-plane y = 0, x ≥ 0: a polygon, or a disc or half of one. Both run anticlockwise. */
type HalfSection = { corners: Vector3[] } | { centre: Vector3; radius: number; angle: number };

const at = (x: number, z: number) => new Vector3(x, 0, z);
const turned = ({ x, z }: Vector3, angle: number) => new Vector3(x * Math.cos(angle), x * Math.sin(angle), z);

function halfSectionOf(body: Body): HalfSection | null {
  switch (body.kind) {
    case 'revolved': {
      const { baseRadius: base, topRadius: top, height } = profileOf(body);
      return { corners: [at(0, 0), at(base, 0), ...(top ? [at(top, height)] : []), at(0, height)] };
    }
    case 'sphere':
      return { centre: at(0, 0), radius: body.radius.toNumber(), angle: Math.PI };
    case 'torus':
      return { centre: at(body.ringRadius.toNumber(), 0), radius: body.tubeRadius.toNumber(), angle: FULL_TURN };
    default:
      return null;
  }
}

function planeFigure(half: HalfSection, angle: number, tone: Tone): Pick<Parts, 'surfaces' | 'lines'> {
  if ('corners' in half) {
    const corners = half.corners.map((corner) => turned(corner, angle));
    return { surfaces: [translucentPolygon(corners, 'accentTint')], lines: sides(corners, tone).slice(0, -1) };
  }
  const { centre, radius } = half;
  const rim = arc(turned(centre, angle), at(0, -radius), turned(at(radius, 0), angle), half.angle, tone);
  const corners = half.angle < FULL_TURN ? rim.points : rim.points.slice(1);
  return { surfaces: [translucentPolygon(corners, 'accentTint')], lines: [rim] };
}

/** The section through the axis that faces the reader. */
export const axialSection = ({ body }: Model): Parts =>
  joinParts(...[0, Math.PI].map((angle) => planeFigure(halfSectionOf(body)!, angle, 'accent')));

/** The smooth stretches of the outline that lie off the axis, as points with their outward normals. */
function stretchesOf(half: HalfSection): { point: Vector3; normal: Vector3 }[][] {
  if ('corners' in half) {
    return half.corners.slice(1).map((to, i) => {
      const from = half.corners[i];
      const normal = at(to.z - from.z, from.x - to.x).normalize();
      return [from, to].map((point) => ({ point, normal }));
    });
  }
  const samples = Array.from({ length: STEPS.along + 1 }, (_, i) => {
    const angle = (half.angle * i) / STEPS.along;
    const normal = at(Math.sin(angle), -Math.cos(angle));
    return { point: half.centre.clone().addScaledVector(normal, half.radius), normal };
  });
  return [samples];
}

/** The surface that the outline has swept after turning through an angle. */
function sweepOf(half: HalfSection): (angle: number) => Sheet {
  const stretches = stretchesOf(half);
  const samples = stretches.flat();
  const shares = Array.from({ length: STEPS.around + 1 }, (_, i) => i / STEPS.around);
  const facets = samples.flatMap((sample, row) => {
    if (stretches.some(([first]) => first === sample)) return [];
    const side = (own: number, steps: number[]) =>
      (samples[own].point.x < ON_AXIS ? [0] : steps).map((step) => own * shares.length + step);
    return shares.slice(1).map((_, step) => [...side(row - 1, [step, step + 1]), ...side(row, [step + 1, step])]);
  });
  return (angle) => {
    const sheet: Sheet = { kind: 'sheet', points: [], normals: [], facets, fill: 'face', insideFill: 'inside' };
    for (const { point, normal } of samples) {
      for (const share of shares) {
        sheet.points.push(turned(point, share * angle));
        sheet.normals.push(turned(normal, share * angle));
      }
    }
    return sheet;
  };
}

/** From the plane figure beside its axis, at t = 0, to the whole solid with that figure inside. */
export function revolvingAnimation(model: Model, closed: Figure): FigureAnimation {
  const half = halfSectionOf(model.body)!;
  const { frame } = closed;
  const [foot, head] = [-1, 1].map((side) => at(0, frame.center.z + side * AXIS_REACH * frame.radius));
  const isOnAxis = ({ at: { x, y } }: { at: Vector3 }) => Math.hypot(x, y) < ON_AXIS;
  const axis = {
    lines: [segment(foot, head, 'fine')],
    dots: closed.dots.filter(isOnAxis),
    labels: closed.labels.filter((label) => label.role === 'name' && isOnAxis(label)),
  };
  const rims = 'corners' in half ? half.corners.filter(({ x }) => x > 0) : [];
  let sweep: ReturnType<typeof sweepOf> | undefined;
  const swept = (angle: number): Partial<Parts> => ({
    surfaces: [(sweep ??= sweepOf(half))(angle)],
    lines: [
      ...planeFigure(half, 0, 'edge').lines,
      ...rims.map(({ x, z }) => arc(at(0, z), at(x, 0), new Vector3(0, x, 0), angle, 'edge')),
    ],
  });
  return {
    at(t) {
      const figure = planeFigure(half, t * FULL_TURN, 'accent');
      if (t >= 1) return overlay(closed, joinParts({ lines: axis.lines }, figure));
      return { ...joinParts(t > 0 ? swept(t * FULL_TURN) : {}, axis, figure), frame };
    },
    pose: model.pose,
    motion: { seconds: SECONDS, verbs: { play: 'viewer.revolve', back: 'viewer.revolveBack' } },
  };
}
