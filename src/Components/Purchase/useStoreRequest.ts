import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { BuyOutcome, RestoreOutcome } from '../../services/purchase/types';
import { useAppDispatch } from '../../state/hooks';
import { announce } from '../../state/notices';
import { buyPro, restorePro } from '../../state/purchases';

type Request = 'buy' | 'restore';

/** Buying and restoring, one at a time. `note` says why the last request did not bring Pro. */
export function useStoreRequest() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const inFlight = useRef(false);
  const [running, setRunning] = useState<Request | null>(null);
  const [outcome, setOutcome] = useState<Exclude<BuyOutcome | RestoreOutcome, 'cancelled'> | null>(null);

  async function ask(request: Request) {
    if (inFlight.current) return;
    inFlight.current = true;
    setRunning(request);
    setOutcome(null);
    const answer = request === 'buy' ? await dispatch(buyPro()) : await dispatch(restorePro());
    inFlight.current = false;
    setRunning(null);
    // A success is said app-wide, since the Paywall gives way to the tool at once.
    if (answer === 'purchased' || answer === 'found') dispatch(announce(`pro.outcome.${answer}`));
    else if (answer !== 'cancelled') setOutcome(answer);
    return answer;
  }

  /** For when the store has answered something else since. */
  const forgetUnavailable = useCallback(() => setOutcome((last) => (last === 'unavailable' ? null : last)), []);

  return { ask, running, outcome, note: outcome && t(`pro.outcome.${outcome}`), forgetUnavailable };
}
