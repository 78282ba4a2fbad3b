import type { Real } from '../../exact/Real';
import type { Pose } from '../../figure/types';
import { type Places, polyhedronModel, prismOn } from '../model/bodies';
import { Polyhedron } from '../model/Polyhedron';
import type { PointId } from '../model/types';
import { Vector } from '../space/Vector';
import { valuesOf } from './formulas';
import { baseArea, circumference, PRISM, PYRAMID } from './measures';
import { baseGuides, prismTitle } from './regular';
import { aboveCentre, poseOn, regularPolygon } from './regularPolygon';
import type { Formula, SizeField, SolidKind } from './types';

/** From here no plane through three vertices is edge-on, so no two lines between vertices lie on each other. */
const CUBE_POSE: Pose = { azimuth: -76, elevation: 25, front: -90 };

const rectangle = (a: Real, b: Real): Places => ({
  A: Vector.ZERO,
  B: new Vector(a, 0, 0),
  C: new Vector(a, b, 0),
  D: new Vector(0, b, 0),
});

const EDGE: SizeField = { key: 'a', name: 'solids.edge', initial: '2', between: ['A', 'B'] };

type Diagonal = 'spaceDiagonal' | 'faceDiagonal' | 'baseDiagonal' | 'frontDiagonal' | 'sideDiagonal';

const diagonal = (key: Diagonal, source: string, ...triangle: [PointId, PointId, PointId]): Formula => ({
  key,
  name: `solids.${key}`,
  source,
  length: { between: [triangle[0], triangle[2]], triangle },
});

const boxHeight = (source: string): Formula => ({
  key: 'height',
  name: 'solids.height',
  symbol: 'h',
  source,
  length: { between: ['C', 'C1'] },
});

export const cube: SolidKind = {
  name: 'solids.cube',
  title: prismTitle(4),
  fields: [EDGE],
  model: ({ a }) => polyhedronModel(prismOn(rectangle(a, a), a), CUBE_POSE),
  formulas: [
    PRISM.volume('a^3'),
    { ...PRISM.surfaceArea('6a^2'), general: '4a^2+2a^2' },
    diagonal('spaceDiagonal', '\\sqrt{3}a', 'A', 'C', 'C1'),
    diagonal('faceDiagonal', '\\sqrt{2}a', 'A', 'B', 'C'),
    baseArea('a^2'),
  ],
  implied: [boxHeight('a')],
};

export const cuboid: SolidKind = {
  name: 'solids.cuboid',
  title: prismTitle(4),
  fields: [
    { key: 'a', name: 'solids.length', initial: '4', between: ['A', 'B'] },
    { key: 'b', name: 'solids.width', initial: '3', between: ['A', 'D'] },
    { key: 'c', name: 'solids.height', initial: '2', between: ['A', 'A1'] },
  ],
  model: ({ a, b, c }) => polyhedronModel(prismOn(rectangle(a, b), c), poseOn(4)),
  formulas: [
    PRISM.volume('abc'),
    { ...PRISM.surfaceArea('2(ab+bc+ac)'), general: '2(a+b)c+2ab' },
    {
      ...diagonal('spaceDiagonal', '\\sqrt{a^2+b^2+c^2}', 'A', 'C', 'C1'),
      exceeds: ['baseDiagonal', 'frontDiagonal', 'sideDiagonal'],
    },
    diagonal('baseDiagonal', '\\sqrt{a^2+b^2}', 'A', 'B', 'C'),
    diagonal('frontDiagonal', '\\sqrt{a^2+c^2}', 'A', 'B', 'B1'),
    diagonal('sideDiagonal', '\\sqrt{b^2+c^2}', 'B', 'C', 'C1'),
    baseArea('ab'),
  ],
  otherGivens: [circumference('2(a+b)')],
  implied: [boxHeight('c')],
};

export const tetrahedron: SolidKind = {
  name: 'solids.tetrahedron',
  title: [[...'ABCD']],
  fields: [EDGE],
  model({ a }) {
    const base = regularPolygon(3, a);
    const D = aboveCentre(3, a, valuesOf(tetrahedron, { a }).height);
    return polyhedronModel(Polyhedron.pyramid({ ...base, D }, 'D'), poseOn(3));
  },
  guides: ({ a }, model) => baseGuides(3, a, model),
  formulas: [
    PYRAMID.volume('\\frac{\\sqrt{2}}{12}a^3'),
    { ...PYRAMID.surfaceArea('\\sqrt{3}a^2'), general: '3×\\frac{\\sqrt{3}}{4}a^2+\\frac{\\sqrt{3}}{4}a^2' },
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
