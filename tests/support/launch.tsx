import AsyncStorage from '@react-native-async-storage/async-storage';
import { cleanup, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '../../src/routes/App';
import type { Stored } from './storedRecords';

export * from './storedRecords';

/** Starts the app again on whatever is stored, as after a kill, and waits for Home. */
export async function relaunch(): Promise<void> {
  cleanup();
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
export const PATIENTLY = { timeout: 30_000 };

export const tap = async (testID: string) => fireEvent.press(await screen.findByTestId(testID, {}, PATIENTLY));

export const press = async (name: string) => fireEvent.press(await screen.findByRole('button', { name }, PATIENTLY));
