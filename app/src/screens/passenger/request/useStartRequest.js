import { useStore } from 'react-redux';
import { copyOffered, draftReplaced, selectDraft } from './draftSlice';
import { BLANK_TRIP } from './draftTrip';
import { repeatOf, returnOf } from './tripCopies';
import { useOpenStep } from './useOpenStep';

/** The ways to start a request. Over a draft in progress, Step 1 asks first. */
export function useStartRequest() {
  const { dispatch, getState } = useStore();
  const openStep = useOpenStep();

  function start(trip) {
    const { edited } = selectDraft(getState());
    dispatch(edited ? copyOffered(trip) : draftReplaced(trip));
    openStep(edited || !trip.from.id ? 'RouteStep' : 'DetailsStep');
  }

  return {
    newRequest: () => start(BLANK_TRIP),
    askDriver: (driverId) => start({ ...BLANK_TRIP, target: 'favourites', driverIds: [driverId] }),
    repeat: (request) => start(repeatOf(request, Date.now())),
    returnTrip: (request) => start(returnOf(request, Date.now())),
  };
}
