import { api, dispatchReply } from './api';
import { codeDropped, codeSent } from './entrance';
import { signedIn, signedOut, userLoaded } from './session';

const startsSession = (build, url, method = 'post') =>
  build.mutation({
    query: (data) => ({ url, method, data, repeatable: false }),
    onQueryStarted: dispatchReply(signedIn),
  });

const sendsCode = (build, url) =>
  build.mutation({
    query: (data) => ({ url, method: 'post', data }),
    onQueryStarted: (body, lifecycle) => dispatchReply(() => codeSent(body.email))(body, lifecycle),
  });

/** A code works once, so after a failure the account shows whether an earlier try went through. */
async function verifyAddress(data, _api, _options, call) {
  const verified = await call({ url: '/me/email/verify', method: 'post', data });
  if (!verified.error) return verified;
  const me = await call('/me');
  return me.data?.emailProved && me.data.email === data.email ? me : verified;
}

export const accountApi = api.injectEndpoints({
  endpoints: (build) => ({
    serverInfo: build.query({ query: () => '/info', providesTags: ['Me'] }),
    signUp: startsSession(build, '/auth/signup'),
    logIn: startsSession(build, '/auth/login'),
    requestCode: build.mutation({
      query: (data) => ({ url: '/auth/code/request', method: 'post', data }),
    }),
    verifyCode: startsSession(build, '/auth/code/verify'),
    requestAddressCode: sendsCode(build, '/me/email/request'),
    verifyAddress: build.mutation({
      queryFn: verifyAddress,
      onQueryStarted: dispatchReply((user) => (dispatch) => {
        dispatch(userLoaded(user));
        dispatch(codeDropped());
      }),
    }),
    changePassword: startsSession(build, '/me/password', 'put'),
    logOut: build.mutation({ query: () => ({ url: '/auth/logout', method: 'post' }) }),
    me: build.query({
      query: () => '/me',
      providesTags: ['Me'],
      onQueryStarted: dispatchReply(userLoaded),
    }),
    updateMe: build.mutation({
      query: (data) => ({ url: '/me', method: 'patch', data }),
      invalidatesTags: ['OwnDriver'],
      onQueryStarted: dispatchReply(userLoaded),
    }),
    deleteMe: build.mutation({
      query: () => ({ url: '/me', method: 'delete', repeatable: false }),
      onQueryStarted: dispatchReply(() => signedOut('Your account has been deleted')),
    }),
    invite: build.query({ query: (code) => `/invites/${encodeURIComponent(code)}` }),
    activity: build.query({ query: () => '/me/activity', providesTags: ['Activity'] }),
  }),
});

/** Ends the token when the server can be reached, and clears this device either way. */
export const signOut = () => async (dispatch) => {
  await dispatch(accountApi.endpoints.logOut.initiate());
  dispatch(signedOut());
};

export const {
  useServerInfoQuery,
  useSignUpMutation,
  useLogInMutation,
  useRequestCodeMutation,
  useVerifyCodeMutation,
  useRequestAddressCodeMutation,
  useVerifyAddressMutation,
  useChangePasswordMutation,
  useMeQuery,
  useUpdateMeMutation,
  useDeleteMeMutation,
  useInviteQuery,
  useActivityQuery,
} = accountApi;
