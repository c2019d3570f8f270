import { lazyModuleHook } from '../../hooks/lazyModuleHook';

async function loadRoads() {
  const [directory, { openRoads }] = await Promise.all([
    import('@private-driver/core/places'),
    import('@private-driver/core/roads/open'),
  ]);
  return openRoads(directory);
}

/** `{estimateRoute, routeLine, carAccess}`, or null until they have loaded, as they are large. */
export const useRoads = lazyModuleHook(loadRoads);
