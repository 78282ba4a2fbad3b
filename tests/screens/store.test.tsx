import NetInfo, { useNetInfo } from '@react-native-community/netinfo';
import { act, screen, waitFor } from '@testing-library/react-native';
import { useSyncExternalStore } from 'react';

import { purchaseService as shop } from '../../src/services/purchase';
import { storedOfType } from '../support/disk';
import { launch, PATIENTLY, PRO_OWNED, relaunch, tap, trial } from '../support/launch';

jest.mock('../../src/services/purchase', () => ({
  purchaseService: new (require('../../src/services/purchase/LocalPurchase').LocalPurchase)(),
}));

const DAY = 24 * 60 * 60 * 1000;
const PRICE = '价格：¥0.00';
const UNAVAILABLE = '商店暂不可用，请稍后再试';

let connection = { isConnected: true };
const watchers = new Set();
const watch = (watcher) => (watchers.add(watcher), () => watchers.delete(watcher));
jest.mocked(NetInfo.refresh).mockImplementation(async () => connection);
jest.mocked(useNetInfo).mockImplementation(function useConnection() {
  return useSyncExternalStore(watch, () => connection);
});

function reportConnection(isConnected) {
  connection = { isConnected };
  watchers.forEach((watcher) => watcher());
}

afterEach(() => jest.useRealTimers());

test.each([
  ['one answer without it', '0 missing', true],
  ['many answers within 14 days', '0 missing, 1 missing, 2 missing, 13.9 missing', true],
  ['two answers far apart', '0 missing, 60 missing', true],
  ['two such answers and failures', '0 missing, 7 unknown, 20 unknown, 30 missing', true],
  ['a run that an answer with it breaks', '0 missing, 5 missing, 10 owned, 15 missing, 16 missing, 17 missing', true],
  ['three answers over 14 days', '0 missing, 7 missing, 10 unknown, 14.1 missing', false],
  ['the purchase showing again after that', '0 missing, 7 missing, 15 missing, 16 owned, 17 missing', true],
])('Pro after %s (%s) is %s', async (_, history, proActive) => {
  const ownership = jest.spyOn(shop, 'ownership');
  const start = Date.now();
  for (const [index, [day, answer]] of history
    .split(', ')
    .map((entry) => entry.split(' '))
    .entries()) {
    jest.useFakeTimers({
      now: start + day * DAY,
      advanceTimers: true,
      doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'],
    });
    ownership.mockResolvedValue(answer);
    await (index === 0 ? launch(PRO_OWNED) : relaunch());
    await act(() => new Promise(setImmediate));
  }
  expect(storedOfType('entitlement')).toMatchObject([{ proActive, source: 'purchase' }]);
  ownership.mockRestore();
});

describe('the Paywall', () => {
  const shown = () => [PRICE, UNAVAILABLE].filter((text) => screen.queryByText(text));
  const seeOnly = (text) => waitFor(() => expect(shown()).toEqual([text]));

  async function open({ isConnected, offline }) {
    Object.assign(shop, { owned: false, answer: 'confirm', offline });
    reportConnection(isConnected);
    await launch(trial('spheres', 'used'));
    await tap('tool-spheres');
    await screen.findByTestId('paywall', {}, PATIENTLY);
  }

  test('lets the store answer although the phone is reported offline', async () => {
    await open({ isConnected: false, offline: false });
    await seeOnly(PRICE);
    await tap('buy');
    await waitFor(() => expect(storedOfType('entitlement')).toMatchObject([{ proActive: true }]));
  });

  test('drops the price when the store fails, and the failure when the price is back', async () => {
    await open({ isConnected: true, offline: false });
    await seeOnly(PRICE);
    shop.offline = true;
    await tap('buy');
    await seeOnly(UNAVAILABLE);
    await act(async () => reportConnection(false));
    await seeOnly(UNAVAILABLE);
    shop.offline = false;
    await act(async () => reportConnection(true));
    await seeOnly(PRICE);
  });

  test('asks for the price again once the store has answered anything', async () => {
    await open({ isConnected: true, offline: true });
    await seeOnly(UNAVAILABLE);
    Object.assign(shop, { offline: false, answer: 'cancel' });
    await tap('buy');
    await seeOnly(PRICE);
  });
});
