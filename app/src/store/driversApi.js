import { api, pagedList } from './api';

/** Drivers as passengers see them. */
export const driversApi = api.injectEndpoints({
  endpoints: (build) => ({
    driver: build.query({
      query: (id) => `/drivers/${encodeURIComponent(id)}`,
      providesTags: ['Driver'],
    }),
    reviews: pagedList(build, (id) => ({ url: `/drivers/${encodeURIComponent(id)}/reviews` }), {
      providesTags: ['Driver'],
    }),
    favourites: build.query({
      query: () => '/favourites',
      transformResponse: ({ items }) => items,
      providesTags: ['Favourites'],
    }),
    setFavourite: build.mutation({
      query: ({ driverId, favourite }) => ({
        url: `/favourites/${driverId}`,
        method: favourite ? 'put' : 'delete',
      }),
      invalidatesTags: ['Favourites', 'Driver', 'Trip', 'Reach'],
    }),
  }),
});

export const {
  useDriverQuery,
  useReviewsInfiniteQuery,
  useFavouritesQuery,
  useSetFavouriteMutation,
} = driversApi;
