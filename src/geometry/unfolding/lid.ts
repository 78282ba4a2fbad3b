import type { Vector3 } from 'three';

import type { Label, Line } from '../../figure/types';
import type { Region } from '../model/Polyhedron';
import { along, type Spine } from './bending';
import { fillsOf, type Opened } from './opening';
import { spanning, TURNS } from './rim';

const CIRCLE = TURNS.map((turn) => [Math.sin(turn), 1 - Math.cos(turn)]);

/** A round base that hangs from one point of the side's rim. */
export interface Lid {
  /** The letter of its centre. */
  label: Label;
  region: Region;
  hinge: Vector3;
  radius: number;
  /** 1 for a top, which opens upward, and −1 for a bottom. */
  way: 1 | -1;
  /** The angle through which it opens. */
  swing: number;
}

/** The lid when it has opened by the share `open` of its swing. */
export function lidAt(spine: Spine, lid: Lid, open: number, lit: readonly Region[]): Opened {
  const { label, region, hinge, radius, way, swing } = lid;
  const left = swing * (1 - open);
  const toCenter = along(spine, 0, way * radius * Math.cos(left), -radius * Math.sin(left));
  const place = (x: number, y: number) =>
    hinge
      .clone()
      .addScaledVector(spine.across, x * radius)
      .addScaledVector(toCenter, y);
  const points = CIRCLE.map(([x, y]) => place(x, y));
  const corners = way > 0 ? points.slice(1) : points.slice(1).reverse();
  const rim: Line = { points, tone: 'edge' };
  const center = place(0, 1);
  return {
    surfaces: [{ kind: 'panel', corners, ...fillsOf(region, lit) }],
    lines: [rim],
    dots: [{ at: center, tone: 'edge' }],
    labels: [{ ...label, at: center }],
    hull: spanning(corners),
  };
}
