import { type Scene, type Subject, subjectOf } from './scene';
import { isSameSolid } from './whichSolid';

const STEPS_KEPT = 50;

interface Steps<State> {
  /** Both lists begin with the step that is nearest to the scene. */
  past: Scene<State>[];
  scene: Scene<State>;
  future: Scene<State>[];
}

/** A scene with what can be undone and redone. A step changes the solid or the tool's work, never just the view. */
export interface History<State = unknown> extends Steps<State> {
  /** True where the tool's state is part of the view. */
  stateIsView: boolean;
  /** While a size is being typed, how things stood before its first key, so that all its keys make one step. */
  beforeTyping?: Steps<State>;
}

export const historyOf = <State>(scene: Scene<State>, stateIsView = false): History<State> => ({
  past: [],
  scene,
  future: [],
  stateIsView,
});

export function changed<State>(history: History<State>, patch: Partial<Scene<State>>): History<State> {
  const { stateIsView, beforeTyping, ...steps } = history;
  const scene = { ...history.scene, ...patch };
  const workOf = (each: Scene<State>) => JSON.stringify([subjectOf(each), stateIsView || each.toolState]);
  if (workOf(scene) === workOf(history.scene)) return { ...history, scene };

  const typing = Object.keys(patch).every((key) => key === 'params');
  const from = (typing && beforeTyping) || steps;
  const { past, future } =
    workOf(scene) === workOf(from.scene) ? from : { past: [from.scene, ...from.past].slice(0, STEPS_KEPT), future: [] };
  return { past, scene, future, stateIsView, beforeTyping: typing ? from : undefined };
}

export const typingEnded = <State>(history: History<State>): History<State> =>
  history.beforeTyping ? { ...history, beforeTyping: undefined } : history;

/** A step as it comes back. The view stays as it is now, unless it was a view of another solid. */
function restored<State>({ scene, stateIsView }: History<State>, step: Scene<State>): Scene<State> {
  const { camera, progress } = isSameSolid(step, scene) ? scene : step;
  const { toolState } = stateIsView ? scene : step;
  return { ...step, camera, progress, toolState, showLabels: scene.showLabels };
}

export function undone<State>(history: History<State>): History<State> {
  const [step, ...past] = history.past;
  if (!step) return history;
  return { ...typingEnded(history), past, scene: restored(history, step), future: [history.scene, ...history.future] };
}

export function redone<State>(history: History<State>): History<State> {
  const [step, ...future] = history.future;
  if (!step) return history;
  return { ...typingEnded(history), past: [history.scene, ...history.past], scene: restored(history, step), future };
}

/** A tool's latest work on a subject's solid. */
export const latestOn = <State>({ scene, past, future }: History<State>, subject: Subject): Scene<State> | undefined =>
  [scene, ...past, ...future].find((step) => isSameSolid(step, subject));
