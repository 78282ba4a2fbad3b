import { LocalPurchase } from './LocalPurchase';
import { noStore } from './noStore';
import type { PurchaseService } from './types';

const DEMONSTRATION_DELAY_MS = 600;

export const purchaseService: PurchaseService = __DEV__
  ? new LocalPurchase(DEMONSTRATION_DELAY_MS, () => navigator.onLine)
  : noStore;
