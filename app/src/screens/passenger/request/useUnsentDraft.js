import { tripTitle } from '@private-driver/core/words/trip';
import { useDispatch } from 'react-redux';
import { tripOffered } from './draftSlice';
import { isStarted } from './draftTrip';
import { stepNeeded } from './readDraft';
import { useDraft } from './useDraft';
import { useOpenStep } from './useOpenStep';

/**
 * The request that is not sent yet, as `{title, resume}`, or null. Reading it also loads the
 * directory and the roads, so that a browser has them after it has gone offline.
 */
export function useUnsentDraft() {
  const dispatch = useDispatch();
  const openStep = useOpenStep();
  const draft = useDraft();
  if (!draft.route || !isStarted(draft.trip)) return null;

  return {
    title: tripTitle(draft.route.summary),
    resume() {
      dispatch(tripOffered(null));
      openStep(stepNeeded(draft, draft.route, Date.now()));
    },
  };
}
