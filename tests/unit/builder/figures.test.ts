import { addPoint, renamed } from '../../../src/geometry/model/constructing';
import { joinOf } from '../../../src/geometry/model/points';
import { SIDE_COUNTS } from '../../../src/geometry/solids/regularPolygon';
import { plainText } from '../../../src/notation/plainText';
import { shortForm } from '../../../src/notation/quantity';
import { initialParams } from '../../../src/reading/readSolid';
import { alternativesOf } from '../../../src/state/built';
import { plainScene } from '../../../src/state/scene';
import { presentScene } from '../../../src/tools';
import { removed, restarted, withConditions } from '../../../src/tools/builder/edits';
import {
  FAMILIES,
  FOLDED_SIDES,
  foldStarts,
  polyhedronStart,
  solidStart,
  VERTEX_COUNTS,
} from '../../../src/tools/builder/starts';
import { baseShapes, stances } from '../../../src/tools/builder/usual';
import { cardOf } from '../../../src/tools/builder/values';
import { begun, ON_A_TRAPEZOID, solidOfBuilt, stating, tapped, trying, valueOf } from '../../support/building';

const pyramid = begun(solidStart('pyramid', 4));
const trapezoid = stating(pyramid, ...ON_A_TRAPEZOID);
const card = (subject) =>
  Object.fromEntries(
    cardOf(solidOfBuilt(subject)).findings.map(({ id, quantity }) => [id, plainText(shortForm(quantity))]),
  );
const presented = (subject, tool = 'viewer') =>
  presentScene({ ...plainScene('pyramid', initialParams('pyramid'), tool, null), ...subject });

test('the card has exact values, and only those that are fixed', () => {
  expect(card(pyramid)).toEqual({});
  expect(card(stating(pyramid, ...ON_A_TRAPEZOID.slice(0, 4)))).toEqual({
    height: '2',
    'edge-PA': '2',
    'edge-PB': '2√2',
    'edge-PC': '2√3',
  });
  expect(card(trapezoid)).toMatchObject({ volume: '4', baseArea: '6', 'edge-PD': '2√5' });
});

test('a false condition is refused, with just those that it clashes with', () => {
  const refusal = trying(trapezoid, 'PB 3');
  const [, upright, , , lengths] = trapezoid.built.conditions;
  expect(refusal.clashing().filter(({ kind }) => kind !== 'pyramid')).toEqual([upright, lengths, tapped('PB 3')]);
});

test('a stored figure opens in the same place, however much is free', () => {
  for (let count = 0; count <= ON_A_TRAPEZOID.length; count++) {
    const subject = stating(pyramid, ...ON_A_TRAPEZOID.slice(0, count));
    const [before, after] = [subject, JSON.parse(JSON.stringify(subject))].map(solidOfBuilt);
    for (const [id, { at }] of before.points)
      expect(after.points.get(id).at.toVector3().distanceTo(at.toVector3())).toBeLessThan(1e-9);
    expect(after.pose).toEqual(before.pose);
  }
});

test.each(['viewer', 'section', 'measure', 'spheres', 'path', 'views', 'classroom'])(
  '%s shows the figure and its conditions',
  (tool) => {
    const { animation, report } = presented(trapezoid, tool);
    expect(animation.at(0).labels.map(({ text }) => plainText(text))).toEqual(expect.arrayContaining([...'PABCDE']));
    expect(JSON.stringify(report.given)).toContain('conditions.midpoint');
  },
);

test('removing a point removes what was said of it and drawn to it', () => {
  const subject = {
    ...stating(pyramid, 'PD newMidpoint', 'CE 2', 'CE newMidpoint', 'AB 3'),
    marks: [joinOf(['B', 'F'])],
  };
  const after = valueOf(withConditions(subject, removed(subject.built.conditions, 1)));
  expect(after.built.conditions.slice(1)).toEqual([tapped('AB 3')]);
  expect(after.marks).toEqual([]);
});

test('a midpoint takes the place of the condition that it lies on that segment', () => {
  const { conditions } = stating(pyramid, 'PD newPoint', 'AB 3', 'E midpoint DP').built;
  expect(conditions.map(({ kind }) => kind)).toEqual(['pyramid', 'division', 'equal']);
});

