import {
  createDriver,
  createPassenger,
  sendQuote,
  sendRequest,
} from '../../server/test/support/people.js';

const VAN = { model: 'V-Class', seats: 7, luggage: 7 };
const SALOON = { model: 'E-Class', seats: 3, luggage: 3 };
const FULL = { tollsIncluded: true, waitingMinutes: 60 };

export const firm = (town) => `Autonoleggio Fratelli Esposito ${town}`;

/** Name, vehicle, euros and terms. Of those with room for five, Lucia's is the cheapest paid after. */
const FIELD = [
  ['Marco Bianchi', SALOON, 330, { payLater: true }],
  ['Paolo Greco', VAN, 410, { waitingMinutes: 15 }],
  [firm('Sorrento'), VAN, 430, FULL],
  [firm('Positano'), VAN, 445, { ...FULL, freeCancelHours: 48 }],
  ['Lucia Ferrara', VAN, 465, { ...FULL, payLater: true, freeCancelHours: 24 }],
  ['Giulia Romano', VAN, 480, { ...FULL, message: 'Night surcharge €80 after 22:00' }],
  ['Costiera Limo', VAN, 495, { tollsIncluded: true, payLater: true, extraHourCents: 5000 }],
  ['Enzo Caputo', VAN, 520, FULL],
  ['Roma Executive', VAN, 540, { ...FULL, extraKmCents: 150 }],
  ['Anna De Luca', VAN, 560, { payLater: true }],
  ['Due Berline NCC', SALOON, 640, { ...FULL, vehicleCount: 2 }],
  ['Sergio Villa', SALOON, 350, FULL],
];

/** A desk's request for five people, with twelve quotes. */
export async function twelveQuotes(server) {
  const passenger = await createPassenger(server, { kind: 'professional' });
  const drivers = await Promise.all(
    FIELD.map(([displayName, vehicle]) =>
      createDriver(server, { displayName, vehicles: [vehicle], paypalId: 'driver@example.com' }),
    ),
  );
  await drivers[4].patch('/driver', { languages: ['it', 'en'] });
  const party = { passengers: 5, luggage: 5, guestName: 'Ms Carter', travelNumber: 'AZ1265' };
  const request = await sendRequest(passenger, party);
  for (const [index, [, , euros, terms]] of FIELD.entries()) {
    await sendQuote(drivers[index], request, { priceCents: euros * 100, ...terms });
  }
  return { passenger, drivers, request };
}
