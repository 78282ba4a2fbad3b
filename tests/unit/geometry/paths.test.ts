import fc from 'fast-check';
import { Plane, Vector3 } from 'three';

import { Real } from '../../../src/exact/Real';
import { minBy } from '../../../src/figure/minBy';
import type { Figure } from '../../../src/figure/types';
import { revolvedModel } from '../../../src/geometry/model/bodies';
import { shareValue } from '../../../src/geometry/model/points';
import { routesBetween } from '../../../src/geometry/paths/routes';
import { shortestPath } from '../../../src/geometry/paths/shortestPath';
import { HEIGHTS, sidePointAt } from '../../../src/geometry/paths/sidePoints';
import type { SolidType } from '../../../src/geometry/solids/registry';
import { plainText } from '../../../src/notation/plainText';
import { shortForm } from '../../../src/notation/quantity';
import { type Params, solidOf } from '../../../src/reading/readSolid';
import { pathTool, presentPath } from '../../../src/tools/path';
import { choiceFor } from '../../../tools/solve/middleSchool';
import { picking, presentPicks } from '../../support/models';
import { anyModel } from '../../support/polyhedra';

const CORNERS = ['A', 'B', 'C', 'D', 'A1', 'B1', 'C1', 'D1'];
const RUNS = { seed: 7, numRuns: 100 };

const size = fc.integer({ min: 1, max: 12 }).map(String);
const sidePoint = fc.record({ angleDeg: fc.nat(23).map((n) => 15 * n), t: fc.constantFrom(...HEIGHTS) });

function resultOn(type: SolidType, params: Params, { from, to, ...way }) {
  const { model, points } = picking(solidOf(type, params), [from, to].map(choiceFor));
  return shortestPath(model, { from: points[0], to: points[1] }, way);
}
function pathOn(type: SolidType, params: Params, question) {
  const { figures, compared, ...path } = resultOn(type, params, question).value;
  return { ...path, ...figures(), routes: compared };
}
const rim = (angleDeg: number, t = '0') => ({ angleDeg, t });
const drawn = ({ lines }: Figure) => lines.filter(({ tone }) => tone === 'accent').map(({ points }) => points);
const lengthOf = (lines: Vector3[][]) =>
  lines.reduce((sum, line) => sum + line.slice(1).reduce((part, at, i) => part + at.distanceTo(line[i]), 0), 0);
const ends = (figure: Figure) => figure.dots.filter(({ tone }) => tone === 'accent').map(({ at }) => at);

describe('on a box', () => {
  it.each([
    [{ a: '1', b: '2', c: '3' }, [18, 20, 26], [18]],
    [{ a: '1', b: '3', c: '3' }, [25, 25, 37], [25, 25]],
    [{ a: '2', b: '2', c: '2' }, [20, 20, 20], [20, 20, 20]],
  ])('compares three unfoldings of %j, and marks every tie', (params, squares, least) => {
    const { routes = [] } = pathOn('cuboid', params, { from: 'A', to: 'C1' });
    expect(routes.map(({ square }) => square.toNumber())).toEqual(squares);
    expect(routes.filter(({ shortest }) => shortest).map(({ square }) => square.toNumber())).toEqual(least);
  });

  it('draws each path at its stated length, and opens it straight', () => {
    const corners = fc.shuffledSubarray(CORNERS, { minLength: 2, maxLength: 2 });
    const property = fc.property(fc.record({ a: size, b: size, c: size }), corners, (params, [from, to]) => {
      const { length, animation, routes = [] } = pathOn('cuboid', params, { from, to });
      const ties = Math.max(1, routes.filter(({ shortest }) => shortest).length);
      expect(lengthOf(drawn(animation.at(0)))).toBeCloseTo(ties * length.toNumber(), 9);
      expect(lengthOf(drawn(animation.at(0.5)))).toBeCloseTo(length.toNumber(), 9);
      const [start, finish] = ends(animation.at(1));
      expect(start.distanceTo(finish)).toBeCloseTo(length.toNumber(), 9);
    });
    fc.assert(property, RUNS);
  });
});

