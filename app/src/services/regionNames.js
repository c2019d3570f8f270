// Hermes has no names for countries.
import '@formatjs/intl-displaynames/polyfill.js';
import '@formatjs/intl-displaynames/locale-data/en.js';
import '@formatjs/intl-displaynames/locale-data/it.js';

/** `regionNames('it-IT').of('DE')` is "Germania". */
export const regionNames = (tag) => new Intl.DisplayNames(tag, { type: 'region' });
