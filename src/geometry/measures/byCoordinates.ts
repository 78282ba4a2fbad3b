/** The coordinate method for every measure. */
import { type Expr, row } from '../../notation/expr';
import { math } from '../../notation/math';
import { type Phrase, phrase } from '../../notation/phrase';
import type { Construction } from '../construction/Construction';
import { concluding, factor, names, triangleName } from '../construction/wording';
import type { Point } from '../model/types';
import { polygonArea } from '../space/polygon';
import { thetaIs } from './angle';
import { conclusion, cosineAndSize } from './conclusion';
import { groupsOf, type MeasureKind, type Outcome } from './kinds';
import type { NamedLine, NamedPlane } from './named';
import { drawHalfPlane, drawMeasured, drawPlane } from './planes';
import { type NamedVector, NORMALS, VectorWorking } from './vectors';

type Solution = (working: VectorWorking, points: readonly Point[], outcome: Outcome) => void;

/** That two vectors are perpendicular or parallel, as an equation. Null if they are neither. */
function relationOf(u: NamedVector, v: NamedVector): Expr | null {
  if (u.value.isPerpendicularTo(v.value)) {
    const [x, y, z] = u.value.coordinates.map((part, i) => math`${factor(part)}×${factor(v.value.coordinates[i])}`);
    return math`${u.name}·${v.name} = ${x}+${y}+${z} = 0`;
  }
  if (!u.value.isParallelTo(v.value)) return null;
  const ratio = u.value.dot(v.value).div(v.value.lengthSquared());
  const multiple = row([
    ...(ratio.sign() < 0 ? [math`−`] : []),
    ...(ratio.abs().equals(1) ? [] : [factor(ratio.abs())]),
  ]);
  return math`${u.name} = ${multiple}${v.name}`;
}

/** The absolute cosine of two vectors' angle: the formula, and that with numbers. */
const cosineOf = (u: NamedVector, v: NamedVector): Expr[] => [
  math`\frac{|${u.name}·${v.name}|}{|${u.name}||${v.name}|}`,
  math`\frac{${u.value.dot(v.value).abs()}}{${factor(u.value.length())}×${factor(v.value.length())}}`,
];

const therefore = (cause: Expr, { note }: Outcome): Phrase =>
  note ? phrase('measure.therefore', { cause, note }) : phrase('measure.stated', { list: cause });

/** Ends the working for an angle of at most 90° whose cosine or sine is that of two vectors' angle. */
function endAngle(
  { construction }: VectorWorking,
  u: NamedVector,
  v: NamedVector,
  outcome: Outcome,
  by: 'cos' | 'sin',
) {
  const angle = outcome.angle!;
  const relation = relationOf(u, v);
  const theta = thetaIs(angle);
  if (relation) return construction.say(therefore(relation, outcome), phrase('measure.angleIs', { theta }));
  const equation = concluding([by === 'cos' ? math`\cos θ` : math`\sin θ`, ...cosineOf(u, v)], angle[by]);
  construction.say(phrase('measure.letAngle', { what: outcome.headline, symbol: math`θ`, equation, theta }));
}

/** A vector from a plane to a point, which is not zero. */
const reaching = (plane: readonly Point[], point: Point): NamedLine => [plane.find((each) => each !== point)!, point];

/** Where a line or plane is level with a plane, says whether it lies in it, by one of its points. */
function sayIfInPlane(working: VectorWorking, point: Point, plane: NamedPlane, normal: NamedVector): void {
  const [{ name, value }] = working.vectors(reaching(plane, point));
  const product = value.dot(normal.value);
  working.construction.say(
    phrase(product.isZero() ? 'measure.soInPlane' : 'measure.soOffPlane', {
      cause: math`${name}·${normal.name} = ${product}`,
      point: names(point),
      plane: names(...plane),
    }),
  );
}

function endToPlane(working: VectorWorking, point: Point, plane: NamedPlane, normal: NamedVector, outcome: Outcome) {
  const sides = working.projection(reaching(plane, point), normal);
  working.construction.say(conclusion(outcome, math`d`, ...sides));
}

/** `level` is a line's direction or a plane's normal, which shows it to be parallel to the plane. */
function endFromParallel(
  working: VectorWorking,
  point: Point,
  level: NamedVector,
  plane: NamedPlane,
  outcome: Outcome,
) {
  const normal = working.normal(plane);
  const relation = relationOf(level, normal);
  working.construction.say(
    relation && therefore(relation, outcome),
    phrase('measure.sameAsFromPoint', { point: names(point), plane: names(...plane) }),
  );
  endToPlane(working, point, plane, normal, outcome);
}

const pointLineDistance: Solution = (working, [point, a, b], outcome) => {
  const [start, end] = point === a ? [b, a] : [a, b];
  const [u, v] = working.vectors([start, point], [start, end]);
  const along = u.value.dot(v.value).square().div(v.value.lengthSquared());
  const formula = math`\sqrt{${u.name}^2−(\frac{${u.name}·${v.name}}{|${v.name}|})^2}`;
  working.construction.say(
    conclusion(outcome, math`d`, formula, math`\sqrt{${u.value.lengthSquared()}−${factor(along)}}`),
  );
};

