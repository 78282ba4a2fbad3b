import AsyncStorage from '@react-native-async-storage/async-storage';
import { render } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { Provider } from 'react-redux';

import '../../src/locales/i18n';
import { openStore } from '../../src/state/openStore';

/** Renders one component with the string table and the store of a fresh install. */
export async function renderPart(element: ReactElement) {
  await AsyncStorage.clear();
  const store = await openStore();
  return render(element, { wrapper: ({ children }) => <Provider store={store}>{children}</Provider> });
}
