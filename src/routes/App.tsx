import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { AboveWriteFailure } from '../Components/Layout/WriteFailure';
import '../locales/i18n';
import { followOtherTabs, openStore } from '../state/openStore';
import { watchOwnership } from '../state/purchases';
import type { AppStore } from '../state/store';
import { colors } from '../theme/theme';
import { Routes } from './Routes';

const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.paper } };

export function App() {
  const [store, setStore] = useState<AppStore | null>(null);
  useEffect(() => void openStore().then(setStore), []);
  useEffect(() => store?.dispatch(watchOwnership()), [store]);
  useEffect(() => store?.dispatch(followOtherTabs()), [store]);

  return (
    <GestureHandlerRootView style={styles.app}>
      <StatusBar barStyle="dark-content" />
      <SafeAreaProvider>
        {store && (
          <Provider store={store}>
            <AboveWriteFailure>
              <NavigationContainer theme={THEME} documentTitle={{ enabled: false }}>
                <Routes />
              </NavigationContainer>
            </AboveWriteFailure>
          </Provider>
        )}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ app: { flex: 1, backgroundColor: colors.paper } });
