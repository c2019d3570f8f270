import { useDispatch } from 'react-redux';
import { copyOffered } from './draftSlice';
import { stepNeeded } from './readDraft';
import { useDraft } from './useDraft';
import { useOpenStep } from './useOpenStep';

/**
 * The request that is not sent yet, as `{title, resume}`, or null. Reading it also loads the
 * directory, so that a browser can suggest places after it has gone offline.
 */
export function useUnsentDraft() {
  const dispatch = useDispatch();
  const openStep = useOpenStep();
  const draft = useDraft();
  const { fromName, toName } = draft.route?.summary ?? {};
  if (!fromName && !toName) return null;

  return {
    title: [fromName, toName].filter(Boolean).join(' → '),
    resume() {
      dispatch(copyOffered(null));
      openStep(stepNeeded(draft, draft.route, Date.now()));
    },
  };
}
