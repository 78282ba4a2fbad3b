import { Vector3 } from 'three';

import { homeCamera, viewOf } from '../../../src/drawing/camera';
import { pick } from '../../../src/drawing/picking';
import { candidatesOf } from '../../../src/geometry/model/candidates';
import { choiceOf, choosePoints, definitionsOf, NO_MARKING } from '../../../src/geometry/model/marking';
import { modelFigure } from '../../../src/geometry/model/modelFigure';
import { markPhrase } from '../../../src/geometry/model/wording';
import { SOLID_TYPES } from '../../../src/geometry/solids/registry';
import type { Expr } from '../../../src/notation/expr';
import { math } from '../../../src/notation/math';
import { plainText } from '../../../src/notation/plainText';
import { initialParams, solidOf } from '../../../src/reading/readSolid';
import { plainScene } from '../../../src/state/scene';
import { repick, withWorkOf } from '../../../src/state/subject';
import { picking } from '../../support/models';

const cube = solidOf('cube', { a: '6' });
const namesOf = (model, wanted) => picking(model, wanted).points.map(({ name }) => name);
const placeOf = (choice) => picking(cube, [choice]).places[0].toVector3().toArray();

describe('definitions', () => {
  it.each([
    ['C1-A@1/3', [4, 4, 4]],
    ['A-B@3/2', [9, 0, 0]],
    [{ kind: 'centre', of: ['A1', 'B', 'D'] }, [2, 2, 2]],
    [{ kind: 'intersection', line: ['A', 'C'], with: ['B', 'D'] }, [3, 3, 0]],
    [{ kind: 'intersection', line: ['A', 'C1'], with: ['B1', 'C', 'D1'] }, [4, 4, 4]],
    [{ kind: 'foot', from: 'B', on: ['A', 'C1'] }, [2, 2, 2]],
    [{ kind: 'foot', from: 'A1', on: ['B', 'D', 'D1'] }, [3, 3, 6]],
  ])('%j is at %j', (choice, place) => expect(placeOf(choice)).toEqual(place));

  it.each([
    'E',
    'constructor',
    choiceOf('A-E@1/2'),
    choiceOf('A-B@1/0'),
    { kind: 'side', angleDeg: 0, share: '0' },
    { kind: 'intersection', line: ['A', 'B'], with: ['C', 'C1'] },
    { kind: 'intersection', line: ['A', 'B'], with: ['A1', 'B1', 'C1'] },
    { kind: 'foot', from: 'C', on: ['A', 'A'] },
  ])('a cube has no point %j', (choice) => expect(choosePoints(cube, NO_MARKING, [choice])).toBeNull());
});

describe('letters', () => {
  it('gives one place one letter, and a vertex its own', () => {
    expect(namesOf(cube, ['A-B@1/2', 'C1', 'B-A@2/4', 'A-B@1/3', 'A-B@1'])).toEqual(['E', 'C1', 'E', 'F', 'B']);
  });

  it("passes over the sphere's pole N", () => {
    const refs = [1, 2, 3, 4, 5, 6].map((n) => `O-N@${n}/7`);
    expect(namesOf(solidOf('sphere', { r: '1' }), refs)).toEqual(['E', 'F', 'G', 'H', 'M', 'Q']);
  });

  it('stay with their points in any order of picks, and are freed when no tool has them', () => {
    const after = (scene, wanted, kept?) => {
      const { picks, ...marking } = repick(
        scene,
        wanted.map((each) => (each in scene.names ? each : choiceOf(each))),
        kept,
      );
      return { ...scene, ...marking, toolState: { picks } };
    };
    const two = after(plainScene('cube', { a: '6' }, 'measure', { picks: [] }), ['A-B@1/2', 'B-C@1/2']);
    expect(after(two, ['B-C@1/2', 'A-B@1/2']).names).toEqual({ 'A-B@1/2': 'E', 'B-C@1/2': 'F' });
    expect(after(two, ['B-C@1/2', 'C-D@1/2']).names).toEqual({ 'B-C@1/2': 'F', 'C-D@1/2': 'E' });
    expect(after(two, [], ['B-C@1/2']).names).toEqual({ 'B-C@1/2': 'F' });
    const elsewhere = after(plainScene('cube', { a: '3' }, 'section', { picks: [] }), ['C-D@1/2']);
    expect(withWorkOf(two, elsewhere)).toMatchObject({
      params: { a: '3' },
      names: { 'C-D@1/2': 'E', 'A-B@1/2': 'F', 'B-C@1/2': 'G' },
      toolState: two.toolState,
    });
  });

  it('defines each new point once', () => {
    const { model, points } = picking(cube, ['A', 'A-B@1/2', 'B-A@1/2', 'C1-C@1/3']);
    const [middle, third, ...rest] = definitionsOf(model, points);
    expect(middle.key).toBe('picking.isMidpoint');
    expect(plainText(third.values!.ratio as Expr)).toBe('C₁F = (1/3)C₁C');
    expect(rest).toEqual([]);
  });

  it('draws and letters the generatrix that a point lies on, and no edge again', () => {
    const cone = solidOf('cone', { r: '3', h: '4' });
    const { lines, labels } = modelFigure(picking(cone, ['P-A@1/2']).model);
    const straight = lines.filter(({ points }) => points.length === 2);
    expect(straight.map(({ points }) => points[0].distanceTo(points[1]))).toEqual([5, 4]);
    expect(labels.map(({ id }) => id)).toEqual(['P', 'O', 'A', 'E']);
    expect(modelFigure(picking(cube, ['B-A@1/2']).model).lines).toEqual(modelFigure(cube).lines);
  });

  it('are primes in the other style, for both centres of a cylinder with a sphere', () => {
    expect(plainText(math`OO_1O_2`, 'prime')).toBe('OO′O′′');
  });
});

