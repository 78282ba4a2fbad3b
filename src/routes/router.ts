import type { NavigationAction, Router, StackNavigationState } from '@react-navigation/native';
import type { RootParams } from './types';

type Stack = StackNavigationState<RootParams>;

const MOVES = ['NAVIGATE', 'PUSH', 'GO_BACK'];

/** With `pop`, the stack without the wanted screen and all above it, so that the screen opens afresh. */
function unwound(state: Stack, { type, payload }: NavigationAction): Stack {
  if (type !== 'NAVIGATE' || !payload || !('pop' in payload && payload.pop && 'name' in payload)) return state;
  const place = state.routes.findIndex(({ name }) => name === payload.name);
  return place > 0 ? { ...state, routes: state.routes.slice(0, place), index: place - 1 } : state;
}

/** Only the screen on top may navigate, so the second tap of a double tap neither opens nor closes another screen. */
export function guardedRouter<Action extends NavigationAction>(stack: Router<Stack, Action>) {
  const getStateForAction: typeof stack.getStateForAction = (state, action, options) => {
    const fromBelow = action.source !== undefined && action.source !== state.routes[state.index].key;
    if (fromBelow && MOVES.includes(action.type)) return state;
    return stack.getStateForAction(unwound(state, action), action, options);
  };
  return { getStateForAction };
}
