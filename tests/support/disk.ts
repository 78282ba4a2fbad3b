import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Stored } from './storedRecords';

type MockStorage = { __INTERNAL_MOCK_STORAGE__: Stored };

const setItem = jest.mocked(AsyncStorage.setItem);
const realSetItem = setItem.getMockImplementation()!;

afterEach(() => setItem.mockImplementation(realSetItem));

/** Everything in AsyncStorage, in a screen test. */
export const stored = (): Stored => ({ ...(AsyncStorage as unknown as MockStorage).__INTERNAL_MOCK_STORAGE__ });

export const storedOfType = (type: string) =>
  Object.entries(stored())
    .filter(([key]) => key.startsWith(`${type}/`))
    .sort()
    .map(([, text]) => JSON.parse(text).data);

/** Puts `before` ahead of each write, to delay or refuse it. Returns the way to undo that. */
export function interceptWrites(before: (key: string) => unknown): () => void {
  setItem.mockImplementation(async (key, text) => {
    await before(key);
    return realSetItem(key, text);
  });
  return () => setItem.mockImplementation(realSetItem);
}

/** Refuses writes to keys that start with `prefix`, until the returned function makes room. */
export const fillDisk = (prefix = '') =>
  interceptWrites((key) => key.startsWith(prefix) && Promise.reject(new Error('database or disk is full')));

/** The files of the react-native-fs stand-in. */
export const files: Map<string, string> = jest.requireMock('react-native-fs').disk;
