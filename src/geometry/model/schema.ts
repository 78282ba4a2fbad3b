import * as z from 'zod/mini';

import type { Mark, PointDefinition } from './types';

const id = z.string();
/** A decimal, or a fraction whose denominator is not zero. */
export const shareSchema = z.string().check(z.regex(/^-?\d{1,16}(\.\d{1,16}|\/[1-9]\d{0,15})?$/));
const lineOrPlane = z.array(id).check(z.minLength(2), z.maxLength(3));

const pointDefinitionSchema: z.ZodMiniType<PointDefinition> = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('division'), from: id, to: id, share: shareSchema }),
  z.object({ kind: z.literal('side'), angleDeg: z.number(), share: shareSchema }),
  z.object({ kind: z.literal('centre'), of: z.array(id).check(z.minLength(2)) }),
  z.object({ kind: z.literal('intersection'), line: z.tuple([id, id]), with: lineOrPlane }),
  z.object({ kind: z.literal('foot'), from: id, on: lineOrPlane }),
]);

const flag = z.optional(z.literal(true));

export const markSchema: z.ZodMiniType<Mark> = z.union([
  z.intersection(pointDefinitionSchema, z.object({ id, picked: flag, free: flag })),
  z.object({ kind: z.literal('segment'), id, through: z.array(id).check(z.length(2)) }),
  z.object({ kind: z.literal('plane'), id, through: z.array(id).check(z.minLength(3)) }),
]);

/** A capital, perhaps with a subscript or primes: `S`, `A2`, `B′`. */
export const letterSchema = z.string().check(z.regex(/^[A-Z]\d?′{0,2}$/));