describe('tapping', () => {
  it('offers the vertices, and each ratio from both ends of an edge', () => {
    expect(candidatesOf(cube, [1, 1])).toHaveLength(8 + 12);
    expect(candidatesOf(cube, [3, 3])).toHaveLength(8 + 12);
    expect(candidatesOf(cube, [7, 2])).toHaveLength(8 + 24);
  });

  it.each(SOLID_TYPES)("reaches every point of the %s from the textbook's views, hidden ones too", (type) => {
    const solid = solidOf(type, initialParams(type));
    const candidates = candidatesOf(solid, [1, 1]);
    for (const projection of ['orthographic', 'oblique'] as const) {
      const view = viewOf(modelFigure(solid).frame, homeCamera(solid.pose, projection), {
        width: 390,
        height: 400,
      });
      const tapped = candidates.map(
        ({ key }) => pick(candidates, view.project(picking(solid, [key]).places[0].toVector3()), view)?.key,
      );
      expect(tapped).toEqual(candidates.map(({ key }) => key));
    }
  });

  it('takes the nearer of two points at one place, and nothing out of reach', () => {
    const view = viewOf(modelFigure(cube).frame, homeCamera({ azimuth: -90, elevation: 0 }), {
      width: 390,
      height: 400,
    });
    const candidates = candidatesOf(cube, [1, 1]).reverse();
    const { x, y } = view.project(new Vector3(0, 6, 0));
    expect(pick(candidates, { x: x - 15, y: y + 15 }, view)?.key).toBe('A');
    expect(pick(candidates, { x: x - 30, y: y + 30 }, view)).toBeNull();
  });
});

test.each([
  ['A-B@3/2', 'AB', 'AE = (3/2)AB'],
  ['A-B@-1/3', 'BA', 'BE = (4/3)BA'],
])('%s is said to lie on the extension of %s, with %s', (choice, line, length) => {
  const { model, points } = picking(cube, [choice]);
  const [{ id, definition }] = points;
  for (const { key, values } of [...definitionsOf(model, points), markPhrase(model, { ...definition, id })]) {
    expect([key, plainText(values.line), plainText(values.length)]).toEqual(['measure.onExtension', line, length]);
  }
});

test.each([37, 110, 217, 303])('a rim point at %d° is exactly a radius from O and a generatrix from P', (angleDeg) => {
  const cone = solidOf('cone', { r: '3', h: '4' });
  const [O, P, A, B, E] = picking(cone, ['O', 'P', 'A', 'B', { kind: 'side', angleDeg, share: '0' }]).places;
  const values = [E.distanceTo(O), E.distanceTo(P), E.sub(A).dot(E.sub(B))];
  expect(values.map(({ exact }) => exact?.toNumber())).toEqual([3, 5, 0]);
});
