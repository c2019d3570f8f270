import { createSlice } from '@reduxjs/toolkit';
import { tripsApi } from '../../../store/tripsApi';

const NO_TERMS = {
  tollsIncluded: false,
  waitingMinutes: 0,
  childSeats: 0,
  kmIncluded: null,
  payLater: false,
  freeCancelHours: null,
  extraHourCents: null,
  extraKmCents: null,
};

/** Every term from `source`, which lacks the newer ones if an earlier release stored it. */
export const termsIn = (source) =>
  Object.fromEntries(Object.entries(NO_TERMS).map(([name, none]) => [name, source[name] ?? none]));

/** The terms of the driver's last quote, which the next one starts from. */
export const inclusions = createSlice({
  name: 'inclusions',
  initialState: NO_TERMS,
  reducers: {},
  extraReducers: (builder) =>
    builder.addMatcher(tripsApi.endpoints.saveQuote.matchFulfilled, (last, { payload }) =>
      // A transfer has no kilometres, and must not forget those of the last time-based trip.
      termsIn({ ...payload, kmIncluded: payload.kmIncluded ?? last.kmIncluded }),
    ),
});

export const selectLastTerms = (state) => state.inclusions;
