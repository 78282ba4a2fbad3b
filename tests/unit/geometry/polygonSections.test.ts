import fc from 'fast-check';
import { Vector3 } from 'three';

import { candidatesOf } from '../../../src/geometry/model/candidates';
import { homeCamera, viewOf } from '../../../src/drawing/camera';
import { presetsFor } from '../../../src/geometry/sections/presets';
import { cutterOf } from '../../../src/geometry/sections/cutter';
import { settingOf } from '../../../src/geometry/sections/planeSetting';
import { type Section, sectionAt } from '../../../src/geometry/sections/section';
import type { SolidType } from '../../../src/geometry/solids/registry';
import type { Expr } from '../../../src/notation/expr';
import { plainText } from '../../../src/notation/plainText';
import { realExpr } from '../../../src/notation/realExpr';
import { solidOf } from '../../../src/reading/readSolid';
import { presentSection, sectionTool } from '../../../src/tools/section';
import { cutThrough, picking, presentPicks, unwrapped } from '../../support/models';

import presets from '../../../src/content/sectionPresets.json';

const size = fc.constantFrom('0.1', '1', '2', '3/2', '√2', '2√3', '√6/2', '12.3', '77.7', '100');
const sizes = fc.record({ a: size, b: size, c: size, r: size, h: size });
const cube = solidOf('cube', { a: '2' });

const threePicks = fc
  .tuple(fc.constantFrom<SolidType>('cube', 'cuboid', 'tetrahedron', 'pyramid', 'prism'), sizes)
  .chain(([type, params]) => {
    const solid = solidOf(type, params);
    const refs = (
      [
        [1, 1],
        [1, 2],
        [2, 9],
      ] as const
    ).flatMap((ratio) => candidatesOf(solid, ratio).map(({ key }) => key));
    return fc.record({
      type: fc.constant(type),
      params: fc.constant(params),
      picks: fc.shuffledSubarray(refs, { minLength: 3, maxLength: 3 }),
    });
  });

function forSections(check: (solid: typeof cube, picks: string[], section: Section) => void) {
  const property = fc.property(threePicks, ({ type, params, picks }) => {
    const solid = solidOf(type, params);
    const section = cutThrough(solid, picks);
    fc.pre(section !== 'collinear');
    check(solid, picks, section as Section);
  });
  fc.assert(property, { seed: 6, numRuns: 250 });
}

const summary = ({ shape, area, perimeter }: Section) => [
  shape,
  plainText(realExpr(area)),
  plainText(realExpr(perimeter!)),
];

describe('three points of a polyhedron', () => {
  it('give one exact section in any order', () =>
    forSections((solid, [a, b, c], section) => {
      for (const picks of [
        [b, a, c],
        [c, a, b],
      ])
        expect(summary(cutThrough(solid, picks) as Section)).toEqual(summary(section));
    }));

  it('give corners that lie in their plane and run round a convex polygon', () =>
    forSections((solid, picks, { corners }) => {
      const [a, b, c] = picking(solid, picks).places;
      const normal = b.sub(a).cross(c.sub(a));
      const at = corners!.map((corner) => corner.at);
      at.forEach((corner, i) => {
        expect(normal.dot(corner.sub(a)).isZero()).toBe(true);
        const side = at[(i + 1) % at.length].sub(corner);
        const inside = at.filter((other) => side.cross(other.sub(corner)).dot(normal).sign() > 0);
        expect(inside).toHaveLength(at.length - 2);
      });
    }));

  it('give the section that the same plane gives in doubles', () =>
    forSections((solid, _, section) => {
      const moved = unwrapped(sectionAt(solid.body, section.setting)) as Section;
      expect([moved.shape, moved.remark, moved.area.exact]).toEqual([section.shape, section.remark, null]);
      expect(moved.area.toNumber() / section.area.toNumber()).toBeCloseTo(1, 8);
      expect(moved.perimeter!.toNumber() / section.perimeter!.toNumber()).toBeCloseTo(1, 8);
    }));

  it.each([
    ['through a vertex', ['D1', 'A-B@1/2', 'B-C@1/2'], ['pentagon', '7√17/6', '√2+2√13']],
    ['along an edge', ['A', 'B', 'C-C1@1/2'], ['rectangle', '2√5', '4+2√5']],
    ['along two edges', ['A', 'A1', 'C'], ['rectangle', '4√2', '4+4√2']],
    ['in a face', ['A-B@1/2', 'B-B1@1/3', 'A1'], ['square', '4', '8']],
  ])('cut the cube %s', (where, picks, expected) => {
    const section = cutThrough(cube, picks) as Section;
    expect(summary(section)).toEqual(expected);
    expect(section.remark).toBe(where === 'in a face' ? 'face' : undefined);
  });

  it('tell a square from a rectangle that doubles would take for one', () => {
    const nearly = solidOf('cuboid', { a: '1', b: '1.00000000000000000001', c: '1' });
    expect((cutThrough(nearly, ['A', 'B', 'C']) as Section).shape).toBe('rectangle');
  });

  // A trapezoid with parallel sides 2√2 and 3√2 and a triangle on the longer one, each √33/4 high.
  it('cut the pyramid through the midpoints of AB, AD and PC in a pentagon', () => {
    const pyramid = solidOf('pyramid', { a: '4', h: '1' });
    expect(summary(cutThrough(pyramid, ['A-B@1/2', 'A-D@1/2', 'P-C@1/2']) as Section).slice(0, 2)).toEqual([
      'pentagon',
      '√66',
    ]);
  });
});

