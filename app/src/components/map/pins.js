import { shownName } from '@private-driver/core/places/names';

/**
 * The pins of a trip: its ends, and its stops with their `number`. Where the trip comes back to a
 * place, one pin serves, and carries the numbers of all the stops there.
 */
export function pinsOf(trip) {
  const end = (key, tone) => ({
    key,
    tone,
    placeId: trip[`${key}PlaceId`],
    name: trip[`${key}Name`],
    lat: trip[`${key}Lat`],
    lng: trip[`${key}Lng`],
    province: trip[`${key}Province`],
  });
  const stops = (trip.stops ?? []).map(({ placeId, name, lat, lng }, index) => ({
    ...{ key: `stop-${index}`, tone: 'ink', number: String(index + 1) },
    ...{ placeId, name, lat, lng },
  }));

  const byPlace = new Map();
  for (const pin of [end('from', 'accent'), end('to', 'info'), ...stops]) {
    const first = byPlace.get(pin.placeId);
    if (first) first.number = [first.number, pin.number].filter(Boolean).join('·');
    else if (pin.name) byPlace.set(pin.placeId, { ...pin, name: shownName(pin.name) });
  }
  return [...byPlace.values()];
}

export const isStop = ({ tone }) => tone === 'ink';
