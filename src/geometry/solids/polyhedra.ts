import { Real } from '../../exact/Real';
import type { Pose } from '../../figure/types';
import { type Places, polyhedronModel, prismOn, pyramidOn } from '../model/bodies';
import { pointOf } from '../model/points';
import { Polyhedron } from '../model/Polyhedron';
import type { Model, PointId } from '../model/types';
import { Vector } from '../space/Vector';
import { baseArea, lateralArea, surfaceArea, valuesOf, volume } from './formulas';
import type { Formula, SizeField, SolidKind } from './types';

/** A in front on the left, with AD, CD and DD₁ dashed. */
const BOX_POSE: Pose = { azimuth: -68, elevation: 19, front: -90 };
/** From here no plane through three vertices is edge-on, so no two lines between vertices lie on each other. */
const CUBE_POSE: Pose = { azimuth: -76, elevation: 25, front: -90 };
/** A on the left, B in front and C on the right, with AC dashed. */
const TRIANGLE_POSE: Pose = { azimuth: -42, elevation: 20, front: -30 };

const rectangle = (a: Real, b: Real): Places => ({
  A: Vector.ZERO,
  B: new Vector(a, 0, 0),
  C: new Vector(a, b, 0),
  D: new Vector(0, b, 0),
});

const equilateral = (a: Real): Places => ({
  A: Vector.ZERO,
  B: new Vector(a, 0, 0),
  C: new Vector(a.div(2), a.mul(Real.of(3).sqrt()).div(2), 0),
});

const aboveCentre = (base: Places, height: Real): Vector =>
  Vector.mean(Object.values(base)).add(new Vector(0, 0, height));

/** The base's centre O, and M, the middle of BC. */
function pyramidGuides(model: Model, base: string): Places {
  const middleOf = (ids: string) => Vector.mean([...ids].map((id) => pointOf(model, id).at));
  return { O: middleOf(base), M: middleOf('BC') };
}

const prismTitle = (base: string): PointId[][] => [[...base], [...base].map((id) => `${id}1`)];

const edge = (name: 'edge' | 'baseEdge'): SizeField => ({
  key: 'a',
  name: `solids.${name}`,
  initial: '2',
  between: ['A', 'B'],
});

type Diagonal = 'spaceDiagonal' | 'faceDiagonal' | 'baseDiagonal' | 'frontDiagonal' | 'sideDiagonal';

const diagonal = (key: Diagonal, source: string, ...triangle: [PointId, PointId, PointId]): Formula => ({
  key,
  name: `solids.${key}`,
  source,
  length: { between: [triangle[0], triangle[2]], triangle },
});

export const cube: SolidKind = {
  name: 'solids.cube',
  title: prismTitle('ABCD'),
  fields: [edge('edge')],
  model: ({ a }) => polyhedronModel(prismOn(rectangle(a, a), a), CUBE_POSE),
  formulas: [
    volume('a^3'),
    surfaceArea('6a^2'),
    diagonal('spaceDiagonal', '\\sqrt{3}a', 'A', 'C', 'C1'),
    diagonal('faceDiagonal', '\\sqrt{2}a', 'A', 'B', 'C'),
    baseArea('a^2'),
  ],
};

export const cuboid: SolidKind = {
  name: 'solids.cuboid',
  title: prismTitle('ABCD'),
  fields: [
    { key: 'a', name: 'solids.length', initial: '4', between: ['A', 'B'] },
    { key: 'b', name: 'solids.width', initial: '3', between: ['A', 'D'] },
    { key: 'c', name: 'solids.height', initial: '2', between: ['A', 'A1'] },
  ],
  model: ({ a, b, c }) => polyhedronModel(prismOn(rectangle(a, b), c), BOX_POSE),
  formulas: [
    volume('abc'),
    surfaceArea('2(ab+bc+ac)'),
    diagonal('spaceDiagonal', '\\sqrt{a^2+b^2+c^2}', 'A', 'C', 'C1'),
    diagonal('baseDiagonal', '\\sqrt{a^2+b^2}', 'A', 'B', 'C'),
    diagonal('frontDiagonal', '\\sqrt{a^2+c^2}', 'A', 'B', 'B1'),
    diagonal('sideDiagonal', '\\sqrt{b^2+c^2}', 'B', 'C', 'C1'),
    baseArea('ab'),
  ],
};

export const tetrahedron: SolidKind = {
  name: 'solids.tetrahedron',
  title: [[...'ABCD']],
  fields: [edge('edge')],
  model({ a }) {
    const base = equilateral(a);
    const D = aboveCentre(base, valuesOf(tetrahedron, { a }).height);
    return polyhedronModel(Polyhedron.pyramid({ ...base, D }, 'D'), TRIANGLE_POSE);
  },
  guides: (_, model) => pyramidGuides(model, 'ABC'),
  formulas: [
    volume('\\frac{\\sqrt{2}}{12}a^3'),
    surfaceArea('\\sqrt{3}a^2'),
    {
      key: 'height',
      name: 'solids.height',
      symbol: 'h',
      source: '\\frac{\\sqrt{6}}{3}a',
      length: { between: ['D', 'O'], triangle: ['D', 'O', 'A'] },
    },
    {
      key: 'slantHeight',
      name: 'solids.slantHeight',
      symbol: 'h′',
      source: '\\frac{\\sqrt{3}}{2}a',
      length: { between: ['D', 'M'], triangle: ['D', 'M', 'C'] },
    },
    baseArea('\\frac{\\sqrt{3}}{4}a^2'),
  ],
};

export const pyramid: SolidKind = {
  name: 'solids.pyramid',
  title: [['P'], [...'ABCD']],
  fields: [
    edge('baseEdge'),
    { key: 'h', name: 'solids.height', initial: '2', between: ['P', 'O'], triangle: ['P', 'O', 'M'] },
  ],
  model: ({ a, h }) => polyhedronModel(pyramidOn(rectangle(a, a), aboveCentre(rectangle(a, a), h)), BOX_POSE),
  guides: (_, model) => pyramidGuides(model, 'ABCD'),
  formulas: [
    volume('\\frac{1}{3}a^2h'),
    surfaceArea('a^2+2ah′'),
    {
      key: 'slantHeight',
      name: 'solids.slantHeight',
      symbol: 'h′',
      source: '\\sqrt{h^2+(\\frac{a}{2})^2}',
      length: { between: ['P', 'M'], triangle: ['P', 'O', 'M'] },
    },
    {
      key: 'lateralEdge',
      name: 'solids.lateralEdge',
      symbol: 'l',
      source: '\\sqrt{h^2+\\frac{a^2}{2}}',
      length: { between: ['P', 'C'], triangle: ['P', 'O', 'C'] },
    },
    lateralArea('4×\\frac{1}{2}ah′'),
    baseArea('a^2'),
  ],
};

export const prism: SolidKind = {
  name: 'solids.prism',
  title: prismTitle('ABC'),
  fields: [edge('baseEdge'), { key: 'h', name: 'solids.height', initial: '2', between: ['A', 'A1'] }],
  model: ({ a, h }) => polyhedronModel(prismOn(equilateral(a), h), TRIANGLE_POSE),
  formulas: [
    volume('\\frac{\\sqrt{3}}{4}a^2h'),
    surfaceArea('2×\\frac{\\sqrt{3}}{4}a^2+3ah'),
    lateralArea('3ah'),
    baseArea('\\frac{\\sqrt{3}}{4}a^2'),
  ],
};
