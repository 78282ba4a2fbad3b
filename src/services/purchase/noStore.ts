import { storedEntitlement } from './entitlement';
import type { PurchaseService } from './types';

/** The service where there is no store to ask. */
export const noStore: PurchaseService = {
  isDemonstration: false,
  getPrice: async () => null,
  buy: async () => 'unavailable',
  restore: async () => 'unavailable',
  currentEntitlement: storedEntitlement,
  ownership: async () => 'unknown',
  onOwnershipChange: () => () => undefined,
};
