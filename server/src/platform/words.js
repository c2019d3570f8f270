import { fold } from '#core';

/** The words of a text in any script, without case, accents or punctuation. */
export const wordsIn = (text) => fold(text).match(/[\p{L}\p{N}]+/gu) ?? [];
