// The tree of native views, as React's renderer builds it. Nothing is laid out or painted.
import { withAnyMethod } from './phone';

/** Its fields are hidden from enumeration, as a native node's are: Worklets copies whatever it can list. */
const newView = (fields) =>
  Object.defineProperties({}, Object.fromEntries(Object.entries(fields).map(([key, value]) => [key, { value }])));

const copy = ({ tag, name, fiber, props }, changes, children) =>
  newView({ tag, name, fiber, props: { ...props, ...changes }, children });

let roots = [];
let dispatch;

export const allViews = (views = roots) => views.flatMap((view) => [view, ...allViews(view.children)]);

const isHidden = ({ name, props }) => props.display === 'none' || (/ModalHostView/.test(name) && !props.visible);

/** The views of the top screen, and those that lie over every screen. */
export const shownViews = (views = roots) =>
  views
    .filter((view) => !isHidden(view))
    .flatMap((view) => [view, ...shownViews(view.name === 'RNSScreenStack' ? view.children.slice(-1) : view.children)]);

/** The same, unless a dialog is open, which takes every touch. */
export function touchableViews() {
  const dialog = shownViews().findLast(({ name }) => /ModalHostView/.test(name));
  return shownViews(dialog ? [dialog] : roots);
}

export const send = (view, type, event = {}) => dispatch(view.fiber, type, { target: view.tag, ...event });

/** The commands with which JavaScript moves the focus, and the events with which a text input answers. */
const ANSWERS = { focus: 'topFocus', blur: 'topBlur' };

globalThis.nativeFabricUIManager = withAnyMethod({
  createNode: (tag, name, _root, props, fiber) => newView({ tag, name, props: props ?? {}, fiber, children: [] }),
  cloneNode: (view) => copy(view, null, [...view.children]),
  cloneNodeWithNewProps: (view, changes) => copy(view, changes, [...view.children]),
  cloneNodeWithNewChildren: (view, children = []) => copy(view, null, [...children]),
  cloneNodeWithNewChildrenAndProps: (view, ...rest) => copy(view, rest.pop(), [...(rest[0] ?? [])]),
  appendChild: (parent, child) => parent.children.push(child),
  createChildSet: () => [],
  appendChildToSet: (set, child) => set.push(child),
  completeRoot: (_root, set) => void (roots = set),
  registerEventHandler: (handler) => void (dispatch = handler),
  dispatchCommand: (view, command) => ANSWERS[command] && setTimeout(() => send(view, ANSWERS[command])),
  findShadowNodeByTag_DEPRECATED: (tag) => allViews().find((view) => view.tag === tag),
  unstable_DefaultEventPriority: 0,
  unstable_DiscreteEventPriority: 1,
  unstable_ContinuousEventPriority: 2,
  unstable_IdleEventPriority: 3,
  unstable_getCurrentEventPriority: () => 0,
});
