import { LANGUAGES, SOURCE_LANGUAGE } from '@private-driver/core/language';
import { getLocales } from 'expo-localization';

/** The first of the device's languages that the app speaks. */
export const deviceLanguage =
  getLocales().find(({ languageCode }) => languageCode in LANGUAGES)?.languageCode ??
  SOURCE_LANGUAGE;
