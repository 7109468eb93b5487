import { foldTokens, foldWords } from './fold';

/** Stands as a word between two names. */
export const NAME_BREAK = '|';

/**
 * What search reads: the words of each name in order, each after a space.
 * Punctuated words follow again as one, so that "johns" finds "John's" as it is
 * typed; a `+` keeps the first of them from counting as a name's start.
 */
export function searchTerms(names: readonly string[]): string {
  const folded = names.map((name) => foldWords(name).join(' '));
  const joined = names
    .flatMap(foldTokens)
    .flatMap((words) => (words.length > 1 ? words.join('') : []));
  const rest = joined.length > 0 ? ['+', ...new Set(joined)].join(' ') : '';
  const parts = new Set([...folded, rest].filter(Boolean));
  return ` ${[...parts].join(` ${NAME_BREAK} `)}`;
}

/** A code without case, punctuation or leading zeros. */
export function foldCode(code: string): string {
  return foldWords(code)
    .join('')
    .replace(/^0+(?=.)/, '');
}

/** Each code between spaces. `H01/S01` also counts as its two halves. */
export function searchCodes(codes: readonly string[]): string {
  const folded = new Set(
    codes.flatMap((code) => [code, ...code.split('/')]).map(foldCode),
  );
  folded.delete('');
  return folded.size > 0 ? ` ${[...folded].join(' ')} ` : '';
}
