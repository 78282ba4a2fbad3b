import { solveConditions } from '../../../src/geometry/conditions/solve';
import type { Condition, Term } from '../../../src/geometry/conditions/types';
import { isFixed } from '../../../src/geometry/model/freedom';
import { pointOf } from '../../../src/geometry/model/points';
import type { Model } from '../../../src/geometry/model/types';
import { plainText } from '../../../src/notation/plainText';
import { realExpr } from '../../../src/notation/realExpr';
import {
  angle,
  angleBetween,
  area,
  dihedral,
  distance,
  frustum,
  ids,
  less,
  letter,
  measure,
  middle,
  on,
  ON_A_TRAPEZOID,
  over,
  pair,
  parallel,
  perpendicular,
  PI,
  prism,
  pyramid,
  same,
  shape,
  solved,
  sqrt,
  term,
  times,
  VOLUME,
} from '../../support/stating';
import { CUBE } from '../../support/workedFigures';

function answer(conditions: Condition[], asked: Term) {
  const result = solved(conditions).valueOf(asked);
  return result.ok ? { value: result.value.toNumber(), isExact: result.value.exact !== null } : result.error;
}
const exactly = (value: number) => ({ value: expect.closeTo(value, 9), isExact: true });

function refusal(conditions: Condition[]) {
  const result = solveConditions(conditions);
  return result.ok ? 'solved' : [result.error, ...result.clashing()];
}

