import { api, reading } from './api';

/** The signed-in driver's own profile and fleet. */
export const ownDriverApi = api.injectEndpoints({
  endpoints: (build) => ({
    ownDriver: build.query({ query: () => reading('/driver'), providesTags: ['OwnDriver'] }),
  }),
});

export const { useOwnDriverQuery } = ownDriverApi;
