import fc from 'fast-check';
import { Box3, Ray, Vector3 } from 'three';

import { homeCamera } from '../../../src/drawing/camera';
import { DEFAULT_STYLE } from '../../../src/drawing/drawing';
import { STACK_POSE, stackAlone } from '../../../src/drawing/threeViews/stackViews';
import { aligned, extremesOf, viewsOf, type StackViews } from '../../../src/geometry/stacks/fromViews';
import { countOf, sighted, stackOf, type Heights } from '../../../src/geometry/stacks/stack';
import { extremesReport, stackReport } from '../../../src/geometry/stacks/stackReport';
import { colors } from '../../../src/theme/theme';
import { NO_VIEWS } from '../../../src/tools/views/state';

const stack = (...rows: string[]) => stackOf((row, column) => Number(rows[row]?.[column] ?? 0));
const views = (front: string, left: string, ...top: string[]): StackViews => ({
  front: stack(front)[0],
  left: stack(left)[0],
  top: stack(...top),
});
const anyStack = fc
  .array(fc.constantFrom(0, 0, 0, 1, 2, 3, 4, 5), { minLength: 25, maxLength: 25 })
  .map((all) => stackOf((row, column) => all[5 * row + column]))
  .filter((heights) => countOf(heights) > 0);

/** The lowest corner of each cube. */
const cubesOf = (heights: Heights) =>
  heights.flatMap((row, r) => row.flatMap((length, x) => Array.from({ length }, (_, z) => new Vector3(x, 4 - r, z))));
const AXES = [new Vector3(1, 0, 0), new Vector3(0, 1, 0), new Vector3(0, 0, 1)];

test('the surface is six squares a cube, less two for each pair that touch', () => {
  fc.assert(
    fc.property(anyStack, (heights) => {
      const cubes = cubesOf(heights);
      const touching = cubes.flatMap((a) => cubes.filter((b) => a.manhattanDistanceTo(b) === 1)).length;
      const area = 6 * cubes.length - touching;
      const found = stackReport(heights).findings.map(({ quantity }) => quantity.value.toNumber());
      expect(found).toEqual([cubes.length, area, area - cubes.filter(({ z }) => z === 0).length]);
    }),
    { seed: 1, numRuns: 40 },
  );
});

describe('the fewest and the most cubes', () => {
  const withEachLeftOut = (whole: StackViews) => [
    whole,
    ...(['front', 'left', 'top'] as const).map((side) => ({ ...whole, [side]: NO_VIEWS[side] })),
  ];
  const keyOf = (given: StackViews) => Object.values(aligned(given)).join();
  const everyStack = (rows: number, columns: number, levels: number) =>
    Array.from({ length: (levels + 1) ** (rows * columns) - 1 }, (_, i) =>
      stackOf((r, c) =>
        r < rows && c < columns ? Math.floor((i + 1) / (levels + 1) ** (r * columns + c)) % (levels + 1) : 0,
      ),
    );
  function bruteForce(rows: number, columns: number, levels: number) {
    const ranges = new Map<string, { given: StackViews; range: number[] }>();
    for (const heights of everyStack(rows, columns, levels)) {
      const count = countOf(heights);
      for (const given of withEachLeftOut(viewsOf(heights))) {
        const key = keyOf(given);
        const [fewest, most] = ranges.get(key)?.range ?? [count, count];
        ranges.set(key, { given, range: [Math.min(fewest, count), Math.max(most, count)] });
      }
    }
    return ranges;
  }
  function rangeOf(given: StackViews) {
    const found = extremesOf(given);
    return found.ok ? [countOf(found.value.fewest), countOf(found.value.most)] : undefined;
  }

  test.each([
    [3, 3, 2],
    [2, 3, 3],
    [2, 2, 5],
  ])('are those of all stacks within %i × %i × %i', (...box) => {
    const wrong = [...bruteForce(...box).values()].filter(
      ({ given, range }) => rangeOf(given)?.join() !== range.join(),
    );
    expect(wrong).toEqual([]);
  });

  test('exist for just those views that some stack has', () => {
    const possible = bruteForce(2, 2, 3);
    const sides = everyStack(1, 2, 3).map(([row]) => row);
    const all = sides.flatMap((front) =>
      sides.flatMap((left) => everyStack(2, 2, 1).map((top) => ({ front, left, top }))),
    );
    expect(all.filter((given) => extremesOf(given).ok !== possible.has(keyOf(given)))).toEqual([]);
  });

  test('come with stacks that have the views, and enclose any stack of full size that has them', () => {
    fc.assert(
      fc.property(anyStack, fc.nat(3), (heights, which) => {
        const seen = (of: Heights) => withEachLeftOut(viewsOf(of))[which];
        const { fewest, most } = extremesOf(seen(heights)).value;
        for (const each of [fewest, most]) expect(keyOf(seen(each))).toBe(keyOf(seen(heights)));
        expect(countOf(fewest)).toBeLessThanOrEqual(countOf(heights));
        expect(countOf(most)).toBeGreaterThanOrEqual(countOf(heights));
      }),
      { seed: 2, numRuns: 150 },
    );
  });

  test('share five full piles on a staircase, where only the longest diagonal will do', () => {
    expect(rangeOf(views('55555', '55555', '11111', '1111', '111', '11', '1'))).toEqual([15 + 5 * 4, 75]);
  });

  test('say when the fewest do not touch face to face', () => {
    const noted = (given: StackViews) => extremesReport(extremesOf(given).value).notes!.map(({ key }) => key);
    expect(noted(views('21', '21'))).toContain('stacks.apart');
    expect(noted(views('21', '', '11', '11'))).not.toContain('stacks.apart');
  });

  test.each([
    ['stacks.tooFew', views('21', '')],
    ['stacks.misfits.height', views('21', '31')],
    ['stacks.misfits.front', views('211', '', '11')],
    ['stacks.misfits.left', views('', '21', '11')],
    ['stacks.misfits.gap', views('101', '', '111')],
    ['stacks.misfits.unreached', views('21', '12', '11', '01')],
  ])('%s', (key, given) => expect(extremesOf(given)).toMatchObject({ reason: { key } }));
});

