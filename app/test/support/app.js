import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { act, configure, render, screen, userEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';
import App from '../../App';
// Compiled here, where it is not counted against the first test's time.
import '../../src/screens';

export const { server, people, setDeviceZone } = global.world;

configure({ asyncUtilTimeout: 30_000 });
const finger = userEvent.setup();

// Replies and events from the real server arrive between the steps of a test, not inside `act`.
const printError = console.error;
console.error = (message, ...rest) => {
  if (!/not wrapped in act|not configured to support act/.test(message))
    printError(message, ...rest);
};

beforeEach(async () => {
  await AsyncStorage.clear();
  NetInfo.report(true);
});

/** Starts the app, signed in as `person` if one is given, from a link to `path` if one is given. */
export async function openApp({ person, path, language } = {}) {
  if (language) await AsyncStorage.setItem('language', JSON.stringify({ chosen: language }));
  if (person) {
    const user = await person.get('/me');
    await AsyncStorage.setItem('session', JSON.stringify({ token: person.token, user }));
  }
  jest
    .spyOn(Linking, 'getInitialURL')
    .mockResolvedValue(path ? `privatedriver://app/${path}` : null);
  render(<App />);
}

/** Closes the app and starts it again with what it had stored. */
export async function restartApp(options) {
  screen.unmount();
  await openApp(options);
}

/** Cuts or restores the phone's connection, and has the phone report it. */
export const setOnline = (online) => act(() => NetInfo.report(online));

export const tap = async (name, role = 'button') =>
  finger.press(await screen.findByRole(role, { name, disabled: false }));

export const fill = async (label, text) => finger.paste(await screen.findByLabelText(label), text);

export const see = async (text) => expect((await screen.findAllByText(text))[0]).toBeOnTheScreen();

/** The endpoints whose replies the phone has stored for a start without a connection. */
export const savedReplies = async () =>
  Object.values(JSON.parse(await AsyncStorage.getItem('cache')) ?? {}).map(
    ({ endpointName }) => endpointName,
  );
