/** Only a web page has a language of its own. */
export function setPageLanguage() {}
