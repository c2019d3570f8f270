import { I18n } from '@lingui/core';

/** `tag` is the locale of dates and numbers. A new language is a line here and its catalogue. */
export const LANGUAGES = {
  en: { name: 'English', tag: 'en-GB', load: () => import('../locales/en.js') },
  it: { name: 'Italiano', tag: 'it', load: () => import('../locales/it.js') },
};

/** The language that the code is written in, and that a caller gets unless they ask. */
export const SOURCE_LANGUAGE = 'en';

// Lingui decodes "\u0041" and "\x41" in a finished sentence, so also in a name that was put into it.
const asText = (value) => (typeof value === 'string' ? value.replaceAll('\\', '\\u005c') : value);

class Translator extends I18n {
  _(id, values) {
    const given = Object.entries(id.values ?? values ?? {});
    const safe = Object.fromEntries(given.map(([name, value]) => [name, asText(spoken(value))]));
    return typeof id === 'string' ? super._(id, safe) : super._({ ...id, values: safe });
  }
}

/** What the app's macros and `say` translate with. */
export const i18n = new Translator({
  locale: SOURCE_LANGUAGE,
  locales: [LANGUAGES[SOURCE_LANGUAGE].tag],
  messages: { [SOURCE_LANGUAGE]: {} },
});

export async function loadLanguage(language) {
  i18n.load(language, (await LANGUAGES[language].load()).messages);
}

export const switchLanguage = (language) => i18n.activate(language, [LANGUAGES[language].tag]);

/** Runs `work`, which must not wait for anything, in one language, and gives its result. */
export function inLanguage(language, work) {
  const before = i18n.locale;
  switchLanguage(language);
  try {
    return work();
  } finally {
    switchLanguage(before);
  }
}

/** An English ICU message, written out at the call, in the language in use. */
export const say = (message, values) => i18n._(message, values);

/** A message that is worded later, by calling it, once its reader's language is known. */
export const phrase = (message, values) => () => i18n._(message, values);

/** A phrase or a finished text, as text. */
export const spoken = (words) => (typeof words === 'function' ? words() : words);

/** A phrase in the form that zod takes as a check's message. */
export const complaint = (message, values) => ({ error: () => i18n._(message, values) });

/** Makes a function that gives `create(tag)` for the language in use, made once for each. */
export function perLanguage(create) {
  const made = {};
  return () => (made[i18n.locale] ??= create(LANGUAGES[i18n.locale].tag));
}

const listFormat = perLanguage((tag) => new Intl.ListFormat(tag));

/** "A, B and C". */
export const formatList = (items) => listFormat().format(items);

const numberFormat = perLanguage((tag) => new Intl.NumberFormat(tag, { useGrouping: true }));

/** "1,200.5" or "1.200,5". */
export const formatNumber = (number) => numberFormat().format(number);
