import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { contexts } from '../support/jest/expoGl';
import { launch, PATIENTLY, relaunch, savedScene, tap } from '../support/launch';

jest.mock('expo-gl', () => require('../support/jest/expoGl'));

const layout = { x: 0, y: 0, width: 390, height: 422 };
const called = (name) => contexts.at(-1).calls.filter(([method]) => method === name);
const description = () => screen.getByTestId('figure').props['aria-label'];

async function open(type) {
  await launch();
  await tap(`solid-${type}`);
  const figure = await screen.findByTestId('figure', {}, PATIENTLY);
  for (const view of figure.findAll((node) => typeof node.type === 'string' && node.props.onLayout)) {
    await act(async () => view.props.onLayout({ nativeEvent: { layout } }));
  }
  await waitFor(() => expect(called('endFrameEXP').length).toBeGreaterThan(0), PATIENTLY);
}

test('the figure is painted with calls that expo-gl has, two draws to a frame', async () => {
  await open('cube');
  // Three faces of two triangles each.
  expect(called('drawElements').at(-1)[2]).toBe(18);
  // Twelve edges, and the twelve glyphs of A, B, C, D, A₁, B₁, C₁ and D₁.
  expect(called('drawElementsInstanced').at(-1)[5]).toBe(24);
  // expo-gl ignores the offset into the source array.
  expect(called('bufferSubData').every(([, , target, , source = 0]) => target === 0 && source === 0)).toBe(true);

  fireEvent.press(screen.getByTestId('view-labels'));
  await waitFor(() => expect(called('drawElementsInstanced').at(-1)[5]).toBe(12));
});

test('a drag across the canvas is half a turn, and reset undoes it', async () => {
  await open('cube');
  expect(description()).toContain('AD、CD、DD₁');
  const at = (x, state) => ({ state, x, y: 0, numberOfPointers: 1, velocityX: 0, velocityY: 0 });
  await act(async () =>
    fireGestureHandler(getByGestureTestId('turn'), [
      at(0, State.BEGAN),
      at(8, State.ACTIVE),
      at(200, State.ACTIVE),
      at(390, State.ACTIVE),
      at(390, State.END),
    ]),
  );
  await waitFor(() => expect(description()).toContain('AB、BB₁、BC'));
  await tap('view-reset');
  expect(description()).toContain('AD、CD、DD₁');
});

test('the oblique drawing outlasts a reset and a restart, and leaves a saved scene as it was saved', async () => {
  const oblique = () => screen.findByTestId('view-oblique', {}, PATIENTLY);
  await launch(savedScene(1, { camera: null }));
  await tap('solid-cube');
  await tap('view-oblique');
  await tap('view-reset');
  expect(await oblique()).toBeChecked();

  await relaunch();
  await tap('solid-prism');
  expect(await oblique()).toBeChecked();
  await tap('view-oblique');
  await tap('view-reset');
  expect(await oblique()).not.toBeChecked();
  await tap('view-oblique');

  await relaunch();
  await tap('saved-scenes');
  await tap('saved-scene');
  expect(await oblique()).not.toBeChecked();
});
