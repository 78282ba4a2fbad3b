import AsyncStorage from '@react-native-async-storage/async-storage';
import * as z from 'zod/mini';

/** Android cannot read back a value of about 2 MB or more. */
const MAX_LENGTH = 1_800_000;

export class RecordTooLarge extends Error {}

export type Reading<Value> = { status: 'ok'; value: Value } | { status: 'missing' | 'damaged' | 'newer' };

export const valueOf = <Value>(reading: Reading<Value>): Value | undefined =>
  reading.status === 'ok' ? reading.value : undefined;

const envelope = z.object({ format: z.int().check(z.positive()), data: z.optional(z.unknown()) });

/** Converts a record's data from one format to the next. Nothing has checked that data, so it throws on damage. */
export type Migration = (data: unknown) => unknown;

/** One record, ready to be written. */
export interface Entry {
  key: string;
  text: string;
  canRead(stored: string): boolean;
}

/**
 * The records of one type, each under the key `<name>/<id>`. A table has a format of its own, which each of its
 * migrations raises by one: the first converts format 1 to 2. Reading converts a record and leaves it as it is stored.
 */
export class Table<Value> {
  private readonly prefix: string;
  private readonly format: number;

  constructor(
    name: string,
    private readonly schema: z.ZodMiniType<Value>,
    private readonly idOf: (value: Value) => string,
    private readonly migrations: readonly Migration[] = [],
  ) {
    this.prefix = `${name}/`;
    this.format = migrations.length + 1;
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
    const text = JSON.stringify({ format: this.format, data: this.schema.parse(value) });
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
      if (format > this.format) return { status: 'newer' };
      const value = this.schema.parse(this.migrations.slice(format - 1).reduce((old, migrate) => migrate(old), data));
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

/** Where a record is kept that could not be read when another was written in its place. */
export const asideKey = (key: string): string => `unreadable/${key}`;

/** Writes in the given order. If one write fails, those before it are taken back. */
export const writeEntries = (entries: readonly Entry[]): Promise<void> =>
  inTurn(async () => {
    const replaced: [key: string, stored: string | null][] = [];
    try {
      for (const { key, text, canRead } of entries) {
        const stored = await AsyncStorage.getItem(key);
        if (stored !== null && !canRead(stored)) await AsyncStorage.setItem(asideKey(key), stored);
        await AsyncStorage.setItem(key, text);
        replaced.unshift([key, stored]);
      }
    } catch (error) {
      for (const [key, stored] of replaced) {
        await (stored === null ? AsyncStorage.removeItem(key) : AsyncStorage.setItem(key, stored));
      }
      throw error;
    }
  });

/** Keys that depend on what is stored are given as a function, which runs while no write is half done. */
export const removeKeys = (keys: readonly string[] | (() => Promise<string[]>)): Promise<void> =>
  inTurn(async () => {
    const chosen = typeof keys === 'function' ? await keys() : keys;
    if (chosen.length > 0) await AsyncStorage.multiRemove(chosen);
  });

/** The id of a record of which there is only one. */
export const ONLY = 'current';

export const timestamp = z.iso.datetime();

export const now = (): string => new Date().toISOString();
