import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { PlayerBar } from '../../src/Components/PlayerBar/PlayerBar';
import { Playhead } from '../../src/Components/PlayerBar/Playhead';
import { renderPart } from '../support/renderPart';

type Routes = { player: undefined; other: undefined };

const Stack = createNativeStackNavigator<Routes>();
const navigation = createNavigationContainerRef<Routes>();

const pass = (milliseconds: number) => act(() => jest.advanceTimersByTime(milliseconds));
const press = (name: string) => fireEvent.press(screen.getByRole('button', { name }));

async function open(t = 0) {
  const playhead = new Playhead(t);
  const onRest = jest.fn();
  await renderPart(
    <NavigationContainer ref={navigation}>
      <Stack.Navigator>
        <Stack.Screen name="player">{() => <PlayerBar playhead={playhead} seconds={2} onRest={onRest} />}</Stack.Screen>
        <Stack.Screen name="other">{() => null}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>,
  );
  return { playhead, onRest };
}

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['setImmediate'] });
  jest
    .spyOn(globalThis, 'requestAnimationFrame')
    .mockImplementation((step) => Number(setTimeout(() => step(Date.now()), 20)));
  jest.spyOn(globalThis, 'cancelAnimationFrame').mockImplementation((id) => clearTimeout(id ?? undefined));
});
afterEach(() => jest.restoreAllMocks());

it('plays at its pace, pauses, and reports each stop once', async () => {
  const { playhead, onRest } = await open();
  press('展开');
  pass(1020);
  press('暂停');
  pass(500);
  expect(playhead.value).toBeCloseTo(0.5);
  press('展开');
  pass(3000);
  press('折叠');
  pass(3000);
  expect(onRest.mock.calls).toEqual([[expect.closeTo(0.5)], [1], [0]]);
  expect(screen.getByRole('button', { name: '上一步' })).toBeDisabled();
});

it('says what its main button will do, and goes on the way that it was paused in', async () => {
  const { playhead } = await open(1);
  press('折叠');
  pass(1020);
  press('暂停');
  press('折叠');
  pass(3000);
  expect(playhead.value).toBe(0);
  act(() => playhead.follow({ verbs: { play: 'unfolding.increment', back: 'unfolding.decrement' } }));
  expect(screen.getByTestId('unfold')).toHaveTextContent('前进');
});

it('steps from stop to stop, also when it is tapped again on the way', async () => {
  const { playhead, onRest } = await open(0.1);
  playhead.follow({ stops: [0.25, 0.5, 0.75] });
  for (const taps of [['下一步'], ['下一步', '下一步'], ['下一步'], ['上一步']]) {
    taps.forEach(press);
    pass(3000);
  }
  expect(onRest.mock.calls.flat()).toEqual([0.25, 0.75, 1, 0.75]);
});

it('stops when another screen opens', async () => {
  const { playhead, onRest } = await open();
  press('展开');
  pass(520);
  act(() => navigation.navigate('other'));
  pass(3000);
  expect(playhead.value).toBeCloseTo(0.25);
  expect(onRest).toHaveBeenCalledTimes(1);
});

it('follows a finger that takes over from playing', async () => {
  const { playhead, onRest } = await open();
  fireEvent(screen.getByTestId('scrubber'), 'layout', { nativeEvent: { layout: { width: 200 } } });
  press('展开');
  pass(200);
  // The gesture library takes up new callbacks only after the current task.
  await new Promise(setImmediate);
  const drag = [
    { state: State.BEGAN, x: 500 },
    { state: State.ACTIVE, x: 150 },
    { x: 100 },
    { state: State.END, x: 100 },
  ];
  act(() => fireGestureHandler(getByGestureTestId('scrubber'), drag));
  pass(1000);
  expect(playhead.value).toBe(0.5);
  expect(onRest.mock.calls).toEqual([[0.5]]);
});

it('is stepped by a screen reader', async () => {
  await open(0.5);
  const slider = screen.getByRole('adjustable');
  expect(slider).toHaveProp('accessibilityActions', [
    { name: 'increment', label: '前进' },
    { name: 'decrement', label: '后退' },
  ]);
  fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });
  expect(slider).toHaveAccessibilityValue({ now: 40 });
});
