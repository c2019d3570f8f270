import { DAY, italianDay } from '#core';
import { book, createDriver, createPassenger, sendQuote, sendRequest } from './people.js';
import { form, JPEG, uploadDocument } from './uploads.js';

const VAN = { model: 'V-Class', seats: 7, luggage: 7 };

/** Books and completes one trip for each entry of `stars`, and reviews it so. */
export async function earnReviews(driver, stars) {
  const { server } = driver;
  const passenger = await createPassenger(server, { displayName: 'Past Passenger' });
  const booked = await Promise.all(
    stars.map(async () =>
      book(passenger, driver, await sendQuote(driver, await sendRequest(passenger))),
    ),
  );
  server.clock.advance(5 * DAY);
  for (const [index, { id }] of booked.entries()) {
    await passenger.post(`/quotes/${id}/review`, {
      stars: stars[index],
      text: `Trip ${index + 1}`,
    });
  }
}

/**
 * A request for four people and five bags, with five quotes that each stand out in one way.
 * `requote(name, changes)` sends a driver's quote again.
 */
export async function fiveQuotes(server) {
  const field = {
    Small: [{}, { priceCents: 30000 }],
    Lapsing: [VAN, { priceCents: 42000 }],
    Lucky: [VAN, { priceCents: 48000, tollsIncluded: true, waitingMinutes: 30 }],
    Proven: [
      VAN,
      {
        priceCents: 50000,
        tollsIncluded: true,
        waitingMinutes: 60,
        message: 'Water <b>on</b> board',
      },
    ],
    Grand: [{ model: 'Sprinter', seats: 16, luggage: 16 }, { priceCents: 54000 }],
  };
  const passenger = await createPassenger(server, { kind: 'professional' });
  const drivers = {};
  for (const [name, [vehicle]] of Object.entries(field)) {
    const expiresOn = name === 'Lapsing' ? italianDay(server.clock.now() + 2 * DAY) : undefined;
    const account = { displayName: `${name} Driver`, vehicles: [vehicle], expiresOn };
    drivers[name] = await createDriver(server, account);
  }
  const { Proven, Lucky } = drivers;
  await earnReviews(Lucky, [5]);
  await earnReviews(Proven, [5, 5, 5, 5, 5, 5, 5, 4]);
  await passenger.put(`/favourites/${Proven.id}`);

  const vehicleId = Proven.vehicles[0].id;
  await Proven.post(`/driver/vehicles/${vehicleId}/photos`, form(JPEG));
  await Proven.post(`/driver/vehicles/${vehicleId}/photos`, form(JPEG));
  await uploadDocument(Lucky, { type: 'ncc_licence' }, JPEG);

  const request = await sendRequest(passenger, { passengers: 4, luggage: 5 });
  const requote = (name, changes) =>
    sendQuote(drivers[name], request, { ...field[name][1], ...changes });
  const quotes = {};
  for (const name of Object.keys(field)) quotes[name] = await requote(name);
  return { passenger, drivers, request, quotes, requote };
}
