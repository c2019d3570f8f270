/** Joins class names, leaving out the falsy ones. */
export const classes = (...names) => names.filter(Boolean).join(' ');
