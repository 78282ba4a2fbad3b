import type { AppStoreBilling } from '../../../modules/billing/types';
import { appStorePurchase } from '../../../src/services/purchase/appStore';

jest.mock('@react-native-async-storage/async-storage', () => ({}));

const broken = () => Promise.reject(new Error('native failure'));

/** Each call takes the next of its answers, and then keeps to the last. */
const answering = (...answers: unknown[]) => jest.fn(async () => (answers.length > 1 ? answers.shift() : answers[0]));

const serviceOn = (billing: Partial<Record<keyof AppStoreBilling, unknown>>) =>
  appStorePurchase(billing as AppStoreBilling);

test.each([
  ['verified', 'purchased'],
  ['unverified', 'unavailable'],
  ['pending', 'pending'],
  ['userCancelled', 'cancelled'],
  ['networkError', 'unavailable'],
  ['noProduct', 'unavailable'],
  ['paymentsNotAllowed', 'unavailable'],
  ['failed', 'unavailable'],
  ['a case of some later iOS', 'unavailable'],
])('a purchase that ends as %s is %s', async (raw, outcome) => {
  expect(await serviceOn({ purchase: answering(raw) }).buy()).toBe(outcome);
});

test.each([
  ['synced', 'entitled', 'found'],
  ['synced', 'absent', 'none'],
  ['synced', 'revoked', 'none'],
  ['userCancelled', 'absent', 'cancelled'],
  ['networkError', 'absent', 'unavailable'],
  ['failed', 'absent', 'unavailable'],
  ['failed', 'entitled', 'found'],
])('restoring, with a sync that ends as %s and Pro then %s, is %s', async (sync, status, outcome) => {
  expect(await serviceOn({ sync: answering(sync), status: answering('absent', status) }).restore()).toBe(outcome);
});

test('an owner restores without being asked to sign in', async () => {
  const sync = answering('synced');
  expect(await serviceOn({ sync, status: answering('entitled') }).restore()).toBe('found');
  expect(sync).not.toHaveBeenCalled();
});

test.each([
  ['entitled', 'owned'],
  ['revoked', 'revoked'],
  ['absent', 'unknown'],
])('%s means %s, when asked and when a transaction arrives', async (status, ownership) => {
  const remove = jest.fn();
  const addListener = jest.fn((_event, _listener) => ({ remove }));
  const service = serviceOn({ status: answering(status), addListener });
  expect(await service.ownership()).toBe(ownership);

  const heard = new Promise((resolve) => {
    const stop = service.onOwnershipChange(resolve);
    addListener.mock.calls[0][1]();
    stop();
  });
  expect(await heard).toBe(ownership);
  expect(remove).toHaveBeenCalled();
});

test('the price is the store’s own text, and an unknown product has none', async () => {
  const service = serviceOn({ price: answering('¥38.00', null) });
  expect([await service.getPrice(), await service.getPrice()]).toEqual(['¥38.00', null]);
});

test('no call rejects when the native side does', async () => {
  const service = serviceOn({ price: broken, purchase: broken, status: broken, sync: broken });
  const answers = await Promise.all([service.getPrice(), service.buy(), service.restore(), service.ownership()]);
  expect(answers).toEqual([null, 'unavailable', 'unavailable', 'unknown']);
});
