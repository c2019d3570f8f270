// A browser would buzz for far longer than a phone's tick, so it stays still.
export const tick = () => {};
export const succeed = () => {};
