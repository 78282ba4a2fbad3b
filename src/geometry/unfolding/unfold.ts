import { MathUtils } from 'three';
import { still } from '../../figure/compose';
import type { Figure, FigureAnimation } from '../../figure/types';
import type { Solid } from '../solids/registry';
import type { Region } from '../solids/types';
import { goreNet, type GoreCount } from './gores';
import { opening, type Unfolding } from './opening';
import { polyhedronNet } from './polyhedronNet';
import { roundNet } from './roundNet';

export { DEFAULT_GORES, GORE_COUNTS, type GoreCount } from './gores';

const UNFOLDING_SECONDS = 4.5;

export interface UnfoldingOptions {
  lit: readonly Region[];
  gores: GoreCount;
}

/** What makes the solid's unfolding, or null for the torus, which cannot be laid flat. */
export function unfolderOf({ shape, kind }: Solid, { lit, gores }: UnfoldingOptions): (() => Unfolding) | null {
  switch (shape.kind) {
    case 'polyhedron':
      return () => polyhedronNet(shape, kind.pose, lit);
    case 'cylinder':
    case 'cone':
      return () => roundNet(shape, MathUtils.degToRad(kind.pose.azimuth), lit);
    case 'sphere':
      return () => goreNet(shape.r, gores, lit);
    case 'torus':
      return null;
  }
}

/** The solid opening from `closed`, its figure at t = 0, to its net. The torus's animation has no motion. */
export function unfoldingAnimation(
  solid: Solid,
  { closed, ...options }: UnfoldingOptions & { closed: Figure },
): FigureAnimation {
  const make = unfolderOf(solid, options);
  return make ? opening(closed, solid.kind.pose, UNFOLDING_SECONDS, make) : still(closed, solid.kind.pose);
}
