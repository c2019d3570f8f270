import { useStore } from 'react-redux';
import { draftReplaced, selectDraft, tripOffered } from './draftSlice';
import { BLANK_TRIP, isStarted } from './draftTrip';
import { repeatOf, returnOf } from './tripCopies';
import { firstStepFor, useOpenStep } from './useOpenStep';

/** The ways to start a request. Over a draft in progress, Step 1 asks first. */
export function useStartRequest() {
  const { dispatch, getState } = useStore();
  const openStep = useOpenStep();

  function start(trip) {
    const draft = selectDraft(getState());
    const mustAsk = draft.edited && isStarted(draft.trip);
    dispatch(mustAsk ? tripOffered(trip) : draftReplaced(trip));
    openStep(mustAsk ? 'RouteStep' : firstStepFor(trip));
  }

  return {
    newRequest: () => start(BLANK_TRIP),
    askDriver: (driverId) => start({ ...BLANK_TRIP, target: 'favourites', driverIds: [driverId] }),
    repeat: (request) => start(repeatOf(request, Date.now())),
    returnTrip: (request) => start(returnOf(request, Date.now())),
  };
}
