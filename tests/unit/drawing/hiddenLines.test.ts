import { Ray, Vector3 } from 'three';

import { homeCamera, turned, viewOf } from '../../../src/drawing/camera';
import { drawAnimation } from '../../../src/drawing/drawFigure';
import { DEFAULT_STYLE } from '../../../src/drawing/drawing';
import { projectSurfaces } from '../../../src/drawing/surfaces/projectSurfaces';
import { segment } from '../../../src/figure/parts';
import { modelFigure } from '../../../src/geometry/model/modelFigure';
import { solidOf } from '../../../src/reading/readSolid';
import { randomFrom } from '../../support/random';
import { animationOf, PHONE_CANVAS, randomCamera } from '../../support/views';

const hiddenEdges = (animation, camera) =>
  drawAnimation(animation, camera, 0, PHONE_CANVAS, DEFAULT_STYLE)
    .hiddenNames.map((name) => name.join(''))
    .sort();

/** How deep a point lies in each round solid, in its own units: positive inside. */
const DEPTH = {
  cylinder: ({ r, h }, p) => Math.min(r - Math.hypot(p.x, p.y), p.z, h - p.z),
  cone: ({ r, h }, p) => Math.min((r * (h - p.z) - h * Math.hypot(p.x, p.y)) / Math.hypot(r, h), p.z),
  sphere: ({ r }, p) => r - p.length(),
  torus: ({ R, r }, p) => r - Math.hypot(Math.hypot(p.x, p.y) - R, p.z),
};

/** Walks the line of sight in small steps, and gives how deep it gets into the solid. */
function deepest(depthAt, from, toward, reach) {
  const point = new Vector3();
  let most = -Infinity;
  for (let step = 0; step <= 1500; step++) {
    most = Math.max(most, depthAt(point.copy(from).addScaledVector(toward, (reach * step) / 1500)));
  }
  return most;
}

const trianglesOf = (surfaces) =>
  surfaces
    .flatMap((surface) => {
      if (surface.kind === 'polyhedron') return surface.faces.map(({ corners }) => corners);
      return surface.kind === 'sheet'
        ? surface.facets.map((facet) => facet.map((i) => surface.points[i]))
        : [surface.corners];
    })
    .flatMap((corners) => corners.slice(2).map((corner, i) => [corners[0], corners[i + 1], corner]));

/** Probes every line of a figure, its outlines and two stray segments. `truth` may pass on a doubtful point with null. */
function probe(figure, view, random, truth) {
  const { center, radius } = figure.frame;
  const stray = () =>
    new Vector3(random() - 0.5, random() - 0.5, random() - 0.5).multiplyScalar(2 * radius).add(center);
  const { body } = projectSurfaces(figure.surfaces, view);
  const lines = [
    ...figure.lines,
    ...body.outlines,
    segment(stray(), stray(), 'helper'),
    segment(stray(), stray(), 'helper'),
  ];
  const wrong = [];
  let hiddenCount = 0;
  for (const line of [...lines, ...body.visibleOutlines]) {
    const spans = body.visibleOutlines.includes(line) ? [] : body.hiddenSpans(line, view.projectAll(line.points));
    const last = line.points.length - 1;
    for (let i = 0; i < 6; i++) {
      const place = random() * last;
      if (spans.some((end) => Math.abs(end - place) < 0.02 * last)) continue;
      const index = Math.floor(place);
      const point =
        line.curve?.(place / last) ?? line.points[index].clone().lerp(line.points[index + 1], place - index);
      const said = spans.filter((end) => end < place).length % 2 === 1;
      const hidden = truth(point, said);
      if (hidden !== null && hidden !== said) wrong.push({ point, said, eye: view.towardEye });
      if (hidden) hiddenCount++;
    }
  }
  expect(wrong).toEqual([]);
  return hiddenCount;
}

test('the textbook view dashes the edges at D, and half a turn those at B', () => {
  const cube = animationOf('cube');
  expect(hiddenEdges(cube, null)).toEqual(['AD', 'CD', 'DD1']);
  expect(hiddenEdges(cube, homeCamera(cube.pose, 'oblique'))).toEqual(['AD', 'CD', 'DD1']);
  expect(hiddenEdges(cube, turned(homeCamera(cube.pose), Math.PI, 0))).toEqual(['AB', 'BB1', 'BC']);
  expect(hiddenEdges(animationOf('pyramid'), null)).toEqual(['AD', 'CD', 'PD']);
  expect(hiddenEdges(animationOf('prism'), null)).toEqual(['AC']);
});

test('a marked edge is still named as hidden', () => {
  expect(hiddenEdges(animationOf('cube', { a: '2' }, 'spaceDiagonal'), null)).toEqual(['AD', 'CD', 'DD1']);
});

test.each([
  ['cylinder', { r: 1, h: 2 }],
  ['cylinder', { r: 9, h: 1 }],
  ['cone', { r: 3, h: 4 }],
  ['cone', { r: 10, h: 1 }],
  ['sphere', { r: 0.1 }],
  ['torus', { R: 3, r: 1 }],
  ['torus', { R: 1.1, r: 1 }],
  ['torus', { R: 100, r: 8 }],
])('%s %j agrees with walking each line of sight', (type, sizes) => {
  const animation = animationOf(
    type,
    Object.fromEntries(Object.entries(sizes).map(([key, size]) => [key, String(size)])),
  );
  const figure = animation.at(0);
  const { radius } = figure.frame;
  const random = randomFrom(11);
  let hidden = 0;
  for (let i = 0; i < 25; i++) {
    const view = viewOf(figure.frame, randomCamera(animation, random), PHONE_CANVAS);
    hidden += probe(figure, view, random, (point, said) => {
      const walk = (reach) => deepest((p) => DEPTH[type](sizes, p), point, view.towardEye, reach);
      const inside = (reach) => walk(reach) > 1e-9 * radius;
      // A line of sight that only grazes the solid needs finer steps.
      return inside(3 * radius) || (said && inside(0.03 * radius));
    });
  }
  expect(hidden).toBeGreaterThan(30);
});

