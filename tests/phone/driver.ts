// What a journey can do and see. Each action returns when the app has answered it.
import { advance } from './device/clock';
import { canvasSize, isStale, refresh, shownContext, turnPhone } from './device/display';
import { fingerOn } from './device/gestures';
import { faults, pictures, platform } from './device/phone';
import { skia } from './device/skia';
import { allViews, send, shownViews, touchableViews } from './device/views';

export { surfaces } from './device/display';
export { delivered } from './device/modules';
export { disk } from './device/phone';

const TICK_MS = 48;
/** The app has answered when it has mounted nothing for this long, which outlasts the frames that follow a resize. */
const CALM_MS = 600;
const LONGEST_ANSWER_MS = 30_000;
const DRAG_STEPS = 8;
/** The share of dark pixels in a drawn figure lies between these. The faintest is the empty floor of a stack. */
const INK = { least: 0.0004, most: 0.5 };

export function check(holds, claim) {
  if (!holds) throw new Error(`It is not true that ${claim}.`);
}

let tolerant = false;

/** Runs steps during which the app is expected to log errors. */
export function toleratingErrors(steps) {
  tolerant = true;
  steps();
  tolerant = false;
  faults.length = 0;
}

function tick() {
  advance(TICK_MS);
  if (faults.length > 0 && !tolerant) throw new Error(faults[0]);
  return refresh();
}

/** Lets simulated time pass, as for an animation. */
export function wait(ms) {
  for (let passed = 0; passed < ms; passed += TICK_MS) tick();
}

export function settle() {
  for (let calm = 0, passed = 0; calm < CALM_MS; passed += TICK_MS) {
    calm = tick() ? 0 : calm + TICK_MS;
    check(passed < LONGEST_ANSWER_MS, 'the screen comes to rest');
  }
}

const textIn = (view) =>
  allViews(view.children)
    .map(({ name, props }) => (name === 'RCTRawText' ? props.text : ''))
    .join('');

/** A view's text, what is typed in it, or its label, which is how typeset mathematics is read. */
const wordsOf = (view) => view.props.accessibilityLabel ?? (view.name === 'RCTText' ? textIn(view) : undefined);

const matches = (text, wanted) => (typeof wanted === 'string' ? text === wanted : text && wanted.test(text));

/** The view with this test id, label or text, if a finger can reach one. */
const find = (name) =>
  touchableViews().find(({ props }) => matches(props.testID, name)) ??
  touchableViews().find((view) => matches(wordsOf(view), name));

function get(name) {
  const view = name.tag ? name : find(name);
  check(view, `the screen offers ${name}`);
  return view;
}

export const has = (name) => find(name) !== undefined;

/** The views that a finger can reach and that pass a test. An action takes one of them in place of a name. */
export const reachable = (isWanted) => touchableViews().filter(isWanted);

export const testIds = (pattern) =>
  touchableViews().flatMap(({ props }) => (matches(props.testID, pattern) ? props.testID : []));

/** Every label and text on the screen, or inside the view that is named. */
export const texts = (name?) => shownViews(name && [get(name)]).flatMap((view) => wordsOf(view) || []);

/** Fails unless some label or text on the screen contains this string, or matches this pattern. */
export function see(wanted) {
  const found = texts().some((text) => (typeof wanted === 'string' ? text.includes(wanted) : wanted.test(text)));
  check(found, `the screen shows ${wanted}`);
}

/** Touches and releases a view, so a disabled control does nothing. */
export function press(name) {
  const view = get(name);
  const touch = { identifier: 0, target: view.tag, pageX: 0, pageY: 0, timestamp: performance.now() };
  send(view, 'topTouchStart', { ...touch, touches: [touch], changedTouches: [touch] });
  advance(TICK_MS);
  send(view, 'topTouchEnd', { ...touch, touches: [], changedTouches: [touch] });
  settle();
}

export function focus(name) {
  send(get(name), 'topFocus');
  settle();
}

/** Replaces a text input's text, as a paste does. The input keeps the focus. */
export function type(name, text) {
  focus(name);
  const view = get(name);
  send(view, 'topChange', { text, eventCount: (view.props.mostRecentEventCount ?? 0) + 1 });
  settle();
}

/** `x` and `y` are shares of the canvas's width and height. */
const pointAt = ({ x, y }) => ({ x: x * canvasSize().width, y: y * canvasSize().height });

export function tapFigure(at) {
  const finger = fingerOn(get('figure'), 'Tap');
  finger.down(pointAt(at));
  finger.up(pointAt(at));
  settle();
}

export function drag(from, to, name = 'figure') {
  const finger = fingerOn(get(name), 'Pan');
  finger.down(pointAt(from));
  for (let step = 1; step <= DRAG_STEPS; step++) {
    const share = step / DRAG_STEPS;
    finger.move(pointAt({ x: from.x + share * (to.x - from.x), y: from.y + share * (to.y - from.y) }));
    tick();
  }
  finger.up(pointAt(to));
  settle();
}

export function rotate() {
  turnPhone();
  settle();
}

/** Fails unless the GL view holds a figure, and returns its share of dark pixels, which tells two figures apart. */
export function seeFigure(title = 'figure') {
  const context = shownContext();
  check(context, `${title} has a GL surface`);
  check(!isStale(context), `${title} is drawn at its present size`);
  if (pictures) globalThis.__glSave(context, `${pictures}/${platform}-${title}.ppm`);
  const ink = globalThis.__glDarkShare(context);
  check(ink > INK.least && ink < INK.most, `${title} is drawn: ${ink} of its pixels are dark`);
  return ink;
}

/** Fails unless these steps have Skia draw something. */
export function seeSkiaDraw(steps) {
  const before = skia.marks;
  steps();
  check(skia.marks > before, 'Skia is given something to draw');
}
