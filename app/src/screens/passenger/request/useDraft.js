import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { useRoads } from '../../../components/map/useRoads';
import { useDirectory } from '../../../components/places/useDirectory';
import { selectDraft } from './draftSlice';
import { readRoute } from './readDraft';

/** The draft with its `route` read from the `directory`. Both are null until that has loaded. */
export function useDraft() {
  const draft = useSelector(selectDraft);
  const directory = useDirectory();
  const roads = useRoads();
  const { trip } = draft;
  const route = useMemo(
    () => directory && readRoute(trip, directory, roads),
    [trip, directory, roads],
  );
  return { ...draft, directory, route };
}
