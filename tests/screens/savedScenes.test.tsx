import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { TILES } from '../../src/Components/Sizes/tiles';
import { fillDisk, stored, storedOfType } from '../support/disk';
import {
  launch,
  PATIENTLY,
  press,
  PRO_OWNED,
  record,
  savedScene,
  savedScenes,
  sceneId,
  tap,
  trial,
} from '../support/launch';

const FAILURE = /未能保存更改/;
const see = (text: string | RegExp) => screen.findByText(text, {}, PATIENTLY);
const keysRead = () => jest.mocked(AsyncStorage.multiGet).mock.calls.flatMap(([keys]) => keys);

async function openList(...records: Parameters<typeof launch>) {
  await launch(...records);
  await tap('saved-scenes');
  await screen.findByTestId('scene-list', {}, PATIENTLY);
}

async function typeName(name: string) {
  await press('重命名“场景 1”');
  fireEvent.changeText(screen.getByTestId('scene-name'), name);
}

test('start-up reads no scene, and the list reads 1,000 only as it is scrolled', async () => {
  jest.mocked(AsyncStorage.multiGet).mockClear();
  const scenesRead = () => keysRead().filter((key) => key.startsWith('scene/')).length;
  await launch(savedScenes(1000));
  expect(scenesRead()).toBe(0);
  await tap('saved-scenes');
  await see('场景 1000');
  expect(scenesRead()).toBe(40);
  fireEvent(screen.getByTestId('scene-list'), 'endReached');
  await waitFor(() => expect(screen.getByTestId('scene-list').props.data).toHaveLength(80));
  expect(scenesRead()).toBe(80);
});

test('a double tap saves one scene', async () => {
  await launch();
  await tap('solid-cone');
  const button = await screen.findByTestId('save-scene', {}, PATIENTLY);
  fireEvent.press(button);
  fireEvent.press(button);
  await see('场景已保存');
  await tap('save-scene');
  expect(screen.queryByText('另存一份')).toBeNull();
  expect(storedOfType('scene')).toMatchObject([{ name: '圆锥', solidType: 'cone', tool: 'viewer' }]);
});

test('a problem’s scene is named by its number, also in the classroom', async () => {
  await openList(PRO_OWNED, savedScene(1, { tool: 'problems', toolState: { problemId: 7 } }));
  await tap('saved-scene');
  await tap('save-scene');
  await press('另存一份');
  await tap('open-tools');
  await tap('menu-classroom');
  await screen.findByTestId('export', {}, PATIENTLY);
  await tap('save-scene');
  const names = ['场景 1', '第 7 题 · 例题', '第 7 题 · 课堂模式'];
  await waitFor(() => expect(storedOfType('scene').map(({ name }) => name)).toEqual(names));
});

test.each([
  ['更新原场景', ['场景 1']],
  ['另存一份', ['场景 1', '长方体']],
])('a scene from the list is saved by %s', async (choice, names) => {
  await openList(savedScene(1));
  await tap('saved-scene');
  fireEvent.changeText(await screen.findByTestId('param-a', {}, PATIENTLY), '7');
  await tap('save-scene');
  await press(choice);
  await see('场景已保存');
  expect(storedOfType('scene').map(({ name }) => name)).toEqual(names);
  expect(storedOfType('scene').at(-1).params.a).toBe('7');
  await press('返回');
  await waitFor(() => expect(screen.getAllByTestId('saved-scene')).toHaveLength(names.length));
});

test('a save on a full disk is reported, and works when retried', async () => {
  await launch();
  const makeRoom = fillDisk();
  await tap('solid-cube');
  await tap('save-scene');
  await press('重试');
  await see(FAILURE);
  expect(screen.queryByText('场景已保存')).toBeNull();
  makeRoom();
  await press('重试');
  await see('场景已保存');
  expect(screen.queryByText(FAILURE)).toBeNull();
  expect(storedOfType('scene')).toHaveLength(1);
});

test('a name stays text, and outlives a failed write', async () => {
  const name = '<b>{{limit}}</b> $t(pro.buy) $x^2$ 𠮷📐 مكعب';
  await openList(savedScene(1));
  const makeRoom = fillDisk();
  await typeName(` ${name} `);
  await press('确定');
  await see(FAILURE);
  makeRoom();
  await press('重试');
  await see(name);
  await press(`删除“${name}”`);
  await see(`要删除“${name}”吗？删除后无法恢复。`);
});

test.each([
  [' ', '请输入名称'],
  ['字'.repeat(61), '名称最多 60 个字'],
])('the name %j is refused', async (name, reason) => {
  await openList(savedScene(1));
  await typeName(name);
  await see(reason);
  fireEvent(screen.getByTestId('scene-name'), 'submitEditing');
  await press('取消');
  expect(stored()).toEqual(savedScene(1));
});

test('a scene is deleted only after confirmation', async () => {
  await openList(savedScene(1));
  await press('删除“场景 1”');
  await press('取消');
  expect(stored()).toEqual(savedScene(1));
  await press('删除“场景 1”');
  await press('删除');
  await see(/还没有保存的场景/);
  expect(stored()).toEqual({});
});

test('the list says what it passed over, and shows a tile for a missing thumbnail', async () => {
  await openList(savedScene(1), { [`scene/${sceneId(2)}`]: '{' }, record(`scene/${sceneId(3)}`, {}, 99));
  await see(/有 1 个场景已损坏/);
  await see(/有 1 个场景由更新的版本保存/);
  expect((await screen.findByTestId('thumbnail', { includeHiddenElements: true })).props.source).toBe(TILES.cuboid);
});

test('damaged scenes are deleted with their strokes, and newer ones are kept', async () => {
  const kept = { ...savedScene(1), ...record(`scene/${sceneId(3)}`, {}, 99), [`annotation/${sceneId(3)}`]: '{}' };
  await openList(kept, { [`scene/${sceneId(2)}`]: '{', [`annotation/${sceneId(2)}`]: '{}' });
  await press('删除损坏的场景');
  await press('删除');
  await waitFor(() => expect(screen.queryByText(/已损坏/)).toBeNull());
  expect(stored()).toEqual(kept);
});

test('a scene whose tool state is damaged does not open, and spends no trial', async () => {
  const damaged = savedScene(1, { tool: 'spheres', toolState: { kind: 'square' } });
  await openList(damaged);
  await tap('saved-scene');
  await see('这个场景的数据有误，无法打开');
  expect(stored()).toEqual(damaged);
});

test('a locked tool’s scene opens read-only in the viewer', async () => {
  await openList(trial('spheres', 'used'), savedScene(1, { tool: 'spheres', toolState: { kind: 'circumscribed' } }));
  await see('外接球与内切球 · 只读');
  await tap('saved-scene');
  await screen.findByTestId('figure', {}, PATIENTLY);
  for (const id of ['paywall', 'save-scene', 'param-a']) expect(screen.queryByTestId(id)).toBeNull();
  await press('返回');
  await screen.findByTestId('scene-list');
});

test('a list that cannot be read can be tried again', async () => {
  await launch(savedScene(1));
  jest.mocked(AsyncStorage.getAllKeys).mockRejectedValueOnce(new Error('database is locked'));
  await tap('saved-scenes');
  await press('重试');
  await see('场景 1');
});
