import { AppState as Lifecycle } from 'react-native';
import { isOffline } from '../services/network';
import { purchaseService } from '../services/purchase';
import { entitlements, type Entitlement } from '../services/purchase/entitlement';
import type { BuyOutcome, Ownership, RestoreOutcome } from '../services/purchase/types';
import { records } from './records';
import type { AppState, Thunk } from './store';
import { persist } from './writes';

/** Well inside the three days in which Google Play wants a purchase acknowledged. */
const ASK_AGAIN_AFTER_MS = 24 * 60 * 60 * 1000;

export const hasPro = (state: AppState): boolean => state.records.entitlement?.proActive === true;

const setPro =
  (proActive: boolean, source: Entitlement['source']): Thunk =>
  (dispatch) => {
    const time = Date.now();
    const entitlement: Entitlement = {
      proActive,
      source,
      lastVerifiedAt: new Date(time).toISOString(),
      cachedUntil: new Date(time + ASK_AGAIN_AFTER_MS).toISOString(),
    };
    dispatch(records.actions.entitlementChanged(entitlement));
    void dispatch(persist('entitlement', () => entitlements.write(entitlement)));
  };

export const buyPro = (): Thunk<Promise<BuyOutcome>> => async (dispatch) => {
  const outcome = (await isOffline()) ? 'unavailable' : await purchaseService.buy();
  if (outcome === 'purchased') dispatch(setPro(true, 'purchase'));
  return outcome;
};

export const restorePro = (): Thunk<Promise<RestoreOutcome>> => async (dispatch) => {
  const outcome = await purchaseService.restore();
  if (outcome === 'found') dispatch(setPro(true, 'restore'));
  return outcome;
};

const applyOwnership =
  (ownership: Ownership, firstSource: Entitlement['source']): Thunk =>
  (dispatch, getState) => {
    const source = getState().records.entitlement?.source ?? firstSource;
    if (ownership === 'owned') dispatch(setPro(true, source));
    if (ownership === 'revoked' && hasPro(getState())) dispatch(setPro(false, source));
  };

/** Follows the store from launch on. Returns the way to stop. */
export const watchOwnership = (): Thunk<() => void> => (dispatch, getState) => {
  async function ask() {
    const before = getState().records.entitlement;
    const ownership = await purchaseService.ownership();
    // A purchase that came through meanwhile is newer than this answer.
    if (getState().records.entitlement === before) dispatch(applyOwnership(ownership, 'restore'));
  }
  function isDue() {
    const { entitlement } = getState().records;
    return !entitlement?.proActive || Date.parse(entitlement.cachedUntil) <= Date.now();
  }

  void ask();
  const stopListening = purchaseService.onOwnershipChange((ownership) =>
    dispatch(applyOwnership(ownership, 'purchase')),
  );
  const foreground = Lifecycle.addEventListener('change', (status) => {
    if (status === 'active' && isDue()) void ask();
  });
  return () => {
    stopListening();
    foreground.remove();
  };
};
