import fc from 'fast-check';
import { Line3, Plane, Triangle, Vector3 } from 'three';

import { homeCamera, orientationOf } from '../../../src/drawing/camera';
import { MEASURE_KINDS, type MeasureKind, METHODS, PICKS } from '../../../src/geometry/measures/kinds';
import { candidatesOf } from '../../../src/geometry/model/candidates';
import { withMarks } from '../../../src/geometry/model/points';
import { SOLID_TYPES, SOLIDS } from '../../../src/geometry/solids/registry';
import type { Report } from '../../../src/notation/phrase';
import { plainText } from '../../../src/notation/plainText';
import { shortForm } from '../../../src/notation/quantity';
import { solidOf } from '../../../src/reading/readSolid';
import { measureTool, presentMeasure } from '../../../src/tools/measure';
import { readingCamera, readingPose } from '../../../src/tools/poses';
import { degreesBetween, phrasesIn, placesIn } from '../../support/claims';
import { untrueIn } from '../../support/measureClaims';
import { picking, presentPicks } from '../../support/models';

import presets from '../../../src/content/measurePresets.json';

const cube = solidOf('cube', { a: '2' });

const onCube = (kind: MeasureKind, picks: string) =>
  presentPicks(presentMeasure, cube, { kind, picks: picks.split(' ') });

const textsOf = ({ findings }: Report) =>
  Object.fromEntries(findings.map(({ id, quantity }) => [id, plainText(shortForm(quantity))]));

const offLine = (at: Vector3, a: Vector3, b: Vector3) =>
  at.clone().sub(new Line3(a, b).closestPointToPoint(at, false, new Vector3()));

const planeAt = (points: Vector3[], i: number) =>
  new Plane().setFromCoplanarPoints(points[i], points[i + 1], points[i + 2]);

/** NaN unless all the points are equally far on one side. */
function commonDistance(points: Vector3[], plane: Plane): number {
  const [first, ...rest] = points.map((point) => plane.distanceToPoint(point));
  return rest.every((each) => Math.abs(each - first) < 1e-9) ? Math.abs(first) : NaN;
}

/** Each measure in doubles. Angles are in degrees. */
const IN_DOUBLES: Record<MeasureKind, (points: Vector3[]) => number> = {
  lineLineAngle: ([a, b, c, d]) => 90 - Math.abs(90 - degreesBetween(b.sub(a), d.sub(c))),
  linePlaneAngle: ([a, b, c, d, e]) =>
    Math.abs(90 - degreesBetween(b.sub(a), new Plane().setFromCoplanarPoints(c, d, e).normal)),
  dihedralAngle: ([p, a, b, q]) => degreesBetween(offLine(p, a, b), offLine(q, a, b)),
  pointPlaneDistance: ([p, a, b, c]) => Math.abs(new Plane().setFromCoplanarPoints(a, b, c).distanceToPoint(p)),
  planePlaneAngle: (points) => 90 - Math.abs(90 - degreesBetween(planeAt(points, 0).normal, planeAt(points, 3).normal)),
  pointLineDistance: ([p, a, b]) => offLine(p, a, b).length(),
  linePlaneDistance: (points) => commonDistance(points.slice(0, 2), planeAt(points, 2)),
  planePlaneDistance: (points) => commonDistance(points.slice(0, 3), planeAt(points, 3)),
  length: ([a, b]) => a.distanceTo(b),
  area: (points) => new Triangle(...points).getArea(),
  volume: ([p, a, b, c]) => Math.abs(b.sub(a).cross(c.sub(a)).dot(p.sub(a))) / 6,
  lineLineDistance([a, b, c, d]) {
    const normal = b.clone().sub(a).normalize().cross(d.sub(c).normalize());
    return normal.length() < 1e-10 ? offLine(c, a, b).length() : Math.abs(c.sub(a).dot(normal.normalize()));
  },
};

const SAME_LINES = ['1023', '0132', '2301'];
const SAME_PICKS: Record<MeasureKind, string[]> = {
  lineLineAngle: SAME_LINES,
  linePlaneAngle: ['10234', '01342', '01243'],
  dihedralAngle: ['3120', '0213'],
  pointPlaneDistance: ['0231', '0132'],
  lineLineDistance: SAME_LINES,
  planePlaneAngle: ['435120'],
  pointLineDistance: ['021'],
  linePlaneDistance: ['10342'],
  planePlaneDistance: ['435120'],
  length: ['10'],
  area: ['210'],
  volume: ['0321'],
};

const size = fc.constantFrom('1', '2', '3', '√2', '2√3', '√5/2', '0.7', '12.5');

