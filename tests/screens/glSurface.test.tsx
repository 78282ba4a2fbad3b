import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { GlCanvas } from '../../src/Components/Stage/GlCanvas';
import { contexts, surfaces } from '../support/jest/expoGl';

jest.mock('expo-gl', () => require('../support/jest/expoGl'));
jest.useFakeTimers();

const PORTRAIT = { x: 0, y: 0, width: 390, height: 422 };
const LANDSCAPE = { x: 0, y: 0, width: 456, height: 330 };

let requestFrame;
const controller = { attach: (request) => void (requestFrame = request), frame: () => null };
const frames = () => contexts.at(-1).calls.filter(([method]) => method === 'endFrameEXP').length;
const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const layOut = (layout) =>
  act(async () =>
    fireEvent(
      screen.root.find((node) => node.type === 'View' && node.props.onLayout),
      'layout',
      { nativeEvent: { layout } },
    ),
  );

/** Lays out each canvas as it is mounted, as a phone would. */
async function settle() {
  for (let round = 0; round < 6; round++) {
    await layOut(PORTRAIT);
    await pass(20);
  }
  await pass(2000);
}

beforeEach(() => {
  contexts.length = surfaces.dying = 0;
  jest.spyOn(global, 'requestAnimationFrame').mockImplementation((frame) => setTimeout(frame, 16));
  jest.spyOn(global, 'cancelAnimationFrame').mockImplementation(clearTimeout);
  jest.spyOn(console, 'error').mockImplementation(() => {});
  render(<GlCanvas controller={controller} background="#ffffff" />);
});

test('a resize is drawn for half a second, and then no more', async () => {
  await settle();
  await layOut(LANDSCAPE);
  await pass(450);
  const early = frames();
  await pass(150);
  const all = frames();
  expect(all).toBeGreaterThan(early);
  await pass(2000);
  expect(frames()).toBe(all);
});

test('a resize is drawn three times even if the first frame comes late', async () => {
  await settle();
  const before = frames();
  await layOut(LANDSCAPE);
  jest.setSystemTime(Date.now() + 5000);
  await pass(1000);
  expect(frames() - before).toBe(3);
});

test('surfaces that die before they are announced are replaced', async () => {
  surfaces.dying = 3;
  await settle();
  expect(contexts).toHaveLength(4);
  expect(frames()).toBeGreaterThan(0);
});

test('a fourth dead surface in a row is an error', async () => {
  surfaces.dying = Infinity;
  await expect(settle()).rejects.toThrow();
  expect(contexts).toHaveLength(4);
});

test('a surface that had worked is replaced however often it dies', async () => {
  await settle();
  for (let loss = 1; loss <= 6; loss++) {
    contexts.at(-1).destroyed = true;
    requestFrame();
    await settle();
    expect(contexts).toHaveLength(loss + 1);
    expect(frames()).toBeGreaterThan(0);
  }
});
