// Browsers know every time zone, so they load no polyfills.
