import AsyncStorage from '@react-native-async-storage/async-storage';
import { italianClock, MINUTE } from '@private-driver/core/time';
import { screen, waitFor } from '@testing-library/react-native';
import { format } from 'date-fns/format';
import * as Location from 'expo-location';
import { Linking } from 'react-native';
import {
  fill,
  openApp,
  people,
  restartApp,
  see,
  server,
  setDeviceZone,
  setOnline,
  tap,
} from './support/app';
import { openPicker, pickDate, pickTime } from './support/pickers';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: async () => ({ coords: { latitude: 43.3186, longitude: 11.3306 } }),
}));

const realNow = Date.now;
const NEXT_YEAR = new Date().getFullYear() + 1;
const JULY_DAY = `${NEXT_YEAR}-07-10`;
const ELSEWHERE_CODE = '015';
const ELSEWHERE = { areas: [{ level: 'province', placeCode: ELSEWHERE_CODE }] };

let driver;
let person;
beforeAll(async () => {
  driver = await people.createDriver(server);
});
beforeEach(async () => {
  setDeviceZone('Europe/Rome');
  person = await people.createPassenger(server);
});
afterEach(() => void (Date.now = realNow));

const button = (name) => screen.findByRole('button', { name });

async function enterRoute() {
  await tap('New request');
  await tap(/^Departure:/);
  await fill('Search for the departure', 'aeroporto fiumicino');
  await tap('FCO');
  await fill('Search for the arrival', 'Via Pasitea 1, Positano');
  await tap(/^Via Pasitea 1 · Salerno/);
}

async function enterDeparture({ day, time } = { day: JULY_DAY, time: '10:00' }) {
  await pickDate('Date', day);
  await pickTime('Time', time);
}

async function send() {
  await see('1 driver will receive it');
  await tap('Send');
  await waitFor(() => expect(screen.queryByText('Step 3 of 3')).not.toBeOnTheScreen());
  return (await person.get('/requests')).items;
}

describe.each([
  ['America/Los_Angeles', '01:00'],
  ['Asia/Tokyo', '17:00'],
])('with the phone in %s', (zone, ownTime) => {
  beforeEach(() => setDeviceZone(zone));
  const departAt = `${JULY_DAY}T08:00:00.000Z`;

  test('a transfer is sent in Italian time', async () => {
    await openApp({ person });
    await enterRoute();
    await see(/^about \d{3} km · \d h/);
    await tap('Next');
    await enterDeparture();
    await see(new RegExp(`10 Jul, ${ownTime} where you are`));
    await tap('Increase passengers');
    await tap(/More options/);
    await fill('Guest phone', '333 123 4567');
    await tap('Next');

    expect(await send()).toMatchObject([
      {
        type: 'transfer',
        fromPlaceId: 'airport-fco',
        toDetail: 'Via Pasitea 1',
        durationHours: null,
        passengers: 2,
        guestPhone: '+393331234567',
        departAt,
      },
    ]);
  });

  test('a time-based service sends its hours and no arrival', async () => {
    await openApp({ person });
    await enterRoute();
    await tap('Time-based', 'tab');
    await fill('Hours', '2,5');
    await tap('Next');
    await enterDeparture();
    await see(/Ends .*12:30 Italy time/);
    await tap('Next');

    expect(await send()).toMatchObject([
      { type: 'time', durationHours: 2.5, toPlaceId: null, departAt },
    ]);
  });
});

test('checks 1, 2, 3 and 5: each step holds back what cannot be sent', async () => {
  await openApp({ person });
  await see('No requests yet');
  await tap('New request');
  await tap(/^Departure:/);
  await tap(/Roma Fiumicino Airport/);
  await tap('Close');
  await see('Choose where the trip ends');
  expect(await button('Next')).toBeDisabled();

  await tap(/^Arrival:/);
  await tap(/Napoli Capodichino/);
  await tap('Next');
  await enterDeparture(italianClock(Date.now() + 30 * MINUTE));
  await see('Choose a time at least 1 hour ahead');

  await enterDeparture();
  await tap('Next');
  await see(/No favourites yet/);
  expect(screen.getByRole('radio', { name: /Favourites/ })).toBeDisabled();
});

test('on the evening of 9 July in Los Angeles the picker starts at the 10th', async () => {
  setDeviceZone('America/Los_Angeles');
  const ahead = Date.parse('2027-07-09T18:00:00-07:00') - realNow();
  Date.now = () => realNow() + ahead;
  await openApp({ person });
  await enterRoute();
  await tap('Next');
  expect(format((await openPicker('Date')).minimumDate, 'd MMMM')).toBe('10 July');
});

test('an event that arrives while a picker is open does not disturb it', async () => {
  const request = await people.sendRequest(person);
  await openApp({ person });
  await enterRoute();
  await tap('Next');
  await pickTime('Time', '10:00');
  const picker = await openPicker('Date');
  await people.sendQuote(driver, request);
  await screen.findByText(/1 quote from/, { includeHiddenElements: true });
  await picker.confirm(new Date(`${JULY_DAY}T12:00`).getTime());

  await see(new RegExp(`10 Jul ${NEXT_YEAR}`));
  await tap('Next');
  expect((await send())[0].departAt).toBe(`${JULY_DAY}T08:00:00.000Z`);
});

