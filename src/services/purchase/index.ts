import { appStoreBilling, playBilling } from '../../../modules/billing';
import { isOffline } from '../network';
import { appStorePurchase } from './appStore';
import { googlePlayPurchase } from './googlePlay';
import { noStore } from './noStore';
import type { PurchaseService } from './types';

function ofThisPhone(): PurchaseService {
  if (appStoreBilling) return appStorePurchase(appStoreBilling);
  return playBilling ? googlePlayPurchase(playBilling, isOffline) : noStore;
}

export const purchaseService = ofThisPhone();
