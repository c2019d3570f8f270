import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { AppState } from 'react-native';
import { Button } from '../src/components/ui/Button';
import { openApp, people, see, server, setOnline } from './support/app';

const { tray } = jest.requireMock('expo-notifications');

const turnTo = (state) =>
  act(() => {
    AppState.currentState = state;
    for (const [name, report] of AppState.addEventListener.mock.calls) {
      if (name === 'change') report(state);
    }
  });

async function openRequest() {
  const passenger = await people.createPassenger(server);
  const driver = await people.createDriver(server);
  const request = await people.sendRequest(passenger);
  AppState.addEventListener.mockClear();
  await openApp({ person: passenger, path: `requests/${request.id}` });
  await driver.get(`/offers/${request.id}`);
  await see(/1 saw it/);
  return { passenger, driver, request };
}

test('a quote that comes in the background is notified, and counts as seen only on return', async () => {
  const { passenger, driver, request } = await openRequest();
  const unseen = async () => (await passenger.get('/requests')).items[0].newQuoteCount;
  await turnTo('background');
  await people.sendQuote(driver, request);
  await see('€120');
  expect(tray.at(-1).title).toBe('New quote: €120');
  expect(await unseen()).toBe(1);

  await turnTo('active');
  await waitFor(async () => expect(await unseen()).toBe(0));
});

test('what was missed between two networks appears by itself', async () => {
  const { driver, request } = await openRequest();
  await setOnline(false);
  await see('Offline. Showing saved data');
  await people.sendQuote(driver, request);
  await setOnline(true);
  await see('€120');
  expect(screen.queryByText('Offline. Showing saved data')).toBeNull();
});

test('a button that takes the place of another ignores the second half of a double tap', () => {
  const withdraw = jest.fn();
  function Editor() {
    const [sent, setSent] = useState(false);
    return (
      <Button label={sent ? 'Withdraw' : 'Send'} onPress={sent ? withdraw : () => setSent(true)} />
    );
  }
  const tapAt = (pageX) =>
    fireEvent.press(screen.getByRole('button'), { nativeEvent: { pageX, pageY: 700 } });
  const clock = jest.spyOn(performance, 'now').mockReturnValue(0);
  render(<Editor />);

  tapAt(200);
  clock.mockReturnValue(150);
  tapAt(204);
  expect(withdraw).not.toHaveBeenCalled();
  clock.mockReturnValue(600);
  tapAt(204);
  expect(withdraw).toHaveBeenCalledTimes(1);
  clock.mockRestore();
});
