/** The volumes, areas and lengths of whole solids, as formulas. Null where a solid has no such measure. */
import { Real } from '../../../exact/Real';
import type { PointId } from '../../model/types';
import { type Node, ZERO } from '../algebra/Graph';
import type { Space } from '../algebra/Space';
import { cornersOf, facesOf, isRound } from '../solids';
import type { PolyhedronSpec, RoundSpec, SolidMeasure, SolidSpec } from '../types';
import type { Demands } from './Demands';
import { distanceFrom, perimeterOf } from './flats';

const timesPi = (space: Space, ...factors: Node[]) => space.product([space.constant(Real.PI), ...factors]);

function ofSphere(space: Space, radius: Node, name: SolidMeasure): Node | null {
  const disc = timesPi(space, space.square(radius));
  switch (name) {
    case 'radius':
      return radius;
    case 'axialArea':
      return disc;
    case 'surfaceArea':
      return space.times(disc, 4);
    case 'volume':
      return space.times(space.mul(disc, radius), 4, 3);
    default:
      return null;
  }
}

/** Cone and cylinder are frustums whose top has no radius, or the base's. */
function ofRevolved(demands: Demands, solid: RoundSpec, name: SolidMeasure): Node | null {
  const { space, sketch } = demands;
  const [centre, top] = cornersOf(solid);
  const [lower, upper] = sketch.radiiOf(solid);
  const height = space.norm(demands.arrow(centre, top));
  const [spread, overhang] = [space.add(lower, upper), space.abs(space.sub(lower, upper))];
  const slant = space.sqrt(space.add(space.square(height), space.square(overhang)));
  const other = (each: SolidMeasure) => ofRevolved(demands, solid, each)!;
  switch (name) {
    case 'radius':
      return lower;
    case 'topRadius':
      return upper;
    case 'height':
      return height;
    case 'slantHeight':
      return slant;
    case 'basePerimeter':
    case 'topPerimeter':
      return space.times(timesPi(space, name === 'basePerimeter' ? lower : upper), 2);
    case 'baseArea':
    case 'topArea':
      return timesPi(space, space.square(name === 'baseArea' ? lower : upper));
    case 'lateralArea':
      return timesPi(space, spread, slant);
    case 'surfaceArea':
      return space.sum([other('lateralArea'), other('baseArea'), other('topArea')]);
    case 'volume': {
      const areas = space.sum([other('baseArea'), other('topArea'), timesPi(space, lower, upper)]);
      return space.times(space.mul(areas, height), 1, 3);
    }
    case 'axialArea':
      return space.mul(spread, height);
    case 'sectorAngleDeg':
      return overhang === ZERO ? null : space.times(space.div(overhang, slant), 360);
    case 'slantAngleDeg':
      return space.atan2(height, overhang);
    case 'apexAngleDeg': {
      const adjacent = space.sub(space.square(height), space.square(overhang));
      return overhang === ZERO ? null : space.atan2(space.times(space.mul(height, overhang), 2), adjacent);
    }
    case 'circumradius': {
      // The circle round a diameter, a generatrix and a diagonal of the axial section.
      const diagonalSquared = space.add(space.square(height), space.square(spread));
      return space.div(space.sqrt(space.mul(diagonalSquared, space.square(slant))), space.times(height, 2));
    }
    case 'inradius':
      if (upper === ZERO) return space.div(space.mul(lower, height), space.add(lower, slant));
      demands.equate(slant, spread);
      return space.times(height, 1, 2);
    default:
      return null;
  }
}