describe('what is fixed', () => {
  const ANY_HEIGHT = [pyramid('PABCD'), shape('ABCD', 'square'), perpendicular('PA', 'ABCD'), same('AB', 3)];

  test('a free height leaves the base exact, and the volume open', () => {
    expect(answer(ANY_HEIGHT, distance('B', 'PAC'))).toEqual(exactly(3 / Math.SQRT2));
    expect(answer(ANY_HEIGHT, VOLUME)).toBe('undetermined');
  });

  test('tools learn the same from the model', () => {
    const { model } = solved(ANY_HEIGHT);
    const from = (id: string) => (each: Model) => pointOf(each, id).at.distanceTo(pointOf(each, 'C').at).toNumber();
    expect([isFixed(model, from('A')), isFixed(model, from('P'))]).toEqual([true, false]);
  });

  test('with no scale, angles and ratios are fixed and lengths are not', () => {
    const cube = CUBE.slice(0, 1);
    expect(answer(cube, angleBetween('AC', 'BC1'))).toEqual(exactly(60));
    expect(answer(cube, over('AC1', 'AB'))).toEqual(exactly(Math.sqrt(3)));
    expect(answer(cube, term('AB'))).toBe('undetermined');
  });

  test('a value at its greatest is not taken for fixed', () => {
    const conditions = [prism('ABC', 'right'), same('AB', 'AC', 'AA1', 2)];
    const { seed } = solved([...conditions, perpendicular('AB', 'AC')]);
    expect(solved(conditions, seed).valueOf(VOLUME).ok).toBe(false);
  });

  test('the slight change of a long length in a slender figure is seen', () => {
    const rod = [prism('ABCD', 'box'), same('AB', 10_000), same('AD', 'AA1', 1), on('E', 'AD')];
    expect([answer(rod, term('BE')), answer(rod, VOLUME)]).toEqual(['undetermined', exactly(10_000)]);
  });

  test('a point that is free on a circle leaves the rest exact', () => {
    const conditions = [pyramid('PABC'), same('AB', 'BC', 'CA', 2), same('PB', 'PC', sqrt(7))];
    expect(answer(conditions, area('PBC'))).toEqual(exactly(Math.sqrt(6)));
  });

  test('two solids of which only sums are known give an exact share', () => {
    const cylinder = { kind: 'cylinder', centre: 'O', top: 'O1' } as const;
    const cone = { kind: 'cone', apex: '_P', centre: '_Q' } as const;
    const alike = (['radius', 'height'] as const).map((name) => same(measure(name), measure(name, cone)));
    const total = same({ kind: 'sum', of: [VOLUME, measure('volume', cone)] }, 100);
    expect(answer([cylinder, cone, ...alike, total], VOLUME)).toEqual(exactly(75));
  });

  test('a figure that cannot be checked exactly gives only decimals', () => {
    const conditions = [prism('ABC', 'right'), same('AB', 'AC', 'AA1', 2), same(angle('BAC'), 20)];
    expect(answer(conditions, VOLUME)).toEqual({ value: expect.closeTo(4 * Math.sin(Math.PI / 9), 9), isExact: false });
  });

  test('given decimals come back as decimals', () => {
    const height = solved([prism('ABCD', 'regular'), same('AB', 2), same(VOLUME, 12.56)]).valueOf(term('AA1'));
    expect(height.ok && plainText(realExpr(height.value))).toBe('3.14');
  });

  test('a length that is nearly a root is not taken for it', () => {
    const diagonal = answer([prism('ABCD', 'cube'), same('AB', '1.41421356237')], term('AC'));
    expect(diagonal).not.toEqual({ value: 2, isExact: true });
    expect(solved(CUBE).holds(same('AC', '2.828427125'))).toBe('never');
  });

  test.each<[string, Term]>([
    ['the distance of a line that meets a plane', distance('AC1', 'ABCD')],
    ['a plane through four points that are in none', distance('A', 'BCDA1')],
    ['a point that the figure lacks', term('AZ')],
    ['a letter that no condition has', letter('t')],
    ['the radius of a cube', measure('radius')],
    ['the tangent of a right angle', { kind: 'tan', of: angle('ABC') }],
    ['the volume of a flat pyramid', measure('volume', pyramid('ABCD'))],
    ['the volume of a prism that is none', measure('volume', { kind: 'prism', base: ids('ABC'), top: ids('A1B1D1') })],
  ])('there is no value for %s', (_, asked) => expect(answer(CUBE, asked)).toBe('undefined'));

  test('a solid has a sphere only if it passes through every vertex, or touches every face', () => {
    expect(answer(ON_A_TRAPEZOID, measure('circumradius'))).toBe('undefined');
    expect(answer([prism('ABC', 'regular'), same('AB', 'AA1', 2)], measure('inradius'))).toBe('undefined');
    expect(answer([prism('ABC', 'regular'), same(measure('insphereArea'), times(4, PI))], VOLUME)).toEqual(
      exactly(6 * Math.sqrt(3)),
    );
  });

  test('a polyhedron that could be joined in two ways has no volume, unless its faces are named', () => {
    const vertices = ids('ABCDEF');
    const posts = [
      shape('ABCD', 'square'),
      perpendicular('EA', 'ABCD'),
      perpendicular('FC', 'ABCD'),
      same('AB', 'EA', 'FC', 3),
    ];
    expect(answer([{ kind: 'polyhedron', vertices }, ...posts], VOLUME)).toBe('undetermined');
    const faces = ['ABCD', 'ABE', 'ADE', 'BCF', 'CDF', 'BEF', 'DEF'].map(ids);
    expect(answer([{ kind: 'polyhedron', vertices, faces }, ...posts], VOLUME)).toEqual(exactly(18));
  });

  test.each([
    [0.001, 0.002],
    [1, 300],
    [500, 2],
    [0.01, 2000],
    [9000, 9999],
  ])('a box of %d by %d is solved', (edge, height) => {
    expect(
      answer([prism('ABCD', 'regular'), same('AB', edge), same('AA1', height)], over(VOLUME, area('ABCD'))),
    ).toEqual(exactly(height));
  });
});

