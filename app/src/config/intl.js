// Each of these stands in for a part of Intl that Hermes lacks, or has only in part.
import '@formatjs/intl-getcanonicallocales/polyfill.js';
import '@formatjs/intl-locale/polyfill.js';
import '@formatjs/intl-pluralrules/polyfill.js';
import '@formatjs/intl-numberformat/polyfill.js';
import '@formatjs/intl-datetimeformat/polyfill.js';
import '@formatjs/intl-listformat/polyfill.js';
import '@formatjs/intl-displaynames/polyfill.js';
import './localeData';
import '@formatjs/intl-datetimeformat/add-golden-tz.js';
