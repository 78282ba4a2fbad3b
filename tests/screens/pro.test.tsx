import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { purchaseService } from '../../src/services/purchase';
import { LocalPurchase } from '../../src/services/purchase/LocalPurchase';
import { fillDisk, interceptWrites, stored, storedOfType } from '../support/disk';
import { endTrial } from '../support/endTrial';
import { launch, PATIENTLY, press, PRO_OWNED, relaunch, savedScene, tap, trial } from '../support/launch';

jest.mock('../../src/services/purchase', () => ({
  purchaseService: new (require('../../src/services/purchase/LocalPurchase').LocalPurchase)(),
}));

const shop = purchaseService as LocalPurchase;
const USED = trial('spheres', 'used');
const UNAVAILABLE = '商店暂不可用，请稍后再试';

const see = (text: string | RegExp) => screen.findByText(text, {}, PATIENTLY);
const seeTool = () => screen.findByRole('heading', { name: '外接球与内切球' }, PATIENTLY);
const seeBadge = async (badge: string) => within(await screen.findByTestId('tool-spheres')).findByText(badge);
const trials = () => storedOfType('trialUse').map(({ toolId, state }) => `${toolId} ${state}`);
const settle = () => act(() => new Promise(setImmediate));

function become(status: 'active' | 'background') {
  const calls = jest.mocked(AppState.addEventListener).mock.calls;
  return act(async () => calls.filter(([event]) => event === 'change').forEach(([, listener]) => listener(status)));
}

async function openPaywall() {
  await launch(USED);
  await tap('tool-spheres');
  await screen.findByTestId('paywall', {}, PATIENTLY);
}

beforeEach(() => {
  Object.assign(shop, { owned: false, offline: false, answer: 'confirm', delayMs: 0 });
  jest.mocked(AppState.addEventListener).mockClear();
});

describe('a trial', () => {
  test('is stored before the tool opens, and ends on going back', async () => {
    await launch();
    await seeBadge('可试用');
    let letThrough;
    const undo = interceptWrites(() => new Promise<void>((resolve) => (letThrough = resolve)));
    await tap('tool-spheres');
    await waitFor(() => expect(letThrough).toBeDefined(), PATIENTLY);
    await settle();
    expect(screen.queryByTestId('figure')).toBeNull();
    undo();
    letThrough();
    await seeTool();
    expect(trials()).toEqual(['spheres inUse']);
    await endTrial(press);
    await seeBadge('已试用');
    await waitFor(() => expect(trials()).toEqual(['spheres used']));
  });

  test('outlasts the background and a visit to another tool', async () => {
    await launch();
    await tap('tool-spheres');
    await seeTool();
    await become('background');
    await become('active');
    await tap('open-tools');
    await tap('menu-views');
    await screen.findByRole('heading', { name: '三视图' }, PATIENTLY);
    await endTrial(press);
    await seeTool();
    await waitFor(() => expect(trials()).toEqual(['spheres inUse', 'views used']));
  });

  test('is neither doubled nor spread to a neighbour by hasty taps', async () => {
    await launch();
    const rows = ['tool-spheres', 'tool-spheres', 'tool-views'].map((id) => screen.getByTestId(id));
    rows.forEach((row) => fireEvent.press(row));
    await seeTool();
    expect(trials()).toEqual(['spheres inUse']);
    await endTrial(press);
    await seeBadge('已试用');
  });

  test('that a kill cut short is used at the next launch', async () => {
    await launch(trial('spheres', 'inUse'));
    await seeBadge('已试用');
    await waitFor(() => expect(trials()).toEqual(['spheres used']));
  });

  test('that cannot be stored does not start, until a retry works', async () => {
    await launch();
    const makeRoom = fillDisk();
    await tap('tool-spheres');
    await see(/试用次数没有扣除/);
    await press('返回');
    await seeBadge('可试用');
    expect(screen.queryByTestId('write-failure')).toBeNull();

    await tap('tool-spheres');
    await see(/试用次数没有扣除/);
    makeRoom();
    await press('重试');
    await screen.findByTestId('figure', {}, PATIENTLY);
    expect(trials()).toEqual(['spheres inUse']);
  });

  test('is not needed by an owner, whose solid the tool menu carries over', async () => {
    await launch(PRO_OWNED);
    await seeBadge('专业版');
    await tap('solid-cone');
    fireEvent.changeText(await screen.findByTestId('param-h', {}, PATIENTLY), '2√3');
    await tap('open-tools');
    await tap('menu-spheres');
    await seeTool();
    await tap('save-scene');
    await see('场景已保存');
    expect(storedOfType('scene')).toMatchObject([{ tool: 'spheres', solidType: 'cone', params: { h: '2√3' } }]);
    expect(trials()).toEqual([]);
  });
});

