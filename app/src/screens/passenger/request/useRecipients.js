import { skipToken } from '@reduxjs/toolkit/query';
import { useFavouritesQuery } from '../../../store/driversApi';
import { useReachQuery } from '../../../store/tripsApi';

function useMode({ passengers, luggage }, recipients, extra) {
  const query = useReachQuery(recipients ? { ...recipients, passengers, luggage } : skipToken);
  return { recipients, reach: query.currentData, counting: query.isFetching, ...extra };
}

/**
 * Step 3's four modes, each with the `recipients` fields that it would send and its live `reach`.
 * `ends` holds the areas around each end of the trip that lies in Italy, departure first.
 */
export function useRecipients({ trip, route, directory }) {
  const ends = [route.from, route.to].map(directory.areasOf).filter(Boolean);
  const areaMode = (level) => {
    const area = directory.findArea(level, trip.areaCodes[level]) ?? ends[0][level];
    return [{ target: level, targetCode: area.code }, { area }];
  };

  const { data: favourites } = useFavouritesQuery();
  const available = (favourites ?? []).filter((driver) => driver.available).map(({ id }) => id);
  const driverIds = available.filter((id) => trip.driverIds?.includes(id) ?? true);

  const modes = {
    region: useMode(trip.details, ...areaMode('region')),
    province: useMode(trip.details, ...areaMode('province')),
    municipality: useMode(trip.details, ...areaMode('municipality')),
    favourites: useMode(
      trip.details,
      available.length ? { target: 'favourites', driverIds } : null,
    ),
  };
  const lacksFavourites = trip.target === 'favourites' && favourites && available.length === 0;
  const target = lacksFavourites ? 'province' : trip.target;

  return { modes, target, ends, favourites, driverIds };
}
