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

const UPLOAD_PATHS = {
  photo: () => '/driver/photo',
  document: () => '/driver/documents',
  vehiclePhoto: ({ vehicleId }) => `/driver/vehicles/${vehicleId}/photos`,
};

/** A driver's changes to their own profile and fleet. */
const onboardingApi = ownDriverApi.injectEndpoints({
  endpoints: (build) => ({
    editDriver: change(
      build,
      (data) => ({ url: '/driver', method: 'patch', data }),
      repliesWithProfile,
    ),
    setAreas: change(
      build,
      (areas) => ({ url: '/driver/areas', method: 'put', data: { areas } }),
      repliesWithProfile,
    ),
    submitForReview: change(
      build,
      () => ({ url: '/driver/submit', method: 'post' }),
      repliesWithProfile,
    ),
    saveVehicle: change(build, ({ id, ...data }) =>
      id
        ? { url: `/driver/vehicles/${id}`, method: 'patch', data }
        : { url: '/driver/vehicles', method: 'post', data },
    ),
    deleteVehicle: change(build, (id) => ({ url: `/driver/vehicles/${id}`, method: 'delete' })),
    deleteVehiclePhoto: change(build, ({ vehicleId, photo }) => ({
      url: `/driver/vehicles/${vehicleId}/photos/${photo.split('/').at(-1)}`,
      method: 'delete',
    })),
    upload: change(build, ({ kind, fields, ...transfer }) => ({
      send: sendFile,
      url: UPLOAD_PATHS[kind](fields),
      fields: Object.fromEntries(Object.entries(fields).filter(([, value]) => value)),
      ...transfer,
    })),
  }),
});

export const {
  useEditDriverMutation,
  useSetAreasMutation,
  useSubmitForReviewMutation,
  useSaveVehicleMutation,
  useDeleteVehicleMutation,
  useDeleteVehiclePhotoMutation,
  useUploadMutation,
} = onboardingApi;
