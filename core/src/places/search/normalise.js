// How names and typed text become comparable. The directory's builder uses the same functions.

const wordSet = (words) => new Set(words.split(' '));

const CONNECTIVES = wordSet(
  'a ad agli ai al all alla alle allo am an at con d da dal de degli dei del dell della delle ' +
    'dello der des di du e ed en i il im in l la le les li lo near nel nell nella nelle of on ' +
    'presso su sugli sui sul sull sulla sulle sullo sur the to',
);
const SAINTS = wordSet('s saint sainte san sankt sant santa santi santo ss st sta ste');

const SHORT_FORM = /\b(?:v\.le|p\.(?:zz?a|le)|c\.(?:so|da|le)|l\.go|b ?& ?b)\b/;
// "M.te" for Monte, "B.mo" for Balsamo. An "S." is a saint, so it is left out.
const CONTRACTION = /\b[b-df-hl-nprtv]\.(?:c[ao]|[lnt][aeo]|m[aeo]|mare|[rs]e)\b/;
const HOUSE_NUMBER = /\d+\/[a-z\d]{1,2}\b/;
// Latin letters, their combining accents, and digits.
const LETTERS = /[a-z\d\u00c0-\u00d6\u00d8-\u00f6\u00f8-\u024f\u0300-\u036f]+/;
const WORD = new RegExp(
  [SHORT_FORM, CONTRACTION, HOUSE_NUMBER, LETTERS].map(({ source }) => source).join('|'),
  'gi',
);
const NOT_ASCII = /[^ -~]/;
const PLAIN_LETTERS = { ß: 'ss', æ: 'ae', ø: 'o', œ: 'oe', đ: 'd', ł: 'l', ı: 'i' };

/** Lower case with no accents. */
export function fold(text) {
  const lower = text.toLowerCase();
  if (!NOT_ASCII.test(lower)) return lower;
  return lower
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[ßæøœđłı]/g, (letter) => PLAIN_LETTERS[letter]);
}

/** The words of a text, folded, each with its `start` and `end` in the text. */
export function splitWords(text) {
  const words = [];
  for (let match = WORD.exec(text); match; match = WORD.exec(text)) {
    const folded = fold(match[0]).replace(/ /g, '');
    if (folded) words.push({ text: folded, start: match.index, end: WORD.lastIndex });
  }
  return words;
}

/** A name as it stands in an id: "Sant'Agata sui Due Golfi" gives "sant-agata-sui-due-golfi". */
export const slug = (name) =>
  fold(name)
    .match(/[a-z\d]+/g)
    .join('-');

/** Whether a word is a contraction such as "m.te", other than those of streets and stations. */
export const isContraction = (word) => word[1] === '.' && !SHORT_FORM.test(word);

export const isSaint = (word) => SAINTS.has(word);

/** A word as it stands in a key: nothing for a connective, and "san" for every form of saint. */
export function keyWord(word) {
  if (CONNECTIVES.has(word)) return '';
  return isSaint(word) ? 'san' : word;
}
