import { difference } from 'es-toolkit/array/difference';
import { foldWords } from '../format/fold';
import { NAME_BREAK } from '../format/search-keys';
import { CONJUNCTIONS } from './abbreviations';
import { formsOf } from './equivalents';
import {
  acrossSpaces,
  anyOf,
  asTyped,
  asUsual,
  loosely,
  withASlip,
  WORD_END,
} from './word-patterns';

/** More than tell two names apart, and few enough to bound backtracking. */
const MOST_WORDS = 10;

/** Scripts that are written without spaces between words. */
const UNSPACED_SCRIPT =
  /[\u0e00-\u0eff\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af]/;

const NAME_START = `(?:^|[${NAME_BREAK}]) `;
const NAME_END = `(?:$| [${NAME_BREAK}])`;
const SPACE = `(?: ${anyOf(CONJUNCTIONS)})? `;
const NEXT_WORD = `[^ ]*${SPACE}`;

export interface Searchable {
  /** See `searchTerms`. */
  terms: string;
}

/** Without the "and" of a corner, and with `forty second` as one word. */
function meantWords(typed: string[]): string[] {
  const words: string[] = [];
  typed.forEach((word, index) => {
    // A last `y` or `e` is rather Avenue Y, or East.
    const joins = index > 0 && (index < typed.length - 1 || word.length > 1);
    if (joins && CONJUNCTIONS.includes(word)) return;
    const pair = `${words.at(-1)} ${word}`;
    if (formsOf(pair).length > 0) words.splice(-1, 1, pair);
    else words.push(word);
  });
  return words;
}

const startOf = (word: string): string =>
  UNSPACED_SCRIPT.test(word) ? '' : ' ';

/** Where each word may start: also after those before it, as in `de kalb`. */
function joinedStarts(words: string[]): string[] {
  let before = '';
  return words.map((word, index) => {
    // `4 2` is not 42.
    const apart = /^\d/.test(word) && /\d$/.test(words[index - 1] ?? '');
    const lead = before && !apart ? `(?:${before})?` : '';
    before = lead + acrossSpaces(word);
    return startOf(word) + lead;
  });
}

/** A way to match: patterns that all have to be in the terms. */
type Way = string[];

/**
 * The ways to match, best first: in each place, the letters typed come before
 * their other forms. The last way takes in all the others.
 */
function waysToMatch(typed: string[]): Way[] {
  const words = meantWords(typed);
  const [literal, usual] = [typed.map(asTyped), words.map(asUsual)];
  const inOrder = (start: string, between: string, end = ''): Way[] =>
    [literal, usual].map((each) => [start + each.join(between) + end]);
  const wordStart = startOf(words[0]!);
  const starts = joinedStarts(words);
  const forgiving = (patterns: string[]): Way[] => [
    [NAME_START + patterns.join(`(?:${NEXT_WORD})?`)],
    patterns.map((pattern, index) => starts[index] + pattern),
  ];
  return [
    ...inOrder(NAME_START, SPACE, NAME_END),
    // A corner's other name, `B/A`, follows those that are shown starting so.
    ...inOrder('^ ', NEXT_WORD),
    ...inOrder(NAME_START, NEXT_WORD),
    [wordStart + usual.join(SPACE) + WORD_END],
    ...inOrder(wordStart, NEXT_WORD),
    typed.map((word, index) => startOf(word) + literal[index]),
    words.map((word, index) => startOf(word) + usual[index]),
    ...forgiving(words.map(loosely)),
    ...forgiving(words.map(withASlip)),
  ];
}

function holding<T extends Searchable>(items: readonly T[], way: Way): T[] {
  // The longest tends to leave the fewest for the others.
  return [...way]
    .sort((a, b) => b.length - a.length)
    .reduce((left, pattern) => {
      const expression = new RegExp(pattern);
      return left.filter((item) => expression.test(item.terms));
    }, items as T[]);
}

/**
 * What the text finds, in batches from the best match to the worst, each in the
 * order given: the whole name, its start, words in order, words in any order,
 * and then what had to be forgiven.
 */
export function* matchesOf<T extends Searchable>(
  items: readonly T[],
  text: string,
): Generator<T[]> {
  const typed = foldWords(text).slice(0, MOST_WORDS);
  if (typed.length === 0) return;
  const ways = waysToMatch(typed);
  let left = holding(items, ways.pop()!);
  for (const way of ways) {
    if (left.length <= 1) break;
    const batch = holding(left, way);
    yield batch;
    if (batch.length > 0) left = difference(left, batch);
  }
  yield left;
}

/** The first items of the batches, each once. Later batches cost nothing. */
export function firstOf<T>(batches: Iterable<T[]>, count = Infinity): T[] {
  const first = new Set<T>();
  for (const batch of batches) {
    for (const item of batch) {
      if (first.add(item).size >= count) return [...first].slice(0, count);
    }
  }
  return [...first];
}