test('a tap finds the pile under it, and the square before the face', () => {
  const heights = stack('', '', '002', '', '1');
  const eye = new Vector3(0.3, -0.8, 0.5).normalize();
  const met = (x: number, y: number, z: number) => sighted(heights, new Vector3(x, y, z), eye);
  expect(met(2.5, 2.5, 2)).toEqual({ on: [2, 2], before: [2, 2] });
  expect(met(2.5, 2, 0.5)).toEqual({ on: [2, 2], before: [3, 2] });
  expect(met(3, 2.5, 1.5)).toEqual({ on: [2, 2], before: [2, 3] });
  expect(met(4.5, 0.5, 0)).toEqual({ on: [4, 4], before: [4, 4] });
  expect(met(0.5, 0, 0.5)).toEqual({ on: [4, 0], before: undefined });
  expect(met(7, 0, 0)).toBeNull();
});

test('a point of an edge is drawn just if no cube stands before it', () => {
  const anyCamera = fc.oneof(
    fc.constant(homeCamera(STACK_POSE, 'oblique')),
    fc.tuple(fc.nat(359), fc.nat(140)).map(([a, e]) => homeCamera({ azimuth: a + 0.37, elevation: e - 70.41 })),
  );
  fc.assert(
    fc.property(anyStack, anyCamera, (heights, camera) => {
      const { strokes, view } = stackAlone(heights)(camera, { width: 400, height: 400 }, DEFAULT_STYLE);
      const edges = strokes.filter(({ color }) => color === colors.ink).map(({ points }) => points);
      const cubes = cubesOf(heights);
      const boxes = cubes.map((low) => new Box3(low.clone(), low.clone().addScalar(1)).expandByScalar(-1e-7));
      const samples = cubes.flatMap((low, n) =>
        AXES.map((along, i) =>
          low
            .clone()
            .addScaledVector(along, 0.13 + 0.11 * (n % 7))
            .addScaledVector(AXES[(i + 1) % 3], n & 1)
            .addScaledVector(AXES[(i + 2) % 3], (n >> 1) & 1),
        ),
      );
      const wrong = samples.filter((at) => {
        // In the oblique drawing, edges that run into the depth fall on each other.
        if (camera.projection === 'oblique' && !Number.isInteger(at.y)) return false;
        const { x, y } = view.project(at);
        const drawn = edges.some(
          ([a, b, c, d]) =>
            Math.abs((a - x) * (d - y) - (b - y) * (c - x)) < 1e-7 && (a - x) * (c - x) + (b - y) * (d - y) < 0,
        );
        const sight = new Ray(at, view.towardEye);
        return drawn === boxes.some((box) => sight.intersectsBox(box));
      });
      expect(wrong).toEqual([]);
    }),
    { seed: 3, numRuns: 50 },
  );
});
