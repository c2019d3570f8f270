import { api } from '../../../store/api';

export const { useSavedPlacesQuery, useSavePlaceMutation, useRemoveSavedPlaceMutation } =
  api.injectEndpoints({
    endpoints: (build) => ({
      savedPlaces: build.query({
        query: () => '/saved-places',
        transformResponse: ({ items }) => items,
        providesTags: ['SavedPlaces'],
      }),
      savePlace: build.mutation({
        query: ({ id, ...data }) => ({
          url: `/saved-places/${id}`,
          method: 'put',
          data,
          repeatable: true,
        }),
        invalidatesTags: ['SavedPlaces'],
      }),
      removeSavedPlace: build.mutation({
        query: (id) => ({ url: `/saved-places/${id}`, method: 'delete', repeatable: true }),
        invalidatesTags: ['SavedPlaces'],
      }),
    }),
  });
