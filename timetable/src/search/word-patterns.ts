import { range } from 'es-toolkit/math/range';
import { formsOf, formsOfBegun, fullWordsFrom, isFigures } from './equivalents';
import { ORDINAL_ENDINGS } from './ordinals';

/*
 * Each function gives the source of a regular expression for how a name's word
 * may start, given a typed one, and takes in all that the one before it does.
 * Without a JIT, that is many times quicker than comparing words in a loop.
 * Folded words hold only letters and digits, so nothing needs escaping.
 */

const SHORTEST_WITH_A_SLIP = 5;
/** A slip's pattern grows with the square of the word's length. */
const LONGEST_WITH_A_SLIP = 30;

const LETTER = '[^ \\d|+]';
export const WORD_END = '(?![^ ])';
const ORDINAL_ENDING = `(?:${ORDINAL_ENDINGS.join('|')})?`;

/** From a hiragana to the katakana of the same sound. */
const KANA_SHIFT = 0x60;

export const anyOf = (patterns: readonly string[]): string =>
  `(?:${[...new Set(patterns)].join('|')})`;

/** Feeds give readings in either syllabary, and keyboards start in hiragana. */
function eitherKana(text: string): string {
  return text.replace(/[ぁ-ゖァ-ヶ]/g, (kana) => {
    const shift = kana < 'ァ' ? KANA_SHIFT : -KANA_SHIFT;
    return `[${kana}${String.fromCharCode(kana.charCodeAt(0) + shift)}]`;
  });
}

const spelled = (form: string): string =>
  isFigures(form) ? `0*${form}${ORDINAL_ENDING}` : form;

/** An abbreviation counts only whole: `square` finds `Sq`, but not `Squid`. */
const whole = (forms: string[]): string[] =>
  forms.length > 0 ? [anyOf(forms.map(spelled)) + WORD_END] : [];

/** Its own letters. A number is all there: `42` is not yet `421`. */
export function asTyped(word: string): string {
  return eitherKana(word) + (/\d$/.test(word) ? '(?!\\d)' : '');
}

/** Also its abbreviation or full word, and a number in any of its forms. */
export function asUsual(word: string): string {
  return anyOf([asTyped(word), ...whole(formsOf(word))]);
}

/** Its letters across spaces, with `oe` and `ö`, which folds to `o`, alike. */
export function acrossSpaces(word: string): string {
  const pieces = word.replace(/([aou])e/g, '$1').match(/\d+|\S/gu)!;
  return eitherKana(pieces.join(' ?')).replace(/[aou]/g, '$&(?: ?e)?');
}

/** `timessquare` and `5thave` as two words, of which one has other forms. */
function compounds(word: string): string[] {
  const patterns: string[] = [];
  for (let cut = 1; cut < word.length; cut++) {
    const [head, tail] = [word.slice(0, cut), word.slice(cut)];
    const [heads, tails] = [formsOf(head), formsOfBegun(tail)];
    if (heads.length + tails.length === 0) continue;
    if (isFigures(word.slice(cut - 1, cut + 1))) continue;
    const first = anyOf([acrossSpaces(head), ...heads.map(spelled)]);
    patterns.push(`${first} ?${anyOf([asTyped(tail), ...whole(tails)])}`);
  }
  return patterns;
}

/** Also unfinished, or joined where the name has a space. */
export function loosely(word: string): string {
  const [first, second] = word.split(' ');
  return anyOf([
    acrossSpaces(word),
    // Two that were read as one may still stand apart, in either order.
    ...(second ? [`${first}.* ${second}`, `${second}.* ${first}`] : []),
    ...whole(formsOfBegun(word)),
    ...compounds(word),
    ...(isFigures(word) ? [`[a-z]+${asTyped(word)}`] : []),
  ]);
}

/** One letter wrong, extra, missing, or swapped with the next. */
function oneSlip(letters: string[]): string {
  const from = (index: number): string => letters.slice(index).join('');
  // Nested, so that most words are ruled out by their first two letters.
  return letters.reduceRight(
    (slipLater, letter, index) =>
      anyOf([
        letter + slipLater,
        `${LETTER}?${from(index + 1)}`,
        LETTER + from(index),
        (letters[index + 1] ?? '') + letter + from(index + 2),
      ]),
    '',
  );
}

function slips(word: string): string[] {
  const letters = [...word].map(eitherKana);
  if (letters.length === SHORTEST_WITH_A_SLIP - 1) {
    // A whole word that only a missing inner letter makes too short.
    return range(1, letters.length).map((gap) =>
      [...letters.slice(0, gap), LETTER, ...letters.slice(gap), WORD_END].join(
        '',
      ),
    );
  }
  if (letters.length < SHORTEST_WITH_A_SLIP) return [];
  if (letters.length > LONGEST_WITH_A_SLIP) return [];
  const slip = oneSlip(letters);
  const meant = new RegExp(`^${slip}`);
  const fullWords = fullWordsFrom(word[0]!).filter((full) => meant.test(full));
  return [slip, ...whole(fullWords.flatMap(formsOf))];
}

/** Also with one slip, unless it is a number: `23` is never `28`. */
export function withASlip(word: string): string {
  const isNumber = /\d/.test(word) || formsOf(word).some(isFigures);
  return anyOf([loosely(word), ...(isNumber ? [] : slips(word))]);
}