it.each([
  ['touches a vertex', [1, 1, 1], [0, 0, 0]],
  ['touches an edge', [1, 1, 0], [2, 2, 0]],
  ['misses', [0, 0, 1], [0, 0, 2.1]],
])('a moved plane that %s has no section', (_, normal, point) => {
  const setting = settingOf(cutterOf(cube.body), new Vector3(...normal), new Vector3(...point));
  expect(unwrapped(sectionAt(cube.body, setting))).toBe('noIntersection');
});

it.each([
  ['cube', { a: '3' }, 'equilateralTriangle rhombus pentagon regularHexagon rectangle isoscelesTrapezoid'],
  ['cuboid', { a: '3', b: '4', c: '6' }, 'triangle parallelogram pentagon hexagon rectangle trapezoid'],
  ['tetrahedron', { a: '1' }, 'isoscelesTriangle square equilateralTriangle'],
  ['cone', { r: '3', h: '4' }, 'isoscelesTriangle circle ellipse parabola hyperbola'],
  ['torus', { R: '3', r: '1' }, 'annulus'],
])('the %s is offered the presets that suit it', (type, params, shapes) => {
  const solid = solidOf(type as SolidType, params);
  const offered = presetsFor(solid, presets);
  expect(offered.map(({ shape }) => shape).join(' ')).toBe(shapes);
  expect(offered.map(({ picks }) => (cutThrough(solid, picks) as Section).shape).join(' ')).toBe(shapes);
});

it('shows a section alone and face on, with the length of each side', () => {
  const { animation } = presentPicks(presentSection, cube, { picks: ['A', 'C', 'A1-B1@1/2'], faceOn: true });
  const { lines, labels, frame } = animation.at(0);
  const view = viewOf(frame, homeCamera(animation.pose), { width: 400, height: 400 });
  for (const { points } of lines) {
    const [from, to] = points.map((point) => view.project(point));
    expect(Math.hypot(from.x - to.x, from.y - to.y) / view.scale).toBeCloseTo(points[0].distanceTo(points[1]), 9);
  }
  const lengths = labels.filter(({ role }) => role === 'value').map(({ text }) => plainText(text));
  expect(lengths.sort()).toEqual(['2√2', '√2', '√5', '√5']);
});

describe("the tool's state", () => {
  it('letters the corners in order, starting from the first pick', () => {
    const { headline } = presentPicks(presentSection, cube, { picks: ['A-B@1/2', 'B-C@1/2', 'D1'] }).report;
    expect(plainText(headline!.values!.corners as Expr)).toBe('EFGD₁H');
  });

  it.each([
    { picks: ['A', 'B', 'C', 'D'] },
    { picks: [7] },
    { picks: [], setting: { position: 50, tilt: 91, turn: 0 } },
  ])('refuses the stored %j', (stored) => expect(() => sectionTool.read(stored, cube)).toThrow());
});
