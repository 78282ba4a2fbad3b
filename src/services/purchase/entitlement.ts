import * as z from 'zod/mini';
import { ONLY, Table, timestamp, valueOf } from '../storage/records';

const entitlement = z.object({
  proActive: z.boolean(),
  source: z.enum(['purchase', 'restore']),
  lastVerifiedAt: timestamp,
  /** When to ask the store again. Passing it never switches Pro off. */
  cachedUntil: timestamp,
});

export type Entitlement = z.infer<typeof entitlement>;

export const entitlements = new Table('entitlement', entitlement, () => ONLY);

export const storedEntitlement = async (): Promise<Entitlement | null> =>
  valueOf(await entitlements.read(ONLY)) ?? null;