/** A triangle's area: the formula, and that with numbers. */
function areaOf(working: VectorWorking, [a, b, c]: readonly Point[]): Expr[] {
  const [u, v] = working.vectors([a, b], [a, c]);
  const [first, second] = [u, v].map(({ value }) => factor(value.lengthSquared()));
  return [
    math`S`,
    math`\frac{1}{2}\sqrt{${u.name}^2·${v.name}^2−(${u.name}·${v.name})^2}`,
    math`\frac{1}{2}\sqrt{${first}×${second}−${u.value.dot(v.value)}^2}`,
  ];
}

const SOLUTIONS: Record<MeasureKind, Solution> = {
  lineLineAngle(working, [a, b, c, d], outcome) {
    const [u, v] = working.vectors([a, b], [c, d]);
    if (outcome.relation === 'parallel') {
      working.construction.say(phrase('measure.offLine', { point: names(a), line: names(c, d) }));
    }
    endAngle(working, u, v, outcome, 'cos');
  },
  linePlaneAngle(working, [a, b, c, d, e], outcome) {
    const normal = working.normal([c, d, e]);
    if (outcome.angle!.sin.isZero()) sayIfInPlane(working, a, [c, d, e], normal);
    endAngle(working, working.vectors([a, b])[0], normal, outcome, 'sin');
  },
  planePlaneAngle(working, [a, b, c, d, e, f], outcome) {
    const [m, n] = [working.normal([a, b, c], NORMALS.m), working.normal([d, e, f])];
    if (outcome.angle!.sin.isZero()) sayIfInPlane(working, a, [d, e, f], n);
    endAngle(working, m, n, outcome, 'cos');
  },
  dihedralAngle(working, [p, a, b, q], outcome) {
    const [m, n] = [working.normal([p, a, b], NORMALS.m), working.normal([a, b, q])];
    const angle = outcome.angle!;
    if (relationOf(m, n)) return endAngle(working, m, n, outcome, 'cos');
    const equation = concluding([math`|\cos θ|`, ...cosineOf(m, n)], angle.cos.abs());
    working.construction.say(phrase('measure.letDihedral', { what: outcome.headline, symbol: math`θ`, equation }));
    working.construction.say(
      phrase(angle.cos.sign() < 0 ? 'measure.seenObtuse' : 'measure.seenAcute', cosineAndSize(angle)),
    );
  },
  length(working, [a, b], outcome) {
    const [{ name, value }] = working.vectors([a, b]);
    const root = math`\sqrt{${value.x}^2+${value.y}^2+${value.z}^2}`;
    working.construction.say(conclusion(outcome, math`d`, math`|${name}|`, root));
  },
  pointLineDistance,
  pointPlaneDistance: (working, [point, a, b, c], outcome) =>
    endToPlane(working, point, [a, b, c], working.normal([a, b, c]), outcome),
  lineLineDistance(working, [a, b, c, d], outcome) {
    if (outcome.relation === 'parallel' || outcome.relation === 'coincident') {
      working.construction.say(outcome.note, phrase('measure.sameAsToLine', { point: names(a), line: names(c, d) }));
      return pointLineDistance(working, [a, c, d], outcome);
    }
    const sides = working.projection(reaching([a, b], c), working.commonNormal([a, b], [c, d]));
    working.construction.say(conclusion(outcome, math`d`, ...sides));
  },
  linePlaneDistance: (working, [a, b, c, d, e], outcome) =>
    endFromParallel(working, a, working.vectors([a, b])[0], [c, d, e], outcome),
  planePlaneDistance: (working, [a, b, c, d, e, f], outcome) =>
    endFromParallel(working, a, working.normal([a, b, c], NORMALS.m), [d, e, f], outcome),
  area: (working, points, outcome) => working.construction.say(conclusion(outcome, ...areaOf(working, points))),
  volume(working, [apex, a, b, c], outcome) {
    const { construction } = working;
    const area = polygonArea([a.at, b.at, c.at]);
    const areaIs = concluding(areaOf(working, [a, b, c]), area);
    construction.say(phrase('measure.areaIs', { triangle: triangleName(a, b, c), equation: areaIs }));
    const sides = working.projection(reaching([a, b], apex), working.normal([a, b, c]));
    const equation = concluding([math`h`, ...sides], outcome.volume!.mul(3).div(area));
    construction.say(phrase('measure.heightIs', { point: names(apex), plane: names(a, b, c), equation }));
    construction.say(conclusion(outcome, math`V`, math`\frac{1}{3}S·h`));
  },
};

/** Draws what was picked, and nothing that a construction would add. */
function drawPicked(kind: MeasureKind, construction: Construction, points: readonly Point[]): void {
  if (kind === 'area' || kind === 'volume') return drawMeasured(construction, points);
  if (kind === 'length') return construction.markDistance(points[0], points[1]);
  if (kind === 'dihedralAngle') {
    const [p, a, b, q] = points;
    for (const point of [p, q]) drawHalfPlane(construction, [a, b, point]);
    return construction.join('accent', a, b);
  }
  for (const [a, b, c] of groupsOf(kind, points)) {
    if (c) drawPlane(construction, [a, b, c]);
    else construction.join('accent', a, b);
  }
}

export function byCoordinates(
  kind: MeasureKind,
  construction: Construction,
  points: readonly Point[],
  outcome: Outcome,
) {
  drawPicked(kind, construction, points);
  SOLUTIONS[kind](new VectorWorking(construction, points), points, outcome);
  // On a figure made from conditions, the axes may rest on the very fact that was to be shown.
  if (outcome.position && construction.model.freedom) construction.say(phrase('measure.axesNeedProof'));
}
