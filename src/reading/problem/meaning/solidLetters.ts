/** How many corners a solid has, and their letters where the text gives none. */
import type { PointId } from '../../../geometry/model/types';
import type { Nominal } from '../grammar/syntax';
import type { Context } from './Context';
import { foldedCorners, hasFold } from './folds';
import { need, unreadable } from './things';

export const ALPHABET = [...'ABCDEFGHIJKLMNQRTUVWXYZ'];
export const APEXES = [...'PSVQT'];
export const CENTRE_LETTERS = [...'OQMNK'];
const BASE_SHAPE = /底面[为是][^,。形]*(三角|正方|长方|矩|菱|梯|四边)形/;
const DEPENDS_ON_SIDES = /[A-RT-UW-Z边角侧斜球径长正形点线条]|[表全]面/;
export const BOXES = ['cube', 'box', 'parallelepiped'] as const;

/** Letters for a solid that the text gives none. They are free with the subscript 1 too. Only the first solid is drawn. */
export function freeLetters(context: Context, from: readonly string[], count: number): PointId[] {
  const isFree = (id: PointId) => !context.survey.capitals.has(id) && !context.knows(id);
  const free = from
    .map((letter) => (context.solids.length > 0 ? `_${letter}` : letter))
    .filter((letter) => isFree(letter) && isFree(`${letter}1`));
  need(free.length >= count);
  return free.slice(0, count);
}

export function sidesOf({ noun, count }: Nominal): number | null | undefined {
  return noun === 'tetrahedron' ? 3 : BOXES.some((box) => box === noun) ? 4 : count;
}

/** For a bare 棱柱. Its base's shape tells, and any number will do where only areas, heights and volumes are spoken of. */
function sidesByText({ survey: { text }, solids }: Context): number {
  need(solids.length === 0);
  const shape = BASE_SHAPE.exec(text)?.[1];
  if (shape) return shape === '三角' ? 3 : 4;
  return DEPENDS_ON_SIDES.test(text) ? unreadable() : 3;
}

export function inventedLetters(context: Context, node: Nominal): PointId[] {
  if (hasFold(context)) {
    const corners = foldedCorners(context);
    need(corners.length === 4 && sidesOf(node) === 3 && context.solids.length === 0);
    need(node.form !== 'regular' || node.noun === 'tetrahedron');
    context.said.upturned = true;
    return corners;
  }
  const base = freeLetters(context, ALPHABET, sidesOf(node) ?? sidesByText(context));
  const hasApex = node.noun === 'pyramid' || node.noun === 'tetrahedron';
  return hasApex ? [...freeLetters(context, APEXES, 1), ...base] : [...base, ...base.map((id) => `${id}1`)];
}
