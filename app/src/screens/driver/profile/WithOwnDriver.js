import { t } from '@lingui/core/macro';
import { Screen } from '../../../components/ui/Screen';
import { EmptyState, Unloaded } from '../../../components/ui/States';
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

/** Renders the screen `children(vehicle, driver)` while that vehicle is in the driver's fleet. */
export function WithOwnVehicle({ title, vehicleId, children }) {
  return (
    <WithOwnDriver title={title}>
      {(driver, query) => {
        const vehicle = driver.vehicles.find(({ id }) => id === vehicleId);
        if (vehicle) return children(vehicle, driver);
        return (
          <Screen title={title}>
            {query.isFetching || query.error ? (
              <Unloaded query={query} />
            ) : (
              <EmptyState icon="car-sport-outline" title={t`This vehicle is not in your fleet`} />
            )}
          </Screen>
        );
      }}
    </WithOwnDriver>
  );
}
