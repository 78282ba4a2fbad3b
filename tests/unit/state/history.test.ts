import fc from 'fast-check';

import { homeCamera } from '../../../src/drawing/camera';
import { changed, historyOf, redone, typingEnded, undone } from '../../../src/state/history';
import { resumed } from '../../../src/state/subject';

const VIEW = { marks: [], names: {}, camera: null, progress: 0, showLabels: true };
const CUBE = { ...VIEW, solidType: 'cube', params: { a: '2' }, tool: 'section', toolState: { picks: [] } };
const CONE = { solidType: 'cone', params: { r: '3', h: '4' }, camera: null, toolState: { picks: [] } };
const TURNED = homeCamera({ azimuth: 10, elevation: 20 });

const after = (history, ...patches) => patches.reduce(changed, history);
const typing = (...texts) => texts.map((a) => ({ params: { a } }));
const picking = (...picks) => ({ toolState: { picks } });

test('the keys of one size are one step, and the next size is another', () => {
  const first = typingEnded(after(historyOf(CUBE), ...typing('1', '12', '12.5')));
  const second = after(first, ...typing('3'));
  expect([second, undone(second), undone(undone(second))].map(({ scene }) => scene.params.a)).toEqual([
    '3',
    '12.5',
    '2',
  ]);
});

test('an edit that falls back is no step, and keeps what could be redone', () => {
  const history = undone(after(historyOf(CUBE), picking('A')));
  expect(typingEnded(after(history, ...typing('1', '10', '2')))).toEqual(history);
});

test('the view is no step, and stays through an undo unless the solid changes', () => {
  const picked = after(historyOf(CUBE), picking('A'), { camera: TURNED, progress: 0.5, showLabels: false });
  expect(picked.past).toHaveLength(1);
  expect(undone(picked).scene).toEqual({ ...CUBE, camera: TURNED, progress: 0.5, showLabels: false });
  expect(undone(after(picked, CONE)).scene).toEqual(picked.scene);
});

test('a state that is part of the view is neither a step nor undone', () => {
  const history = after(historyOf(CUBE, true), ...typing('3'), picking('A'));
  expect(undone(history)).toMatchObject({ past: [], scene: { params: { a: '2' }, toolState: { picks: ['A'] } } });
});

test('a tool resumes its work at new sizes, and keeps it one step back from another solid', () => {
  const left = after(historyOf(CUBE), picking('A', 'B'));
  expect(resumed(left, CUBE)).toEqual(left);
  expect(resumed(left, { ...CUBE, params: { a: '5' } }).scene).toEqual({ ...left.scene, params: { a: '5' } });
  const onCone = resumed(left, { ...CUBE, ...CONE });
  expect(onCone.scene.toolState).toEqual({ picks: [] });
  expect(undone(onCone).scene).toEqual(left.scene);
  expect(resumed(onCone, CUBE).scene).toEqual(left.scene);
});

test('after any changes, undoing all gives the first scene and redoing all the last', () => {
  const patch = fc.constantFrom(...typing('2', '3', '4'), picking('A'), picking('A', 'B'), CONE, CUBE);
  const step = fc.oneof(
    patch.map((chosen) => (history) => changed(history, chosen)),
    fc.constantFrom(undone, redone, typingEnded),
  );
  const repeat = (times, change, history) => Array.from({ length: times }).reduce((each) => change(each), history);
  fc.assert(
    fc.property(fc.array(step, { maxLength: 40 }), (steps) => {
      const history = steps.reduce((each, change) => change(each), historyOf(CUBE));
      const first = repeat(history.past.length, undone, history);
      expect(first.scene).toEqual(CUBE);
      expect(repeat(history.past.length, redone, first).scene).toEqual(history.scene);
    }),
    { seed: 1 },
  );
});

test('a solid that is brought to a tool takes nothing from the figure of conditions that it replaces', () => {
  const pasted = { ...CUBE, built: { conditions: [], seed: {} }, problem: { text: '', setAside: [] } };
  const history = resumed(historyOf(pasted), CUBE);
  expect(history.scene).toEqual(CUBE);
  expect(undone(history).scene).toEqual(pasted);
});
