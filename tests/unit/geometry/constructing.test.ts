import fc from 'fast-check';
import { Vector3 } from 'three';

import { segmentUnder } from '../../../src/Components/Constructing/targets';
import { homeCamera, viewOf } from '../../../src/drawing/camera';
import { addJoin, addPoint, renamed, withoutMark } from '../../../src/geometry/model/constructing';
import { figureWhileDragging, snappedShare } from '../../../src/geometry/model/dragging';
import { choiceOf, choosePoints, NO_MARKING, withoutPicked } from '../../../src/geometry/model/marking';
import { modelFigure } from '../../../src/geometry/model/modelFigure';
import { joinOf, withMarks } from '../../../src/geometry/model/points';
import { lengthOf } from '../../../src/geometry/model/wording';
import { plainText } from '../../../src/notation/plainText';
import { shortForm } from '../../../src/notation/quantity';
import { readLetter } from '../../../src/reading/readLetter';
import { readShare } from '../../../src/reading/readShare';
import { solidOf } from '../../../src/reading/readSolid';
import { unwrapped } from '../../support/models';

const cube = solidOf('cube', { a: '2' });

/** A figure that is being drawn on. Each step gives the new mark's id, or the code of its refusal. */
function sheet(base = cube) {
  const take = (made) => {
    if (made.ok) own.marking = made.value.marking;
    return made.ok ? made.value.id : made.error;
  };
  const own = {
    marking: NO_MARKING,
    model: () => withMarks(base, own.marking.marks, own.marking.names),
    point: (wanted, free = false) =>
      take(addPoint(own.model(), own.marking, typeof wanted === 'string' ? choiceOf(wanted) : wanted, free)),
    join: (...ids) => take(addJoin(own.model(), own.marking, ids)),
    length(...ids) {
      const found = lengthOf(own.model(), joinOf(ids));
      return found && plainText(shortForm(found.quantity));
    },
  };
  return own;
}

test('a joined segment has its exact length', () => {
  const { point, length } = sheet();
  expect(length('A', point('C-C1@1/2'))).toBe('3');
  expect(length('A', point({ kind: 'foot', from: 'A', on: ['A1', 'B', 'D'] }))).toBe('2√3/3');
  const ball = sheet(solidOf('sphere', { r: '2' }));
  expect(ball.length('B', ball.point({ kind: 'side', angleDeg: 120, share: '1/2' }, true))).toBe('2√3');
});

test('a length that differs between the figures that the conditions allow is withheld', () => {
  const taller = solidOf('cuboid', { a: '2', b: '2', c: '3' });
  const { point, length } = sheet({ ...cube, freedom: { others: () => [taller] } });
  expect(length('A', point('B-C@1/2'))).toBe('√5');
  expect(length('A', point('C-C1@1/2'))).toBeNull();
});

test.each([
  [{ kind: 'intersection', line: ['A', 'B'], with: ['C', 'C1'] }, 'skew'],
  [{ kind: 'intersection', line: ['A', 'B'], with: ['C', 'D'] }, 'parallel'],
  [{ kind: 'intersection', line: ['A', 'B'], with: ['B', 'A'] }, 'coincident'],
  [{ kind: 'intersection', line: ['A', 'B'], with: ['B', 'C'] }, 'taken'],
  [{ kind: 'intersection', line: ['A', 'B'], with: ['A1', 'B1', 'C1'] }, 'alongPlane'],
  [{ kind: 'intersection', line: ['A', 'B'], with: ['A', 'C', 'D'] }, 'inPlane'],
  [{ kind: 'centre', of: ['A', 'B', 'C', 'C1'] }, 'noCentre'],
])('%j is refused as %s', (definition, code) => expect(sheet().point(definition)).toBe(code));

test('a plane is shaded out to the vertices in it, and three points of a line make none', () => {
  const { point, join, model } = sheet();
  expect(join('A', 'B', point('A-B@1/3'))).toBe('collinear');
  join('A', 'C', 'C1');
  const { surfaces, lines } = modelFigure(model());
  expect(surfaces[1].polygons[0]).toHaveLength(4);
  expect(lines).toHaveLength(12 + 2);
});

