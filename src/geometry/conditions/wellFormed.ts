import { flatsIn } from './mentions';
import { cornersOf, facesOf, isSolid } from './solids';
import type { Condition, Term } from './types';

const areDistinct = (ids: readonly string[]) => ids.every((id, i) => ids.indexOf(id) === i);

function hasRightCounts(item: Condition | Exclude<Term, string>): boolean {
  switch (item.kind) {
    case 'prism':
    case 'frustum':
      return item.base.length > 2 && item.top.length === item.base.length;
    case 'pyramid':
      return item.base.length > 2;
    case 'polyhedron':
      return item.vertices.length > 3 && (!item.faces || facesOf(item) !== null);
    case 'shape': {
      const { shape, of, at } = item;
      if (at && !of.includes(at)) return false;
      if (shape === 'polygon' || shape === 'regular') return of.length > 2;
      return of.length === (shape.endsWith('Triangle') ? 3 : 4);
    }
    case 'on':
      if (item.place === 'off') return item.of.length > 1;
      return ['segment', 'line', 'extension'].includes(item.place) ? item.of.length === 2 : item.of.length > 2;
    case 'centre':
      if (item.which === 'incentre' || item.which === 'orthocentre') return item.of.length === 3;
      return item.of.length > (item.which === 'circumcentre' ? 2 : 1);
    case 'coplanar':
    case 'collinear':
    case 'aboveCentre':
    case 'area':
    case 'circleRadius':
      return item.of.length > 2;
    case 'perpendicular':
    case 'parallel':
    case 'angleBetween':
      return item.of.every((flat) => flat.length > 1);
    case 'ratio':
      return item.of.length === item.to.length;
    case 'fold':
      return item.flat.length > 2 && item.turned.length > 0 && areDistinct([...item.about, ...item.turned.flat()]);
    default:
      return true;
  }
}

/** Whether it has as many points as its kind takes, and names none twice in one line, plane or solid. */
export function isWellFormed(item: Condition | Term): boolean {
  if (typeof item === 'string') return true;
  if (!hasRightCounts(item)) return false;
  return flatsIn(item).every(areDistinct) && (!isSolid(item) || areDistinct(cornersOf(item)));
}
