// The native half of Gesture Handler: it knows which handlers a view has, and reports one finger to them.
import { broadcast } from './phone';
import { allViews } from './views';

const STATE = { undetermined: 0, began: 2, active: 4, end: 5 };
const TOUCH = { down: 1, move: 2, up: 3 };

const handlers = new Map();

export const gestureModule = {
  install: () => true,
  createGestureHandler: (kind, tag, config) => void handlers.set(tag, { kind, tag, config }),
  updateGestureHandler: (tag, config) => void Object.assign(handlers.get(tag).config, config),
  attachGestureHandler: (tag, viewTag) => void (handlers.get(tag).viewTag = viewTag),
  dropGestureHandler: (tag) => void handlers.delete(tag),
};

/** A finger on a view, which the enabled handlers of one kind recognise: `Tap` or `Pan`. */
export function fingerOn(view, kind) {
  const tags = allViews([view]).map(({ tag }) => tag);
  const onView = [...handlers.values()].filter(
    ({ viewTag, config }) => tags.includes(viewTag) && config.enabled !== false,
  );
  const recognisers = onView.filter((handler) => handler.kind === `${kind}GestureHandler`);
  const watchers = onView.filter(({ config }) => config.needsPointerData);
  if (recognisers.length + watchers.length === 0) throw new Error(`${view.props.testID} takes no ${kind} gesture.`);

  let state = STATE.undetermined;
  const eventAt = (point) => ({ ...point, state, numberOfPointers: 1, pointerType: 0, velocityX: 0, velocityY: 0 });
  const report = (name, targets, event) => targets.forEach(({ tag }) => broadcast(name, { ...event, handlerTag: tag }));

  function become(next, point) {
    const oldState = state;
    state = next;
    report('onGestureHandlerStateChange', recognisers, { ...eventAt(point), oldState });
  }
  function touch(eventType, point) {
    const touches = [{ id: 0, ...point }];
    const event = { ...eventAt(point), eventType, numberOfTouches: eventType === TOUCH.up ? 0 : 1 };
    report('onGestureHandlerEvent', watchers, { ...event, changedTouches: touches, allTouches: touches });
  }

  return {
    down(point) {
      touch(TOUCH.down, point);
      become(STATE.began, point);
    },
    move(point) {
      touch(TOUCH.move, point);
      if (state === STATE.began) become(STATE.active, point);
      report('onGestureHandlerEvent', recognisers, eventAt(point));
    },
    up(point) {
      touch(TOUCH.up, point);
      if (state === STATE.began) become(STATE.active, point);
      become(STATE.end, point);
    },
  };
}
