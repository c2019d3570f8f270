const NOWHERE = { id: null, line: '', typed: false };

/**
 * A request as it is being written. It keeps both service types' fields. `day` and `time` are as
 * clocks in Italy read, and `repeatedHour` says which of the two is meant when autumn repeats one.
 * `areaCodes` holds the areas chosen in place of the departure's, and no `driverIds` means all.
 */
export const BLANK_TRIP = {
  type: 'transfer',
  from: NOWHERE,
  to: NOWHERE,
  durationHours: 4,
  day: null,
  time: null,
  repeatedHour: null,
  details: {
    passengers: 1,
    luggage: 1,
    note: '',
    childSeats: 0,
    travelNumber: '',
    guestName: '',
    guestPhone: '',
  },
  target: 'province',
  areaCodes: {},
  driverIds: null,
};
