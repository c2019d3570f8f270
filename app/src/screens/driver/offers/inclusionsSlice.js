import { createSlice } from '@reduxjs/toolkit';
import { tripsApi } from '../../../store/tripsApi';

/** What the driver included in their last quote, which the next one starts from. */
export const inclusions = createSlice({
  name: 'inclusions',
  initialState: { tollsIncluded: false, waitingMinutes: 0, childSeats: 0, kmIncluded: null },
  reducers: {},
  extraReducers: (builder) =>
    builder.addMatcher(tripsApi.endpoints.saveQuote.matchFulfilled, (last, { payload }) => ({
      tollsIncluded: payload.tollsIncluded,
      waitingMinutes: payload.waitingMinutes,
      childSeats: payload.childSeats,
      // A transfer has no kilometres, and must not forget those of the last time-based trip.
      kmIncluded: payload.kmIncluded ?? last.kmIncluded,
    })),
});

export const selectLastInclusions = (state) => state.inclusions;
