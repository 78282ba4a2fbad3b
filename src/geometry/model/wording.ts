/** What is said of the things that were added to a figure. */
import { number } from '../../notation/expr';
import { type Finding, type Phrase, phrase } from '../../notation/phrase';
import { degreesExpr } from '../../notation/realExpr';
import { isFixed } from './freedom';
import { divisionPhrase, divisionRatio, isOnExtension } from './marking';
import { lettersOf, pointOf, shareValue } from './points';
import type { Join, Mark, Model, PointId } from './types';

/** A segment's length. Null where the figure's conditions do not fix it. */
export function lengthOf(model: Model, { through }: Join): Finding | null {
  const between = ({ points }: Model) => {
    const [from, to] = through.map((id) => points.get(id)?.at);
    return from && to ? to.sub(from) : null;
  };
  if (!isFixed(model, (each) => between(each)?.toVector3().length() ?? null)) return null;
  return {
    id: through.map((id) => model.points.get(id)!.name).join(''),
    name: phrase('picking.point', { point: lettersOf(model, ...through) }),
    quantity: { value: between(model)!.length() },
  };
}

/** A mark as a problem would state it. The model must hold it. */
export function markPhrase(model: Model, mark: Mark): Phrase {
  const named = (ids: readonly PointId[]) => lettersOf(model, ...ids);
  const flat = (ids: readonly PointId[]) =>
    ids.length === 2 ? named(ids) : phrase('construct.said.plane', { points: named(ids) });
  if ('through' in mark) return phrase(`construct.said.${mark.kind}`, { points: named(mark.through) });
  const point = named([mark.id]);
  switch (mark.kind) {
    case 'division': {
      const [line, share] = [named([mark.from, mark.to]), shareValue(mark.share)];
      if (!mark.free && share.mul(2).equals(1)) return phrase('construct.said.midpoint', { point, line });
      const [own, from, to] = [mark.id, mark.from, mark.to].map((id) => pointOf(model, id));
      if (isOnExtension(share)) return divisionPhrase(own, from, to, share);
      const ratio = divisionRatio(own, from, to, share);
      return phrase(mark.free ? 'construct.said.free' : 'construct.said.division', { point, line, ratio });
    }
    case 'side':
      return phrase(mark.free ? 'construct.said.rim' : 'construct.said.side', {
        point,
        angle: degreesExpr(number(mark.angleDeg)),
      });
    case 'centre':
      return phrase(mark.of.length === 3 ? 'construct.said.centroid' : 'construct.said.centre', {
        point,
        points: named(mark.of),
      });
    case 'intersection':
      return phrase('construct.said.intersection', { point, line: named(mark.line), other: flat(mark.with) });
    case 'foot':
      return phrase('construct.said.foot', { point, from: named([mark.from]), on: flat(mark.on) });
  }
}
