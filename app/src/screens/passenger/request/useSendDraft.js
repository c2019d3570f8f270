import { CommonActions, useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useStore } from 'react-redux';
import { useProvedAddress } from '../../../components/person/useProvedAddress';
import { succeed } from '../../../services/haptics';
import { newClientKey } from '../../../services/keys';
import { useSetFavouriteMutation } from '../../../store/driversApi';
import { useCancelRequestMutation, useSendRequestMutation } from '../../../store/tripsApi';
import {
  draftSent,
  earlierVersionSent,
  selectDraft,
  sendForgotten,
  sendTried,
  timeRefused,
} from './draftSlice';
import { readTimes, routeFields } from './readDraft';
import { STEPS, useOpenStep } from './useOpenStep';

/**
 * Sends the draft to the `recipients` of a mode, after making its `newFavourite` one. When a
 * version of it turns out to have been sent already, `earlier` is that request, and the passenger
 * chooses between `keepEarlier` and `replaceEarlier`. With `pauseAfter`, the request waits as `sent`
 * until `finish` is called.
 */
export function useSendDraft({ recipients, newFavourite }, { pauseAfter }) {
  const { dispatch, getState } = useStore();
  const navigation = useNavigation();
  const openStep = useOpenStep();
  const { guard, sheet } = useProvedAddress();
  const [sendRequest] = useSendRequestMutation();
  const [cancelRequest] = useCancelRequestMutation();
  const [setFavourite] = useSetFavouriteMutation();
  const [attempt, setAttempt] = useState({});
  const running = useRef(false);

  const currentDraft = () => selectDraft(getState());
  const isInSteps = () => STEPS.includes(navigation.getState().routes.at(-1).name);

  function finish(request) {
    const detail = { name: 'Request', params: { requestId: request.id } };
    if (isInSteps()) {
      const state = navigation.getState();
      navigation.dispatch(
        CommonActions.reset({ ...state, index: 1, routes: [state.routes[0], detail] }),
      );
    }
    dispatch(draftSent());
    succeed();
  }

  function refuseTime(message) {
    dispatch(timeRefused(message));
    if (isInSteps()) openStep('DetailsStep');
  }

  async function deliver(body) {
    try {
      if (newFavourite) await setFavourite({ driverId: newFavourite, favourite: true }).unwrap();
      return { request: await guard(() => sendRequest(body).unwrap()) };
    } catch (error) {
      return { error };
    }
  }

  async function post() {
    const { trip, tried, serial } = currentDraft();
    const { departure, fields } = readTimes(trip, Date.now());
    // After a lost reply only the server knows whether the request was in time.
    if (departure.problem && !tried) return refuseTime(departure.problem);

    const clientKey = tried?.clientKey ?? newClientKey();
    const body = { clientKey, ...routeFields(trip), ...trip.details, ...fields, ...recipients };
    dispatch(sendTried(clientKey));
    const { request, error } = await deliver(body);

    // A slow reply can find the draft replaced or changed, and must leave that work alone.
    if (currentDraft().serial !== serial) return;
    if (currentDraft().trip !== trip) {
      if (request) dispatch(earlierVersionSent());
      return { error };
    }

    if (!request) {
      if (!tried && error.status < 500) dispatch(sendForgotten());
      return error.fields?.departAt ? refuseTime(error.fields.departAt) : { error };
    }
    if (tried && request.status !== 'open' && request.status !== 'booked') return postAnew();
    if (request.differs) return { earlier: request };
    return pauseAfter && navigation.isFocused() ? { sent: request } : finish(request);
  }

  function postAnew() {
    dispatch(sendForgotten());
    return post();
  }

  async function replace() {
    const { id, status } = attempt.earlier;
    const { error } = status === 'open' ? await cancelRequest({ requestId: id }) : {};
    return error ? { error } : postAnew();
  }

  const onceAtATime = (work) => async () => {
    if (running.current) return;
    running.current = true;
    setAttempt({ sending: true });
    setAttempt((await work()) ?? {});
    running.current = false;
  };
  const finishWith = (request) => () => {
    setAttempt({});
    finish(request);
  };

  return {
    ...attempt,
    addressSheet: sheet,
    send: onceAtATime(post),
    replaceEarlier: onceAtATime(replace),
    keepEarlier: finishWith(attempt.earlier),
    finish: finishWith(attempt.sent),
    dismiss: () => setAttempt({}),
  };
}
