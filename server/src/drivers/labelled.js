import { inLanguage, profilePartName } from '#core';
import { languageOf } from '../platform/languageOf.js';

/** Wraps a handler that gives a profile, to name its missing parts in the caller's language. */
export const labelled = (handler) => async (request) => {
  const profile = await handler(request);
  const missing = inLanguage(languageOf(request), () =>
    profile.missing.map(({ key }) => ({ key, label: profilePartName(key) })),
  );
  return { ...profile, missing };
};
