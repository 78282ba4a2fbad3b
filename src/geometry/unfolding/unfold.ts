import { toRadians } from '../../exact/angles';
import { still } from '../../figure/compose';
import type { Figure, FigureAnimation } from '../../figure/types';
import type { Region } from '../model/Polyhedron';
import type { Model } from '../model/types';
import { type GoreCount, goreNet } from './gores';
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
export function unfolderOf(model: Model, { lit, gores }: UnfoldingOptions): (() => Unfolding) | null {
  const { body } = model;
  switch (body.kind) {
    case 'polyhedron':
      return () => polyhedronNet(model, body, lit);
    case 'revolved':
      return () => roundNet(model, body, toRadians(model.pose.azimuth), lit);
    case 'sphere':
      return () => goreNet(body.radius, gores, lit);
    case 'torus':
      return null;
  }
}

/** The solid opening from `closed`, its figure at t = 0, to its net. The torus's animation has no motion. */
export function unfoldingAnimation(
  model: Model,
  { closed, ...options }: UnfoldingOptions & { closed: Figure },
): FigureAnimation {
  const make = unfolderOf(model, options);
  return make ? opening(closed, model.pose, UNFOLDING_SECONDS, make) : still(closed, model.pose);
}
