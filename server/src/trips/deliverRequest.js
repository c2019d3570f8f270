import { runHooks } from '../platform/hooks.js';
import { bookingsAround, clashesOf } from './clashes.js';
import { storeRecipients } from './recipients.js';
import { tripOf } from './rows.js';
import { kmFromBase } from './suggestions.js';
import { showOffer } from './views.js';

/** Drivers whose `kmFromBase` and `clashes` are the same share an event, which is encoded once. */
export function audiencesOf(trip, drivers, bookings) {
  const audiences = new Map();
  for (const { id, basePlaceId } of drivers) {
    const km = kmFromBase(basePlaceId, trip);
    const clashes = clashesOf(trip, bookings.get(id));
    const key = clashes.length ? id : km;
    if (!audiences.has(key)) audiences.set(key, { ids: [], own: { kmFromBase: km, clashes } });
    audiences.get(key).ids.push(id);
  }
  return audiences.values();
}

/** Makes some drivers, each `{id, seq, basePlaceId}`, recipients of a request, and tells them. */
export async function deliverRequest(context, trx, { request, passenger, drivers }) {
  const now = context.clock.now();
  const trip = tripOf(request);
  const driverIds = drivers.map(({ id }) => id);
  await storeRecipients(trx, request, drivers);

  const offer = { ...showOffer({ trip, passenger }, now), requestId: request.id };
  const bookings = await bookingsAround(trx, driverIds, [trip], now);
  for (const { ids, own } of audiencesOf(trip, drivers, bookings)) {
    context.realtime.emit(trx, ids, 'offer:new', { ...offer, ...own });
  }
  await runHooks(context.hooks.requestSent, trx, request.id, driverIds);
}
