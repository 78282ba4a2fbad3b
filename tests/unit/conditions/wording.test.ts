import { plainRuns } from '../../../src/Components/Notation/flow';
import { phraseRuns } from '../../../src/Components/Notation/phraseRuns';
import { Real } from '../../../src/exact/Real';
import { partsOf } from '../../../src/geometry/conditions/mentions';
import { termOf } from '../../../src/geometry/conditions/terms';
import type { Condition } from '../../../src/geometry/conditions/types';
import { conditionPhrase } from '../../../src/geometry/conditions/wording';
import { i18n } from '../../../src/locales/i18n';
import type { Phrase } from '../../../src/notation/phrase';
import {
  angle,
  angleBetween,
  dihedral,
  fold,
  less,
  letter,
  measure,
  middle,
  on,
  ON_A_TRAPEZOID,
  perpendicular,
  prism,
  pyramid,
  same,
  shape,
  sin,
  solved,
  times,
} from '../../support/stating';
import { AT_A_DOUBLE_ROOT } from '../../support/workedFigures';

const text = (phrase?: Phrase) => phrase && plainRuns(phraseRuns(phrase, i18n.t), 'subscript').replace(/ /g, '');
const root = (n: number) => Real.of(n).sqrt();

test.each<[string, Condition]>([
  ['正四棱锥P-ABCD', pyramid('PABCD', 'regular')],
  ['直三棱柱ABC-A₁B₁C₁', prism('ABC', 'right')],
  ['PA⊥平面ABCD', perpendicular('PA', 'ABCD')],
  ['△ABC是直角三角形，∠ABC=90°', shape('ABC', 'rightTriangle', 'B')],
  ['E是PD的中点', middle('E', 'PD')],
  ['AD=2BC=3√2/2', same('AD', times(2, 'BC'), termOf(root(18).div(2))!)],
  ['二面角P-AB-C=120°', same(dihedral('PABC'), 120)],
  ['PC与平面PAB所成角的正弦值=√3/3', same(sin(angleBetween('PC', 'PAB')), termOf(root(3).div(3))!)],
  ['∠ABC<90°', less(angle('ABC'), 90)],
  ['0<λ<1', less(0, letter('λ'), 1)],
  ['四边形ABCD沿AC翻折', fold('ABC_D', 'AC', '_DD')],
])('%s', (expected, condition) => expect(text(conditionPhrase(condition))).toBe(expected));

test('a cone has a generatrix where a pyramid has a slant height', () => {
  const given = same(measure('slantHeight'), 13);
  expect(text(conditionPhrase(given, {}, { kind: 'cone', apex: 'P', centre: 'O' }))).toBe('圆锥PO的母线长=13');
  expect(text(conditionPhrase(given, {}, pyramid('PABC')))).toBe('斜高=13');
});

test('what is free, and what is assumed, is said in the letters that the user chose', () => {
  const { freedom } = solved([pyramid('PABCD', 'regular'), on('E', 'PB')]).modelWith({ P: 'S', E: 'M' });
  expect([text(freedom?.missing), text(freedom?.assumed)]).toEqual(['尚未确定：点M的位置、SA', '不妨设AB=2']);
  expect(text(solved(ON_A_TRAPEZOID.slice(0, 5)).model.freedom?.missing)).toBe('尚未确定：AD');
});

test('a point that sits on a double root is not called free', () => {
  expect(text(solved(AT_A_DOUBLE_ROOT).model.freedom?.missing)).toBe('尚未确定：AA₁');
});

test('a condition lights its lines and planes, but none through a helper', () => {
  expect(partsOf(perpendicular('PA', 'ABC'))).toMatchObject({ segments: [['P', 'A']], polygons: [['A', 'B', 'C']] });
  expect(partsOf(same('AB', 'A_D'))).toEqual({ points: ['A', 'B'], segments: [['A', 'B']], polygons: [] });
});
