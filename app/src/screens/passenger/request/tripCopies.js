import { departureProblem, italianClock, italianInstants } from '@private-driver/core/time';
import { BLANK_TRIP } from './draftTrip';

const endOf = (id, line) => ({ id, line: line ?? '', typed: false });

/** The same trip as a draft. Its date is kept only while it can still be asked for. */
export function repeatOf(request, now) {
  const { day, time } = italianClock(request.departAt);
  const { target, targetCode, departAt } = request;
  const details = Object.entries(BLANK_TRIP.details).map(([name, blank]) => [
    name,
    request[name] ?? blank,
  ]);
  return {
    ...BLANK_TRIP,
    type: request.type,
    from: endOf(request.fromPlaceId, request.fromDetail),
    to: endOf(request.toPlaceId, request.toDetail),
    durationHours: request.durationHours ?? BLANK_TRIP.durationHours,
    time,
    ...(!departureProblem(departAt, now) && {
      day,
      repeatedHour: italianInstants(day, time).indexOf(departAt),
    }),
    details: Object.fromEntries(details),
    target,
    areaCodes: targetCode ? { [target]: targetCode } : {},
  };
}

/** The way back for the same party. The time, note and travel number belonged to the way out. */
export function returnOf(request, now) {
  const { type, from, to, durationHours, details, target } = repeatOf(request, now);
  return {
    ...BLANK_TRIP,
    ...(type === 'transfer' ? { from: to, to: from } : { type, from, durationHours }),
    details: { ...details, note: '', travelNumber: '' },
    target,
  };
}

/** Whether a request has a way back that is still to be asked for. */
export const hasReturnTrip = ({ type, returnAt }) => type === 'transfer' && !returnAt;