/** The sphere touches the base and three faces beside it. It then has to touch the others too. */
function inradiusOf(demands: Demands, faces: readonly PointId[][]): Node {
  const { space } = demands;
  const planes = faces.map((face) => {
    const area = space.doubledArea(demands.places(face));
    const normal = space.shrunk(area, space.norm(area));
    return { normal, offset: space.dot(normal, demands.at(face[0])) };
  });
  const [base, ...others] = planes;
  const chosen = [...others.slice(0, 2), ...others.slice(-1)];
  const centre = space.withDots(
    chosen.map(({ normal }) => space.arrow(base.normal, normal)),
    chosen.map(({ offset }) => space.sub(offset, base.offset)),
  );
  const [radius, ...depths] = planes.map(({ normal, offset }) => space.sub(offset, space.dot(normal, centre)));
  for (const depth of depths.slice(2, -1)) demands.equate(depth, radius);
  return space.abs(radius);
}

function ofPolyhedron(demands: Demands, solid: PolyhedronSpec, name: SolidMeasure): Node | null {
  const { space } = demands;
  const faces = facesOf(solid);
  if (!faces) return null;
  const vertices = cornersOf(solid);
  const [base] = faces;
  const summit = vertices.find((id) => !base.includes(id))!;
  const normalOf = (face: readonly PointId[]) => space.doubledArea(demands.places(face));
  const area = (of: readonly PointId[][]) => space.times(space.sum(of.map((face) => space.norm(normalOf(face)))), 1, 2);
  const volume = () => {
    const far = faces.filter((face) => !face.includes(summit));
    const cones = far.map((face) => space.dot(normalOf(face), demands.arrow(summit, face[0])));
    return space.times(space.abs(space.sum(cones)), 1, 6);
  };
  switch (name) {
    case 'volume':
      return volume();
    case 'surfaceArea':
      return area(faces);
    case 'edgeSum':
      return space.times(space.sum(faces.map((face) => perimeterOf(demands, face))), 1, 2);
    case 'circumradius': {
      const chosen = [...base.slice(-3), summit];
      const centre = space.circumcentre(demands.places(chosen));
      const reach = (id: PointId) => space.distance(demands.at(id), centre);
      for (const id of vertices) if (!chosen.includes(id)) demands.equate(reach(id), reach(chosen[2]));
      return reach(chosen[2]);
    }
    case 'inradius':
      // The centre shows that there is such a sphere, and 3V/S gives its radius with fewer roots.
      if (faces.length > 4) demands.guard(inradiusOf(demands, faces));
      return space.div(space.times(volume(), 3), area(faces));
  }
  if (solid.kind === 'polyhedron') return null;
  const top = solid.kind === 'pyramid' ? null : solid.top;
  switch (name) {
    case 'height':
      return distanceFrom(demands, summit, solid.base);
    case 'slantHeight':
      return distanceFrom(demands, summit, solid.base.slice(0, 2));
    case 'baseArea':
      return area([base]);
    case 'topArea':
      return top && area([top]);
    case 'lateralArea':
      return area(faces.slice(1, base.length + 1));
    case 'basePerimeter':
      return perimeterOf(demands, base);
    case 'topPerimeter':
      return top && perimeterOf(demands, top);
    default:
      return null;
  }
}

const OF_SPHERES: Partial<Record<SolidMeasure, [radius: SolidMeasure, measure: SolidMeasure]>> = {
  circumsphereArea: ['circumradius', 'surfaceArea'],
  circumsphereVolume: ['circumradius', 'volume'],
  insphereArea: ['inradius', 'surfaceArea'],
  insphereVolume: ['inradius', 'volume'],
};

export function measureOf(demands: Demands, solid: SolidSpec, name: SolidMeasure): Node | null {
  const ofItsSphere = OF_SPHERES[name];
  if (ofItsSphere) {
    const radius = measureOf(demands, solid, ofItsSphere[0]);
    return radius === null ? null : ofSphere(demands.space, radius, ofItsSphere[1]);
  }
  if (solid.kind === 'sphere') return ofSphere(demands.space, demands.sketch.radiiOf(solid)[0], name);
  return isRound(solid) ? ofRevolved(demands, solid, name) : ofPolyhedron(demands, solid, name);
}
