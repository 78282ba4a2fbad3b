import { choiceOf, type PointChoice } from '../model/marking';
import { locate, parentsOf } from '../model/points';
import type { Model } from '../model/types';
import { areaVector } from '../space/polygon';
import type { Vector } from '../space/Vector';
import { cutterOf } from './cutter';
import { planeAt, settingOf } from './planeSetting';
import { type SectionShape, TOLERANCE } from './types';

export interface Preset {
  shape: SectionShape;
  /** In the shorthand `A-B@1/2`, which is also the id of a point that was picked so. */
  picks: readonly string[];
}

/** More would push the solid's sizes off the panel. */
const MOST_PRESETS = 6;

/** Only a point that could be picked by hand: a named one, or one on an edge or generatrix. */
function placeOf(model: Model, choice: PointChoice): Vector | null | undefined {
  if (typeof choice === 'string') return model.points.get(choice)?.at;
  const isOnOffer = model.segments.some((ends) => ends.every((id) => parentsOf(choice).includes(id)));
  return isOnOffer ? locate(model, choice) : null;
}

/** Of these triples, those that the model has and that cut it, each named by what it gives there. No shape comes twice. */
export function presetsFor(model: Model, triples: readonly (readonly string[])[]): Preset[] {
  const cutter = cutterOf(model.body);
  const presets: Preset[] = [];
  for (const picks of triples) {
    const places = picks
      .map(choiceOf)
      .flatMap((choice) => placeOf(model, choice) ?? [])
      .map((at) => at.toVector3());
    const normal = areaVector(places);
    if (normal.length() < TOLERANCE) continue;
    const cut = cutter.cut(planeAt(cutter, settingOf(cutter, normal, places[0])));
    if (!cut || cut.remark === 'face' || presets.some(({ shape }) => shape === cut.shape)) continue;
    if (presets.push({ shape: cut.shape, picks }) === MOST_PRESETS) break;
  }
  return presets;
}
