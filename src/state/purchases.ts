import { AppState as Lifecycle } from 'react-native';
import { purchaseService } from '../services/purchase';
import { entitlements, type Entitlement } from '../services/purchase/entitlement';
import type { BuyOutcome, Ownership, RestoreOutcome } from '../services/purchase/types';
import { now } from '../services/storage/records';
import { records } from './records';
import type { AppState, Thunk } from './store';
import { persist } from './writes';

const DAY_MS = 24 * 60 * 60 * 1000;
/** Well inside the three days in which Google Play wants a purchase acknowledged. */
const ASK_AGAIN_AFTER_MS = DAY_MS;
/** Play's cache can omit a real purchase. One is taken as refunded when all answers for so long, and so many, lack it. */
const REFUNDED_AFTER = { ms: 14 * DAY_MS, answers: 3 };

export const hasPro = (state: AppState): boolean => state.records.entitlement?.proActive === true;

const keep =
  (entitlement: Entitlement): Thunk =>
  (dispatch) => {
    dispatch(records.actions.entitlementChanged(entitlement));
    void dispatch(persist('entitlement', () => entitlements.write(entitlement)));
  };

const setPro =
  (proActive: boolean, source: Entitlement['source']): Thunk =>
  (dispatch) => {
    const time = Date.now();
    const lastVerifiedAt = new Date(time).toISOString();
    const cachedUntil = new Date(time + ASK_AGAIN_AFTER_MS).toISOString();
    dispatch(keep({ proActive, source, lastVerifiedAt, cachedUntil }));
  };

function countMissing(entitlement: Entitlement): Thunk {
  const since = entitlement.missing?.since ?? now();
  const answers = (entitlement.missing?.answers ?? 0) + 1;
  const refunded = answers >= REFUNDED_AFTER.answers && Date.now() - Date.parse(since) >= REFUNDED_AFTER.ms;
  return refunded ? setPro(false, entitlement.source) : keep({ ...entitlement, missing: { since, answers } });
}

export const buyPro = (): Thunk<Promise<BuyOutcome>> => async (dispatch) => {
  const outcome = await purchaseService.buy();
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
    const { entitlement } = getState().records;
    if (ownership === 'owned') return dispatch(setPro(true, entitlement?.source ?? firstSource));
    if (!entitlement?.proActive) return;
    if (ownership === 'revoked') dispatch(setPro(false, entitlement.source));
    if (ownership === 'missing') dispatch(countMissing(entitlement));
  };

/** Follows the store from launch on. Returns the way to stop. */
export const watchOwnership = (): Thunk<() => void> => (dispatch, getState) => {
  async function ask() {
    const before = getState().records.entitlement?.lastVerifiedAt;
    const ownership = await purchaseService.ownership();
    // A purchase or a refund that came through meanwhile is newer than this answer.
    if (getState().records.entitlement?.lastVerifiedAt === before) dispatch(applyOwnership(ownership, 'restore'));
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
