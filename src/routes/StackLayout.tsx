import { useEffect, type ReactNode } from 'react';
import { noteScreenChange } from '../Components/Controls/doubleTap';
import { useAppDispatch, useAppSelector } from '../state/hooks';
import { endTrialsOutside } from '../state/trials';
import { LeaveQuestion } from './LeaveQuestion';
import { useBrowserHistory, type StackHandle } from './useBrowserHistory';

interface Props {
  routes: readonly { key: string; name: string }[];
  stack: StackHandle;
  children: ReactNode;
}

/** What follows the stack as a whole. A trial lasts while its tool is anywhere in it, whatever opens above. */
export function StackLayout({ routes, stack, children }: Props) {
  const dispatch = useAppDispatch();
  const trials = useAppSelector((state) => state.records.trials);
  useEffect(() => dispatch(endTrialsOutside(routes.map(({ name }) => name))), [dispatch, routes, trials]);

  const depth = routes.length - 1;
  const top = routes[depth].key;
  useEffect(noteScreenChange, [top]);
  useBrowserHistory(stack, depth);
  return <LeaveQuestion>{children}</LeaveQuestion>;
}
