import { useDispatch, useSelector } from 'react-redux';
import { copyOffered, draftReplaced, selectDraft } from './draftSlice';
import { repeatOf, returnOf } from './tripCopies';
import { useOpenStep } from './useOpenStep';

/** Starts a draft from an earlier request, at Step 2. Over a draft in progress, Step 1 asks first. */
export function useRepeatTrip() {
  const dispatch = useDispatch();
  const openStep = useOpenStep();
  const edited = useSelector((state) => selectDraft(state).edited);

  const startWith = (copyOf) => (request) => {
    const copy = copyOf(request, Date.now());
    dispatch(edited ? copyOffered(copy) : draftReplaced(copy));
    openStep(edited ? 'RouteStep' : 'DetailsStep');
  };

  return { repeat: startWith(repeatOf), returnTrip: startWith(returnOf) };
}
