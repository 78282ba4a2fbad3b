import type { Figure, Pose } from '../../figure/types';
import { homeCamera, orientationOf } from '../camera';
import { View } from '../View';
import { Coincidences, normalOf } from './Coincidences';

/** The turns and tilts from the preferred pose that are tried, in degrees. */
const TURNS = [0, 3, -3, 6, -6, 10, -10, 14, -14, 19, -19, 25, -25, 32, -32, 40, -40];
const TILTS = [0, 3, -3, 7, -7, 12];
/** A tilt counts as this many times a turn, since the textbook's figures vary less in it. */
const TILT_WEIGHT = 1.5;
/** No tilt leaves this range of elevations, within which a base still looks like a face. */
const ELEVATIONS = { least: 10, most: 60 };
/** Where no pose is clear, a farther one must be clearer by this much, where one coincidence is 1. */
const WORTH_MOVING = 0.1;

const NEAREST_FIRST = TURNS.flatMap((turn) =>
  TILTS.map((tilt) => ({ turn, tilt, distance: Math.hypot(turn, TILT_WEIGHT * tilt) })),
).sort((a, b) => a.distance - b.distance);

export interface OpeningOptions {
  /** Allows only poses in which a polyhedron has the same edges hidden as in the preferred one. */
  keepHidden?: boolean;
  /** Also keeps lettered points away from the lines that they are not on. */
  offLines?: boolean;
}

/**
 * The pose nearest to `preferred` in which no two lines or lettered points of the figure coincide, no line is seen
 * end-on and no shaded plane edge-on. That is `preferred` itself if it is clear. If none nearby is, it is the clearest.
 */
export function openingPose(figure: Figure, preferred: Pose, { keepHidden, offLines }: OpeningOptions = {}): Pose {
  const { center, radius } = figure.frame;
  const viewIn = (pose: Pose) => new View(orientationOf(homeCamera(pose)), false, center, { x: 0, y: 0 }, 1 / radius);
  const coincidences = new Coincidences(figure);

  // A convex solid keeps its hidden edges while the same faces are turned to the eye.
  const faces = figure.surfaces.flatMap((surface) =>
    keepHidden && surface.kind === 'polyhedron' ? surface.faces : [],
  );
  const normals = faces.map(({ corners }) => normalOf(corners));
  const eye = viewIn(preferred).towardEye;
  const showsSameFaces = ({ towardEye }: View) => normals.every((n) => n.dot(towardEye) > 0 === n.dot(eye) > 0);

  let best = preferred;
  let least = Infinity;
  for (const { turn, tilt } of NEAREST_FIRST) {
    const elevation = preferred.elevation + tilt;
    if ((tilt < 0 && elevation < ELEVATIONS.least) || (tilt > 0 && elevation > ELEVATIONS.most)) continue;
    const pose = { ...preferred, azimuth: preferred.azimuth + turn, elevation };
    const view = viewIn(pose);
    if (!showsSameFaces(view)) continue;
    let found = coincidences.in(view, least);
    if (offLines && found < least) found += coincidences.pointsOnLines(view, least - found);
    if (found === 0) return pose;
    if (found > least - WORTH_MOVING) continue;
    best = pose;
    least = found;
  }
  return best;
}