test.each([
  'cube',
  'cuboid',
  'tetrahedron',
  'pyramid',
  'prism',
  'frustum',
  'cylinder',
  'cone',
  'coneFrustum',
  'sphere',
])('the %s, closed or opening, agrees with casting a ray at every triangle', (type) => {
  const animation = animationOf(type);
  const faceted = animation.pose.front !== undefined;
  const random = randomFrom(5);
  const hit = new Vector3();
  let hidden = 0;
  for (let i = 0; i < (faceted ? 40 : 10); i++) {
    const figure = animation.at(faceted && i % 4 === 0 ? 0 : 0.02 + 0.8 * random());
    const camera = {
      ...randomCamera(animation, random),
      projection: faceted && i % 3 === 0 ? 'oblique' : 'orthographic',
    };
    const view = viewOf(figure.frame, camera, PHONE_CANVAS);
    const triangles = trianglesOf(figure.surfaces);
    // A line on a bent sheet is a little off its facets.
    const onSurface = (faceted ? 1e-7 : 0.02) * figure.frame.radius;
    hidden += probe(figure, view, random, (point) => {
      const ray = new Ray(point, view.towardEye);
      const gaps = triangles.flatMap(([a, b, c]) => {
        if (!ray.intersectTriangle(a, b, c, false, hit)) return [];
        const normal = b.clone().sub(a).cross(c.clone().sub(a)).normalize();
        return [Math.abs(hit.sub(point).dot(normal))];
      });
      if (gaps.some((gap) => gap > onSurface)) return true;
      return gaps.some((gap) => gap > 1e-9) || (!faceted && gaps.length > 0) ? null : false;
    });
  }
  expect(hidden).toBeGreaterThan(20);
});

test('dashes keep one size at any zoom, and hold still while a cylinder spins', () => {
  const animation = animationOf('cylinder');
  const home = homeCamera(animation.pose);
  const rimDashes = (camera) =>
    drawAnimation(animation, camera, 0, PHONE_CANVAS, DEFAULT_STYLE).strokes.filter(
      ({ dash, points }) => dash && points.length > 8,
    );
  const [{ dash }] = rimDashes(home);
  expect(rimDashes({ ...home, zoom: 3 })[0].dash).toMatchObject({ on: dash.on, off: dash.off });
  for (const spin of [0.3, 1.7, 4]) {
    const spun = rimDashes(turned(home, spin, 0));
    expect(spun).toHaveLength(1);
    expect(spun[0].dash.phase).toBeCloseTo(dash.phase, 1);
  }
});

test('face on, every dashed line lies under a solid one', () => {
  const animation = animationOf('cuboid');
  const faceOn = { ...homeCamera(animation.pose, 'oblique'), projection: 'orthographic' };
  const { strokes } = drawAnimation(animation, faceOn, 0, PHONE_CANVAS, DEFAULT_STYLE);
  const where = ({ points }) =>
    [points.slice(0, 2), points.slice(2)]
      .map((end) => end.map(Math.round).join())
      .sort()
      .join();
  const solid = strokes.filter(({ dash }) => !dash);
  expect(new Set(solid.map(where)).size).toBe(4);
  for (const dashed of strokes.filter(({ dash }) => dash)) {
    const cover = solid.find((stroke) => where(stroke) === where(dashed));
    expect(cover.width).toBeGreaterThan(dashed.width);
    expect(strokes.indexOf(cover)).toBeGreaterThan(strokes.indexOf(dashed));
  }
});

test('leaving hidden edges out keeps what is being measured', () => {
  const animation = animationOf('cube', { a: '2' }, 'spaceDiagonal');
  const dashes = (hiddenStyle) =>
    drawAnimation(animation, null, 0, PHONE_CANVAS, { ...DEFAULT_STYLE, hiddenStyle }).strokes.filter(
      ({ dash }) => dash,
    ).length;
  // AD, CD and DD₁ are edges. AC and AC₁ belong to the diagonal's triangle.
  expect([dashes('dashed'), dashes('dotted'), dashes('none')]).toEqual([5, 5, 2]);
});

test('a frustum that widens upward hides what is seen through its overhang', () => {
  // From (0, 0, −1), at 18° above the level, the line of sight is at z = 1.92 when 9 from the axis, where the radius is 9.66.
  const figure = modelFigure(solidOf('coneFrustum', { R: '1', r: '10', h: '2' }));
  const view = viewOf(figure.frame, homeCamera({ azimuth: -90, elevation: 18 }), PHONE_CANVAS);
  const axis = segment(new Vector3(0, 0, -1), new Vector3(0, 0, -0.5), 'helper');
  expect(projectSurfaces(figure.surfaces, view).body.hiddenSpans(axis, view.projectAll(axis.points))).toEqual([0, 1]);
});
