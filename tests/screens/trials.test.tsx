import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { interceptWrites, storedOfType } from '../support/disk';
import { endTrial } from '../support/endTrial';
import { launch, PATIENTLY, press, PRO_OWNED, savedScene, tap } from '../support/launch';

jest.mock('../../src/pages/Views/Views', () => ({
  Views() {
    throw new Error('a crash');
  },
}));

const trials = () => storedOfType('trialUse').map(({ toolId, state }) => `${toolId} ${state}`);
const expectTrials = (...states) => waitFor(() => expect(trials()).toEqual(states));
const seeTitle = (name) => screen.findByRole('heading', { name }, PATIENTLY);
const seeTag = () => screen.findByTestId('on-trial', {}, PATIENTLY);

async function choose(tool) {
  await tap('open-tools');
  await tap(`menu-${tool}`);
}

test('a tool says that it is on trial, and staying keeps the trial', async () => {
  await launch();
  await tap('tool-spheres');
  await seeTag();
  await press('返回');
  expect(screen.getByText(/“外接球与内切球”只能试用一次/)).toBeTruthy();
  await press('留下');
  expect(screen.getByTestId('figure')).toBeTruthy();
  await expectTrials('spheres inUse');
});

test('an owner is neither told of a trial nor asked', async () => {
  await launch(PRO_OWNED);
  await tap('tool-spheres');
  await seeTitle('外接球与内切球');
  expect(screen.queryByTestId('on-trial')).toBeNull();
  await press('返回');
  expect(await screen.findByTestId('tool-spheres')).toBeTruthy();
});

test('going round the tool menu ends no trial, and piles up no screens', async () => {
  await launch();
  await tap('tool-spheres');
  await choose('section');
  await seeTitle('截面');
  await choose('spheres');
  await seeTitle('外接球与内切球');
  await expectTrials('section inUse', 'spheres inUse');
  await endTrial(press);
  await seeTitle('截面');
  await expectTrials('section inUse', 'spheres used');
  await endTrial(press);
  await screen.findByTestId('tool-spheres');
  await expectTrials('section used', 'spheres used');
});

test('the menu reopens a tool of several screens at its first, within the one trial', async () => {
  await launch();
  await tap('tool-problems');
  await tap('problem-13');
  await seeTag();
  await tap('open-scene');
  await choose('spheres');
  await seeTitle('外接球与内切球');
  await choose('problems');
  await screen.findByTestId('problem-13');
  await endTrial(press);
  await endTrial(press);
  await screen.findByTestId('tool-spheres');
});

test.each([
  ['path', 'sphere'],
  ['spheres', 'torus'],
])('the %s tool spends nothing on a %s, until a solid is chosen that it works on', async (tool, solid) => {
  await launch();
  await tap(`solid-${solid}`);
  await choose(tool);
  await screen.findByText(/不适用于这个几何体/, {}, PATIENTLY);
  await press('返回');
  expect(trials()).toEqual([]);

  await choose(tool);
  expect(screen.queryByRole('radio', { name: '圆环体' })).toBeNull();
  fireEvent.press(await screen.findByRole('radio', { name: '圆柱' }));
  await seeTag();
  expect(screen.getByRole('radio', { name: '圆柱' })).toBeChecked();
  await expectTrials(`${tool} inUse`);
});

test('a tool that crashes gives its trial back', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  await launch();
  await tap('tool-views');
  await press('返回首页');
  logged.mockRestore();
  expect(await screen.findByTestId('tool-views')).toHaveTextContent(/可试用/);
  await expectTrials();
});

test('a tool that is left while its trial is being stored spends nothing', async () => {
  await launch();
  let letThrough;
  const undo = interceptWrites(() => new Promise((resolve) => (letThrough = resolve)));
  await tap('tool-spheres');
  await waitFor(() => expect(letThrough).toBeDefined(), PATIENTLY);
  await press('返回');
  undo();
  await act(async () => {
    letThrough();
    await new Promise(setImmediate);
  });
  expect(screen.getByTestId('tool-spheres')).toHaveTextContent(/可试用/);
  expect(trials()).toEqual([]);
});

describe('a double tap', () => {
  const SAME_PLACE = { nativeEvent: { pageX: 20, pageY: 20 } };
  const tapThere = (element) => act(async () => void fireEvent.press(element, SAME_PLACE));
  let clock;
  beforeEach(() => (clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 1000)));
  afterEach(() => clock.mockRestore());

  test('on 返回 ends no trial', async () => {
    await launch();
    await tap('tool-problems');
    await tap('problem-13');
    await screen.findByTestId('open-scene', {}, PATIENTLY);
    for (let taps = 0; taps < 2; taps++) await tapThere(screen.getByRole('button', { name: '返回' }));
    await press('留下');
    expect(screen.getByTestId('problem-13')).toBeTruthy();
    await expectTrials('problems inUse');
  });

  test('starts none with the row that it uncovers', async () => {
    await launch(savedScene(1, { tool: 'spheres' }));
    await tapThere(screen.getByTestId('saved-scenes'));
    await tapThere(await screen.findByTestId('saved-scene', {}, PATIENTLY));
    await act(() => new Promise(setImmediate));
    expect([screen.getAllByTestId('saved-scene').length, trials()]).toEqual([1, []]);

    clock.mockReturnValue(Date.now() + 1000);
    await tapThere(screen.getByTestId('saved-scene'));
    await seeTag();
  });
});
