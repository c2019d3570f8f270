import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { ConnectionFrame } from './src/components/ui/ConnectionFrame';
import { CrashGuard } from './src/components/ui/CrashGuard';
import { LanguageFrame } from './src/navigation/LanguageFrame';
import { RootNavigator } from './src/navigation/RootNavigator';
import { FEATURES } from './src/screens/slices';
import { createStore, startStore } from './src/store';
import { api } from './src/store/api';
import { colors } from './src/styles/tokens';

export default function App() {
  const [store] = useState(() => createStore(FEATURES));
  useEffect(() => startStore(store, FEATURES), [store]);

  return (
    <Provider store={store}>
      <SafeAreaProvider style={{ backgroundColor: colors.page }}>
        <StatusBar style="light" />
        <LanguageFrame>
          <ConnectionFrame>
            {/* A saved reply that no longer fits its screen must not lock the user out. */}
            <CrashGuard onReset={() => store.dispatch(api.util.resetApiState())}>
              <RootNavigator />
            </CrashGuard>
          </ConnectionFrame>
        </LanguageFrame>
      </SafeAreaProvider>
    </Provider>
  );
}
