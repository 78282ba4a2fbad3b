import { Vector3 } from 'three';
import { homeCamera, viewOf } from '../../../src/drawing/camera';
import { pick } from '../../../src/drawing/picking';
import { candidatesOf } from '../../../src/geometry/candidates';
import { definitionsOf, isPointOf, locate, namePoints, pointParts } from '../../../src/geometry/points';
import { initialParams, solidOf } from '../../../src/geometry/solids/params';
import { SOLID_TYPES } from '../../../src/geometry/solids/registry';
import { solidFigure } from '../../../src/geometry/solids/solidFigure';
import type { Expr } from '../../../src/notation/expr';
import { plainText } from '../../../src/notation/plainText';

const cube = solidOf('cube', { a: '6' });
const namesOf = (...args: Parameters<typeof namePoints>) => namePoints(...args).map(({ name }) => name);

describe('references', () => {
  it('measures the share from the first end', () => {
    expect(locate(cube, 'C1-A@1/3').toVector3().toArray()).toEqual([4, 4, 4]);
  });

  it.each(['', 'E', 'constructor', 'A-E@1/2', 'A-B@3/2', 'A-B@1/0', 'A-B@-1/2', 'A-B'])('refuses "%s"', (ref) => {
    expect(isPointOf(cube, ref)).toBe(false);
    expect(() => locate(cube, ref)).toThrow(RangeError);
  });
});

describe('letters', () => {
  it('gives one place one letter, and a vertex its own', () => {
    expect(namesOf(cube, ['A-B@1/2', 'C1', 'B-A@2/4', 'A-B@1/3', 'A-B@1'])).toEqual(['E', 'C1', 'E', 'F', 'B']);
  });

  it("uses a problem's letters, and no letter twice", () => {
    expect(namesOf(cube, ['B-C@1/2', 'B-A@1/2'], { 'A-B@1/2': 'E', 'C-D@1/2': 'F' })).toEqual(['G', 'E']);
  });

  it("passes over the sphere's pole N", () => {
    const refs = [1, 2, 3, 4, 5, 6].map((n) => `O-N@${n}/7`);
    expect(namesOf(solidOf('sphere', { r: '1' }), refs)).toEqual(['E', 'F', 'G', 'H', 'M', 'Q']);
  });

  it('defines each new point once', () => {
    const [middle, third, ...rest] = definitionsOf(namePoints(cube, ['A', 'A-B@1/2', 'B-A@1/2', 'C1-C@1/3']));
    expect(middle.key).toBe('picking.isMidpoint');
    expect(plainText(third.values!.ratio as Expr)).toBe('C₁F = (1/3)C₁C');
    expect(rest).toEqual([]);
  });

  it('draws and letters the generatrix that a point lies on, and no edge again', () => {
    const cone = solidOf('cone', { r: '3', h: '4' });
    const { lines, labels } = pointParts(cone, namePoints(cone, ['P-A@1/2']));
    expect(lines.map(({ points }) => points[0].distanceTo(points[1]))).toEqual([5]);
    expect(labels.map(({ id }) => id)).toEqual(['A', 'E']);
    expect(pointParts(cube, namePoints(cube, ['B-A@1/2'])).lines).toEqual([]);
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
      const view = viewOf(solidFigure(solid).frame, homeCamera(solid.kind.pose, projection), {
        width: 390,
        height: 400,
      });
      const tapped = candidates.map(
        ({ ref }) => pick(candidates, view.project(locate(solid, ref).toVector3()), view)?.ref,
      );
      expect(tapped).toEqual(candidates.map(({ ref }) => ref));
    }
  });

  it('takes the nearer of two points at one place, and nothing out of reach', () => {
    const view = viewOf(solidFigure(cube).frame, homeCamera({ azimuth: -90, elevation: 0 }), {
      width: 390,
      height: 400,
    });
    const candidates = candidatesOf(cube, [1, 1]).reverse();
    const { x, y } = view.project(new Vector3(0, 6, 0));
    expect(pick(candidates, { x: x - 15, y: y + 15 }, view)?.ref).toBe('A');
    expect(pick(candidates, { x: x - 30, y: y + 30 }, view)).toBeNull();
  });
});
