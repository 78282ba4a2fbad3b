/** The points, lines and planes that a condition or a term speaks of. */
import type { Names, PointId } from '../model/types';
import { around } from '../space/polygon';
import { cornersOf, facesOf, isRound } from './solids';
import type { Condition, Flat, Pair, SolidSpec, Term, VectorSum } from './types';

/** Whether a point is only a helper, which the figure does not show. */
export const isHelper = (id: PointId): boolean => id[0] === '_';

/** A helper is written as the point that it stands for. */
export const nameOf = (id: PointId, names: Names): string =>
  isHelper(id) ? nameOf(id.slice(1), names) : (names[id] ?? id);

const inVectors = (sum: VectorSum): Flat[] =>
  sum.flatMap(({ from, to, times = '1' }) => [[from, to], ...flatsIn(times)]);

const inSolid = (solid: SolidSpec): Flat[] =>
  isRound(solid) ? [cornersOf(solid)] : [...cornersOf(solid).map((id) => [id]), ...(facesOf(solid) ?? [])];

export function flatsIn(item: Condition | Term): Flat[] {
  if (typeof item === 'string') return [];
  switch (item.kind) {
    case 'pi':
    case 'letter':
      return [];
    case 'sqrt':
    case 'cbrt':
    case 'square':
    case 'abs':
    case 'cos':
    case 'sin':
    case 'tan':
      return flatsIn(item.of);
    case 'sum':
    case 'product':
    case 'difference':
    case 'quotient':
    case 'equal':
    case 'less':
    case 'atMost':
      return item.of.flatMap(flatsIn);
    case 'ratio':
      return [...item.of, ...item.to].flatMap(flatsIn);
    case 'length':
    case 'area':
    case 'perimeter':
    case 'circleRadius':
    case 'shape':
    case 'coplanar':
      return [item.of];
    case 'angle':
    case 'collinear':
      return around(item.of).slice(0, -1);
    case 'dihedral':
      return [item.of.slice(0, 3), item.of.slice(1)];
    case 'angleBetween':
    case 'distance':
    case 'perpendicular':
    case 'parallel':
      return item.of;
    case 'measure':
      return item.of ? inSolid(item.of) : [];
    case 'dot':
    case 'vectorAngle':
    case 'equalVectors':
      return item.of.flatMap(inVectors);
    case 'norm':
      return inVectors(item.of);
    case 'on':
    case 'centre':
    case 'aboveCentre':
      return [[item.point], item.of];
    case 'onRim':
    case 'onSphere':
      return [[item.point], [item.centre]];
    case 'division':
      return [[item.point], [item.from, item.to], ...flatsIn(item.share)];
    case 'intersection':
      return [[item.point], item.line, item.with];
    case 'foot':
      return [[item.from, item.point], item.on];
    case 'sameSide':
    case 'oppositeSides':
      return [...item.points.map((id) => [id]), item.of];
    case 'fold':
      return [...[...item.flat, ...item.turned.flat()].map((id) => [id]), item.about];
    default:
      return inSolid(item);
  }
}

/** Every point that is named, helpers too. */
export const pointsIn = (item: Condition | Term): PointId[] => [...new Set(flatsIn(item).flat())];

/** What lights up in the figure. Helpers, and whatever passes through one, are left out. */
export function partsOf(item: Condition | Term): { points: PointId[]; segments: Pair[]; polygons: PointId[][] } {
  const flats = flatsIn(item).filter((flat) => !flat.some(isHelper));
  return {
    points: [...new Set(flats.flat())],
    segments: flats.filter((flat): flat is Pair => flat.length === 2),
    polygons: flats.filter((flat) => flat.length > 2),
  };
}