describe.each(['cylinder', 'cone'] as const)('on a %s', (type) => {
  const placeOf = ({ r, h }: Params, point: { angleDeg: number; t: string }) => {
    const share = shareValue(point.t).toNumber();
    const radius = Number(r) * (type === 'cone' ? 1 - share : 1);
    const angle = (point.angleDeg * Math.PI) / 180;
    return new Vector3(radius * Math.cos(angle), radius * Math.sin(angle), Number(h) * share);
  };

  it('joins the two points with a curve that keeps its length and ends straight', () => {
    const property = fc.property(fc.record({ r: size, h: size }), sidePoint, sidePoint, (params, from, to) => {
      const { length, animation } = pathOn(type, params, { from, to });
      const [start, finish] = ends(animation.at(0));
      expect(start.distanceTo(placeOf(params, from)) + finish.distanceTo(placeOf(params, to))).toBeCloseTo(0, 9);
      for (const t of [0, 0.6, 1]) {
        expect(Math.abs(lengthOf(drawn(animation.at(t))) - length.toNumber())).toBeLessThan(
          0.01 * length.toNumber() + 1e-9,
        );
      }
      const flat = ends(animation.at(1));
      expect(flat[0].distanceTo(flat[1])).toBeCloseTo(length.toNumber(), 9);
    });
    fc.assert(property, RUNS);
  });

  it('picks the grid point on the near side under a line of sight', () => {
    const params = { r: '2', h: '3' };
    const shape = solidOf(type, params).body;
    const eye = new Vector3(0, -1, 0.3).normalize();
    for (const t of HEIGHTS.slice(0, -1)) {
      for (const angleDeg of [210, 270, 315]) {
        const through = placeOf(params, { angleDeg, t }).addScaledVector(eye, -5);
        expect(sidePointAt(shape, through, eye, 0.05)).toEqual({ kind: 'side', angleDeg, share: t });
      }
    }
    expect(sidePointAt(shape, new Vector3(3, 0, 1), eye, 0.05)).toBeNull();
    expect(sidePointAt(shape, new Vector3(0, 0, 5), eye, 0.05)).toBeNull();
  });
});

it('finds the side of a regular decagon on a cone whose points unroll 36° apart', () => {
  const { length } = pathOn(
    'cone',
    { r: '2', h: '4√6' },
    { from: { angleDeg: 0, t: '0' }, to: { angleDeg: 180, t: '0' } },
  );
  expect(plainText(shortForm(length))).toBe('5√5-5');
});

describe('round and round', () => {
  it.each([
    ['cylinder', { r: '1', h: '3' }, rim(0, '1'), 1, '√(9+4π²)', 'pythagoras'],
    ['cylinder', { r: '3/(2π)', h: '20' }, rim(0, '1'), 7, '29', 'pythagoras'],
    ['cone', { r: '1', h: '2√2' }, rim(0), 1, '3√3', 'isosceles'],
    ['cone', { r: '1', h: '√35' }, rim(0), 1, '6', 'equilateral'],
    ['cone', { r: '1', h: '√15' }, rim(0), 1, '4√2', 'rightAngle'],
    ['cone', { r: '1', h: '√35' }, rim(0, '1/2'), 1, '3√3', 'rightAtEnd'],
    ['cone', { r: '1', h: '√35' }, rim(0, '1/2'), 2, '3√7', 'byHeight'],
  ])('on the %s %j to %j after %i turns is %s, by %s', (type, params, to, turns, expected, rule) => {
    const { length, steps, animation } = pathOn(type, params, { from: rim(0), to, turns });
    expect(plainText(shortForm(length))).toBe(expected);
    expect(steps.at(-1).key).toBe(`path.steps.${rule}`);
    for (const t of [0, 0.6, 1]) expect(lengthOf(drawn(animation.at(t))) / length.toNumber()).toBeCloseTo(1, 2);
  });

  it.each(['√3', '1'])('finds no straight line on a sector of half a circle or more (h = %s)', (h) => {
    expect(resultOn('cone', { r: '1', h }, { from: rim(0), to: rim(0), turns: 1 }).error).toBe('noStraightLine');
  });

  it("keeps to a frustum's ring, or says that no straight line does", () => {
    const onFrustum = (share: string) => {
      const frustum = revolvedModel(Real.of(10), Real.of(5), Real.of(375).sqrt());
      const { model, points } = picking(frustum, [rim(0), rim(0, share)].map(choiceFor));
      return shortestPath(model, { from: points[0], to: points[1] }, { turns: 1 });
    };
    // The ring is a quarter of a circle, between the radii 20 and 40.
    expect(onFrustum('1/2').value.length.toNumber()).toBe(50);
    expect(onFrustum('1').error).toBe('noStraightLine');
  });
});

