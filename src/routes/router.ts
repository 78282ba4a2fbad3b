import type { NavigationAction, Router, StackNavigationState } from '@react-navigation/native';
import { isProTool, type ProTool } from '../state/scene';
import type { RootParams } from './types';

type Stack = StackNavigationState<RootParams>;

const MOVES = ['NAVIGATE', 'PUSH', 'GO_BACK'];

/** The screens that open only above their tool, and so inside its trial. */
const INNER_SCREENS: Partial<Record<string, ProTool>> = { quiz: 'nets', problem: 'problems' };

export const toolOfScreen = (name: string): ProTool | undefined => (isProTool(name) ? name : INNER_SCREENS[name]);

/** `navigate` opens a Pro tool afresh, while `push` adds a screen to one that is open. */
export function reopenedTool({ type, payload }: NavigationAction): ProTool | undefined {
  const name = type === 'NAVIGATE' && payload && 'name' in payload ? String(payload.name) : '';
  return isProTool(name) ? name : undefined;
}

/** Going round the tools piles up no screens. Those of other tools stay, and with them their trials. */
function without(tool: ProTool | undefined, state: Stack): Stack {
  if (!tool) return state;
  const routes = state.routes.filter(({ name }) => toolOfScreen(name) !== tool);
  return { ...state, routes, index: routes.length - 1 };
}

/** Only the screen on top may navigate, so the second tap of a double tap neither opens nor closes another screen. */
export function guardedRouter<Action extends NavigationAction>(stack: Router<Stack, Action>) {
  const getStateForAction: typeof stack.getStateForAction = (state, action, options) => {
    const fromBelow = action.source !== undefined && action.source !== state.routes[state.index].key;
    if (fromBelow && MOVES.includes(action.type)) return state;
    return stack.getStateForAction(without(reopenedTool(action), state), action, options);
  };
  return { getStateForAction };
}
