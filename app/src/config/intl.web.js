// Browsers have all of Intl, so they load no polyfills.
