import AsyncStorage from '@react-native-async-storage/async-storage';
import * as z from 'zod/mini';

/** The stored format. A release that changes any record's shape raises it, and goes on reading the earlier ones. */
const FORMAT = 1;

/** Android cannot read back a value of about 2 MB or more. */
const MAX_LENGTH = 1_800_000;

export class RecordTooLarge extends Error {}

export type Reading<Value> = { status: 'ok'; value: Value } | { status: 'missing' | 'damaged' | 'newer' };

export const valueOf = <Value>(reading: Reading<Value>): Value | undefined =>
  reading.status === 'ok' ? reading.value : undefined;

const envelope = z.object({ format: z.int(), data: z.optional(z.unknown()) });

/** One record, ready to be written. */
export interface Entry {
  key: string;
  text: string;
  canRead(stored: string): boolean;
}

/** The records of one type, each under the key `<name>/<id>`. */
export class Table<Value> {
  private readonly prefix: string;

  constructor(
    name: string,
    private readonly schema: z.ZodMiniType<Value>,
    private readonly idOf: (value: Value) => string,
  ) {
    this.prefix = `${name}/`;
  }

  key(id: string): string {
    return this.prefix + id;
  }

  /** In ascending order. No record is read. */
  async ids(): Promise<string[]> {
    const keys = await AsyncStorage.getAllKeys();
    return keys
      .filter((key) => key.startsWith(this.prefix))
      .map((key) => key.slice(this.prefix.length))
      .sort();
  }

  /** Never rejects: a record that the device cannot deliver counts as damaged, and spoils none of the others. */
  async readMany(ids: readonly string[]): Promise<Reading<Value>[]> {
    if (ids.length === 0) return [];
    try {
      const texts = new Map(await AsyncStorage.multiGet(ids.map((id) => this.key(id))));
      return ids.map((id) => this.parse(id, texts.get(this.key(id)) ?? null));
    } catch {
      return ids.length === 1 ? [{ status: 'damaged' }] : Promise.all(ids.map((id) => this.read(id)));
    }
  }

  async read(id: string): Promise<Reading<Value>> {
    return (await this.readMany([id]))[0];
  }

  /** Throws rather than store what could not be read back. */
  entry(value: Value): Entry {
    const id = this.idOf(value);
    const text = JSON.stringify({ format: FORMAT, data: this.schema.parse(value) });
    if (text.length > MAX_LENGTH) throw new RecordTooLarge(this.key(id));
    return { key: this.key(id), text, canRead: (stored) => this.parse(id, stored).status === 'ok' };
  }

  async write(value: Value): Promise<void> {
    await writeEntries([this.entry(value)]);
  }

  private parse(id: string, text: string | null): Reading<Value> {
    if (text === null) return { status: 'missing' };
    try {
      const { format, data } = envelope.parse(JSON.parse(text));
      if (format > FORMAT) return { status: 'newer' };
      const value = this.schema.parse(data);
      return this.idOf(value) === id ? { status: 'ok', value } : { status: 'damaged' };
    } catch {
      return { status: 'damaged' };
    }
  }
}

let lastChange: Promise<unknown> = Promise.resolve();

/** Changes reach the disk in the order in which they were asked for. */
function inTurn(change: () => Promise<void>): Promise<void> {
  const done = lastChange.then(change);
  lastChange = done.catch(() => undefined);
  return done;
}

/** Writes in the given order. A damaged or newer record in the way is first copied to `unreadable/<key>`. */
export const writeEntries = (entries: readonly Entry[]): Promise<void> =>
  inTurn(async () => {
    for (const { key, text, canRead } of entries) {
      const stored = await AsyncStorage.getItem(key);
      if (stored !== null && !canRead(stored)) await AsyncStorage.setItem(`unreadable/${key}`, stored);
      await AsyncStorage.setItem(key, text);
    }
  });

export const removeKeys = (keys: readonly string[]): Promise<void> =>
  inTurn(async () => {
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  });

/** The id of a record of which there is only one. */
export const ONLY = 'current';

export const timestamp = z.iso.datetime();

export const now = (): string => new Date().toISOString();
