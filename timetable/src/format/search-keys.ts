import { foldTokens, foldWords } from './fold';

/**
 * What search reads: each word after a space. The first name's words lead, in
 * order. Punctuated words follow again as one, so "johns" finds "John's".
 */
export function searchTerms(names: readonly string[]): string {
  const leading = foldWords(names[0] ?? '');
  const others = new Set(
    names.flatMap(foldTokens).flatMap((words) => [...words, words.join('')]),
  );
  for (const word of leading) others.delete(word);
  return ` ${[...leading, ...others].join(' ')}`;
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
