import { keyWord, splitWords } from '../../core/src/places/search/normalise.js';

export const wordsOf = (name) => splitWords(name).map((word) => word.text);

/** A name with no spaces, accents or punctuation, for joining sources. */
export const plain = (name) => wordsOf(name).join('');

/** A name as the search index has it. */
export const keyOf = (name) => wordsOf(name).map(keyWord).filter(Boolean).join(' ');

/** The scale of sizes and weights: ten times the logarithm of a population. */
export const sizeOf = (population) => Math.round(10 * Math.log10(Math.max(population, 100)));