test('the draft is written offline, and survives a failed Send and a restart', async () => {
  await openApp({ person });
  await see('No requests yet');
  await setOnline(false);
  await enterRoute();
  await tap('Next');
  await enterDeparture();
  await fill('Note for the drivers', 'A name sign, please');
  await tap('Next');
  await tap('Send');
  await see('You are offline');

  await setOnline(true);
  await restartApp();
  await tap(/Continue your draft/);
  expect(await send()).toMatchObject([{ note: 'A name sign, please' }]);
});

test('"Use my location" leads to Settings when blocked, and otherwise shows its pick', async () => {
  const permission = Location.requestForegroundPermissionsAsync;
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await openApp({ person, path: 'new/details' });

  permission.mockResolvedValue({ status: 'denied', granted: false, canAskAgain: false });
  await tap('Use my location');
  await see(/Location is not allowed/);
  await tap('Open Settings');
  expect(openSettings).toHaveBeenCalled();

  permission.mockResolvedValue({ status: 'granted', granted: true, canAskAgain: true });
  await tap('Use my location');
  await see(/The nearest place to you/);
  expect(await button('Departure: Siena (SI)')).toBeOnTheScreen();
});

test('a request found by its guest gives a return trip for the same party', async () => {
  const inbound = { fromPlaceId: people.POSITANO, toPlaceId: people.ROMA };
  await people.sendRequest(person, { guestName: 'Other Guest' });
  await people.sendRequest(person, { ...inbound, guestName: 'Room 12', travelNumber: 'AZ611' });
  await openApp({ person, path: 'requests' });
  await see(/For Other Guest/);
  await fill('Search by place, guest or driver', 'room');
  await see(/For Room 12/);
  await waitFor(() => expect(screen.queryByText(/For Other Guest/)).not.toBeOnTheScreen());
  await tap('Return trip');
  await enterDeparture();
  await tap('Next');

  expect((await send())[0]).toMatchObject({
    fromPlaceId: people.ROMA,
    toPlaceId: people.POSITANO,
    passengers: 2,
    guestName: 'Room 12',
    travelNumber: null,
  });
});

test('a draft that 1.0.0 stored opens whole, and its unused arrival is not sent', async () => {
  const trip = {
    type: 'time',
    from: { id: people.ROMA, line: 'Hotel Raphaël', typed: true },
    to: { id: people.POSITANO, line: '', typed: false },
    durationHours: 3,
    day: JULY_DAY,
    time: '10:00',
    repeatedHour: null,
    details: {
      passengers: 2,
      luggage: 0,
      note: '',
      childSeats: 0,
      travelNumber: '',
      guestName: 'Room 12',
      guestPhone: '333 123 4567',
    },
    target: 'province',
    areaCodes: {},
    driverIds: null,
  };
  const draft = { trip, edited: true, offeredCopy: null, tried: null, serial: 3, recentPlaces: [] };
  await AsyncStorage.setItem('draft', JSON.stringify(draft));
  await openApp({ person });
  await tap(/Continue your draft/);

  expect(await send()).toMatchObject([
    { fromDetail: 'Hotel Raphaël', toPlaceId: null, stops: [], guestPhone: '+393331234567' },
  ]);
});

test('a repeat keeps its favourites, shows its guest, and says when one has gone', async () => {
  const [second, third] = await Promise.all(
    [1, 2].map(() => people.createDriver(server, ELSEWHERE)),
  );
  for (const { id } of [driver, second, third]) await person.put(`/favourites/${id}`);
  const recipients = { target: 'favourites', targetCode: null, driverIds: [driver.id, second.id] };
  await people.sendRequest(person, { ...recipients, guestName: 'Room 12', note: 'Skis' });
  await person.delete(`/favourites/${second.id}`);
  await openApp({ person, path: 'requests' });
  await tap('Repeat');
  await see(/Guest: Room 12/);
  await tap('Next');
  await see('The recipients have changed');
  await see(/You already have an open request for this same trip/);

  await tap('Change the details');
  await tap('Clear these');
  await tap('Next');
  expect((await send())[0]).toMatchObject({ driverIds: [driver.id], guestName: null, note: '' });
});

test('the return of a booking goes to its driver, and warns when it leaves first', async () => {
  const booked = await people.createDriver(server, ELSEWHERE);
  const departAt = `${JULY_DAY}T16:00:00.000Z`;
  const request = await people.sendRequest(person, { departAt, targetCode: ELSEWHERE_CODE });
  await people.book(person, booked, await people.sendQuote(booked, request));
  await openApp({ person, path: 'requests' });
  await tap('Return trip');
  await enterDeparture();
  await see(/This return leaves before the outward trip/);
  await pickTime('Time', '23:00');
  await tap('Next');

  expect(await screen.findByRole('radio', { name: /Same driver/ })).toBeChecked();
  expect((await send())[0]).toMatchObject({ driverIds: [booked.id], recipientCount: 1 });
});

test('sending the repeat of a booking on hold offers to release it', async () => {
  const gone = await people.createDriver(server);
  const request = await people.sendRequest(person);
  await people.book(person, gone, await people.sendQuote(gone, request));
  await gone.delete('/me');
  await openApp({ person, path: `requests/${request.id}` });
  await tap(/^Repeat/);
  await tap('Next');
  await see('1 driver will receive it');
  await tap('Send');
  await see('Sent. Release the booking on hold?');
  await tap('Release booking');

  await waitFor(() => expect(screen.queryByText('Step 3 of 3')).not.toBeOnTheScreen());
  const { items } = await person.get('/requests');
  expect(items.map(({ status }) => status)).toEqual(['open', 'cancelled']);
});
