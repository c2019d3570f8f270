/** A phone's own Back reaches a Modal by itself. */
export function useBrowserBack() {}
