/** Figures whose values were worked out from coordinates or from the textbook's formulas. */
import type { Condition, Term } from '../../src/geometry/conditions/types';
import {
  angle,
  angleBetween,
  area,
  cos,
  dihedral,
  distance,
  fold,
  frustum,
  ids,
  less,
  letter,
  measure,
  middle,
  on,
  ON_A_TRAPEZOID,
  onRim,
  over,
  pair,
  parallel,
  perpendicular,
  PI,
  prism,
  pyramid,
  same,
  shape,
  sin,
  sqrt,
  term,
  times,
  VOLUME,
} from './stating';

const { SQRT2, sqrt: root } = Math;
export const CUBE = [prism('ABCD', 'cube'), same('AB', 2)];
/** The circle on the diameter CD touches AB, so E can only be its midpoint. The height is free. */
export const AT_A_DOUBLE_ROOT = [
  prism('ABCD', 'box'),
  same('AB', 6),
  same('AD', 3),
  on('E', 'AB'),
  perpendicular('D1E', 'EC'),
];
const CONE: Condition = { kind: 'cone', apex: 'P', centre: 'O' };
const arrow = (letters: string, by?: Term) => [{ from: ids(letters)[0], to: ids(letters)[1], times: by }];

/** Each figure's conditions, and questions with all the values that they can have. */
export const WORKED_FIGURES: Record<string, [Condition[], ...[Term, ...number[]][]]> = {
  'a pyramid on a right trapezoid': [
    ON_A_TRAPEZOID,
    [VOLUME, 4],
    [term('CE'), root(5)],
    [dihedral('BPCD'), 150],
    [distance('A', 'PCD'), 4 / root(6)],
    [distance('AD', 'PBC'), SQRT2],
    [distance('AD', 'BC'), 2],
    [measure('lateralArea'), 6 + 2 * SQRT2 + 2 * root(6)],
  ],
  'a side face at right angles to the base': [
    [
      pyramid('PABCD'),
      shape('ABCD', 'rectangle'),
      shape('PAB', 'equilateralTriangle'),
      perpendicular('PAB', 'ABCD'),
      same('AB', 4),
      same('BC', 3),
    ],
    [VOLUME, 8 * root(3)],
    [sin(angleBetween('PC', 'ABCD')), root(12) / 5],
    [measure('circumradius'), root(16 / 3 + 9 / 4)],
  ],
  'a regular tetrahedron of no given size': [
    [pyramid('ABCD', 'equilateral'), middle('E', 'CD')],
    [cos(dihedral('ABCD')), 1 / 3],
    [cos(angleBetween('AE', 'BC')), root(3) / 6],
    [over(measure('circumradius'), measure('inradius')), 3],
  ],
  'a regular pyramid from its volume': [
    [pyramid('PABCD', 'regular'), same('AB', 6), same(VOLUME, 48)],
    [measure('slantHeight'), 5],
    [measure('inradius'), 1.5],
  ],
  'a pentagonal pyramid': [
    [pyramid('PABCDE', 'regular'), same('AB', 2), same('PA', 5)],
    [measure('lateralArea'), 10 * root(6)],
  ],
  'a flat pyramid or a slender one in one sphere': [
    [pyramid('PABCD', 'regular'), same('AC', 2), same(measure('circumradius'), '101/20')],
    [measure('height'), 0.1, 10],
  ],
  'a regular frustum': [
    [frustum('ABC', 'regular'), same('AB', 6), same('A1B1', 3), same('AA1', 2)],
    [measure('height'), 1],
    [VOLUME, (21 * root(3)) / 4],
  ],
  'a hexagonal prism': [
    [prism('ABCDEF', 'regular'), same('AB', 1), same('AD1', 3)],
    [VOLUME, 1.5 * root(15)],
  ],
  'a parallelepiped': [
    [prism('ABCD', 'parallelepiped'), same('AB', 'AD', 'AA1', 1), same(angle('BAD'), angle('BAA1'), angle('DAA1'), 60)],
    [term('AC1'), root(6)],
    [VOLUME, SQRT2 / 2],
  ],
  'a box from a ratio': [
    [
      prism('ABCD', 'box'),
      { kind: 'ratio', of: ['AB', 'AD', 'AA1'].map(term), to: ['1', '2', '4'] },
      same(VOLUME, 216_000),
    ],
    [measure('edgeSum'), 840],
  ],
  'lengths given by a letter': [
    [
      prism('ABCD', 'box'),
      same('AB', 'AD', times(2, letter('a'))),
      same('AA1', times(3, letter('a'))),
      same(VOLUME, 96),
    ],
    [letter('a'), 2],
  ],
  'constructed points in a cube': [
    [
      ...CUBE,
      { kind: 'intersection', point: 'M', line: pair('AC1'), with: ids('A1BD') },
      { kind: 'intersection', point: 'O', line: pair('AC'), with: ids('BD') },
      { kind: 'foot', point: 'H', from: 'C', on: ids('C1BD') },
      { kind: 'centre', point: 'I', of: ids('ABC'), which: 'incentre' },
    ],
    [over('AM', 'AC1'), 1 / 3],
    [term('OH'), root(6) / 3],
    [distance('I', 'AB'), 2 - SQRT2],
    [{ kind: 'dot', of: [arrow('AC1'), arrow('BA')] }, -4],
    [distance('AC', 'BC1'), 2 / root(3)],
    [measure('volume', pyramid('A1BC1D')), 8 / 3],
  ],
  'a moving point that a parallel fixes': [
    [
      ...ON_A_TRAPEZOID.slice(0, -1),
      { kind: 'equalVectors', of: [arrow('PF'), arrow('PD', letter('λ'))] },
      parallel('PB', 'ACF'),
    ],
    [letter('λ'), 1 / 3],
  ],
  'a moving point with two places': [
    [prism('ABCD', 'box'), same('AB', 4), same('AD', 'AA1', 1), on('E', 'AB'), perpendicular('D1E', 'EC')],
    [term('AE'), 2 - root(3), 2 + root(3)],
    [area('CDE'), 2],
  ],
  'a moving point at a double root': [AT_A_DOUBLE_ROOT, [term('DE'), 3 * SQRT2]],
  'an angle that may be acute or obtuse': [
    [prism('ABC', 'right'), same('AB', 'AC', 'AA1', 2), same(area('ABC'), sqrt(3))],
    [term('BC'), 2, 2 * root(3)],
  ],
  'the same angle, said to be acute': [
    [prism('ABC', 'right'), same('AB', 'AC', 'AA1', 2), same(area('ABC'), sqrt(3)), less(angle('BAC'), 90)],
    [angle('BAC'), 60],
  ],
  'a right triangle whose right angle is not named': [
    [prism('ABC', 'right'), shape('ABC', 'rightTriangle'), same('AB', 3), same('BC', 4)],
    [term('AC'), root(7), 5],
  ],
  'an isosceles trapezoid': [
    [prism('ABCD', 'right'), shape('ABCD', 'isoscelesTrapezoid'), same('AB', 10), same('CD', 4), same('BC', 'AA1', 5)],
    [VOLUME, 140],
  ],
  'a wedge given by its vertices': [
    [
      { kind: 'polyhedron', vertices: ids('ABCDEF') },
      shape('ABCD', 'square'),
      same('AB', 'EA', 'ED', 'FB', 'FC', 2),
      parallel('EF', 'AB'),
      same('EF', 4),
    ],
    [VOLUME, (8 * SQRT2) / 3],
  ],
  'a square folded about its diagonal': [
    [fold('ABC_D', 'AC', '_DD'), shape('ABC_D', 'square'), same('AB', 2), perpendicular('ACD', 'ABC')],
    [term('BD'), 2],
    [VOLUME, (2 * SQRT2) / 3],
    [angleBetween('AB', 'CD'), 60],
  ],
  'a corner of a rectangle folded up': [
    [
      pyramid('PBCDE'),
      shape('ABCD', 'rectangle'),
      same('AB', 4),
      same('AD', 2),
      middle('E', 'AB'),
      fold('ABCD', 'DE', 'AP'),
      same('PC', sqrt(12)),
    ],
    [VOLUME, 2 * SQRT2],
    [dihedral('PDEC'), 90],
  ],
  'three corners of a square folded to one point': [
    [
      shape('ABCD', 'square'),
      same('AB', 2),
      middle('E', 'AB'),
      middle('F', 'BC'),
      fold('ABCD', 'DE', 'AP'),
      fold('ABCD', 'DF', 'CP'),
      fold('ABCD', 'EF', 'BP'),
    ],
    [VOLUME, 1 / 3],
    [measure('circumsphereArea'), 6 * Math.PI],
  ],
  'a cone from its sector': [
    [CONE, same(measure('sectorAngleDeg'), 216), same(measure('lateralArea'), times(15, PI))],
    [VOLUME, 12 * Math.PI],
    [measure('inradius'), 1.5],
    [measure('circumradius'), 25 / 8],
    [cos(measure('apexAngleDeg')), 7 / 25],
  ],
  'a cone with points on its rim': [
    [
      CONE,
      onRim('A', 'O'),
      onRim('B', 'O'),
      onRim('C', 'O'),
      middle('O', 'AB'),
      same('PA', 'AB', 4),
      same(angle('CAB'), 30),
    ],
    [measure('volume', pyramid('PABC')), 4],
  ],
  'a cylinder from its circumference': [
    [{ kind: 'cylinder', centre: 'O', top: 'O1' }, same(measure('basePerimeter'), measure('height'), 4)],
    [VOLUME, 16 / Math.PI],
  ],
  'a conical frustum round a sphere': [
    [{ kind: 'coneFrustum', centre: 'O', top: 'O1' }, same(measure('radius'), 4), same(measure('inradius'), 2)],
    [measure('surfaceArea'), 42 * Math.PI],
  ],
  'a triangle on a sphere': [
    [
      { kind: 'sphere', centre: 'O' },
      ...ids('ABC').map((point): Condition => ({ kind: 'onSphere', point, centre: 'O' })),
      same('AB', 'BC', 'CA', 3),
      same(distance('O', 'ABC'), 1),
    ],
    [measure('surfaceArea'), 16 * Math.PI],
  ],
};
