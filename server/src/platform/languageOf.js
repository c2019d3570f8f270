import Negotiator from 'negotiator';
import { LANGUAGES, SOURCE_LANGUAGE } from '#core';

const SPOKEN = Object.keys(LANGUAGES);

/** The language that a call, or anything else with `headers`, asks for in Accept-Language. */
export const languageOf = (request) => new Negotiator(request).language(SPOKEN) ?? SOURCE_LANGUAGE;
