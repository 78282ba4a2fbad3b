import { still } from '../../figure/compose';
import type { Figure, FigureAnimation } from '../../figure/types';
import type { Polyhedron, Region } from '../model/Polyhedron';
import type { Model } from '../model/types';
import { hasNet } from './cuts';
import { lighting, withMarksOf } from './following';
import { GORE_STOPS, type GoreCount, goreNet } from './gores';
import { netPlan } from './netPlan';
import { once, opening, type Timing, type Unfolding } from './opening';
import { polyhedronNet } from './polyhedronNet';
import { freedCount } from './swings';
import { unrolling, unrollingTiming } from './unrolling';

export { DEFAULT_GORES, GORE_COUNTS, type GoreCount } from './gores';

const SECONDS = { face: 0.9, most: 8, round: 5.8, sphere: 4.5 };

export interface UnfoldingOptions {
  lit: readonly Region[];
  gores: GoreCount;
  /** A polyhedron's cut edges, such as `A-A1`, in the order of cutting. Cuts that do not fit the body count as none. */
  cuts?: readonly string[];
  /** The tags of the parts that are lit throughout. */
  followed?: readonly string[];
}

/** An unfolding, with what is known of it before it is made. */
interface Schedule extends Timing {
  make(): Unfolding;
  seconds: number;
}

function polyhedronSchedule(model: Model, body: Polyhedron, { lit, cuts }: UnfoldingOptions): Schedule {
  const plan = once(() => netPlan(body, model.pose, cuts));
  const own = cuts && plan().isOwn ? plan() : null;
  const count = own ? own.swings.length : body.faces.length - 1;
  return {
    make: () => polyhedronNet(model, plan(), lit),
    seconds: Math.min(SECONDS.most, count * SECONDS.face),
    stops: Array.from({ length: count }, (_, i) => i / count).slice(1),
    // The camera holds still for as long as there was cutting to do, so that it does not jump at the last cut.
    turnsFrom: own ? freedCount(body, own.cuts.slice(0, -1)) / count : undefined,
  };
}

function scheduleOf(model: Model, options: UnfoldingOptions): Schedule | null {
  const { body } = model;
  const { lit, gores } = options;
  switch (body.kind) {
    case 'polyhedron':
      return hasNet(body) ? polyhedronSchedule(model, body, options) : null;
    case 'revolved':
      return { make: () => unrolling(model, body, lit), seconds: SECONDS.round, ...unrollingTiming(body) };
    case 'sphere':
      return { make: () => goreNet(model, body.radius, gores, lit), seconds: SECONDS.sphere, stops: GORE_STOPS };
    case 'torus':
      return null;
  }
}

/** What makes the solid's unfolding, or null if it cannot be laid flat, as a torus cannot. */
export const unfolderOf = (model: Model, options: UnfoldingOptions): (() => Unfolding) | null =>
  scheduleOf(model, options)?.make ?? null;

/** The solid opening from `closed`, its figure at t = 0, to its net. There is no motion where nothing can open. */
export function unfoldingAnimation(
  model: Model,
  { closed, followed = [], ...options }: UnfoldingOptions & { closed: Figure },
): FigureAnimation {
  const schedule = scheduleOf(model, options);
  if (!schedule) return still(closed, model.pose);
  const make = once(schedule.make);
  const isMarked = options.cuts !== undefined || followed.length > 0;
  const shut = isMarked ? withMarksOf(lighting(make().at(0), followed), closed) : closed;
  if (schedule.seconds === 0) return still(shut, model.pose);
  const animation = opening(shut, model.pose, schedule.seconds, make, schedule);
  return { ...animation, at: (t) => (t > 0 ? lighting(animation.at(t), followed) : shut) };
}