it('crosses the rim of a cup where the way down the inner wall is shortest', () => {
  const property = fc.property(fc.record({ r: size, h: size }), sidePoint, sidePoint, (params, from, to) => {
    fc.pre(from.t !== '1' || to.t !== '1');
    const { length, animation } = pathOn('cylinder', params, { from, to, inside: true });
    const leg = ({ angleDeg, t }, crossing: number) => {
      const turn = Math.acos(Math.cos(((angleDeg - crossing) * Math.PI) / 180));
      return Math.hypot(turn * Number(params.r), (1 - shareValue(t).toNumber()) * Number(params.h));
    };
    const least = Math.min(...Array.from({ length: 3600 }, (_, i) => leg(from, i / 10) + leg(to, i / 10)));
    expect(length.toNumber()).toBeCloseTo(least, 3);
    expect(Math.abs(lengthOf(drawn(animation.at(0))) / least - 1)).toBeLessThan(0.01);
  });
  fc.assert(property, { ...RUNS, numRuns: 40 });
});

describe('on any convex polyhedron', () => {
  const CUTS = 40;
  /** Dijkstra's search over points spaced along the edges, which is never shorter than the true path. */
  function overSamples(body, from: Vector3, to: Vector3): number {
    const planes = body.faces.map((face) =>
      new Plane().setFromCoplanarPoints(...body.cornersOf(face).map((at) => at.toVector3())),
    );
    const samples = body.edges.flatMap(({ ends: [a, b] }) =>
      Array.from({ length: CUTS + 1 }, (_, i) =>
        body.vertices[a].toVector3().lerp(body.vertices[b].toVector3(), i / CUTS),
      ),
    );
    let open = [from, to, ...samples].map((at) => ({
      at,
      faces: planes.reduce((bits, plane, i) => bits | (Number(Math.abs(plane.distanceToPoint(at)) < 1e-9) << i), 0),
      distance: at === from ? 0 : Infinity,
    }));
    for (;;) {
      const nearest = minBy(open, ({ distance }) => distance);
      if (nearest.at === to) return nearest.distance;
      open = open.filter((node) => node !== nearest);
      for (const node of open) {
        if (node.faces & nearest.faces)
          node.distance = Math.min(node.distance, nearest.distance + node.at.distanceTo(nearest.at));
      }
    }
  }

  it('finds the path that a search over sampled edges comes close to, and draws it at that length', () => {
    const end = fc.tuple(fc.nat(), fc.constantFrom('0', '1/3', '1/2', '4/5'));
    const property = fc.property(anyModel, end, end, (solid, ...chosen) => {
      const choices = chosen.map(([edge, share]) => {
        const [from, to] = solid.segments[edge % solid.segments.length];
        return { kind: 'division', from, to, share };
      });
      const { model, points } = picking(solid, choices);
      fc.pre(points[0] !== points[1]);
      const { length, figures, compared = [] } = shortestPath(model, { from: points[0], to: points[1] }).value;
      const [from, to] = points.map(({ at }) => at.toVector3());
      const excess = overSamples(model.body, from, to) / length.toNumber() - 1;
      expect(excess).toBeGreaterThan(-1e-9);
      expect(excess).toBeLessThan(0.01);
      const { animation, onNet } = figures();
      expect(lengthOf(drawn(animation.at(0.5)))).toBeCloseTo(length.toNumber(), 7);
      const flat = ends(animation.at(1));
      expect(flat[0].distanceTo(flat[1])).toBeCloseTo(length.toNumber(), 7);
      for (const { square, figure } of compared) {
        expect(onNet(to)[0].distanceTo(flat[1])).toBeCloseTo(0, 7);
        expect(lengthOf([figure().lines.at(-1).points]) ** 2).toBeCloseTo(square.toNumber(), 6);
      }
      for (const { widths, height, square } of compared.length
        ? routesBetween(model.body, { from: points[0].at, to: points[1].at }, model.pose)
        : []) {
        expect(Math.hypot(Real.sum(widths).toNumber(), height.toNumber()) ** 2).toBeCloseTo(square.toNumber(), 6);
      }
    });
    fc.assert(property, { ...RUNS, numRuns: 60 });
  });
});

