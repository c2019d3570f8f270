import { lazyModuleHook } from '../../hooks/lazyModuleHook';

/** The exports of core's roads, or null until they have loaded. They are too large to wait for. */
export const useRoads = lazyModuleHook(() => import('@private-driver/core/roads/index'));
