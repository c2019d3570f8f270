import { Linking, Share } from 'react-native';
import { openApp, people, see, server, tap } from './support/app';

const { book, createDriver, createPassenger, sendQuote, sendRequest } = people;
const serving = (placeCode) => ({ areas: [{ level: 'province', placeCode }] });

test('Send to more drivers opens on the first choice that adds someone', async () => {
  const passenger = await createPassenger(server);
  const [, atArrival, farAway] = await Promise.all(
    ['058', '065', '015'].map((province) => createDriver(server, serving(province))),
  );
  await passenger.put(`/favourites/${farAway.id}`);
  const request = await sendRequest(passenger);
  await openApp({ person: passenger, path: `requests/${request.id}` });

  await tap('Send to more drivers');
  await see('Campania');
  await see('1 more driver will receive it');
  await tap('Send');
  await see(/Your request went to 2 drivers/);
  expect((await atArrival.get('/offers')).items).toHaveLength(1);
  expect((await farAway.get('/offers')).items).toHaveLength(0);

  await tap('Send to more drivers');
  await see('Test Driver');
  await see('1 more driver will receive it');
  await tap('Send');
  await see(/Your request went to 3 drivers/);
});

test('a booking links to its road, owns up to a missing child seat, and starts its return', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  const [passenger, driver] = await Promise.all([createPassenger(server), createDriver(server)]);
  const request = await sendRequest(passenger, {
    fromPlaceId: 'airport-fco',
    fromDetail: 'By the name sign',
    stops: [{ placeId: '063058' }],
    toDetail: 'Bed & Breakfast Sole',
    childSeats: 1,
  });
  await book(passenger, driver, await sendQuote(driver, request));
  await openApp({ person: passenger, path: `requests/${request.id}` });

  await tap(/Details/);
  await tap('Open in Maps', 'link');
  const [stop] = request.stops;
  expect(openURL.mock.lastCall[0].split(/[?&]/).map(decodeURIComponent)).toEqual([
    'https://www.google.com/maps/dir/',
    'api=1',
    `origin=${request.fromLat},${request.fromLng}`,
    'destination=Bed & Breakfast Sole, Positano (SA)',
    `waypoints=${stop.lat},${stop.lng}`,
    'travelmode=driving',
  ]);

  await see('1 child seat short');
  await tap('Share booking');
  await tap('Share');
  expect(share.mock.lastCall[0].message).toContain('Child seats: None');
  await tap('Close');

  await tap('Return trip');
  await see(/^The way out leaves on/);
  await see('Same day');
});

test('a booking on hold says that its trip has been booked again, before it is kept', async () => {
  const passenger = await createPassenger(server);
  const [first, second] = await Promise.all([createDriver(server), createDriver(server)]);
  const admin = await server.admin();
  const held = await sendRequest(passenger);
  await book(passenger, first, await sendQuote(first, held));
  await admin.post(`/admin/users/${first.id}/suspend`, { reason: 'Test' });
  const repeat = await sendRequest(passenger, { departAt: held.departAt });
  await book(passenger, second, await sendQuote(second, repeat));
  await admin.post(`/admin/users/${first.id}/restore`);
  await openApp({ person: passenger, path: `requests/${held.id}` });

  await see('On hold: your driver is back');
  await see(/^You have booked this same trip again/);
  await tap('See that request');
  await see('Your driver has confirmed');
});
