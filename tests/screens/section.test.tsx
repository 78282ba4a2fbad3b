import { fireEvent, screen } from '@testing-library/react-native';

import { launch, PATIENTLY, tap } from '../support/launch';
import { PRO_OWNED, savedScene } from '../support/storedRecords';

const press = (...ids: string[]) => ids.forEach((id) => fireEvent.press(screen.getByTestId(id)));
const choose = (name: string) => fireEvent.press(screen.getByRole('radio', { name }));
const step = (name: string, times = 1) => {
  for (let i = 0; i < times; i++) fireEvent.press(screen.getByRole('button', { name }));
};
const spoken = (id: string): string => screen.getByTestId(id).props['aria-label'];

async function openTool() {
  await launch(PRO_OWNED);
  await tap('tool-section');
  await screen.findByTestId('headline', {}, PATIENTLY);
}

it('refuses collinear points, lets the next pick replace the last, and undoes it', async () => {
  await openTool();
  press('pick-list', 'pick-A', 'pick-A', 'pick-A-B@1/2', 'pick-B');
  expect(screen.getByText('三点共线，请另选一点')).toBeVisible();
  press('pick-C1');
  expect(spoken('picked')).toBe('已选：A,E,C₁');
  expect(spoken('measure-area')).toBe('面积 = 4√2 ≈ 5.657');
  press('pick-undo');
  expect(spoken('headline')).toContain('还差 1 个');
  press('pick-clear');
  expect(spoken('headline')).toContain('还差 3 个');
});

it('picks at any ratio', async () => {
  await openTool();
  choose('其他比例');
  step('减小比的前项');
  step('增大比的后项');
  press('pick-list', 'pick-A-B@1/5', 'pick-A-D@1/5', 'pick-A-A1@1/5');
  expect(spoken('headline')).toContain('等边三角形');
  expect(spoken('measure-area')).toBe('面积 = 2√3/25 ≈ 0.139');
});

it('keeps a preset through a change of size, and hands its plane to the buttons', async () => {
  await openTool();
  press('preset-regularHexagon');
  fireEvent.changeText(screen.getByTestId('param-a'), '4');
  expect(spoken('measure-area')).toBe('面积 = 12√3 ≈ 20.785');
  press('section-byHandles');
  step('增大位置', 4);
  expect(screen.getByText('截面：等边三角形')).toBeVisible();
  expect(spoken('measure-smallerVolume')).toContain('≈ 10.667');
  press('back-to-points');
  expect(spoken('measure-area')).toBe('面积 = 12√3 ≈ 20.785');
  expect(spoken('measure-largerVolume')).toContain('= 32');
  expect(screen.queryByTestId('preset-parabola')).toBeNull();
  choose('圆锥');
  press('preset-parabola');
  expect(screen.getByText('截面：抛物线')).toBeVisible();
});

it('reopens a saved plane', async () => {
  const toolState = { picks: [], setting: { position: 80, tilt: 37, turn: 10 } };
  await launch(PRO_OWNED, savedScene(1, { solidType: 'sphere', params: { r: '5' }, tool: 'section', toolState }));
  await tap('saved-scenes');
  fireEvent.press(await screen.findByText('场景 1', {}, PATIENTLY));
  await screen.findByTestId('headline', {}, PATIENTLY);
  expect(spoken('measure-area')).toBe('面积 = 16π ≈ 50.265');
});