const scenes = fc
  .record({
    type: fc.constantFrom(...SOLID_TYPES),
    sizes: fc.tuple(size, size, size),
    // Named points alone give the degenerate cases often.
    ratio: fc.constantFrom<[number, number] | null>(null, null, [1, 1], [2, 5]),
    indexes: fc.array(fc.noBias(fc.nat(999)), { minLength: 6, maxLength: 6 }),
    n: fc.constantFrom('3', '3', '4', '4', '5', '6', '7', '8'),
  })
  .map(({ type, sizes, ratio, indexes, n }) => {
    const params = Object.fromEntries(SOLIDS[type].fields.map(({ key }, i) => [key, key === 'R' ? '9√2' : sizes[i]]));
    if (['prism', 'pyramid', 'frustum'].includes(type)) params.n = n;
    const solid = solidOf(type, params);
    const refs = ratio ? candidatesOf(solid, ratio).map(({ key }) => key) : [...solid.points.keys()];
    return { type, params, refs: indexes.map((index) => refs[index % refs.length]) };
  });

test.each(MEASURE_KINDS)('%s is right for any picks, in any order, and its steps are true of its figure', (kind) => {
  fc.assert(
    fc.property(scenes, fc.constantFrom(...METHODS), ({ type, params, refs }, method) => {
      const solid = solidOf(type, params);
      const picks = refs.slice(0, PICKS[kind].prompts.length);
      const places = picking(solid, picks).places.map((at) => at.toVector3());
      const { animation, report, refused } = presentPicks(presentMeasure, solid, { kind, picks, method });
      const figure = animation.at(0);
      const { center, radius } = figure.frame;
      expect(placesIn(figure).every((at) => at.distanceTo(center) <= radius * (1 + 1e-9))).toBe(true);
      const letters = figure.labels.filter(({ role }) => role === 'name');
      expect(new Set(letters.map(({ at }) => at.toArray().join())).size).toBe(letters.length);

      const degenerate = PICKS[kind].groups
        .map((group) => group.map((index) => places[index]))
        .some(([a, b, c]) => a.distanceTo(b) < 1e-9 || (c && offLine(c, a, b).length() < 1e-9));
      const expected = degenerate ? NaN : IN_DOUBLES[kind](places);
      expect(refused).toBe(Number.isNaN(expected));
      if (refused) return;

      const radians = (expected * Math.PI) / 180;
      const wanted: Record<string, number> = {
        distance: expected,
        area: expected,
        volume: expected,
        degrees: expected,
        cos: Math.cos(radians),
        sin: Math.sin(radians),
        tan: Math.tan(radians),
        planesDegrees: Math.min(expected, 180 - expected),
        planesCos: Math.abs(Math.cos(radians)),
      };
      expect(report.findings.length).toBeGreaterThan(0);
      for (const { id, quantity } of report.findings) expect(quantity.value.toNumber()).toBeCloseTo(wanted[id], 6);
      const variables = { θ: expected, d: expected, S: expected, V: expected };
      expect(untrueIn([...report.steps!, ...report.notes!], figure, variables)).toEqual([]);
      for (const order of SAME_PICKS[kind]) {
        const reordered = presentPicks(presentMeasure, solid, {
          kind,
          picks: [...order].map((index) => picks[Number(index)]),
        });
        expect(reordered.report.findings[0].quantity.value.equals(report.findings[0].quantity.value)).toBe(true);
      }
    }),
    { seed: 6, numRuns: 150, endOnFailure: true },
  );
});

test.each([
  ['lineLineAngle', { degrees: '60°', cos: '1/2', sin: '√3/2', tan: '√3' }],
  ['linePlaneAngle', { degrees: '30°', cos: '√3/2', sin: '1/2', tan: '√3/3' }],
  ['dihedralAngle', { degrees: '120°', cos: '-1/2', sin: '√3/2', tan: '-√3', planesDegrees: '60°', planesCos: '1/2' }],
  ['pointPlaneDistance', { distance: '2√3/3' }],
  ['lineLineDistance', { distance: '2√3/3' }],
  ['planePlaneAngle', { degrees: '35.264°', cos: '√6/3', sin: '√3/3', tan: '√2/2' }],
  ['pointLineDistance', { distance: '2√6/3' }],
  ['linePlaneDistance', { distance: '√2' }],
  ['planePlaneDistance', { distance: '2√3/3' }],
  ['length', { distance: '3' }],
  ['area', { area: '√6' }],
  ['volume', { volume: '2/3' }],
] as const)('the example of %s', (kind, expected) => {
  expect(textsOf(presentPicks(presentMeasure, cube, { kind, picks: presets[kind].picks }).report)).toEqual(expected);
});

