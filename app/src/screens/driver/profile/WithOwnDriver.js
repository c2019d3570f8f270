import { Screen } from '../../../components/ui/Screen';
import { Unloaded } from '../../../components/ui/States';
import { useOwnDriverQuery } from '../../../store/ownDriverApi';

/** Renders the screen `children(driver, query)` once the driver's own profile has loaded. */
export function WithOwnDriver({ title, children }) {
  const query = useOwnDriverQuery();
  if (query.currentData) return children(query.currentData, query);
  return (
    <Screen title={title}>
      <Unloaded query={query} />
    </Screen>
  );
}
