import { useEffect, type ReactNode } from 'react';
import { useAppDispatch, useAppSelector } from '../state/hooks';
import { endTrialsOutside } from '../state/trials';

/** A trial lasts while its tool is anywhere in the stack, whatever opens above it. */
export function TrialEnder({ routes, children }: { routes: readonly { name: string }[]; children: ReactNode }) {
  const dispatch = useAppDispatch();
  const trials = useAppSelector((state) => state.records.trials);
  useEffect(() => dispatch(endTrialsOutside(routes.map(({ name }) => name))), [dispatch, routes, trials]);
  return children;
}
