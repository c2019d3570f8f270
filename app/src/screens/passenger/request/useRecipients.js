import { LIMITS } from '@private-driver/core/limits';
import { skipToken } from '@reduxjs/toolkit/query';
import { useFavouritesQuery } from '../../../store/driversApi';
import { useReachQuery } from '../../../store/tripsApi';

export const asMoreArea = ({ level, code }) => ({ level, placeCode: code });

/** Whether every driver that `area` reaches is reached by `outer` too. */
const liesIn = (area, outer) => [area.code, area.province, area.region].includes(outer.code);

function useMode(asking, recipients, extra) {
  const query = useReachQuery(recipients ? { ...recipients, ...asking } : skipToken);
  return { recipients, reach: query.currentData, counting: query.isFetching, ...extra };
}

/**
 * What a `choice` of recipients comes to for a trip between the places `from` and `to`.
 *
 * `modes` are the four ways to address drivers, and `chosen` is the one in use with its further
 * areas. Each has the `recipients` fields that it would send and its live `reach`, which with a
 * `requestId` leaves out those who have that request. `withArrival` is the same for adding the
 * arrival's area, and `ends` holds the areas around each end that lies in Italy.
 */
export function useRecipients({ choice, from, to, directory, party, requestId }) {
  const asking = { passengers: party.passengers, luggage: party.luggage, requestId };
  const ends = [from, to]
    .map((place, index) => ({ isDeparture: index === 0, areas: directory.areasOf(place) }))
    .filter(({ areas }) => areas);
  const areaMode = (level) => {
    const area = directory.findArea(level, choice.areaCodes[level]) ?? ends[0].areas[level];
    return [{ target: level, targetCode: area.code }, { area }];
  };

  const { data: favourites } = useFavouritesQuery();
  const available = (favourites ?? []).filter((driver) => driver.available);
  const drivers = available.filter(({ id }) => choice.driverIds?.includes(id) ?? true);
  const driverIds = drivers.map(({ id }) => id);

  const modes = {
    region: useMode(asking, ...areaMode('region')),
    province: useMode(asking, ...areaMode('province')),
    municipality: useMode(asking, ...areaMode('municipality')),
    favourites: useMode(asking, available.length ? { target: 'favourites', driverIds } : null, {
      drivers,
    }),
  };

  const mode = modes[choice.target] ?? sameDriverMode(choice.sameDriver, favourites);
  const moreAreas = mode.area
    ? choice.moreAreas
        .map(({ level, placeCode }) => directory.findArea(level, placeCode))
        .filter((area) => area && !liesIn(area, mode.area))
    : [];
  const areas = mode.area ? [mode.area, ...moreAreas] : [];
  const including = (more) => ({ ...mode.recipients, moreAreas: more.map(asMoreArea) });
  const widened = useMode(asking, moreAreas.length ? including(moreAreas) : null);

  const arrival = ends[1]?.areas[choice.target];
  const lacksArrival = arrival && !areas.some((area) => liesIn(arrival, area));
  const withArrival = useMode(
    asking,
    lacksArrival && moreAreas.length < LIMITS.moreAreas ? including([...moreAreas, arrival]) : null,
    { area: arrival },
  );

  return {
    modes,
    chosen: { ...mode, ...(widened.recipients && widened), areas, moreAreas },
    withArrival,
    ends,
    favourites,
    /** How many of the favourites that were chosen can no longer be asked. */
    lostFavourites: favourites && choice.driverIds ? choice.driverIds.length - drivers.length : 0,
  };
}

/** Only a favourite can be asked alone, so the driver of the way out may have to become one. */
const sameDriverMode = (driver, favourites) => ({
  recipients: { target: 'favourites', driverIds: [driver.id] },
  reach: { drivers: 1 },
  drivers: [driver],
  newFavourite: favourites?.some(({ id }) => id === driver.id) ? null : driver.id,
});
