import { failure, ok, phrase, type Result } from '../../notation/phrase';
import { whyUnfixed } from '../construction/assumptions';
import { isFixed } from '../model/freedom';
import { pickedPoints } from '../model/marking';
import { Polyhedron } from '../model/Polyhedron';
import type { Body, Model, PointId } from '../model/types';
import { Plane } from '../space/Plane';
import { findSphere, type Sphere, type SphereKind } from './findSphere';
import { whyNoSphere } from './whyNone';

export const SPHERE_POINTS = 4;

/** A sphere, and the body that it is round or within. */
export interface OwnedSphere extends Sphere {
  kind: SphereKind;
  body: Body;
}

export type SphereResult<Value = OwnedSphere> = Result<Value, 'none' | 'coplanar' | 'undetermined'>;

/** The tetrahedron on the picks, or without any the model's own body. Null if they make none. */
function bodyOf(model: Model, picks?: readonly PointId[]): Body | null {
  if (!picks) return model.body;
  const [apex, a, b, c] = pickedPoints(model, picks);
  const side = c ? Plane.through(a.at, b.at, c.at).heightOf(apex.at).sign() : 0;
  if (side === 0) return null;
  const corners = side > 0 ? [apex, a, b, c] : [apex, a, c, b];
  return Polyhedron.pyramid(Object.fromEntries(corners.map(({ id, at }) => [id, at])), apex.id);
}

/** The sphere of a model, or of four of its points, or why none can be given. */
export function sphereOf(model: Model, kind: SphereKind, picks?: readonly PointId[]): SphereResult {
  const body = bodyOf(model, picks);
  if (!body) return failure('coplanar', phrase('spheres.coplanar'));
  if (!picks && kind === 'inscribed' && model.freedom?.isBodyGuessed) {
    return failure('undetermined', phrase('measure.bodyGuessed'));
  }
  const sphere = findSphere(body, kind);
  const fixed = isFixed(model, (each) => {
    const other = bodyOf(each, picks);
    return (each === model ? sphere : other && findSphere(other, kind))?.radius.toNumber() ?? null;
  });
  if (model.freedom && !fixed) return failure('undetermined', whyUnfixed(model.freedom));
  return sphere ? ok({ ...sphere, kind, body }) : failure('none', whyNoSphere({ ...model, body }, kind));
}
