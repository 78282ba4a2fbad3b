import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, cleanupAsync, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '../../src/routes/App';
import type { Stored } from './storedRecords';

export * from './storedRecords';

/** Starts the app again on whatever is stored, as after a kill, and waits for Home. */
export async function relaunch(): Promise<void> {
  await cleanupAsync();
  render(<App />);
  await screen.findByTestId('solid-cube');
}

/** Starts the whole app in a screen test, on a device that holds only these records. */
export async function launch(...records: Stored[]): Promise<void> {
  await AsyncStorage.clear();
  await AsyncStorage.multiSet(Object.entries(Object.assign({}, ...records) as Stored));
  await relaunch();
}

/** The first opening of a page compiles it, which takes long on a busy machine. */
export const PATIENTLY = { timeout: 120_000 };

/** Also lets the writes and navigation that a press sets off take place. */
const pressing = (element: Parameters<typeof fireEvent>[0]) => act(async () => void fireEvent.press(element));

export const tap = async (testID: string) => pressing(await screen.findByTestId(testID, {}, PATIENTLY));

export const press = async (name: string) => pressing(await screen.findByRole('button', { name }, PATIENTLY));
