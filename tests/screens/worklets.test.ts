import { stageGesture } from '../../src/Components/Stage/stageGesture';

test('a gesture’s callbacks share their variables, so each drag starts where the finger lands', () => {
  const turn = jest.fn();
  const controller = new Proxy({ turn }, { get: (known, name) => known[name] ?? (() => {}) });
  const [{ handlers }] = stageGesture(controller, true).toGestureArray();
  for (const x of [200, 50]) {
    handlers.onBegin({ x, y: 100, numberOfPointers: 1 });
    handlers.onUpdate({ x: x + 10, y: 100, numberOfPointers: 1 });
    expect(turn).toHaveBeenLastCalledWith(expect.anything(), 10, 0);
  }
});
