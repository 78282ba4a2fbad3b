/** The prism, the pyramid and the frustum on a regular polygon. */
import { Real } from '../../exact/Real';
import { type Places, polyhedronModel, prismOn, pyramidOn } from '../model/bodies';
import { pointOf } from '../model/points';
import { Polyhedron } from '../model/Polyhedron';
import type { Model, PointId, Segment } from '../model/types';
import { Vector } from '../space/Vector';
import { baseArea, circumference, FRUSTUM, hypotenuse, lateralArea, PRISM, PYRAMID, topArea } from './measures';
import { aboveCentre, cornerLetters, polygonSource, poseOn, regularPolygon, type SideCount } from './regularPolygon';
import type { SizeField, SolidKind } from './types';

export const prismTitle = (sides: SideCount): PointId[][] => [
  cornerLetters(sides),
  cornerLetters(sides).map((id) => `${id}1`),
];

const middleOf = (model: Model, ...ids: PointId[]) => Vector.mean(ids.map((id) => pointOf(model, id).at));

/** The base's centre O, and M, the middle of BC. */
export const baseGuides = (sides: SideCount, edge: Real, model: Model): Places => ({
  O: aboveCentre(sides, edge, Real.ZERO),
  M: middleOf(model, 'B', 'C'),
});

const BASE_EDGE: SizeField = { key: 'a', name: 'solids.baseEdge', initial: '2', between: ['A', 'B'] };

/** The hypotenuse over the height and a level leg. */
const overHeight = (leg: string) => `\\sqrt{h^2+${leg.length > 1 ? `(${leg})` : leg}^2}`;

export function prism(sides: SideCount): SolidKind {
  const base = polygonSource(sides, 'area', 'a^2');
  return {
    name: `solids.prisms.of${sides}`,
    sides,
    title: prismTitle(sides),
    fields: [BASE_EDGE, { key: 'h', name: 'solids.height', initial: '2', between: ['A', 'A1'] }],
    model: ({ a, h }) => polyhedronModel(prismOn(regularPolygon(sides, a), h), poseOn(sides)),
    formulas: [
      PRISM.volume(`${base}h`),
      PRISM.surfaceArea(`${sides}ah+2${sides === 4 ? '' : '×'}${base}`),
      lateralArea(`${sides}ah`),
      baseArea(base),
    ],
    otherGivens: [circumference(`${sides}a`)],
  };
}

export function pyramid(sides: SideCount): SolidKind {
  const base = polygonSource(sides, 'area', 'a^2');
  const side = `${sides}×\\frac{1}{2}ah′`;
  return {
    name: `solids.pyramids.of${sides}`,
    sides,
    title: [['P'], cornerLetters(sides)],
    fields: [
      BASE_EDGE,
      { key: 'h', name: 'solids.height', initial: '2', between: ['P', 'O'], triangle: ['P', 'O', 'M'] },
    ],
    model: ({ a, h }) => polyhedronModel(pyramidOn(regularPolygon(sides, a), aboveCentre(sides, a, h)), poseOn(sides)),
    guides: ({ a }, model) => baseGuides(sides, a, model),
    formulas: [
      PYRAMID.volume(`\\frac{1}{3}${sides === 4 ? '' : '×'}${base}h`),
      PYRAMID.surfaceArea(`${side}+${base}`),
      {
        ...hypotenuse('slantHeight', overHeight(polygonSource(sides, 'apothem', 'a')), ['P', 'O', 'M']),
        leg: 'solids.legs.apothem',
      },
      {
        ...hypotenuse('lateralEdge', overHeight(polygonSource(sides, 'circumradius', 'a')), ['P', 'O', 'C']),
        leg: 'solids.legs.circumradius',
      },
      { ...lateralArea(side), exceeds: ['baseArea'] },
      baseArea(base),
    ],
    otherGivens: [circumference(`${sides}a`)],
  };
}

function frustumOn(sides: SideCount, a: Real, b: Real, h: Real): Polyhedron {
  const [base, centre] = [regularPolygon(sides, a), aboveCentre(sides, a, h)];
  if (b.isZero()) return pyramidOn(base, centre);
  const shift = centre.sub(aboveCentre(sides, b, Real.ZERO));
  const top = Object.entries(regularPolygon(sides, b)).map(([id, at]) => [`${id}1`, at.add(shift)]);
  return Polyhedron.between(base, Object.fromEntries(top));
}

/** The right angle under a frustum's slanting segment. It lies in the larger base, so that the triangle is inside. */
export const footInLarger = (lower: Vector, upper: Vector, widensUpward: boolean): Vector =>
  widensUpward ? new Vector(lower.x, lower.y, upper.z) : new Vector(upper.x, upper.y, lower.z);

/** The other three sides of the right trapezoid between the axis and a slanting segment. */
const trapezoidTo = (foot: PointId): Segment[] => [
  [foot, 'O'],
  ['O', 'O1'],
  ['O1', `${foot}1`],
];

export function frustum(sides: SideCount): SolidKind {
  const area = (square: string) => polygonSource(sides, 'area', square);
  const side = `${sides}×\\frac{1}{2}(a+b)h′`;
  const bases = area('a^2+ab+b^2');
  return {
    name: `solids.frustums.of${sides}`,
    sides,
    title: prismTitle(sides),
    fields: [
      { key: 'a', name: 'solids.lowerEdge', initial: '4', between: ['A', 'B'] },
      { key: 'b', name: 'solids.upperEdge', initial: '2', between: ['A1', 'B1'], vanishes: true },
      { key: 'h', name: 'solids.height', initial: '3', between: ['O1', 'O'] },
    ],
    becomes: ({ a, b }) => (a.equals(b) ? `solids.prisms.of${sides}` : null),
    model: ({ a, b, h }) => polyhedronModel(frustumOn(sides, a, b, h), poseOn(sides)),
    guides({ a, b, h }, model) {
      const { O, M } = baseGuides(sides, a, model);
      const M1 = middleOf(model, 'B1', 'C1');
      const widens = b.compare(a) > 0;
      const K = footInLarger(pointOf(model, 'C').at, pointOf(model, 'C1').at, widens);
      return { O, M, O1: aboveCentre(sides, a, h), M1, N: footInLarger(M, M1, widens), K };
    },
    formulas: [
      FRUSTUM.volume(`\\frac{1}{3}${sides === 4 ? `(${bases})` : `×${bases}`}h`),
      FRUSTUM.surfaceArea(`${side}+${area('a^2+b^2')}`),
      {
        ...hypotenuse(
          'slantHeight',
          overHeight(polygonSource(sides, 'apothem', 'a−b')),
          ['M1', 'N', 'M'],
          trapezoidTo('M'),
        ),
        leg: 'solids.legs.apothems',
      },
      {
        ...hypotenuse(
          'lateralEdge',
          overHeight(polygonSource(sides, 'circumradius', 'a−b')),
          ['C1', 'K', 'C'],
          trapezoidTo('C'),
        ),
        leg: 'solids.legs.circumradii',
      },
      lateralArea(side),
      { ...baseArea(area('a^2')), name: 'solids.lowerArea' },
      topArea(area('b^2')),
    ],
    otherGivens: FRUSTUM.circumferences(`${sides}a`, `${sides}b`),
  };
}
