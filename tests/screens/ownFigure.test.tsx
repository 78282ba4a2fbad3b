import { act, fireEvent, screen } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';

import { Playhead } from '../../src/Components/PlayerBar/Playhead';
import { zh } from '../../src/locales/zh';
import { launch, PATIENTLY, press, PRO_OWNED, record, relaunch, sceneData, sceneId, tap } from '../support/launch';

const PROBLEM = '在三棱锥P-ABC中，PA⊥平面ABC，AB⊥AC，PA=AB=AC=7。求PB的长。';

async function tapAll(...ids: string[]) {
  for (const id of ids) await tap(id);
}
const find = (id: string) => screen.findByTestId(id, {}, PATIENTLY);
const choose = (name: string) => fireEvent.press(screen.getByRole('radio', { name }));

async function enter(text: string) {
  await launch(PRO_OWNED);
  await tap('open-problem');
  fireEvent.changeText(await find('problem-text'), text);
}

const launchWith = (changes: object) => launch(PRO_OWNED, record(`scene/${sceneId(1)}`, sceneData(1, changes), 2));

describe('a pasted problem', () => {
  it('is left without a question until the user has drawn on it', async () => {
    await enter(PROBLEM);
    await tap('problem-draw');
    await find('construct');
    await press(zh.common.back);
    expect(screen.queryByText(zh.builder.unsaved.text)).toBeNull();

    await tapAll('problem-draw', 'construct', 'construct-point-P', 'construct-point-B', 'construct-done');
    await press(zh.common.back);
    expect(screen.getByText(zh.builder.unsaved.text)).toBeVisible();
  });

  it('gives the typed text back after two pastes', async () => {
    await enter('PABC');
    jest.mocked(getStringAsync).mockResolvedValueOnce(PROBLEM).mockResolvedValueOnce(PROBLEM);
    await tapAll('problem-paste', 'problem-paste', 'problem-restore');
    expect(await find('problem-text')).toHaveDisplayValue('PABC');
  });

  it('is listed without sizes that it does not have', async () => {
    await enter(PROBLEM);
    await tapAll('problem-draw', 'save-scene');
    await relaunch();
    await tap('saved-scenes');
    expect(await find('saved-scene')).not.toHaveTextContent(/=/);
  });
});

test('the list writes a given with its symbol', async () => {
  await launchWith({ solidType: 'cone', params: { r: '3', volume: '12π' } });
  await tap('saved-scenes');
  expect(await find('saved-scene')).toHaveTextContent(/r = 3, V = 12π/);
});

test('a given length follows a renamed end into the list and the tools', async () => {
  await launchWith({ solidType: 'cube', params: { faceDiagonal: '4' }, names: { A: 'P' } });
  await tap('saved-scenes');
  expect(await find('saved-scene')).toHaveTextContent(/PC = 4/);
  await tap('saved-scene');
  for (const [tool, ownControl] of [
    ['measure', 'example'],
    ['path', 'corner-B'],
  ]) {
    await tapAll('open-tools', `menu-${tool}`);
    await find(ownControl);
    expect(await find('param-faceDiagonal')).toHaveAccessibleName(/PC/);
  }
});

test('the keypad does not come back with a field that was removed while it had the focus', async () => {
  await launch(PRO_OWNED);
  await tap('tool-measure');
  await find('param-a');
  choose('长方体');
  fireEvent(await find('param-c'), 'focus');
  choose('正方体');
  choose('长方体');
  expect(screen.queryAllByTestId('keypad').length).toBe(0);
});

test('a solid that is chosen in the classroom during a motion starts closed', async () => {
  const follow = jest.spyOn(Playhead.prototype, 'follow');
  await launch(PRO_OWNED);
  await tapAll('tool-classroom', 'choose-solid');
  const playhead = follow.mock.contexts.at(-1) as Playhead;
  follow.mockRestore();
  act(() => playhead.set(0.4));
  choose('圆锥');
  expect(playhead.value).toBe(0);
});
