import { defineConfig } from '@lingui/cli';
import { formatter } from '@lingui/format-po';
import { LANGUAGES, SOURCE_LANGUAGE } from './core/src/language.js';
import { extractor } from './scripts/words/extractor.js';

export default defineConfig({
  sourceLocale: SOURCE_LANGUAGE,
  locales: Object.keys(LANGUAGES),
  catalogs: [
    {
      path: '<rootDir>/core/locales/{locale}',
      include: ['app/App.js', 'app/app.config.js', 'app/src', 'core/src', 'server/src'],
      exclude: ['**/data/**', 'core/src/language.js'],
    },
  ],
  format: formatter({ lineNumbers: false }),
  extractors: [extractor],
});
