export const NOWHERE = { id: null, line: '', typed: false };
export const NO_TIME = { day: null, time: null, repeatedHour: null };

/**
 * Whom a request goes to. `areaCodes` holds the areas chosen in place of the departure's, and no
 * `driverIds` means every favourite. The `target` 'driver' stands for `sameDriver` alone.
 */
export const BLANK_CHOICE = {
  target: 'province',
  areaCodes: {},
  moreAreas: [],
  driverIds: null,
  sameDriver: null,
};

/**
 * A request as it is being written. It keeps both service types' fields: `to` and `back` are a
 * transfer's, `finish` and `durationHours` a time-based service's. `day` and `time` are as clocks
 * in Italy read, and `repeatedHour` says which of the two is meant when autumn repeats one.
 * `copyOf` describes the earlier request that it was made from.
 */
export const BLANK_TRIP = {
  type: 'transfer',
  from: NOWHERE,
  stops: [],
  to: NOWHERE,
  finish: NOWHERE,
  durationHours: 4,
  ...NO_TIME,
  back: null,
  details: {
    passengers: 1,
    luggage: 1,
    note: '',
    childSeats: 0,
    travelNumber: '',
    guestName: '',
    guestPhone: '',
  },
  ...BLANK_CHOICE,
  copyOf: null,
};

// A slot names one point of a draft: 'from', 'to', 'finish' or the `slot` of a stop.

export const lastSlot = ({ type }) => (type === 'time' ? 'finish' : 'to');

export const pointAt = (trip, slot) => trip[slot] ?? trip.stops.find((stop) => stop.slot === slot);

/** The slots of the chosen service type, in the order of travel. */
export const slotsOf = (trip) => ['from', ...trip.stops.map(({ slot }) => slot), lastSlot(trip)];

export const isStarted = (trip) => slotsOf(trip).some((slot) => pointAt(trip, slot).id);
