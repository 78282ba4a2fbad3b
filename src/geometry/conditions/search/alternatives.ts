import { FIRST_LENGTH, isSame, type Sample, squaredGap, type System, type Values } from '../system/System';
import { neighboursOf } from './neighbours';

const MOST_FIGURES = 8;

/** What tells figures apart: the unknowns that have no direction, and each distance by itself, in proportion, and as a slope. */
function traitsOf(system: System, at: Values): number[] {
  const places = system.placesAt(at);
  const isCorner = system.ids.map((id) => system.corners.includes(id));
  const traits = at.filter((_, i) => i > 0 && system.unknowns[i].axis === undefined);
  for (let i = 1; i < system.ids.length; i++) {
    for (let j = 0; j < i; j++) {
      const gap = Math.sqrt(squaredGap(places, i, j));
      traits.push(gap, gap / at[FIRST_LENGTH]);
      // Not for other points: one that slides along a line turns its direction about as it passes another.
      if (isCorner[i] && isCorner[j] && !isSame(gap, 0, at[0])) traits.push((places[3 * i] - places[3 * j]) / gap);
    }
  }
  return traits;
}

/** One sample for each other figure: each differs from all before it in something that their free parts cannot change. */
export function differentFrom(system: System, own: Sample, samples: readonly Sample[]): Sample[] {
  const kinds: { sample: Sample; fits(traits: readonly number[]): boolean }[] = [];
  for (const sample of [own, ...samples]) {
    const traits = traitsOf(system, sample.at);
    if (kinds.length === MOST_FIGURES || kinds.some(({ fits }) => fits(traits))) continue;
    const moved = neighboursOf(system, sample).map((at) => traitsOf(system, at));
    const fixed = traits.flatMap((trait, i) => (moved.every((other) => isSame(trait, other[i])) ? i : []));
    kinds.push({ sample, fits: (other) => fixed.every((i) => isSame(traits[i], other[i])) });
  }
  return kinds.slice(1).map(({ sample }) => sample);
}