describe('a stored path', () => {
  const cube = solidOf('cube', { a: '2' });
  const cone = solidOf('cone', { r: '2', h: '3' });
  const apex = (angleDeg: number) => ({ kind: 'side', angleDeg, share: '1' });

  it("has the textbook's ends where the solid lacks its own", () => {
    const lengthIn = (model, picks) => plainText(shortForm(presentPath(model, { picks }).report.findings[0].quantity));
    expect(lengthIn(cube, ['A', 'P'])).toBe('2√5');
    expect(lengthIn(solidOf('cone', { r: '2', h: '4√2' }), [])).toBe('3√3');
    expect(() => pathTool.read({ picks: ['A', 'B', 'C'] }, cube)).toThrow();
  });

  it('says so when its ends are one point', () => {
    expect(presentPath(cube, { picks: ['A', 'A'] }).report.headline?.key).toBe('path.samePoint');
    expect(presentPicks(presentPath, cone, { picks: [apex(0), apex(90)] }).report.headline?.key).toBe(
      'path.noTurnAtApex',
    );
  });

  it('goes once round a side when it ends where it starts', () => {
    const { report } = presentPath(solidOf('cone', { r: '1', h: '2√2' }), { picks: ['A', 'A'] });
    expect(plainText(shortForm(report.findings[0].quantity))).toBe('3√3');
  });
});

test('a flat path is labelled with its exact length, or with the decimal of one too long for the figure', () => {
  const labelOn = (type: SolidType, params: Params, t: string) => {
    const ends = { from: { angleDeg: 180, t: '0' }, to: { angleDeg: 0, t } };
    const { labels } = pathOn(type, params, ends).animation.at(1);
    return plainText(labels.find(({ id }) => id === 'length')!.text).trim();
  };
  expect(labelOn('cylinder', { r: '2', h: '3' }, '1')).toBe('√(9+4π²)');
  const byCosines = Math.sqrt(20 + 5 - 20 * Math.cos(Math.PI / Math.sqrt(5)));
  expect(labelOn('cone', { r: '2', h: '4' }, '1/2')).toBe(`≈ ${byCosines.toFixed(3)}`);
});

test('a circumference that is a sum is bracketed where a share of it is taken', () => {
  const cylinder = revolvedModel(Real.PI.add(1), Real.PI.add(1), Real.ONE);
  const { model, points } = picking(cylinder, ['A', 'B']);
  const [layout] = shortestPath(model, { from: points[0], to: points[1] }).value.steps;
  expect(plainText(layout.values.across)).toBe('180/360×(2π+2π²) = π+π²');
});
