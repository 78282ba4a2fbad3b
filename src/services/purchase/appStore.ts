import type { AppStoreBilling, StoreKitPurchase } from '../../../modules/billing/types';
import { storedEntitlement } from './entitlement';
import { PRO_PRODUCT, type BuyOutcome, type Ownership, type PurchaseService, type RestoreOutcome } from './types';

const BUY_OUTCOMES: Partial<Record<StoreKitPurchase, BuyOutcome>> = {
  verified: 'purchased',
  pending: 'pending',
  userCancelled: 'cancelled',
};

/** StoreKit has been seen to list nothing for a real owner, so absence never takes Pro away. */
const OWNERSHIPS = { entitled: 'owned', revoked: 'revoked', absent: 'unknown' } as const;

export function appStorePurchase(billing: AppStoreBilling): PurchaseService {
  const isEntitled = async () => (await billing.status(PRO_PRODUCT)) === 'entitled';

  async function restore(): Promise<RestoreOutcome> {
    if (await isEntitled()) return 'found';
    const sync = await billing.sync();
    if (await isEntitled()) return 'found';
    if (sync === 'synced') return 'none';
    return sync === 'userCancelled' ? 'cancelled' : 'unavailable';
  }

  const ownership = (): Promise<Ownership> =>
    billing.status(PRO_PRODUCT).then(
      (status) => OWNERSHIPS[status],
      () => 'unknown',
    );

  return {
    isDemonstration: false,
    getPrice: () => billing.price(PRO_PRODUCT).catch(() => null),
    buy: async () => BUY_OUTCOMES[await billing.purchase(PRO_PRODUCT).catch(() => 'failed' as const)] ?? 'unavailable',
    restore: () => restore().catch(() => 'unavailable'),
    currentEntitlement: storedEntitlement,
    ownership,
    onOwnershipChange(listener) {
      // The news may be of an old, refunded transaction while a later one stands, so the store is asked again.
      const subscription = billing.addListener('onTransaction', () => void ownership().then(listener));
      return () => subscription.remove();
    },
  };
}
