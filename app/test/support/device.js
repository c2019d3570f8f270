// Stand-ins for the native modules that every screen touches.
import 'react-native-gesture-handler/jestSetup';
import axios from 'axios';
import { dialogs, nativeDialog } from './pickerDialogs';

axios.defaults.httpAgent = global.world.line.agent;
jest.mock('socket.io-client', () => ({ io: global.world.line.io }));

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('@react-native-community/netinfo', () => {
  const listeners = new Set();
  let state = { isConnected: true, isInternetReachable: null };
  return {
    configure() {},
    refresh() {},
    addEventListener(listener) {
      listeners.add(listener);
      listener(state);
      return () => listeners.delete(listener);
    },
    report(isConnected) {
      global.world.line.setUp(isConnected);
      state = { isConnected, isInternetReachable: isConnected };
      listeners.forEach((listener) => listener(state));
    },
  };
});

// React Navigation's stack reads a deprecated export of React Native as it loads.
jest.mock('react-native/Libraries/Utilities/warnOnce', () => ({ __esModule: true, default() {} }));

jest.mock('expo-secure-store', () => {
  const secrets = new Map();
  return {
    secrets,
    getItemAsync: async (key) => secrets.get(key) ?? null,
    setItemAsync: async (key, value) => void secrets.set(key, value),
  };
});

jest.mock('expo-crypto', () => ({
  getRandomValues: (bytes) => require('node:crypto').randomFillSync(bytes),
}));

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'en', regionCode: 'IT' }],
}));

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

const PICKER_SPECS = '@react-native-community/datetimepicker/src/specs';
jest.doMock(`${PICKER_SPECS}/DateTimePickerNativeComponent`, () => 'RNDateTimePicker');
for (const name of ['Date', 'Time', 'MaterialDate', 'MaterialTime']) {
  jest.doMock(`${PICKER_SPECS}/NativeModule${name}Picker`, () => nativeDialog);
}
afterEach(() => void dialogs.splice(0));

// `tray` holds what the system would list, and `tapNotification` opens one of them.
jest.mock('expo-notifications', () => {
  const tray = [];
  const listeners = new Set();
  let lastResponse = null;
  return {
    tray,
    tapNotification(content) {
      lastResponse = { notification: { request: { content } } };
      listeners.forEach((listener) => listener(lastResponse));
    },
    AndroidImportance: {},
    setNotificationHandler() {},
    async setNotificationChannelAsync() {},
    async requestPermissionsAsync() {},
    scheduleNotificationAsync: async ({ content }) => tray.push(content),
    dismissAllNotificationsAsync: async () => tray.splice(0),
    getLastNotificationResponse: () => lastResponse,
    clearLastNotificationResponse: () => (lastResponse = null),
    addNotificationResponseReceivedListener(listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  };
});