test('a claim holds always, sometimes or never', () => {
  const solution = solved([...ON_A_TRAPEZOID, on('F', 'PC')]);
  expect(solution.holds(parallel('CE', 'PAB'))).toBe('always');
  expect(solution.holds(perpendicular('CD', 'AF'))).toBe('always');
  expect(solution.holds(shape('PCD', 'rightTriangle'))).toBe('always');
  expect(solution.holds(less('PF', 'FC'))).toBe('sometimes');
  expect(solution.holds(perpendicular('AF', 'PC'))).toBe('sometimes');
  expect(solution.holds(perpendicular('PB', 'CD'))).toBe('never');
  expect(solution.holds(parallel('BC', 'ABCD'))).toBe('never');
});

describe('a figure moves little', () => {
  test('a new height leaves the base where it is', () => {
    const before = [pyramid('PABCD'), same('AB', 2)];
    const { points } = solved(before).seed;
    const after = solved([...before, same(measure('height'), 3)], solved(before).seed).seed.points;
    expect(after).toEqual({ ...points, P: [points.P[0], points.P[1], expect.closeTo(3, 9)] });
  });

  test('a free point stays where it was put', () => {
    const conditions = [...CUBE, on('E', 'AB')];
    const { points, unknowns } = solved(conditions).seed;
    expect(solved(conditions, { points: { ...points, E: [1.7, 0, 0] }, unknowns }).seed.points.E[0]).toBeCloseTo(1.7);
  });

  test('of two polyhedra on the same points, the one with both posts up comes first', () => {
    const posts = [
      shape('ABCD', 'square'),
      perpendicular('EA', 'ABCD'),
      parallel('FB', 'EA'),
      same('AB', 'EA', 4),
      same('FB', 3),
    ];
    expect(
      solved(posts)
        .alternatives()
        .map(({ seed }) => Math.round(seed.points.F[2])),
    ).toEqual([3, -3]);
  });
});

describe('refusals', () => {
  test.each<[string, Condition[], number[]]>([
    ['a flat pyramid', [pyramid('PABCD', 'regular'), middle('E', 'AB'), same('AB', 2), same('PA', sqrt(2))], [2, 3]],
    ['a flat triangle', [prism('ABC'), same('AB', 1), same('AA1', 5), same('BC', 2), same('AC', 3)], [1, 3, 4]],
    ['a crossed base', [pyramid('PABCD'), parallel('AC', 'BD')], [1]],
    ['a point beyond its segment', [...CUBE, on('E', 'AB'), same('AE', 3)], [1, 2, 3]],
    ['a frustum that is a prism', [frustum('ABC'), same('AB', 'A1B1')], [1]],
    [
      'skew lines that are said to meet',
      [...CUBE, { kind: 'intersection', point: 'E', line: pair('AC'), with: ids('B1D1') }],
      [2],
    ],
    ['a pyramid of endless height', [pyramid('PABCD', 'regular'), same(dihedral('PABC'), 90)], [1]],
    ['a negative length', [pyramid('PABC'), same('AB', -2)], [1]],
    ['a solid that cannot be', [pyramid('PABCDEF', 'equilateral'), same('AB', 2)], [0]],
  ])('%s is no figure', (_, conditions, clashing) =>
    expect(refusal(conditions)).toEqual(['contradictory', ...clashing]),
  );

  test('a plane figure is no solid, but no contradiction either', () => {
    expect(refusal([shape('ABCD', 'trapezoid'), middle('E', 'AB')])).toEqual(['malformed']);
  });

  test('a condition with a point twice, or too few, is named', () => {
    expect(refusal([...CUBE, perpendicular('AA', 'BC'), shape('ABC', 'square')])).toEqual(['malformed', 2, 3]);
  });

  test('40 points and 80 conditions are solved, and no more', () => {
    const largest = prism('ABCDEFGHIJKLMNOPQRST');
    expect(refusal([largest, same('AB', 5)])).toBe('solved');
    expect(refusal([largest, middle('U', 'AB')])).toEqual(['tooMany']);
    const repeated = Array.from({ length: 79 }, () => same('AB', 2));
    expect(refusal([CUBE[0], ...repeated])).toBe('solved');
    expect(refusal([...CUBE, ...repeated])).toEqual(['tooMany']);
  });
});
