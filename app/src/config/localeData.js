// Written by `npm run words`.
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-displaynames/locale-data/en.js';
import '@formatjs/intl-numberformat/locale-data/en-GB.js';
import '@formatjs/intl-datetimeformat/locale-data/en-GB.js';
import '@formatjs/intl-listformat/locale-data/en-GB.js';
import '@formatjs/intl-pluralrules/locale-data/it.js';
import '@formatjs/intl-displaynames/locale-data/it.js';
import '@formatjs/intl-numberformat/locale-data/it.js';
import '@formatjs/intl-datetimeformat/locale-data/it.js';
import '@formatjs/intl-listformat/locale-data/it.js';
