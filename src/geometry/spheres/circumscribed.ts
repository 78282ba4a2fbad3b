import { math } from '../../notation/math';
import { listOf, phrase } from '../../notation/phrase';
import { equalities } from '../../notation/quantity';
import { setUpAxes } from '../construction/axes';
import type { Construction } from '../construction/Construction';
import { concluding, linearForm, names, triangleName, tuple } from '../construction/wording';
import type { Polyhedron } from '../model/Polyhedron';
import type { Body, Point } from '../model/types';
import { pairsOf } from '../space/polygon';
import { Vector } from '../space/Vector';
import { type Axial, axialOf, axialOn, basesOf, isBox } from './axial';
import { byDiagonalsOfBox, byEdgesOfBox } from './completedBox';
import { type Argument, cornersOf, type Derivation, drawRightAngled } from './derivation';
import { fourVertices, type Sphere } from './findSphere';
import { alongAxis, besideAxis } from './onAxis';

/** A box's space diagonal is a diameter. */
function throughDiagonal(construction: Construction, sphere: Sphere, { corners }: Axial): Derivation {
  const [first, second, third] = corners.map((at) => construction.point(at, 'Q'));
  const far = construction.point(sphere.centre.scale(2).sub(third.at), 'Q');
  const centre = construction.point(sphere.centre, 'O');
  const length = (from: Point, to: Point) => from.at.distanceTo(to.at);
  const hypotenuse = (from: Point, corner: Point, to: Point) =>
    phrase('spheres.inRightTriangle', {
      triangle: triangleName(from, corner, to),
      equation: math`${names(from, to)} = \sqrt{${length(from, corner)}^2+${length(corner, to)}^2} = ${length(from, to)}`,
    });
  const diagonal = names(far, third);
  construction.say(phrase('spheres.diagonalIsDiameter', { diagonal, center: names(centre) }));
  construction.say(hypotenuse(first, second, third));
  construction.say(hypotenuse(far, first, third));
  construction.say(
    phrase('spheres.so', { equation: concluding([math`R`, math`\frac{1}{2}${diagonal}`], sphere.radius) }),
  );
  return { centre, radiusTo: third, polygon: drawRightAngled(construction, [far, first, third]) };
}

const onOtherBase: Argument = (construction, sphere, body) => {
  const axial = basesOf(body)
    .slice(1)
    .reduce<Axial | null>((found, base) => found ?? axialOn(body, base), null);
  return axial && alongAxis(construction, sphere, axial);
};

/** An edge that every other vertex sees at a right angle is a diameter. */
const onHypotenuse: Argument = (construction, sphere, body) => {
  const corners = cornersOf(construction, body);
  const ends = pairsOf(corners).find(([from, to]) => Vector.mean([from.at, to.at]).equals(sphere.centre));
  if (!ends) return null;
  const [from, to] = ends;
  const centre = construction.point(sphere.centre, 'O');
  const triangles = corners.flatMap((corner) =>
    ends.includes(corner) ? [] : [drawRightAngled(construction, [from, corner, to])],
  );
  construction.say(
    phrase('spheres.commonHypotenuse', {
      angles: equalities(...triangles.map((triangle) => math`∠${names(...triangle)}`), math`90°`),
      diagonal: names(from, to),
      center: names(centre),
    }),
  );
  construction.say(
    phrase('spheres.so', { equation: concluding([math`R`, math`\frac{1}{2}${names(from, to)}`], sphere.radius) }),
  );
  return { centre, radiusTo: to, polygon: triangles[0] };
};

function byCoordinates(construction: Construction, sphere: Sphere, body: Polyhedron): Derivation {
  const centre = construction.point(sphere.centre, 'O');
  const four = fourVertices(body).map((id) => construction.point(body.vertices[id], 'Q'));
  const axes = setUpAxes(construction, four);
  // The nearest to the origin gives the shortest equations.
  const reach = ({ at }: Point) => axes.coordinates(at).toVector3().length();
  four.sort((a, b) => reach(a) - reach(b));
  const [first, ...others] = four.map(({ at }) => axes.coordinates(at));
  const equations = others.map(
    (at) => math`${linearForm(at.sub(first).scale(2))} = ${at.lengthSquared().sub(first.lengthSquared())}`,
  );
  construction.say(
    phrase('spheres.equalDistances', {
      unknown: math`${names(centre)}(x,y,z)`,
      radii: equalities(...four.map((point) => math`${names(centre, point)}^2`)),
      equations: listOf(equations),
      located: math`${names(centre)}${tuple(axes.coordinates(centre.at))}`,
    }),
    Object.keys(body.vertices).length > four.length ? phrase('spheres.othersToo', { center: names(centre) }) : null,
  );
  const { x, y, z } = axes.components(centre.at.sub(four[0].at));
  const sides = [math`R`, names(centre, four[0]), math`\sqrt{${x}^2+${y}^2+${z}^2}`];
  construction.say(phrase('spheres.so', { equation: concluding(sides, sphere.radius) }));
  return { centre, radiusTo: four[0], polygon: [] };
}

/** Writes and draws the first of the usual arguments that fits a sphere which has been found. */
export function deriveCircumscribed(construction: Construction, sphere: Sphere, body: Body): Derivation {
  const axial = axialOf(body);
  if (body.kind !== 'polyhedron') return alongAxis(construction, sphere, axial!);
  if (axial && isBox(axial)) return throughDiagonal(construction, sphere, axial);
  return (
    byEdgesOfBox(construction, sphere, body) ??
    // Round a regular tetrahedron that stands on a face, the cube would be drawn on its corner.
    (axial && body === construction.model.body ? null : byDiagonalsOfBox(construction, sphere, body)) ??
    (axial && alongAxis(construction, sphere, axial)) ??
    onHypotenuse(construction, sphere, body) ??
    onOtherBase(construction, sphere, body) ??
    besideAxis(construction, sphere, body) ??
    byCoordinates(construction, sphere, body)
  );
}
