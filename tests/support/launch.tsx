import AsyncStorage from '@react-native-async-storage/async-storage';
import { render, screen } from '@testing-library/react-native';

import { App } from '../../src/routes/App';
import type { Stored } from './storedRecords';

export * from './storedRecords';

/** Starts the app again on whatever is stored, as after a kill, and waits for Home. */
export async function relaunch(): Promise<void> {
  render(<App />);
  await screen.findByTestId('solid-cube');
}

/** Starts the whole app in a screen test, on a device that holds only these records. */
export async function launch(...records: Stored[]): Promise<void> {
  await AsyncStorage.clear();
  await AsyncStorage.multiSet(Object.entries(Object.assign({}, ...records) as Stored));
  await relaunch();
}
