import { api, dispatchReply } from './api';
import { selectOnline } from './device';
import { codeDropped, codeSent } from './entrance';
import { selectLanguage } from './language';
import {
  accountDeleted,
  replyLost,
  selectSession,
  selectUser,
  signedIn,
  userLoaded,
} from './session';

const post = (url) => (data) => ({ url, method: 'post', data });

/** `offerFor(reply)` names what to offer once the user is in. */
const startsSession = (build, url, offerFor) =>
  build.mutation({
    query: post(url),
    onQueryStarted: dispatchReply((reply) => signedIn({ ...reply, offer: offerFor?.(reply) })),
  });

const sendsCode = (build, url) =>
  build.mutation({
    query: post(url),
    onQueryStarted: (body, lifecycle) => dispatchReply(() => codeSent(body.email))(body, lifecycle),
  });

const editsUser = (build, invalidatesTags) =>
  build.mutation({
    query: (data) => ({ url: '/me', method: 'patch', data }),
    invalidatesTags,
    onQueryStarted: dispatchReply(userLoaded),
  });

/** A code works once, so after a failure the account shows whether an earlier try went through. */
async function verifyAddress(data, _store, _options, call) {
  const verified = await call(post('/me/email/verify')(data));
  if (!verified.error) return verified;
  const me = await call('/me');
  return me.data?.emailProved && me.data.email === data.email ? me : verified;
}

/**
 * A `queryFn` for a call that ends the token, and so cannot be asked again when its reply is lost.
 * `findOut` then looks for the result in another way, and gives it or nothing.
 */
const endsToken =
  (name, callFor, findOut) =>
  async (data, { dispatch, getState }, _options, call) => {
    const { user, lostReply } = selectSession(getState());
    const wasOnline = selectOnline(getState());
    const result = await call({ ...callFor(data), repeatable: false });
    const isLost = wasOnline && ['unreachable', 'offline'].includes(result.error?.code);
    if (isLost) dispatch(replyLost(name));
    const mayBeDone = isLost || (lostReply === name && result.error?.status === 401);
    return (mayBeDone && (await findOut(call, user, data))) || result;
  };

const changePassword = endsToken(
  'password',
  (data) => ({ url: '/me/password', method: 'put', data }),
  async (call, { email }, { password }) => {
    const signIn = await call(post('/auth/login')({ email, password }));
    return signIn.data && signIn;
  },
);

const deleteMe = endsToken(
  'deletion',
  () => ({ url: '/me', method: 'delete' }),
  async (call) => (await call('/me')).error?.status === 401 && { data: null },
);

export const accountApi = api.injectEndpoints({
  endpoints: (build) => ({
    serverInfo: build.query({ query: () => '/info', providesTags: ['Me'] }),
    signUp: startsSession(build, '/auth/signup', () => 'address'),
    logIn: startsSession(build, '/auth/login'),
    requestCode: sendsCode(build, '/auth/code/request'),
    verifyCode: startsSession(build, '/auth/code/verify', ({ passwordCleared }) =>
      passwordCleared ? 'password' : null,
    ),
    requestAddressCode: sendsCode(build, '/me/email/request'),
    verifyAddress: build.mutation({
      queryFn: verifyAddress,
      onQueryStarted: dispatchReply((user) => (dispatch) => {
        dispatch(userLoaded(user));
        dispatch(codeDropped());
      }),
    }),
    changePassword: build.mutation({
      queryFn: changePassword,
      onQueryStarted: dispatchReply(signedIn),
    }),
    me: build.query({
      query: () => '/me',
      providesTags: ['Me'],
      onQueryStarted: dispatchReply(userLoaded),
    }),
    updateMe: editsUser(build, ['OwnDriver']),
    savePreferences: editsUser(build),
    deleteMe: build.mutation({ queryFn: deleteMe, onQueryStarted: dispatchReply(accountDeleted) }),
    invite: build.query({ query: (code) => `/invites/${encodeURIComponent(code)}` }),
    activity: build.query({ query: () => '/me/activity', providesTags: ['Activity'] }),
  }),
});

/**
 * Gives the account the language in use, which its e-mails follow. It asks once for each language
 * and connection, so that two devices in different languages do not keep undoing each other.
 */
export function followLanguage({ dispatch, getState, subscribe }) {
  let asked = null;
  return subscribe(() => {
    const state = getState();
    const locale = selectLanguage(state);
    const user = selectUser(state);
    if (!selectOnline(state)) asked = null;
    else if (user && user.locale !== locale && asked !== locale) {
      asked = locale;
      dispatch(accountApi.endpoints.savePreferences.initiate({ locale }));
    }
  });
}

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
  useSavePreferencesMutation,
  useDeleteMeMutation,
  useInviteQuery,
  useActivityQuery,
} = accountApi;
