/** Letters that Unicode does not split into a base and an accent. */
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  ς: 'σ',
};
const UNSPLIT_LETTER = new RegExp(
  `[${Object.keys(PLAIN_LETTERS).join('')}]`,
  'g',
);

/** The words of a text, without case, accents or punctuation. */
export function foldWords(text: string): string[] {
  return (
    text
      .normalize('NFKD')
      .toLowerCase()
      .replace(/[\u0300-\u036f]/g, '')
      .replace(UNSPLIT_LETTER, (letter) => PLAIN_LETTERS[letter] ?? letter)
      .normalize('NFC')
      .match(/[\p{L}\p{N}\p{M}]+/gu) ?? []
  );
}

/** The runs of text between spaces, each as its words: `St-Roch` has two. */
export function foldTokens(text: string): string[][] {
  return text
    .split(/\s+/)
    .map(foldWords)
    .filter((words) => words.length > 0);
}

/** Equal for names with the same words, in any order. */
export function nameKey(name: string): string {
  return foldWords(name).sort().join(' ');
}