test('another solid keeps the conditions whose points it has', () => {
  const after = valueOf(withConditions(trapezoid, restarted(trapezoid.built.conditions, solidStart('prism', 4))));
  expect(after.built.conditions.slice(1)).toEqual(
    ['AD parallel BC', 'AB perpendicular AD', 'AD 4'].map((line) => tapped(line)),
  );
});

test('a condition fixes a point that was left free to drag', () => {
  const subject = stating(pyramid, 'usual-PA', 'usual-square', 'PA 1', 'AB 2');
  const { id, marking } = valueOf(
    addPoint(solidOfBuilt(subject), subject, { kind: 'division', from: 'P', to: 'D', share: '2/3' }, true),
  );
  const upright = {
    kind: 'perpendicular',
    of: [
      ['A', id],
      ['P', 'D'],
    ],
  };
  const { points } = solidOfBuilt(
    valueOf(withConditions({ ...subject, ...marking }, [...subject.built.conditions, upright])),
  );
  // In a right triangle, PE = PA² / PD.
  expect(points.get(id).name).toBe('E');
  expect(plainText(shortForm(points.get(id).at.sub(points.get('P').at).length()))).toBe('√5/5');
});

test('what is free is said in the letters that the user gave', () => {
  const subject = stating(pyramid, 'usual-PA', 'usual-square', 'AB 2');
  const said = JSON.stringify(
    cardOf(solidOfBuilt({ ...subject, ...renamed(solidOfBuilt(subject), subject, 'P', 'S') })).notes,
  );
  expect(said).toContain('"S"');
  expect(said).not.toContain('"P"');
});

test('two sides and an angle that is not between them give two figures', () => {
  const subject = stating(begun(solidStart('prism', 3)), 'usual-right', 'AA1 4', 'AB √3', 'AC 1', 'A B C 30');
  // BC is 1 or 2 by the law of cosines.
  expect(
    alternativesOf(subject.built)
      .map((built) => card({ ...subject, built }).volume)
      .sort(),
  ).toEqual(['2√3', '√3']);
});

test('a square folded square about its diagonal has the known volume, and opens flat', () => {
  const [{ conditions }] = foldStarts(4, [0, 4]);
  const subject = stating(begun(conditions), 'usual-square', 'AB 2', 'AB′C perpendicular ACD');
  expect(card(subject).volume).toBe('2√2/3');
  const heights = presented(subject)
    .animation.at(1)
    .labels.map(({ at }) => at.z);
  expect(Math.max(...heights) - Math.min(...heights)).toBeCloseTo(0);
});

test.each(FAMILIES.flatMap((family) => SIDE_COUNTS.map((sides) => [family, sides])))(
  'a %s of %i sides takes each usual case',
  (family, sides) => {
    const subject = begun(solidStart(family, sides));
    const { conditions } = subject.built;
    const cases = [...baseShapes(conditions), ...stances(conditions, solidOfBuilt(subject))];
    expect(cases.filter((each) => !withConditions(subject, each.conditions).ok).map(({ id }) => id)).toEqual([]);
  },
);

test('every polyhedron and fold on offer has a figure with some volume', () => {
  const folds = FOLDED_SIDES.flatMap((sides) =>
    Array.from({ length: 2 * sides }, (_, high) =>
      Array.from({ length: high }, (__, low) => foldStarts(sides, [low, high])),
    ).flat(2),
  );
  for (const start of [...VERTEX_COUNTS.map(polyhedronStart), ...folds.map(({ conditions }) => conditions)])
    expect(solidOfBuilt(begun(start)).body.volume().toNumber()).toBeGreaterThan(0);
});

test('the eighty-first condition and the forty-first point are refused', () => {
  const { conditions } = pyramid.built;
  const many = (count, make) => withConditions(pyramid, [...conditions, ...Array.from({ length: count }, make)]);
  const point = (_, i) => ({ kind: 'division', point: `M${i}`, from: 'P', to: 'A', share: `${i + 1}/40` });
  expect(many(35, point).ok).toBe(true);
  expect(many(36, point).reason.key).toBe('conditions.tooManyPoints');
  const marked = { ...valueOf(many(34, point)), marks: [{ kind: 'centre', of: [...'ABC'], id: 'G' }] };
  expect(trying(marked, 'AB newMidpoint').reason.key).toBe('conditions.tooManyPoints');
  expect(many(79, () => tapped('AB 2')).ok).toBe(true);
  expect(many(80, () => tapped('AB 2')).reason.key).toBe('conditions.tooManyConditions');
});
