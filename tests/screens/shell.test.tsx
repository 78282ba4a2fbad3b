import NetInfo from '@react-native-community/netinfo';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { TILES } from '../../src/Components/Sizes/tiles';
import { SOLID_TYPES } from '../../src/geometry/solids/registry';
import { storedOfType } from '../support/disk';
import { launch, PATIENTLY, press, relaunch, tap } from '../support/launch';

jest.mock('../../src/pages/Viewer/Viewer', () => ({
  Viewer() {
    throw new Error('a crash');
  },
}));

test('Home has a tile for every solid, in the registry’s order', () => {
  expect(Object.keys(TILES)).toEqual(SOLID_TYPES);
});

test('netinfo’s probe is off', () => {
  const [[{ reachabilityShouldRun }], ...later] = jest.mocked(NetInfo.configure).mock.calls;
  expect([reachabilityShouldRun!(), later]).toEqual([false, []]);
});

test('a crash in one screen offers the way Home', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  await launch();
  await tap('solid-cube');
  await press('返回首页');
  await tap('settings');
  await screen.findByText(/不收集任何数据/, {}, PATIENTLY);
  logged.mockRestore();
});

test('settings outlive a relaunch', async () => {
  await launch();
  await tap('settings');
  for (const name of ['加撇号', '点线']) fireEvent.press(await screen.findByRole('radio', { name }, PATIENTLY));
  await waitFor(() => expect(storedOfType('settings')).toEqual([{ labelStyle: 'prime', hiddenStyle: 'dotted' }]));
  await relaunch();
  await tap('settings');
  expect(await screen.findByRole('radio', { name: '点线' })).toBeChecked();
  expect(screen.getByRole('radio', { name: '加撇号' })).toBeChecked();
});
