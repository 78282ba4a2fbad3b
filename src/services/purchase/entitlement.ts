import * as z from 'zod/mini';
import { ONLY, Table, timestamp, valueOf } from '../storage/records';

const entitlement = z.object({
  proActive: z.boolean(),
  source: z.enum(['purchase', 'restore']),
  lastVerifiedAt: timestamp,
  /** When to ask the store again. Passing it never switches Pro off. */
  cachedUntil: timestamp,
  /** Present while the store's answers lack the purchase: when the first of them came, and how many there have been. */
  missing: z.optional(z.object({ since: timestamp, answers: z.int() })),
});

export type Entitlement = z.infer<typeof entitlement>;

export const entitlements = new Table('entitlement', entitlement, () => ONLY);

export const storedEntitlement = async (): Promise<Entitlement | null> =>
  valueOf(await entitlements.read(ONLY)) ?? null;
