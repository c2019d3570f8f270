import { useSelector } from 'react-redux';
import { selectDraft } from './draftSlice';
import { readRoute } from './readDraft';
import { useDirectory } from '../../../components/places/useDirectory';

/** The draft with its `route` read from the `directory`. Both are null until that has loaded. */
export function useDraft() {
  const draft = useSelector(selectDraft);
  const directory = useDirectory();
  const { from, to } = draft.trip;
  return {
    ...draft,
    started: Boolean(from.id || to.id),
    directory,
    route: directory && readRoute(draft.trip, directory),
  };
}
