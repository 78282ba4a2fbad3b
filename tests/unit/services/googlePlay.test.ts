import type { PlayBilling } from '../../../modules/billing/types';
import { googlePlayPurchase } from '../../../src/services/purchase/googlePlay';
import { PRO_PRODUCT } from '../../../src/services/purchase/types';

jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.useFakeTimers();

const PASSING = { SERVICE_TIMEOUT: -3, SERVICE_DISCONNECTED: -1, SERVICE_UNAVAILABLE: 2, ERROR: 6, NETWORK_ERROR: 12 };
const LASTING = {
  FEATURE_NOT_SUPPORTED: -2,
  BILLING_UNAVAILABLE: 3,
  ITEM_UNAVAILABLE: 4,
  DEVELOPER_ERROR: 5,
  ITEM_NOT_OWNED: 8,
  'a code of some later version': 99,
};

const PAID = { products: [PRO_PRODUCT], state: 1, acknowledged: false, token: 'paid' };
const PENDING = { ...PAID, state: 2 };
const ok = (...purchases: object[]) => ({ code: 0, purchases });
const fault = (code: number) => ({ code, purchases: [] });

/** A Play that gives `answer` to everything. */
function play(answer: object, offline = false) {
  const call = () => jest.fn(async () => answer);
  const billing = {
    price: call(),
    purchase: call(),
    purchases: call(),
    acknowledge: jest.fn(async () => ({ code: 0 })),
    addListener: jest.fn((_event, _listener) => ({ remove() {} })),
  };
  return { billing, service: googlePlayPurchase(billing as unknown as PlayBilling, async () => offline) };
}

async function settled<Value>(promise: Promise<Value>) {
  await jest.runAllTimersAsync();
  return promise;
}

test.each([
  ['paid', ok(PAID), 'purchased', 'found', 'owned', true],
  ['paid and acknowledged', ok({ ...PAID, acknowledged: true }), 'purchased', 'found', 'owned', false],
  ['pending', ok(PENDING), 'pending', 'none', 'unknown', false],
  ['pending once and paid once', ok(PENDING, PAID), 'purchased', 'found', 'owned', true],
  ['in no known state', ok({ ...PAID, state: 0 }), 'unavailable', 'none', 'missing', false],
  ['of another product', ok({ ...PAID, products: ['other'] }), 'unavailable', 'none', 'missing', false],
  ['absent', ok(), 'unavailable', 'none', 'missing', false],
])('OK with the purchase %s', async (_, answer, bought, restored, ownership, acknowledges) => {
  for (const [call, expected] of [
    ['buy', bought],
    ['restore', restored],
    ['ownership', ownership],
  ] as const) {
    const { billing, service } = play(answer);
    expect(await service[call]()).toBe(expected);
    expect(billing.acknowledge.mock.calls).toEqual(acknowledges ? [['paid']] : []);
  }
});

test('USER_CANCELED is a cancelled purchase', async () => {
  expect(await play(fault(1)).service.buy()).toBe('cancelled');
});

test.each([
  [ok(PAID), 'purchased'],
  [ok(PENDING), 'pending'],
  [ok(), 'unavailable'],
])('ITEM_ALREADY_OWNED looks the purchase up: %j', async (owned, outcome) => {
  const { billing, service } = play(owned);
  billing.purchase.mockResolvedValue(fault(7));
  expect(await service.buy()).toBe(outcome);
});

test.each(Object.entries({ ...PASSING, ...LASTING }))('%s grants nothing and takes nothing', async (name, code) => {
  const { billing, service } = play(fault(code));
  const answers = Promise.all([service.getPrice(), service.buy(), service.restore(), service.ownership()]);
  expect(await settled(answers)).toEqual([null, 'unavailable', 'unavailable', 'unknown']);
  expect(billing.purchase).toHaveBeenCalledTimes(1);
  expect(billing.price).toHaveBeenCalledTimes(name in PASSING ? 3 : 1);
});

test('a fault is not remembered', async () => {
  const { billing, service } = play(ok(PAID));
  billing.purchase.mockResolvedValueOnce(fault(LASTING.BILLING_UNAVAILABLE));
  expect([await service.buy(), await service.buy()]).toEqual(['unavailable', 'purchased']);
});

test('queries and acknowledgements get past a passing fault', async () => {
  const { billing, service } = play(ok(PAID));
  billing.purchases.mockResolvedValueOnce(fault(PASSING.SERVICE_DISCONNECTED));
  billing.acknowledge.mockResolvedValueOnce(fault(PASSING.NETWORK_ERROR));
  expect(await settled(service.restore())).toBe('found');
  expect(billing.acknowledge).toHaveBeenCalledTimes(2);
});

test('an empty answer while offline is neither a refund nor proof of no purchase', async () => {
  const { service } = play(ok(), true);
  expect([await service.ownership(), await service.restore()]).toEqual(['unknown', 'unavailable']);
});

test('the price is Play’s own text, and OK may come without one', async () => {
  expect(await play({ code: 0, price: 'HK$38.00' }).service.getPrice()).toBe('HK$38.00');
  expect(await play({ code: 0, price: null }).service.getPrice()).toBeNull();
});

test('a pending purchase that is paid later is acknowledged and reported', () => {
  const { billing, service } = play(ok());
  const listener = jest.fn();
  service.onOwnershipChange(listener);
  [ok(PENDING), fault(1), ok(), ok(PAID)].forEach(billing.addListener.mock.calls[0][1]);
  expect(listener.mock.calls).toEqual([['owned']]);
  expect(billing.acknowledge.mock.calls).toEqual([['paid']]);
});

test('no call rejects when the native side does', async () => {
  const { billing, service } = play(ok(PAID));
  billing.acknowledge.mockRejectedValue(new Error('native failure'));
  expect(await service.buy()).toBe('purchased');
  for (const call of [billing.price, billing.purchase, billing.purchases]) call.mockRejectedValue(new Error());
  const answers = await Promise.all([service.getPrice(), service.buy(), service.restore(), service.ownership()]);
  expect(answers).toEqual([null, 'unavailable', 'unavailable', 'unknown']);
});
