import { joinParts, overlay } from '../../figure/compose';
import { segment, sides, translucentPolygon } from '../../figure/parts';
import type { FigureAnimation, Parts } from '../../figure/types';
import type { Flat } from '../../geometry/conditions/types';
import { pickedParts } from '../../geometry/model/modelFigure';
import { pointOf } from '../../geometry/model/points';
import type { Model } from '../../geometry/model/types';

function litParts(model: Model, flat: Flat): Partial<Parts> {
  const places = flat.map((id) => pointOf(model, id).at.toVector3());
  if (places.length > 2)
    return { surfaces: [translucentPolygon(places, 'accentTint')], lines: sides(places, 'accentFine') };
  return places.length === 2 ? { lines: [segment(places[0], places[1], 'accent')] } : {};
}

/** An animation whose closed figure has these points, lines and planes lit. Lines go over the sides of planes. */
export function withLit(animation: FigureAnimation, model: Model, flats: readonly Flat[]): FigureAnimation {
  const shown = flats.filter((flat) => flat.every((id) => model.points.has(id))).sort((a, b) => b.length - a.length);
  if (shown.length === 0) return animation;
  const points = [...new Set(shown.flat())].map((id) => pointOf(model, id));
  const closed = overlay(
    animation.at(0),
    joinParts(...shown.map((flat) => litParts(model, flat)), pickedParts(points)),
  );
  return { ...animation, at: (t) => (t === 0 ? closed : animation.at(t)) };
}
