import { api, pagedList, reading } from '../../store/api';

const reads = { providesTags: ['Admin'] };

/** Takes `{id, ...body}`. */
const decision = (build, subject, verb) =>
  build.mutation({
    query: ({ id, ...data }) => ({ url: `/admin/${subject}/${id}/${verb}`, method: 'post', data }),
    invalidatesTags: ['Admin'],
  });

const adminApi = api.injectEndpoints({
  endpoints: (build) => ({
    reviewQueue: pagedList(build, () => reading('/admin/drivers'), reads),
    driverForReview: build.query({
      query: (id) => reading(`/admin/drivers/${encodeURIComponent(id)}`),
      ...reads,
    }),
    approveDriver: decision(build, 'drivers', 'approve'),
    rejectDriver: decision(build, 'drivers', 'reject'),
    verifyDocument: decision(build, 'documents', 'verify'),
    refuseDocument: decision(build, 'documents', 'refuse'),
    users: pagedList(build, (q) => ({ url: '/admin/users', params: { q } }), reads),
    suspendUser: decision(build, 'users', 'suspend'),
    restoreUser: decision(build, 'users', 'restore'),
  }),
});

export const {
  useReviewQueueInfiniteQuery,
  useDriverForReviewQuery,
  useApproveDriverMutation,
  useRejectDriverMutation,
  useVerifyDocumentMutation,
  useRefuseDocumentMutation,
  useUsersInfiniteQuery,
  useSuspendUserMutation,
  useRestoreUserMutation,
} = adminApi;
