import AsyncStorage from '@react-native-async-storage/async-storage';
import * as z from 'zod/mini';

import { storedEntitlement } from '../../src/services/purchase/entitlement';
import { Table } from '../../src/services/storage/records';
import { stored } from '../support/disk';
import { PRO_OWNED, record } from '../support/storedRecords';

// Three releases of one table: a ball has a diameter, then a radius, then a radius written as text.
const halve = ({ id, diameter }) => ({ id, radius: z.number().parse(diameter) / 2 });
const spell = ({ id, radius }) => ({ id, radius: String(radius) });
const table = (fields, migrations) =>
  new Table('ball', z.object({ id: z.string(), ...fields }), ({ id }) => id, migrations);
const first = table({ diameter: z.number() }, []);
const second = table({ radius: z.number() }, [halve]);
const third = table({ radius: z.string() }, [halve, spell]);

const seed = (records) => AsyncStorage.multiSet(Object.entries(records));

beforeEach(() => AsyncStorage.clear());

test('a record goes through just the migrations after its own format, and stays as it is stored', async () => {
  await first.write({ id: 'a', diameter: 6 });
  await second.write({ id: 'b', radius: 4 });
  await third.write({ id: 'c', radius: '5' });
  const before = stored();
  expect(Object.values(before).map((text) => JSON.parse(text).format)).toEqual([1, 2, 3]);
  expect((await third.readMany(['a', 'b', 'c'])).map(({ value }) => value.radius)).toEqual(['3', '4', '5']);
  expect(stored()).toEqual(before);
});

test('writing over an older record raises its format, and sets nothing aside', async () => {
  await first.write({ id: 'a', diameter: 6 });
  await third.write({ id: 'a', radius: '7' });
  expect(stored()).toEqual(record('ball/a', { id: 'a', radius: '7' }, 3));
});

test('a table’s newer format leaves the other tables readable', async () => {
  await seed(PRO_OWNED);
  await third.write({ id: 'a', radius: '7' });
  expect(await second.read('a')).toEqual({ status: 'newer' });
  expect(await storedEntitlement()).toMatchObject({ proActive: true });
  expect(stored()).toMatchObject(PRO_OWNED);
});

test.each([
  ['makes a migration throw', record('ball/a', { id: 'a', diameter: 'six' })],
  ['is still wrong after its migrations', record('ball/a', { id: 1, diameter: 6 })],
  ['has a format before the first', record('ball/a', { id: 'a', radius: 3 }, 0)],
])('a record that %s is damaged', async (_, records) => {
  await seed(records);
  expect(await third.read('a')).toEqual({ status: 'damaged' });
});
