import type { Vector3 } from 'three';

import type { Label, Line } from '../../figure/types';
import type { Tone } from '../../theme/theme';
import type { Region } from '../model/Polyhedron';
import { along, type Spine } from './bending';
import { TAGS } from './following';
import { progress, type Span } from './hinges';
import { fillsOf, type Opened } from './opening';
import { spanning, TURNS } from './rim';

const CIRCLE = TURNS.map((turn) => [Math.sin(turn), 1 - Math.cos(turn)]);

/** A round base that hangs from one point of the side's rim. */
export interface Lid {
  /** The letter of its centre, on the closed solid. */
  label: Label;
  hinge: Vector3;
  radius: number;
  /** 1 for a top, which opens upward, and −1 for a bottom. */
  way: 1 | -1;
  /** The angle by which the side leans toward the axis. */
  lean: number;
  span: Span;
  /** Its rim's. */
  tone: Tone;
}

/** Where the lid's places are at time t, by their distances in radii from the hinge: across, and toward the centre. */
export function lidPlaces(spine: Spine, lid: Lid, t: number): (across: number, inward: number) => Vector3 {
  const { hinge, radius, way, lean, span } = lid;
  const left = (Math.PI / 2 - way * lean) * (1 - progress(t, span));
  const toCenter = along(spine, 0, way * radius * Math.cos(left), -radius * Math.sin(left));
  return (across, inward) =>
    hinge
      .clone()
      .addScaledVector(spine.across, across * radius)
      .addScaledVector(toCenter, inward);
}

/** Until the lid or the side has begun to open, the side's rim is drawn for both. */
export function lidAt(spine: Spine, lid: Lid, t: number, sideOpensAt: number, lit: readonly Region[]): Opened {
  const { label, way, span, tone } = lid;
  const region = way > 0 ? 'top' : 'base';
  const place = lidPlaces(spine, lid, t);
  const points = CIRCLE.map(([x, y]) => place(x, y));
  const corners = way > 0 ? points.slice(1) : points.slice(1).reverse();
  const rim: Line = { points, tone, tags: [way > 0 ? TAGS.topRim : TAGS.baseRim] };
  const center = place(0, 1);
  return {
    surfaces: [{ kind: 'panel', corners, tags: [region], ...fillsOf(region, lit) }],
    lines: t > Math.min(span[0], sideOpensAt) ? [rim] : [],
    dots: [{ at: center, tone: 'edge' }],
    labels: [{ ...label, at: center }],
    hull: spanning(corners),
  };
}
