import { CommonActions, useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useStore } from 'react-redux';
import { succeed } from '../../../services/haptics';
import { newClientKey } from '../../../services/keys';
import { draftSent, keySpent, selectDraft, sendTried, timeRefused } from './draftSlice';
import { useCancelRequestMutation, useSendRequestMutation } from '../../../store/tripsApi';
import { readDeparture, routeFields } from './readDraft';
import { isEarlierVersion } from './sentEarlier';
import { useOpenStep } from './useOpenStep';

/**
 * Sends the draft to `recipients`. When a version of it turns out to have been sent already,
 * `earlier` is that request, and the passenger chooses between `keepEarlier` and `replaceEarlier`.
 */
export function useSendDraft(recipients) {
  const { dispatch, getState } = useStore();
  const navigation = useNavigation();
  const openStep = useOpenStep();
  const [sendRequest] = useSendRequestMutation();
  const [cancelRequest] = useCancelRequestMutation();
  const [attempt, setAttempt] = useState({});
  const running = useRef(false);

  function finish(request) {
    const detail = { name: 'Request', params: { requestId: request.id } };
    navigation.dispatch((state) =>
      CommonActions.reset({ ...state, index: 1, routes: [state.routes[0], detail] }),
    );
    dispatch(draftSent());
    succeed();
  }

  function refuseTime(message) {
    dispatch(timeRefused(message));
    openStep('DetailsStep');
  }

  async function post() {
    const { trip, tried } = selectDraft(getState());
    const { departAt, problem } = readDeparture(trip, Date.now());
    // After a lost reply only the server knows whether the request was in time.
    if (problem && !tried) return refuseTime(problem);

    const clientKey = tried?.clientKey ?? newClientKey();
    const body = { clientKey, ...routeFields(trip), ...trip.details, departAt, ...recipients };
    dispatch(sendTried(body));
    const { data: request, error } = await sendRequest(body);
    if (request) {
      return isEarlierVersion(request, body, tried ?? body)
        ? { earlier: request }
        : finish(request);
    }
    if (!tried && error.status < 500) dispatch(keySpent());
    return error.fields?.departAt ? refuseTime(error.fields.departAt) : { error };
  }

  async function replace() {
    const { id, status } = attempt.earlier;
    if (status === 'open') {
      const { error } = await cancelRequest({ requestId: id });
      if (error) return { error };
    }
    dispatch(keySpent());
    return post();
  }

  const onceAtATime = (work) => async () => {
    if (running.current) return;
    running.current = true;
    setAttempt({ sending: true });
    setAttempt((await work()) ?? {});
    running.current = false;
  };

  return {
    ...attempt,
    send: onceAtATime(post),
    replaceEarlier: onceAtATime(replace),
    keepEarlier() {
      setAttempt({});
      finish(attempt.earlier);
    },
    dismiss: () => setAttempt({}),
  };
}
