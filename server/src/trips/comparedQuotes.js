import { sql } from 'kysely';
import { isBooking } from '#core';
import { paymentsOf } from '../payments/index.js';
import { isAmong, prepared } from '../platform/database/index.js';
import {
  columnsOf,
  paperExpiries,
  QUOTE_COLUMNS,
  quotesWithRequests,
  selections,
  unreadOnRequest,
} from './fragments.js';
import { showComparedQuote } from './requestViews.js';
import { papersDayOf } from './rows.js';

// Quotes with all that their passenger compares them by.

/** What a request's counts and prices are made from. */
export const TALLIED_COLUMNS = columnsOf('quotes', [
  ...['status', 'priceCents', 'passengerSeen'],
  ...['vehicleSeats', 'vehicleLuggage', 'vehicleCount', 'childSeats'],
]);

/** Of `quotes` and `requests`, joined by `withDrivers`. */
export const COMPARED_COLUMNS = {
  ...QUOTE_COLUMNS,
  ...TALLIED_COLUMNS,
  ...columnsOf('driverProfiles', [
    ...['photoFileId', 'ratingSum', 'ratingCount', 'recommendations', 'languages'],
  ]),
  driverName: 'users.displayName',
  driverStatus: 'driverProfiles.status',
  hasPaypalId: sql`"driverProfiles"."paypalId" is not null`,
  favourite: sql`(select 1 from favourites where favourites."passengerId" = requests."passengerId"
    and favourites."driverId" = quotes."driverId")`,
  unreadMessages: unreadOnRequest(sql`requests."passengerId"`, {
    driverId: sql`quotes."driverId"`,
  }),
  ...paperExpiries('quotes'),
};

export const withDrivers = (quotes) =>
  quotes
    .innerJoin('users', 'users.id', 'quotes.driverId')
    .innerJoin('driverProfiles', 'driverProfiles.userId', 'quotes.driverId');

const selectBooked = prepared((db, $) =>
  withDrivers(quotesWithRequests(db))
    .leftJoin('vehicles', 'vehicles.id', 'quotes.vehicleId')
    .select(selections(COMPARED_COLUMNS))
    .select(['users.phone', 'users.email', 'vehicles.plate'])
    .select(['requests.departDay', 'requests.returnAt'])
    .where(isAmong(db, 'quotes.id', $('ids'))),
);

/** Gives each `requestReply` that is or was booked its `bookedQuote` and `payment`. */
export async function addBookings({ settings }, executor, requests) {
  const bookings = requests.filter(({ bookedQuoteId }) => bookedQuoteId);
  if (!bookings.length) return;
  const ids = bookings.map(({ bookedQuoteId }) => bookedQuoteId);
  const rows = await selectBooked(executor, { ids: JSON.stringify(ids) });
  const prepaid = rows.filter(({ paymentMode }) => paymentMode === 'pay_now').map(({ id }) => id);
  const payments = await paymentsOf(executor, prepaid);

  for (const request of bookings) {
    const row = rows.find(({ id }) => id === request.bookedQuoteId);
    const travel = { id: request.id, papersDay: papersDayOf(row) };
    const quote = showComparedQuote(settings, row, travel, request.status);
    // The passenger of a released booking keeps the contacts, to ask for a refund.
    Object.assign(quote.driver, { phone: row.phone, email: row.email });
    if (isBooking(request.status)) quote.vehicle.plate = row.plate;
    request.bookedQuote = quote;
    request.payment = payments.get(row.id) ?? null;
  }
}
