import type { Expr } from '../../notation/expr';
import { type Phrase, phrase } from '../../notation/phrase';
import { type Freedom, isFixed, lacksOnlySize } from '../model/freedom';
import { placeOf } from '../model/points';
import type { Model } from '../model/types';

/** One number that changes with a figure's shape, but not with its size or place. */
function shapeOf({ points, body }: Model): number {
  const places = [...points.values()].filter(({ definition }) => !definition).map(placeOf);
  const lengths = places.flatMap((from, i) => places.slice(0, i).map((to) => from.distanceTo(to)));
  if (body.kind === 'revolved') lengths.push(body.baseRadius.toNumber(), body.topRadius.toNumber());
  // Unrelated weights keep one length's change from cancelling another's.
  return lengths.reduce((sum, length, i) => sum + length * Math.sin(i * i + 1), 0) / (Math.hypot(...lengths) || 1);
}

/** Why a value is not given. Any but an angle also needs the figure's scale. */
export const whyUnfixed = (freedom: Freedom, isAngle = false): Phrase =>
  phrase(freedom.assumed && !isAngle && !lacksOnlySize(freedom) ? 'measure.noScale' : 'measure.undetermined', {
    missing: freedom.missing,
  });

/** Whether every size of the body is fixed. */
export const isRigid = ({ freedom }: Model): boolean =>
  !freedom || (!freedom.isBodyGuessed && freedom.others().length === 0);

/** Whether the conditions leave more open than the figure's size. */
export const hasFreePart = (model: Model): boolean => !isFixed(model, shapeOf);

/** What working on this figure takes for granted beyond its conditions: a scale, and where its free parts stand. */
export function assumptionsOf(model: Model): Phrase[] {
  const scale = model.freedom?.assumed;
  return [
    ...(scale ? [phrase('measure.stated', { list: scale })] : []),
    ...(hasFreePart(model) ? [phrase('measure.asDrawn')] : []),
  ];
}

/** States a length without working. Sizes show it at a glance, but conditions do not, so there the step says so. */
export const asKnown = ({ freedom }: Model, equation: Expr): Phrase =>
  phrase(freedom ? 'measure.fromConditions' : 'measure.fromSizes', { equation });
