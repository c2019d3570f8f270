import * as contracts from '@private-driver/core/contracts';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { loadUpgraded } from '../src/store/upgrades';
import { openApp, restartApp, see, setOnline } from './support/app';

const { secrets } = jest.requireMock('expo-secure-store');

// Two phones' storage in the form of 1.0.0, around the replies in the server's fixture. It is frozen.
const PHONES = JSON.parse(gunzipSync(readFileSync('test/fixtures/storage-1.0.0.json.gz')));

async function install(phone) {
  await setOnline(false);
  const pairs = Object.entries(phone).map(([key, value]) => [key, JSON.stringify(value)]);
  await AsyncStorage.multiSet(pairs);
}

const cached = ({ cache }, name) =>
  Object.values(cache)
    .filter(({ endpointName }) => endpointName === name)
    .map(({ data }) => data);

/** Opens a screen afresh, and waits until it shows `text`. */
async function visit(path, text) {
  await restartApp({ path });
  await see(text);
  expect(screen.queryByText('This screen could not be shown')).toBeNull();
}

const CONTRACTS = {
  me: contracts.userReply,
  activity: contracts.activityReply,
  requests: contracts.requestReply,
  request: contracts.requestDetailReply,
  offers: contracts.offerReply,
  offer: contracts.offerDetailReply,
  favourites: contracts.favouriteReply,
  driver: contracts.publicDriverReply,
  ownDriver: contracts.ownDriverReply,
  thread: contracts.threadReply,
  messages: contracts.messageReply,
};

test.each(Object.keys(PHONES))("a %s's storage takes today's form, once", async (role) => {
  const phone = PHONES[role];
  await install(phone);
  const keys = ['session', 'entrance', 'draft', 'unsent', 'inclusions', 'cache'];
  const upgraded = await loadUpgraded(keys);

  for (const [name, contract] of Object.entries(CONTRACTS)) {
    const replies = cached(upgraded, name);
    expect(replies).toHaveLength(cached(phone, name).length);
    const items = replies.flatMap((data) => data.pages?.[0].items ?? data);
    expect([name, contract.array().safeParse(items).error?.issues]).toEqual([name, undefined]);
  }
  expect(upgraded.entrance).toBeUndefined();
  expect([upgraded.draft, upgraded.inclusions]).toEqual([phone.draft, phone.inclusions]);
  expect(await loadUpgraded(keys)).toEqual(upgraded);

  expect(await AsyncStorage.getItem('outbox')).toBeNull();
  expect(await AsyncStorage.getItem('session')).not.toContain(phone.session.token);
  expect(secrets.get('session')).toContain(phone.session.token);
});

test("a passenger's draft, unsent chat and saved trips open with no connection", async () => {
  const { passenger } = PHONES;
  await install(passenger);
  await openApp();
  await see('Continue your draft');
  await see(/Positano/);

  const [{ requestId, driverId, tripTitle }] = cached(passenger, 'thread');
  await visit(`chat/${requestId}/${driverId}`, 'We have landed');
  await see('Not sent. This person can no longer receive messages');
  await see(tripTitle);
  await visit('new/route', /Positano/);
  expect(screen.getByDisplayValue('Hotel Quirinale')).toBeOnTheScreen();
  await visit(`drivers/${driverId}`, /E-Class/);
  await visit('favourites', 'Test Driver');
  for (const { id } of cached(passenger, 'request')) await visit(`requests/${id}`, /Roma/);
});

test("a driver's offers, fleet and profile open with no connection", async () => {
  await install(PHONES.driver);
  await openApp();
  await see(/Positano/);
  await visit('fleet', /E-Class/);
  await visit('profile', 'Approved');
  for (const { id } of cached(PHONES.driver, 'offer')) await visit(`offers/${id}`, /Roma/);
});
