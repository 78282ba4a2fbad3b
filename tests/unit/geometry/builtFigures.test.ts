import fc from 'fast-check';

import { MEASURE_KINDS, METHODS, PICKS } from '../../../src/geometry/measures/kinds';
import { prove } from '../../../src/geometry/measures/proof';
import { candidatesOf } from '../../../src/geometry/model/candidates';
import { plainText } from '../../../src/notation/plainText';
import { shortForm } from '../../../src/notation/quantity';
import { solidOf } from '../../../src/reading/readSolid';
import { presentMeasure } from '../../../src/tools/measure';
import { presentSection } from '../../../src/tools/section';
import { presentSpheres } from '../../../src/tools/spheres';
import { notationIn, phrasesIn } from '../../support/claims';
import { untrueIn } from '../../support/measureClaims';
import { picking } from '../../support/models';
import {
  angle,
  ids,
  middle,
  on,
  ON_A_TRAPEZOID,
  perpendicular,
  prism,
  pyramid,
  same,
  shape,
  solved,
} from '../../support/stating';
import { WORKED_FIGURES } from '../../support/workedFigures';

const worked = (name: string) => solved(WORKED_FIGURES[name][0]).model;
const keysIn = (phrases) => phrases.flatMap(phrasesIn).map(({ key }) => key);
const firstValue = ({ findings }) => findings[0] && plainText(shortForm(findings[0].quantity));
const byCoordinates = (model, kind, letters) =>
  presentMeasure(model, { kind, picks: ids(letters), method: 'coordinates' }).report;

test.each(Object.keys(WORKED_FIGURES))('all working on %s is true of the figure', (name) => {
  const base = worked(name);
  const keys = candidatesOf(base, [1, 1]).map(({ key }) => key);
  const point = fc.constantFrom(...base.points.keys(), ...base.points.keys(), ...keys);
  const six = fc.array(fc.noBias(point), { minLength: 6, maxLength: 6 });
  const property = fc.property(
    six,
    fc.noBias(fc.constantFrom(...MEASURE_KINDS)),
    fc.constantFrom(...METHODS),
    (wanted, kind, method) => {
      const { model, picks } = picking(base, wanted);
      const measured = presentMeasure(model, { kind, method, picks: picks.slice(0, PICKS[kind].prompts.length) });
      const value = measured.report.findings[0]?.quantity.value.toNumber();
      expect(
        untrueIn(measured.report.steps ?? [], measured.animation.at(0), { θ: value, d: value, S: value, V: value }),
      ).toEqual([]);

      const sphere = presentSpheres(model, {
        kind: 'circumscribed',
        picks: kind === 'area' ? undefined : picks.slice(0, 4),
      });
      const [R, S, V] = sphere.report.findings.map(({ quantity }) => quantity.value.toNumber());
      if (sphere.shown === 'circumscribed')
        expect(untrueIn(sphere.report.steps!, sphere.animation.at(0), { R, S, V })).toEqual([]);

      const { findings } = presentSection(model, { picks: picks.slice(0, 3) }).report;
      expect(findings.filter(({ quantity }) => !(quantity.value.toNumber() > 0))).toEqual([]);
    },
  );
  fc.assert(property, { seed: 19, numRuns: 15, endOnFailure: true });
});

test.each([
  ['three edges at a vertex', solved(ON_A_TRAPEZOID).model, 'PCD', 'P(0,0,2) C(2,2,0) D(0,4,0)'],
  [
    'the foot in an upright face',
    worked('a side face at right angles to the base'),
    'PAC',
    'P(0,0,2√3) A(0,-2,0) C(-3,2,0)',
  ],
  [
    'the diagonals of a rhombus',
    solved([prism('ABCD', 'right'), shape('ABCD', 'rhombus'), same(angle('BAD'), 60), same('AB', 'AA1', 2)]).model,
    'ABC1',
    'A(0,-√3,0) B(1,0,0) C₁(0,√3,2)',
  ],
  ['the middle of an edge', solidOf('prism', { a: '2', h: '3' }), 'ABC1', 'A(-1,0,0) B(1,0,0) C₁(0,√3,3)'],
  [
    'the centre of a regular base',
    solidOf('frustum', { a: '4', b: '2', h: '3' }),
    'ABC1',
    'A(2√2,0,0) B(0,2√2,0) C₁(-√2,0,3)',
  ],
])('the axes start from %s', (_, model, letters, coordinates) => {
  const located = byCoordinates(model, 'area', letters).steps!.find(({ key }) => key === 'measure.axes.located')!;
  expect(
    notationIn(located)
      .map((expr) => plainText(expr))
      .join(' '),
  ).toBe(coordinates);
});

test('without a scale, an angle is given and says which length was chosen, and a length is refused', () => {
  const { model } = solved([pyramid('ABCD', 'equilateral'), middle('E', 'CD')]);
  const report = byCoordinates(model, 'lineLineAngle', 'ABCD');
  expect(firstValue(report)).toBe('90°');
  expect(keysIn(report.steps)).toContain('conditions.assumed');
  expect(keysIn(report.steps)).not.toContain('measure.asDrawn');
  for (const refused of [byCoordinates(model, 'length', 'AE'), presentSpheres(model, { kind: 'inscribed' }).report]) {
    expect(refused.findings).toEqual([]);
    expect(phrasesIn(refused.headline!)).toContainEqual(model.freedom!.missing);
  }
  const { findings, notes } = presentSection(model, { picks: ids('ABE') }).report;
  expect(findings).toEqual([]);
  expect(keysIn(notes)).toEqual(expect.arrayContaining(['conditions.noScale', 'section.equalPieces']));
});

test('a moving point leaves some values fixed, and their working says that it uses one place of it', () => {
  const { model } = solved([prism('ABCD', 'cube'), same('AB', 3), on('E', 'A1B1')]);
  const report = byCoordinates(model, 'volume', 'EABC');
  expect(firstValue(report)).toBe('9/2');
  expect(keysIn(report.steps)).toContain('measure.asDrawn');
  expect(firstValue(byCoordinates(model, 'linePlaneDistance', 'ED1ABC'))).toBe('3');
  expect(firstValue(byCoordinates(model, 'length', 'AE'))).toBeUndefined();
  expect(firstValue(presentSpheres(model, { kind: 'inscribed' }).report)).toBe('3/2');
  expect(firstValue(presentSpheres(model, { kind: 'circumscribed', picks: ids('EABC') }).report)).toBeUndefined();
  expect(firstValue(presentSection(model, { picks: ids('ECD') }).report)).toBe('9√2');
});

test.each([
  ['perpendicular', 'CD', 'PC', true],
  ['perpendicular', 'PAC', 'CD', true],
  ['perpendicular', 'PAC', 'PEDC', true],
  ['parallel', 'CE', 'PAB', true],
  ['parallel', 'AB', 'ABCD', false],
  ['perpendicular', 'CD', 'PD', false],
] as const)('the claim %s %s %s is shown only if it is true', (position, first, second, isTrue) => {
  expect(prove(solved(ON_A_TRAPEZOID).model, { position, first: ids(first), second: ids(second) }).ok).toBe(isTrue);
});

test('a claim that holds only as the figure happens to be drawn is not shown', () => {
  const { model } = solved([pyramid('PABCD'), shape('ABCD', 'parallelogram'), perpendicular('PA', 'ABCD')]);
  expect(prove(model, { position: 'perpendicular', first: ids('AB'), second: ids('AD') })).toMatchObject({
    error: 'undetermined',
  });
});
