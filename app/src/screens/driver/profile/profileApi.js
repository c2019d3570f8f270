import { sendFile } from '../../../services/fileTransfer';
import { dispatchReply } from '../../../store/api';
import { ownDriverApi } from '../../../store/ownDriverApi';

const change = (build, query, options) =>
  build.mutation({ query, invalidatesTags: ['OwnDriver'], ...options });

// The reply is shown at once, so that the next edit starts from it.
const repliesWithProfile = {
  onQueryStarted: dispatchReply((driver) =>
    ownDriverApi.util.updateQueryData('ownDriver', undefined, () => driver),
  ),
};

// Offers show their distance from the base, and a price made from the vehicles' rates.
const reachesOffers = { invalidatesTags: ['OwnDriver', 'TripList', 'Trip'] };

/** A driver's changes to their own profile and fleet. */
const profileApi = ownDriverApi.injectEndpoints({
  endpoints: (build) => ({
    editDriver: change(build, (data) => ({ url: '/driver', method: 'patch', data }), {
      ...repliesWithProfile,
      ...reachesOffers,
    }),
    addArea: change(
      build,
      (data) => ({ url: '/driver/areas', method: 'post', data }),
      repliesWithProfile,
    ),
    removeArea: change(
      build,
      (placeCode) => ({ url: `/driver/areas/${placeCode}`, method: 'delete' }),
      repliesWithProfile,
    ),
    submitForReview: change(
      build,
      () => ({ url: '/driver/submit', method: 'post' }),
      repliesWithProfile,
    ),
    saveVehicle: change(
      build,
      ({ id, ...data }) =>
        id
          ? { url: `/driver/vehicles/${id}`, method: 'patch', data }
          : { url: '/driver/vehicles', method: 'post', data },
      reachesOffers,
    ),
    deleteVehicle: change(
      build,
      (id) => ({ url: `/driver/vehicles/${id}`, method: 'delete' }),
      reachesOffers,
    ),
    deleteVehiclePhoto: change(build, ({ vehicleId, photo }) => ({
      url: `/driver/vehicles/${vehicleId}/photos/${photo.split('/').at(-1)}`,
      method: 'delete',
    })),
    upload: change(build, ({ fields = {}, ...transfer }) => ({
      send: sendFile,
      fields: Object.fromEntries(Object.entries(fields).filter(([, value]) => value)),
      ...transfer,
    })),
  }),
});

export const {
  useEditDriverMutation,
  useAddAreaMutation,
  useRemoveAreaMutation,
  useSubmitForReviewMutation,
  useSaveVehicleMutation,
  useDeleteVehicleMutation,
  useDeleteVehiclePhotoMutation,
  useUploadMutation,
} = profileApi;
