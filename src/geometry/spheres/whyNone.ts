/** Why a body has no sphere of a kind. */
import { math } from '../../notation/math';
import { listOf, type Phrase, phrase } from '../../notation/phrase';
import { cornersAsRead, names } from '../construction/wording';
import { isConvex } from '../model/convex';
import { pointOf } from '../model/points';
import type { Face, Polyhedron } from '../model/Polyhedron';
import type { Model } from '../model/types';
import { type Axial, axialOf, cyclicCentre, isBox, raisedOf } from './axial';
import { fourVertices, type SphereKind, sphereThrough, sphereWithin } from './findSphere';

function noneCircumscribed(model: Model, body: Polyhedron): Phrase {
  const face = body.faces.find((each) => each.corners.length > 3 && !cyclicCentre(body.cornersOf(each)));
  if (face) return phrase('spheres.faceNotCyclic', { face: names(...cornersAsRead(model, face)) });
  const four = fourVertices(body).map((id) => pointOf(model, id));
  const centre = sphereThrough(four.map(({ at }) => at))?.centre;
  const stray = Object.keys(body.vertices)
    .map((id) => pointOf(model, id))
    .find(({ at }) => centre && !at.distanceSquaredTo(centre).equals(four[0].at.distanceSquaredTo(centre)));
  if (!stray) return phrase('spheres.noneCircumscribed');
  return phrase('spheres.vertexOffSphere', { four: listOf(four.map((point) => names(point))), point: names(stray) });
}

function axialReason(axial: Axial): Phrase {
  const { inner, baseCentre, height, scale, base } = axial;
  const spoke = inner!.distanceTo(baseCentre);
  if (scale.equals(1)) {
    const values = { height: math`${height}`, diameter: math`${spoke.mul(2)}` };
    return phrase(base === 'round' ? 'spheres.heightNotDiameter' : 'spheres.heightNotInnerDiameter', values);
  }
  const values = { slant: math`${raisedOf(axial, inner!).distanceTo(inner!)}`, sum: math`${spoke.mul(scale.add(1))}` };
  return phrase(base === 'round' ? 'spheres.generatrixNotSum' : 'spheres.slantNotSum', values);
}

/** The first faces that fix a sphere between them, and one that it does not touch. */
function untouchedFace(model: Model, body: Polyhedron): Phrase | null {
  const nameOf = (face: Face) => names(...cornersAsRead(model, face));
  const corner = body.faces.filter(({ corners }) => corners.includes(body.faces[0].corners.at(-1)!)).slice(0, 3);
  for (const fourth of body.faces.filter((face) => !corner.includes(face))) {
    const sphere = sphereWithin([...corner, fourth].map((face) => body.planeOf(face)));
    if (!sphere) continue;
    const gapTo = (face: Face) => body.planeOf(face).distanceSquaredTo(sphere.centre);
    const missed = body.faces.find((face) => !gapTo(face).equals(sphere.radius.square()));
    if (!missed) continue;
    return phrase('spheres.faceUntouched', {
      four: listOf([...corner, fourth].map(nameOf)),
      radius: math`R = ${sphere.radius}`,
      face: nameOf(missed),
      distance: math`d = ${gapTo(missed).sqrt()}`,
    });
  }
  return null;
}

export function whyNoSphere(model: Model, kind: SphereKind): Phrase {
  const { body } = model;
  if (body.kind === 'torus') return phrase('spheres.torusHasNone');
  if (body.kind === 'polyhedron' && kind === 'circumscribed') return noneCircumscribed(model, body);
  const axial = axialOf(body);
  if (axial?.inner) return axialReason(axial);
  if (axial && isBox(axial)) return phrase('spheres.boxNotCube');
  if (body.kind === 'polyhedron' && !isConvex(body)) return phrase('spheres.notConvex');
  return (body.kind === 'polyhedron' && untouchedFace(model, body)) || phrase('spheres.noneInscribed');
}
