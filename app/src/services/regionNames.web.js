/** `regionNames('it-IT').of('DE')` is "Germania". */
export const regionNames = (tag) => new Intl.DisplayNames(tag, { type: 'region' });
