/** The conditions that most problems state, each of which takes one tap. */
import { minBy } from '../../figure/minBy';
import { isRegular } from '../../geometry/conditions/solids';
import { perpendicular } from '../../geometry/conditions/terms';
import { asPhrase } from '../../geometry/conditions/termWording';
import { type BasedSpec, type Condition, type Flat, SHAPES } from '../../geometry/conditions/types';
import { lettersOf } from '../../geometry/model/points';
import type { Model, PointId } from '../../geometry/model/types';
import { around } from '../../geometry/space/polygon';
import { math } from '../../notation/math';
import { type Phrase, phrase } from '../../notation/phrase';
import { bodyOf } from '../../state/figureName';
import { verbsFor } from './draft';
import { verbPhrase } from './wording';

export interface UsualCase {
  id: string;
  label: Phrase;
  /** The whole list, with this case stated. */
  conditions: Condition[];
}

/** The shapes that the base, or the figure that is folded, can be given. None once it has one. */
export function baseShapes(conditions: Condition[]): UsualCase[] {
  const body = bodyOf(conditions);
  if (!body || !('base' in body || 'flat' in body)) return [];
  const of = 'flat' in body ? body.flat : body.base;
  const isShaped =
    isRegular(body) || conditions.some((each) => each.kind === 'shape' && of.every((id) => each.of.includes(id)));
  if (isShaped) return [];
  return verbsFor({ flats: [of] }).flatMap((id) => {
    const shape = SHAPES.find((each) => each === id);
    return shape
      ? {
          id,
          label: 'flat' in body ? verbPhrase(id) : phrase('builder.baseIs', { shape: verbPhrase(id) }),
          conditions: [...conditions, { kind: 'shape', shape, of }],
        }
      : [];
  });
}

/** The more special solids that this one can be said to be. */
function formsOf(body: BasedSpec): BasedSpec[] {
  if (body.kind === 'frustum') return body.form ? [] : [{ ...body, form: 'regular' }];
  const sides = body.base.length;
  if (body.kind === 'pyramid') {
    // Six equilateral triangles lie flat.
    const forms = sides < 6 ? (['regular', 'equilateral'] as const) : (['regular'] as const);
    return body.form ? [] : forms.map((form) => ({ ...body, form }));
  }
  const forms =
    sides === 4 ? (['right', 'box', 'cube', 'regular', 'parallelepiped'] as const) : (['right', 'regular'] as const);
  return body.form ? [] : forms.map((form) => ({ ...body, form }));
}

/** The usual ways in which a solid stands on its base. None once one of them settles it. */
export function stances(conditions: Condition[], model: Model): UsualCase[] {
  const body = bodyOf(conditions);
  if (!body || !('base' in body) || (body.form && body.form !== 'parallelepiped')) return [];
  if (conditions.some(({ kind }) => kind === 'aboveCentre')) return [];
  const { base } = body;
  const isBase = (flat: Flat) => flat.length > 2 && flat.every((id) => base.includes(id));
  const upright = conditions.flatMap((each) =>
    each.kind === 'perpendicular' && each.of.some(isBase) ? each.of.filter((flat) => !isBase(flat)) : [],
  );
  if (upright.some(({ length }) => length === 2) || upright.length > 1) return [];

  const above = (id: PointId) => (body.kind === 'pyramid' ? body.apex : body.top[base.indexOf(id)]);
  const rising = (ids: PointId[]) =>
    body.kind === 'pyramid' ? [body.apex, ...ids] : [...ids, ...ids.map(above).reverse()];
  const standing = (flat: Flat): UsualCase => ({
    id: flat.join(''),
    label: phrase(flat.length === 2 ? 'builder.edgeUpright' : 'builder.faceUpright', {
      said: math`${lettersOf(model, ...flat)} ⊥`,
    }),
    conditions: [...conditions, perpendicular(flat, base)],
  });
  const faces = around(base)
    .map((side) => rising([...side]))
    .filter((face) => !upright.some((flat) => flat.every((id) => face.includes(id))))
    .map(standing);
  if (upright.length > 0) return faces;

  const forms = formsOf(body).map((formed) => ({
    id: formed.form!,
    label: phrase(`builder.forms.${formed.form === 'regular' ? body.kind : formed.form!}`),
    conditions: conditions.map((each) => (each === body ? formed : each)),
  }));
  const edges = base.map((id) => standing(rising([id])));
  if (body.kind !== 'pyramid') return [...forms, ...(body.kind === 'frustum' ? edges : []), ...faces];

  const centred: UsualCase = {
    id: 'centred',
    label: phrase('builder.centred'),
    conditions: [...conditions, { kind: 'aboveCentre', point: body.apex, of: base }],
  };
  return [...edges, ...faces, ...forms, centred];
}

/** The faces that can be named in one tap, each from its first letter on and in the order in which it is read. */
export function facesOf(conditions: Condition[], model: Model): { corners: Flat; label: Phrase }[] {
  if (model.body.kind !== 'polyhedron') return [];
  const body = bodyOf(conditions);
  const order = Object.keys(model.body.vertices);
  const rank = (id: PointId) => order.indexOf(id);
  return model.body.faces.map((face) => {
    const start = face.corners.indexOf(minBy(face.corners, rank));
    const [first, ...rest] = [...face.corners.slice(start), ...face.corners.slice(0, start)];
    const corners = [first, ...(rank(rest[0]) < rank(rest[rest.length - 1]) ? rest : rest.reverse())];
    const letters = lettersOf(model, ...corners);
    const isBase = body && 'base' in body && face.region === 'base';
    return { corners, label: isBase ? phrase('builder.base', { letters }) : asPhrase(letters) };
  });
}
