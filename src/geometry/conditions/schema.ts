/** Checks stored conditions. It does not import the solver, which loads only with the pages that need it. */
import * as z from 'zod/mini';

import {
  CENTRES,
  type Claim,
  type Condition,
  MOST_CONDITIONS,
  MOST_POINTS,
  type Seed,
  SHAPES,
  SOLID_MEASURES,
  type SolidSpec,
  type Term,
} from './types';

const id = z.string();
const ids = (least: number) => z.array(id).check(z.minLength(least), z.maxLength(MOST_POINTS));
const pair = z.tuple([id, id]);
const two = <Item extends z.ZodMiniType>(item: Item) => z.tuple([item, item]);
const kind = <const Names extends readonly string[]>(...names: Names) => z.enum(names);

const solidSchema: z.ZodMiniType<SolidSpec> = z.discriminatedUnion('kind', [
  z.object({ kind: kind('pyramid'), apex: id, base: ids(3), form: z.optional(kind('regular', 'equilateral')) }),
  z.object({
    kind: kind('prism'),
    base: ids(3),
    top: ids(3),
    form: z.optional(kind('right', 'regular', 'box', 'cube', 'parallelepiped')),
  }),
  z.object({ kind: kind('frustum'), base: ids(3), top: ids(3), form: z.optional(kind('regular')) }),
  z.object({ kind: kind('polyhedron'), vertices: ids(4), faces: z.optional(z.array(ids(3))) }),
  z.object({ kind: kind('cone'), apex: id, centre: id }),
  z.object({ kind: kind('cylinder', 'coneFrustum'), centre: id, top: id }),
  z.object({ kind: kind('sphere'), centre: id }),
]);

const termSchema: z.ZodMiniType<Term> = z.lazy(() =>
  z.union([
    z.string().check(z.regex(/^-?\d{1,40}(\.\d{1,40}|\/[1-9]\d{0,39})?$/)),
    z.discriminatedUnion('kind', [
      z.object({ kind: kind('pi') }),
      z.object({ kind: kind('letter'), name: z.string() }),
      z.object({ kind: kind('sum', 'product'), of: terms(1) }),
      z.object({ kind: kind('difference', 'quotient'), of: two(termSchema) }),
      z.object({ kind: kind('sqrt', 'cbrt', 'square', 'abs', 'cos', 'sin', 'tan'), of: termSchema }),
      z.object({ kind: kind('length'), of: pair }),
      z.object({ kind: kind('angle'), of: z.tuple([id, id, id]) }),
      z.object({ kind: kind('angleBetween'), of: two(ids(2)) }),
      z.object({ kind: kind('dihedral'), of: z.tuple([id, id, id, id]) }),
      z.object({ kind: kind('distance'), of: two(ids(1)) }),
      z.object({ kind: kind('area', 'perimeter', 'circleRadius'), of: ids(3) }),
      z.object({ kind: kind('measure'), name: z.enum(SOLID_MEASURES), of: z.optional(solidSchema) }),
      z.object({ kind: kind('dot', 'vectorAngle'), of: two(vectorSum) }),
      z.object({ kind: kind('norm'), of: vectorSum }),
    ]),
  ]),
);
const terms = (least: number) => z.array(termSchema).check(z.minLength(least));
const vectorSum = z.array(z.object({ from: id, to: id, times: z.optional(termSchema) }));

const claimSchema: z.ZodMiniType<Claim> = z.discriminatedUnion('kind', [
  z.object({ kind: kind('shape'), shape: z.enum(SHAPES), of: ids(3), at: z.optional(id) }),
  z.object({ kind: kind('perpendicular', 'parallel'), of: two(ids(2)) }),
  z.object({ kind: kind('coplanar', 'collinear'), of: ids(3) }),
  z.object({
    kind: kind('on'),
    point: id,
    place: kind('segment', 'line', 'extension', 'plane', 'inside', 'circle', 'off'),
    of: ids(2),
  }),
  z.object({ kind: kind('onRim', 'onSphere'), point: id, centre: id }),
  z.object({ kind: kind('division'), point: id, from: id, to: id, share: termSchema }),
  z.object({ kind: kind('centre'), point: id, of: ids(2), which: z.optional(z.enum(CENTRES)) }),
  z.object({ kind: kind('aboveCentre'), point: id, of: ids(3) }),
  z.object({ kind: kind('intersection'), point: id, line: pair, with: ids(2) }),
  z.object({ kind: kind('foot'), point: id, from: id, on: ids(2) }),
  z.object({ kind: kind('sameSide', 'oppositeSides'), points: pair, of: ids(2) }),
  z.object({ kind: kind('equal'), of: terms(2) }),
  z.object({ kind: kind('ratio'), of: terms(2), to: terms(2) }),
  z.object({ kind: kind('less', 'atMost'), of: terms(2) }),
  z.object({ kind: kind('equalVectors'), of: two(vectorSum) }),
]);

export const conditionSchema: z.ZodMiniType<Condition> = z.union([
  claimSchema,
  solidSchema,
  z.object({ kind: kind('fold'), flat: ids(3), about: pair, turned: z.array(pair).check(z.minLength(1)) }),
]);

export const conditionsSchema = z.array(conditionSchema).check(z.maxLength(MOST_CONDITIONS));

export const seedSchema: z.ZodMiniType<Seed> = z.object({
  points: z.record(id, z.tuple([z.number(), z.number(), z.number()])),
  unknowns: z.record(z.string(), z.number()),
});
