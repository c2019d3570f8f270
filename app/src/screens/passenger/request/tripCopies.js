import { departureProblem, italianClock, italianInstants } from '@private-driver/core/time';
import { BLANK_TRIP, lastSlot } from './draftTrip';

const pointOf = (id, line) => ({ id, line: line ?? '', typed: false });

function timeOf(instant, withDay) {
  const { day, time } = italianClock(instant);
  return withDay
    ? { day, time, repeatedHour: italianInstants(day, time).indexOf(instant) }
    : { day: null, time, repeatedHour: null };
}

/** The recipients of a request, as a draft chooses them. */
export const choiceOf = ({ target, targetCode, moreAreas = [], driverIds = null }) => ({
  target,
  areaCodes: targetCode ? { [target]: targetCode } : {},
  moreAreas,
  driverIds,
});

/** The same trip as a draft. Its dates are kept only while they can still be asked for. */
export function repeatOf(request, now) {
  const { departAt, returnAt, stops = [], target, targetCode, addedCount } = request;
  const withDay = !departureProblem(departAt, now);
  const details = Object.fromEntries(
    Object.entries(BLANK_TRIP.details).map(([name, blank]) => [name, request[name] ?? blank]),
  );
  const { fromRegion: region, fromProvince: province, fromMunicipality: municipality } = request;
  const followsDeparture = { region, province, municipality }[target] === targetCode;
  return {
    ...BLANK_TRIP,
    type: request.type,
    from: pointOf(request.fromPlaceId, request.fromDetail),
    stops: stops.map(({ placeId, detail, waitMinutes }, index) => ({
      ...pointOf(placeId, detail),
      slot: `copied-${index}`,
      waitMinutes,
    })),
    [lastSlot(request)]: pointOf(request.toPlaceId, request.toDetail),
    durationHours: request.durationHours ?? BLANK_TRIP.durationHours,
    ...timeOf(departAt, withDay),
    back: returnAt ? timeOf(returnAt, withDay) : null,
    details,
    ...choiceOf(request),
    ...(followsDeparture && { areaCodes: {} }),
    copyOf: { details, addedCount, heldId: request.onHold ? request.id : null },
  };
}

function bookedDriver({ bookedQuoteId, bookedQuote, quotes, onHold }) {
  const driver = (bookedQuote ?? quotes?.find(({ id }) => id === bookedQuoteId))?.driver;
  return driver?.available && !onHold ? { id: driver.id, displayName: driver.displayName } : null;
}

/**
 * The direct way back for the same party, offered first to the driver who is booked for the way
 * out. The time, note and travel number belonged to the way out.
 */
export function returnOf(request, now) {
  const { from, to, details: outward } = repeatOf(request, now);
  const details = { ...outward, note: '', travelNumber: '' };
  const sameDriver = bookedDriver(request);
  return {
    ...BLANK_TRIP,
    from: to,
    to: from,
    details,
    ...choiceOf(request),
    ...(sameDriver && { sameDriver, target: 'driver' }),
    copyOf: {
      details,
      addedCount: sameDriver ? 0 : request.addedCount,
      outwardAt: request.departAt,
    },
  };
}

/** Whether a request has a way back that is still to be asked for. */
export const hasReturnTrip = ({ type, returnAt }) => type === 'transfer' && !returnAt;
