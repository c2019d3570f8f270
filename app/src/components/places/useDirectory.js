import { lazyModuleHook } from '../../hooks/lazyModuleHook';

/** The exports of core's place directory, or null until it has loaded. It is too large to wait for. */
export const useDirectory = lazyModuleHook(() => import('@private-driver/core/places'));
