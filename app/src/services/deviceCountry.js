import { getLocales } from 'expo-localization';

/** The region that the device is set to, such as "IT", if it has one. */
export const deviceCountry = getLocales()[0]?.regionCode;
