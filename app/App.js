import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { ConnectionFrame } from './src/components/ConnectionFrame';
import { RootNavigator } from './src/navigation/RootNavigator';
import { createStore, startStore } from './src/store';
import { colors } from './src/styles/tokens';

export default function App() {
  const [store] = useState(createStore);
  useEffect(() => startStore(store), [store]);

  return (
    <Provider store={store}>
      <SafeAreaProvider style={{ backgroundColor: colors.page }}>
        <StatusBar style="light" />
        <ConnectionFrame>
          <RootNavigator />
        </ConnectionFrame>
      </SafeAreaProvider>
    </Provider>
  );
}
