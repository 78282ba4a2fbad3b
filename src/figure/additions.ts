import type { Vector3 } from 'three';

import type { Tone } from '../theme/theme';
import { frameAround, isOutside, overlay } from './compose';
import { angleMark, nameLabel, rightAngleMark, segment } from './parts';
import type { Figure } from './types';

const SAME_POINT = 1e-9;

type AngleNames = readonly [arm: string, corner: string, arm: string];

/** What a problem draws on a figure, by the names of points. */
export interface Additions {
  /** The points that it adds, by their letters. */
  points?: Readonly<Record<string, string>>;
  lines?: readonly (readonly [string, string])[];
  rightAngles?: readonly AngleNames[];
  angles?: readonly AngleNames[];
}

type Places = Readonly<Record<string, Vector3>>;

/** Draws additions, letters every point that they use and the figure lacks, and widens the frame to hold them. */
export function withAdditions(figure: Figure, places: Places, additions: Additions, tone: Tone): Figure {
  const { points = {}, lines = [], rightAngles = [], angles = [] } = additions;
  const unlettered = [...new Set([...Object.keys(points), ...lines.flat()])].filter(
    (name) => !figure.labels.some(({ role, at }) => role === 'name' && at.distanceTo(places[name]) < SAME_POINT),
  );
  const marked = (mark: typeof angleMark) => (names: AngleNames) =>
    mark(places[names[1]], places[names[0]], places[names[2]], 'accentFine');
  const labels = unlettered.map((name) => nameLabel(name, places[name], tone));
  const outside = labels.some(({ at }) => isOutside(figure.frame, at));
  return overlay(figure, {
    lines: [
      ...lines.map(([from, to]) => segment(places[from], places[to], tone)),
      ...rightAngles.map(marked(rightAngleMark)),
      ...angles.map(marked(angleMark)),
    ],
    dots: labels.map(({ at }) => ({ at, tone })),
    labels,
    frame: outside ? frameAround(Object.values(places)) : undefined,
  });
}
