import { isHelper, nameOf } from '../../geometry/conditions/mentions';
import { lengthOf } from '../../geometry/conditions/terms';
import type { SolidSpec, Term } from '../../geometry/conditions/types';
import { renamed } from '../../geometry/model/constructing';
import { type Marking, NO_MARKING } from '../../geometry/model/marking';
import { pointOf, withMarks } from '../../geometry/model/points';
import type { Names } from '../../geometry/model/types';
import type { Solid, SolidType } from '../../geometry/solids/registry';
import { plainText } from '../../notation/plainText';
import { formExpr } from '../../notation/realExpr';
import { readParams, solidOf } from '../../reading/readSolid';
import { solutionOf } from '../../state/built';
import { bodyOf, figureTitle } from '../../state/figureName';
import { type Built, plainScene, type Scene } from '../../state/scene';
import { viewerTool } from '../viewer';

const [r, topRadius, h] = (['radius', 'topRadius', 'height'] as const).map((name): Term => ({ kind: 'measure', name }));

/** The viewer's solid of the same kind, with what each of its sizes is. */
function sizedAs(body: SolidSpec): { type: SolidType; sizes: Record<string, Term> } | null {
  if (body.kind === 'sphere') return { type: 'sphere', sizes: { r } };
  if ('centre' in body)
    return { type: body.kind, sizes: body.kind === 'coneFrustum' ? { R: r, r: topRadius, h } : { r, h } };
  if (body.kind === 'polyhedron') return null;
  const { base, form } = body;
  const a = lengthOf(base[0], base[1]);
  if (form === 'cube') return { type: 'cube', sizes: { a } };
  if (form === 'box') return { type: 'cuboid', sizes: { a, b: lengthOf(base[1], base[2]), c: h } };
  if (form === 'equilateral' && base.length === 3) return { type: 'tetrahedron', sizes: { a } };
  if (form !== 'regular' && form !== 'equilateral') return null;
  const upper = body.kind === 'frustum' && { b: lengthOf(body.top[0], body.top[1]) };
  return { type: body.kind, sizes: { n: String(base.length), a, ...upper, h } };
}

/** Gives the viewer's solid the letters that the figure has. */
function lettered(solid: Solid, { conditions }: Built, names: Names): Marking {
  const own = solid.kind.title.flat();
  return figureTitle(conditions)
    .flat()
    .reduce((marking, id, i) => {
      const [model, name] = [withMarks(solid, [], marking.names), nameOf(id, names)];
      return isHelper(id) || pointOf(model, own[i]).name === name ? marking : renamed(model, marking, own[i], name);
    }, NO_MARKING);
}

/** The figure's solid in the viewer, with a measure's working open. Null unless its sizes are fixed and can be typed. */
export function withFormulaCard(built: Built, names: Names, measure?: string): Scene | null {
  const body = bodyOf(built.conditions);
  const sized = body && body.kind !== 'fold' && sizedAs(body);
  if (!sized) return null;
  // A size would only stand in its field, with no working.
  if (Object.values(sized.sizes).some((size) => typeof size === 'object' && 'name' in size && size.name === measure))
    return null;
  const typed = (term: Term) => {
    const size = solutionOf(built).valueOf(term);
    const form = size.ok && formExpr(size.value);
    return form ? plainText(form) : '';
  };
  const params = Object.fromEntries(Object.entries(sized.sizes).map(([key, term]) => [key, typed(term)]));
  if (!readParams(sized.type, params).ok) return null;
  const solid = solidOf(sized.type, params);
  const chosen = solid.kind.formulas.find(({ key }) => key === measure)?.key ?? null;
  // Without a state of its own, the scene would take up the viewer's last work, which is the problem.
  const scene = plainScene(sized.type, params, 'viewer', { ...viewerTool.initial(solid), chosen });
  return { ...scene, ...lettered(solid, built, names) };
}
