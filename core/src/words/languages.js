import { formatList, phrase } from '../language.js';

// Hermes has no Intl.DisplayNames, and its polyfill's data is far larger than this list.
const NAMES = {
  it: phrase('Italian'),
  en: phrase('English'),
  fr: phrase('French'),
  de: phrase('German'),
  es: phrase('Spanish'),
  pt: phrase('Portuguese'),
  ru: phrase('Russian'),
  ar: phrase('Arabic'),
  zh: phrase('Chinese'),
  ja: phrase('Japanese'),
  ko: phrase('Korean'),
  nl: phrase('Dutch'),
  pl: phrase('Polish'),
  ro: phrase('Romanian'),
  sq: phrase('Albanian'),
  uk: phrase('Ukrainian'),
  el: phrase('Greek'),
  tr: phrase('Turkish'),
  he: phrase('Hebrew'),
  hi: phrase('Hindi'),
};

/** The languages that the app offers a driver. Any other is shown by its code. */
export const NAMED_LANGUAGES = Object.keys(NAMES);

export const languageName = (code) => NAMES[code]?.() ?? code.toUpperCase();

/** "English and Italian". */
export const languagesLine = (codes) => formatList(codes.map(languageName));
