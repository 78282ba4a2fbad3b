import type { PlayAnswer, PlayBilling } from '../../../modules/billing/types';
import { storedEntitlement } from './entitlement';
import { PRO_PRODUCT, type BuyOutcome, type Ownership, type PurchaseService, type RestoreOutcome } from './types';

const OK = 0;
const USER_CANCELED = 1;
const ITEM_ALREADY_OWNED = 7;
/** SERVICE_TIMEOUT, SERVICE_DISCONNECTED, SERVICE_UNAVAILABLE, ERROR and NETWORK_ERROR. */
const PASSING_FAULTS = [-3, -1, 2, 6, 12];
const RETRY_DELAYS_MS = [300, 1200];

const PURCHASED = 1;
const PENDING = 2;

type Holding = 'purchased' | 'pending' | 'nothing' | 'unavailable';

/** Only for calls that show the user nothing and are harmless to repeat. */
async function withRetries<Answer extends { code: number }>(call: () => Promise<Answer>): Promise<Answer> {
  let answer = await call();
  for (const delay of RETRY_DELAYS_MS) {
    if (!PASSING_FAULTS.includes(answer.code)) break;
    await new Promise((resolve) => setTimeout(resolve, delay));
    answer = await call();
  }
  return answer;
}

export function googlePlayPurchase(billing: PlayBilling, isOffline: () => Promise<boolean>): PurchaseService {
  /** Reads an answer, and acknowledges a new purchase, which Google would otherwise refund after three days. */
  function holdingIn({ code, purchases }: PlayAnswer): Holding {
    if (code !== OK) return 'unavailable';
    const ofPro = purchases.filter(({ products }) => products.includes(PRO_PRODUCT));
    const paid = ofPro.find(({ state }) => state === PURCHASED);
    if (!paid) return ofPro.some(({ state }) => state === PENDING) ? 'pending' : 'nothing';
    // If this fails, the next query finds the purchase still unacknowledged.
    if (!paid.acknowledged) withRetries(() => billing.acknowledge(paid.token)).catch(() => undefined);
    return 'purchased';
  }

  async function holding(): Promise<Holding> {
    const found = holdingIn(await withRetries(() => billing.purchases('inapp')));
    // Offline, Play answers from a cache that may have lapsed, so finding nothing is a failure to find out.
    return found === 'nothing' && (await isOffline()) ? 'unavailable' : found;
  }

  async function buy(): Promise<BuyOutcome> {
    const answer = await billing.purchase(PRO_PRODUCT);
    if (answer.code === USER_CANCELED) return 'cancelled';
    let found = holdingIn(answer);
    if (answer.code === ITEM_ALREADY_OWNED || found === 'nothing') found = await holding();
    return found === 'nothing' ? 'unavailable' : found;
  }

  const mapHolding = async <Result>(results: Record<Holding, Result>) =>
    results[await holding().catch(() => 'unavailable' as const)];

  return {
    isDemonstration: false,
    getPrice: () =>
      withRetries(() => billing.price(PRO_PRODUCT)).then(
        ({ code, price }) => (code === OK && price) || null,
        () => null,
      ),
    buy: () => buy().catch(() => 'unavailable'),
    restore: () =>
      mapHolding<RestoreOutcome>({ purchased: 'found', pending: 'none', nothing: 'none', unavailable: 'unavailable' }),
    currentEntitlement: storedEntitlement,
    // With no server to be told, a refund shows only as a purchase that is gone. So does a gap in Play's cache.
    ownership: () =>
      mapHolding<Ownership>({ purchased: 'owned', pending: 'unknown', nothing: 'missing', unavailable: 'unknown' }),
    onOwnershipChange(listener) {
      const subscription = billing.addListener('onPurchases', (answer) => {
        if (holdingIn(answer) === 'purchased') listener('owned');
      });
      return () => subscription.remove();
    },
  };
}
