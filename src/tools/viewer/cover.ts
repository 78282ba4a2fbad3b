import * as z from 'zod/mini';

import type { FigureAnimation } from '../../figure/types';
import { givensOf } from '../../geometry/solids/formulas';
import { type Solid, SOLIDS } from '../../geometry/solids/registry';
import { plainText } from '../../notation/plainText';
import { realExpr } from '../../notation/realExpr';

/** The results are covered, except those with these keys, which were revealed while the solid had these sizes. */
export const coverSchema = z.object({ revealed: z.array(z.string()), sizes: z.string() });

export type Cover = z.infer<typeof coverSchema>;

const isUsual = (kind: Solid['kind']) => Object.values(SOLIDS).includes(kind);

const sizesOf = ({ kind, sizes }: Solid) =>
  [...kind.fields.map(({ key }) => plainText(realExpr(sizes[key]))), ...(isUsual(kind) ? [] : [kind.sides])].join();

export const coverOf = (solid: Solid, revealed: string[] = []): Cover => ({ revealed, sizes: sizesOf(solid) });

/** New sizes are a new question, so all their results start covered. */
export const revealedOf = (solid: Solid, cover: Cover): string[] =>
  cover.sizes === sizesOf(solid) ? cover.revealed : [];

/** Tells by its key whether a result is covered. A given never is. */
export function coveredIn(solid: Solid, cover: Cover | undefined): (key: string) => boolean {
  const revealed = cover && [...givensOf(solid), ...revealedOf(solid, cover)];
  return (key) => revealed !== undefined && !revealed.includes(key);
}

/** An unfolding without the values that its net adds to the closed solid's labels. */
export function withoutValues(animation: FigureAnimation): FigureAnimation {
  const own = new Set(animation.at(0).labels.map(({ id }) => id));
  return {
    ...animation,
    at(t) {
      const figure = animation.at(t);
      return { ...figure, labels: figure.labels.filter(({ id, role }) => role === 'name' || own.has(id)) };
    },
  };
}
