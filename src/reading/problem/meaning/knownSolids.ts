/** The solids that a text has brought in, and which of them a noun refers back to. */
import { formOf } from '../../../geometry/conditions/solids';
import type { SolidSpec } from '../../../geometry/conditions/types';
import type { Nominal } from '../grammar/syntax';
import { alike, type Context, type Said } from './Context';
import { solidMeasure } from './sizes';
import { sidesOf } from './solidLetters';
import { need, only, type Thing } from './things';

const SIZE_OF_EITHER_BASE = /[^上下两个]底面(?:积|的?(?:周长|[半直]径|面积))/;

export const solid = (spec: SolidSpec): Thing => ({ kind: 'solid', spec });

/** Whether a noun without letters may refer to this solid. */
export function fits(spec: SolidSpec, node: Nominal): boolean {
  const { noun } = node;
  if (noun === 'polyhedron') return spec.kind !== 'sphere';
  if ('base' in spec && spec.base.length !== (sidesOf(node) ?? spec.base.length)) return false;
  const form = formOf(spec);
  if (node.form === 'regular' && form !== (noun === 'tetrahedron' ? 'equilateral' : 'regular')) return false;
  return spec.kind === (noun === 'tetrahedron' ? 'pyramid' : noun) || form === noun;
}

/** Of a solid and its two pieces, the one that a noun means. A bare 圆锥 is the whole only until the tip is spoken of. */
function pieceMeant(
  context: Context,
  { whole, frustum, tip }: NonNullable<Said['pieces']>,
  node: Nominal,
): SolidSpec | undefined {
  need(node.noun !== 'polyhedron' && node.article !== 'another');
  if (fits(frustum, node)) return frustum;
  if (!fits(whole, node)) return undefined;
  if (node.piece) return node.piece === 'whole' ? whole : tip;
  need(node.article !== 'a' && !node.where?.length && !context.solids.some((spec) => alike(spec, tip)));
  return whole;
}

/** The one solid that a noun without letters refers back to, if it does. */
export function earlier(context: Context, node: Nominal): SolidSpec | undefined {
  const { pieces } = context.said;
  const cut = pieces && pieceMeant(context, pieces, node);
  if (cut) return cut;
  need(node.piece !== 'cutOff');
  if (node.article === 'a' || node.article === 'another') return undefined;
  const { inner } = context.said;
  need(node.article !== 'the' || !remainderIn(context));
  const found = [...context.solids, ...(inner ? [inner.solid.spec] : [])].filter((spec) => fits(spec, node));
  need(
    found.length <= 1 &&
      node.article !== 'every' &&
      (found.length === 1 || context.solids.length === 0 || node.article !== 'the'),
  );
  return found[0];
}

export function recall(context: Context, spec: SolidSpec): Thing {
  context.said.inner = undefined;
  context.said.compared = false;
  context.said.isTopicUnclear = false;
  return context.speakOf(solid(spec));
}

export function within(context: Context, spec: SolidSpec, { noun, names: [name] }: Nominal): Thing {
  const hasNoBase = (noun === 'tetrahedron' && !name?.includes('-')) || undefined;
  context.said.inner = { solid: { kind: 'solid', spec, hasNoBase }, span: context.span };
  return context.said.inner.solid;
}

export function introduce(context: Context, spec: SolidSpec): Thing {
  context.add(spec);
  context.said.upturned ||= /frustum/i.test(spec.kind) && SIZE_OF_EITHER_BASE.test(context.survey.text);
  return recall(context, spec);
}

export const remainderIn = (context: Context) => context.said.topics.find(({ kind }) => kind === 'remainder');

/** Cuts a solid out of the only other one. */
export function remove(context: Context, cut: Thing): void {
  need(cut.kind === 'solid' && !remainderIn(context));
  const whole = only(context.solids.filter((spec) => !alike(spec, cut.spec)));
  if (context.solids.length > 1)
    context.add({ kind: 'less', of: [cut.spec, whole].map((spec) => solidMeasure(context, spec, 'volume').term) });
  context.speakOf({ kind: 'remainder', whole, part: cut.spec });
}
