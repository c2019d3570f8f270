import {
  departureProblem,
  findPlace,
  italianDay,
  placeLabel,
  problemWords,
  routeProblem,
} from '#core';
import { badField } from '../platform/errors.js';

function placeIn(body, field) {
  const place = findPlace(body[field]);
  if (!place) throw badField(field, 'Choose a place from the list');
  return place;
}

/** The columns that describe the trip. Names, coordinates and codes come from the directory. */
export function describeTrip(sent, now) {
  const { driverIds: _chosen, stops: _stops, returnAt: _back, moreAreas: _more, ...body } = sent;
  const from = placeIn(body, 'fromPlaceId');
  const to = body.type === 'transfer' ? placeIn(body, 'toPlaceId') : null;
  const badRoute = routeProblem({ ...body, from, to });
  if (badRoute) throw badField(badRoute.field, () => problemWords(badRoute));
  const departAt = Date.parse(body.departAt);
  const badTime = departureProblem(departAt, now);
  if (badTime) throw badField(badTime.field, () => problemWords(badTime));

  return {
    ...body,
    fromName: placeLabel(from),
    fromLat: from.lat,
    fromLng: from.lng,
    fromRegion: from.region,
    fromProvince: from.province,
    fromMunicipality: from.municipality,
    ...(to && { toName: placeLabel(to), toLat: to.lat, toLng: to.lng }),
    departAt,
    departDay: italianDay(departAt),
    targetCode: body.target === 'favourites' ? null : body.targetCode,
  };
}