test('the 41st point is refused, and the 40 have 40 letters', () => {
  const { point, model } = sheet();
  for (let n = 1; n <= 32; n++) point(`A-C1@${n}/41`);
  expect(new Set([...model().points.values()].map(({ name }) => name)).size).toBe(40);
  expect(point('A-B@1/2')).toBe('tooMany');
});

test('deleting a point takes along what was made from it, and nothing else', () => {
  const own = sheet();
  const [e, f] = [own.point('A-B@1/2'), own.point('B-C@1/2')];
  own.join('D', own.point({ kind: 'division', from: e, to: f, share: '1/2' }));
  const kept = own.join(f, 'A1');
  const { marks, names } = withoutMark(own.marking, e);
  expect(marks.map(({ id }) => id)).toEqual([f, kept]);
  expect(names).toEqual({ [f]: 'F' });
});

test('a picked point that the user makes again outlives the pick', () => {
  const own = sheet();
  own.marking = choosePoints(cube, NO_MARKING, [choiceOf('A-B@1/2')]).marking;
  const id = own.point('B-A@1/2');
  expect(withoutPicked(own.marking, [id]).names).toEqual({ 'A-B@1/2': 'E' });
});

test('taking the letter of another point swaps the two', () => {
  expect(renamed(cube, NO_MARKING, 'A1', 'D').names).toEqual({ A1: 'D', D: 'A1' });
});

test('a dragged point draws the lines that it does at rest', () => {
  const own = sheet();
  const e = own.point('C-C1@2/5', true);
  own.join('B', 'D', e);
  own.join('A1', own.point({ kind: 'foot', from: 'A', on: ['B', 'D', e] }));
  own.point({ kind: 'intersection', line: ['A', e], with: ['A1', 'C'] });
  const [free, ...rest] = own.marking.marks;
  const figureAt = figureWhileDragging(own.model(), own.marking.marks, free);
  const inkOf = ({ lines }) => lines.reduce((sum, { points }) => sum + points[0].distanceTo(points[1]), 0);
  const lettersOf = ({ labels }) => labels.flatMap(({ id, role }) => (role === 'name' ? id : [])).sort();
  fc.assert(
    fc.property(fc.double({ min: 0, max: 1, noNaN: true }), (share) => {
      const moved = { ...free, share: snappedShare(share) };
      const resting = modelFigure(withMarks(cube, [moved, ...rest], own.marking.names));
      expect(inkOf(figureAt(moved))).toBeCloseTo(inkOf(resting), 8);
      expect(lettersOf(figureAt(moved))).toEqual(lettersOf(resting));
    }),
    { seed: 1, numRuns: 30 },
  );
});

test('every edge can be tapped, hidden ones too', () => {
  const view = viewOf(modelFigure(cube).frame, homeCamera(cube.pose), { width: 390, height: 400 });
  for (const ends of cube.segments) {
    const [from, to] = ends.map((id) => cube.points.get(id).at.toVector3());
    expect(segmentUnder(cube, view.project(from.lerp(to, 0.5)), view)).toEqual({ ends, share: expect.closeTo(0.5) });
  }
  expect(segmentUnder(cube, view.project(new Vector3(0, 0, 4)), view)).toBeNull();
});

test('letters and ratios are read as people type them', () => {
  expect(['s', 'Ａ２', 'A₂', 'a_2', "B'", 'B’’'].map(readLetter)).toEqual(['S', 'A2', 'A2', 'A2', 'B′', 'B′′']);
  expect(['', 'AB', '2', '甲'].map(readLetter)).toEqual([null, null, null, null]);
  const ratios = [
    ['2', '3'],
    ['０.５', '1/4'],
    ['根号2', '√8'],
    ['1', '√2'],
    ['0', '1'],
  ];
  expect(ratios.map(([a, b]) => unwrapped(readShare(a, b)))).toEqual(['2/5', '2/3', '1/3', 'ratio', 'range']);
});
