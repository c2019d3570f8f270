import lingui from '@lingui/cli/api';

const babel = lingui.extractor;

// Core and the server run without Babel, so they call these where the app uses Lingui's macros.
const RUNTIME_CALL = /(?<![\w.]|function )(say|phrase|complaint)\(/g;
const HAS_WORDS = /@lingui\/core\/macro|\b(say|phrase|complaint)\(/;

/** Lingui's own extractor, taught the calls of `core/src/language.js`. */
export const extractor = {
  match: babel.match,
  extract: async (file, code, ...rest) =>
    HAS_WORDS.test(code) && babel.extract(file, code.replace(RUNTIME_CALL, 'i18n._('), ...rest),
};
