import type { Entitlement } from './entitlement';

/** The id of Pro in both stores. */
export const PRO_PRODUCT = 'app.solidgeometry.pro';

export type BuyOutcome = 'purchased' | 'pending' | 'cancelled' | 'unavailable';
export type RestoreOutcome = 'found' | 'none' | 'cancelled' | 'unavailable';

/** What the store says of Pro. `revoked` is a refund, and `missing` may be a refund or a lapse of the store's. */
export type Ownership = 'owned' | 'revoked' | 'missing' | 'unknown';

/** The one-time purchase of Pro. No call rejects. */
export interface PurchaseService {
  /** True where no money changes hands. */
  isDemonstration: boolean;
  /** The store's localized price, or null when it cannot be had. */
  getPrice(): Promise<string | null>;
  buy(): Promise<BuyOutcome>;
  restore(): Promise<RestoreOutcome>;
  /** The stored entitlement, which holds without the store. */
  currentEntitlement(): Promise<Entitlement | null>;
  /** Asks the store without prompting the user. */
  ownership(): Promise<Ownership>;
  /** Reports approvals, refunds and purchases made elsewhere. Returns the way to stop listening. */
  onOwnershipChange(listener: (ownership: Ownership) => void): () => void;
}
