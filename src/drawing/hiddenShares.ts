import { Vector3 } from 'three';
import { viewFrom } from '../figure/compose';
import type { Figure } from '../figure/types';
import { projectSurfaces } from './surfaces/projectSurfaces';
import { View } from './View';

/** The figure is seen at about a phone's size, for which the tolerances of hidden lines are set. */
const RADIUS = 160;

/** How much of each named line is hidden from a direction, as a share of the line in space. */
export function hiddenShares({ surfaces, lines, frame }: Figure, towardEye: Vector3) {
  const orientation = viewFrom(
    towardEye,
    towardEye.x === 0 && towardEye.y === 0 ? new Vector3(0, 1, 0) : new Vector3(0, 0, 1),
  );
  const view = new View(orientation, false, frame.center, { x: 0, y: 0 }, RADIUS / frame.radius);
  const { body } = projectSurfaces(surfaces, view);
  return lines.flatMap((line) => {
    if (!line.name) return [];
    const spans = body.hiddenSpans(line, view.projectAll(line.points));
    const hidden = spans.reduce((sum, place, i) => sum + (i % 2 ? place : -place), 0);
    return [{ name: line.name, share: hidden / (line.points.length - 1) }];
  });
}