describe('the Paywall', () => {
  test.each([
    ['buy', 'purchase'],
    ['restore', 'restore'],
  ])('leads on to the wanted tool after %s, and Pro then holds offline', async (button, source) => {
    await openPaywall();
    await see('价格：¥0.00');
    shop.owned = button === 'restore';
    await tap(button);
    await seeTool();
    await waitFor(() => expect(storedOfType('entitlement')).toMatchObject([{ proActive: true, source }]));
    shop.offline = true;
    await relaunch();
    await seeBadge('专业版');
  });

  test.each([
    ['buy', { offline: true }, UNAVAILABLE],
    ['buy', { answer: 'awaitApproval' }, '购买正在等待确认，确认后会自动解锁'],
    ['buy', { answer: 'cancel' }, null],
    ['restore', {}, '未找到购买记录'],
    ['restore', { offline: true }, UNAVAILABLE],
    ['restore', { answer: 'cancel' }, null],
  ])('changes nothing on %s with %j', async (button, conditions, message) => {
    await openPaywall();
    await see('价格：¥0.00');
    Object.assign(shop, conditions);
    await tap(button);
    await settle();
    expect(screen.queryAllByRole('alert').map(({ props }) => props.children)).toEqual(message ? [message] : []);
    expect(stored()).toEqual(USED);
  });

  test('buys once from a slow store, and can be left meanwhile', async () => {
    await openPaywall();
    let answer = (_: 'purchased') => {};
    const buy = jest.spyOn(shop, 'buy').mockReturnValue(new Promise((resolve) => (answer = resolve)));
    await tap('buy');
    await tap('buy');
    expect(screen.getByTestId('buy')).toBeBusy();
    await press('返回');
    await seeBadge('已试用');
    answer('purchased');
    await seeBadge('专业版');
    expect(buy).toHaveBeenCalledTimes(1);
    buy.mockRestore();
  });
});

describe('a read-only scene', () => {
  beforeEach(async () => {
    await launch(USED, savedScene(1, { tool: 'spheres', toolState: { kind: 'circumscribed' } }));
    await tap('saved-scenes');
    await tap('saved-scene');
    await screen.findByTestId('read-only', {}, PATIENTLY);
  });

  const WAYS_TO_PRO = {
    'a purchase': () => tap('unlock').then(() => tap('buy')),
    'an approval that comes meanwhile': () => act(async () => shop.announce('owned')),
  };
  test.each(Object.entries(WAYS_TO_PRO))('opens in its tool as the same saved scene after %s', async (_, getPro) => {
    await getPro();
    await tap('save-scene');
    await press('更新原场景');
    await see('场景已保存');
    expect(storedOfType('scene')).toMatchObject([{ name: '场景 1', tool: 'spheres' }]);
    await press('返回');
    expect(await screen.findByRole('button', { name: '重命名“场景 1”' })).toBeTruthy();
    expect(screen.queryByTestId('read-only', { includeHiddenElements: true })).toBeNull();
  });

  test('is still there when the Paywall is left', async () => {
    await tap('unlock');
    await screen.findByTestId('paywall', {}, PATIENTLY);
    await press('返回');
    expect(await screen.findByTestId('read-only')).toBeTruthy();
  });
});

describe('the store’s own news', () => {
  test('an approval opens the tool, and a refund locks it again', async () => {
    await openPaywall();
    act(() => shop.announce('owned'));
    await seeTool();
    act(() => shop.announce('revoked'));
    await screen.findByTestId('paywall');
    await waitFor(() => expect(storedOfType('entitlement')).toMatchObject([{ proActive: false, source: 'purchase' }]));
  });

  test('a purchase made elsewhere is found on coming back to the app', async () => {
    await launch(USED);
    shop.owned = true;
    await become('active');
    await seeBadge('专业版');
  });

  test('a silent store never takes Pro away, however old the record', async () => {
    await launch(PRO_OWNED);
    await become('active');
    await seeBadge('专业版');
    expect(stored()).toEqual(PRO_OWNED);
  });
});
