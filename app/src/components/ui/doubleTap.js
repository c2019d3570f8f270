/** A second tap this soon after a first, and this near to it, is taken for half of a double tap. */
export const DOUBLE_TAP = { ms: 450, distance: 24 };