test.each([
  ['lineLineAngle', 'A C1 B D', { degrees: '90°' }, ['skewPerpendicular', 'noTangent']],
  ['lineLineAngle', 'A B C1 D1', { degrees: '0°' }, ['parallel']],
  ['lineLineAngle', 'A B B A-B@1/2', { degrees: '0°' }, ['coincident']],
  ['linePlaneAngle', 'A C A B D', { degrees: '0°' }, ['lineInPlane']],
  ['linePlaneAngle', 'A1 C1 A B D', { degrees: '0°' }, ['lineParallelToPlane']],
  ['linePlaneAngle', 'A C1 A1 B D', { degrees: '90°' }, ['linePerpendicularToPlane', 'noTangent']],
  ['dihedralAngle', 'B A C D', { degrees: '180°', planesDegrees: '0°' }, ['onePlane']],
  ['dihedralAngle', 'C A B C', { degrees: '0°' }, ['onePlane']],
  ['pointPlaneDistance', 'C A B D', { distance: '0' }, ['pointInPlane']],
  ['lineLineDistance', 'A B C1 D1', { distance: '2√2' }, ['parallel']],
  ['lineLineDistance', 'A B A1 B-B1@1/2', { distance: '0' }, ['intersecting']],
] as const)('%s of %s has a note', (kind, picks, expected, notes) => {
  const { report } = onCube(kind, picks);
  expect(textsOf(report)).toMatchObject(expected);
  expect(report.notes!.map(({ key }) => key)).toEqual(notes.map((note) => `measure.${note}`));
});

test.each([
  ['lineLineAngle', 'A A', 'repeated'],
  ['lineLineDistance', 'A B A-C@1/2 B-D@1/2', 'repeated'],
  ['pointPlaneDistance', 'C1 A A-B@1/3 B', 'collinear'],
  ['dihedralAngle', 'A-B@1/2 A B', 'collinear'],
] as const)('%s refuses %s at once', (kind, picks, reason) => {
  expect(onCube(kind, picks).report).toMatchObject({ headline: { key: `measure.${reason}` }, findings: [] });
});

test('a foot takes the letter of the point that is there, also one that a problem names', () => {
  const picks = ['B', 'A1', 'B1', 'C'];
  const marked = withMarks(cube, [{ id: 'O', kind: 'division', from: 'B', to: 'C1', share: '1/2' }]);
  const { report } = presentMeasure(marked, { kind: 'pointPlaneDistance', picks });
  const footOf = ({ steps }: Report) => steps!.flatMap(phrasesIn).find(({ values }) => values?.foot)!.values!.foot;
  expect(footOf(report)).toMatchObject({ name: 'O' });
  expect(footOf(onCube('linePlaneAngle', 'A C1 A B D').report)).toMatchObject({ name: 'C' });
});

test('a plane is extended only when the foot falls outside its polygon', () => {
  const planes = (picks: string) =>
    onCube('pointPlaneDistance', picks)
      .animation.at(0)
      .surfaces.filter(({ kind }) => kind === 'translucentPolygons');
  expect(planes('A A1 B D')).toHaveLength(1);
  expect(planes('C A1 B D')).toHaveLength(2);
});

test('picks end at a point that the model lacks, and too many are refused', () => {
  expect(presentMeasure(cube, { kind: 'lineLineAngle', picks: ['A', 'B', 'P', 'C'] }).report.findings).toEqual([]);
  expect(() => measureTool.read({ kind: 'lineLineAngle', picks: ['A', 'B', 'C', 'D', 'A1'] }, cube)).toThrow();
});

test('a view in which the plane of a result is edge-on is left, whether the textbook or the user chose it', () => {
  const { animation, normals } = onCube('pointPlaneDistance', 'B A C C1');
  const figure = animation.at(0);
  const openness = (camera) => Math.abs(normals[0].clone().normalize().applyQuaternion(orientationOf(camera)).z);
  const edgeOn = { azimuth: -135, elevation: 20 };
  expect(openness(homeCamera(readingPose(figure, edgeOn)))).toBeGreaterThan(0.12);
  expect(openness(readingCamera(figure, homeCamera(edgeOn)))).toBeGreaterThan(0.12);
});

test('a long exact form follows its decimal in the last step', () => {
  const box = solidOf('cuboid', { a: '99.97', b: '77.71', c: '12.347' });
  const { steps } = presentMeasure(box, {
    kind: 'pointPlaneDistance',
    picks: ['A', 'A1', 'B', 'D'],
    method: 'coordinates',
  }).report;
  expect(plainText(steps!.at(-1)!.values!.equation)).toMatch(/≈ 12\.104, = \d+√\d+\/\d+$/);
});
