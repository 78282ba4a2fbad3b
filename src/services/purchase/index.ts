import { noStore } from './noStore';
import type { PurchaseService } from './types';

export const purchaseService: PurchaseService = noStore;
