import { once } from 'es-toolkit/function/once';
import { ABBREVIATIONS } from './abbreviations';
import { NUMBER_WORDS, ORDINAL_ENDINGS } from './ordinals';

/** Fewer letters than these begin too many words to stand for one. */
const BEGUN_WORD = 2;
const BEGUN_NUMBER = 4;

interface Dictionary {
  /** A word's other forms. A number's plain figures are one of them. */
  forms: Map<string, string[]>;
  /** The words that have abbreviations. */
  fullWords: string[];
  /** Those and the numbers in words, by their first letters. */
  byStart: Map<string, string[]>;
}

function add(map: Map<string, string[]>, key: string, more: string[]): void {
  map.set(key, map.get(key)?.concat(more) ?? more);
}

/** Made at the first search, so that launching does not pay for it. */
const dictionary = once((): Dictionary => {
  const shortened = Object.values(ABBREVIATIONS)
    .flat()
    .map((entry) => entry.split(', '));
  const numbers = NUMBER_WORDS.flatMap((series) =>
    series.map((word, index) => [word, `${index + 1}`]),
  );
  const forms = new Map<string, string[]>();
  const byStart = new Map<string, string[]>();
  for (const group of [...shortened, ...numbers]) {
    for (const form of group) add(forms, form, group);
    add(byStart, group[0]!.slice(0, BEGUN_WORD), [group[0]!]);
  }
  return { forms, byStart, fullWords: shortened.map(([full]) => full!) };
});

export const isFigures = (word: string): boolean => /^\d+$/.test(word);

/** `42nd` as its figures and its ending. */
const numberParts = (word: string): string[] =>
  /^(\d+)(\D*)$/.exec(word)?.slice(1) ?? [];

/** All that means the same as the word; nothing for an ordinary one. */
export function formsOf(word: string): string[] {
  const { forms } = dictionary();
  const [figures, ending] = numberParts(word);
  return figures && (!ending || ORDINAL_ENDINGS.includes(ending))
    ? (forms.get(figures) ?? [figures])
    : (forms.get(word) ?? []);
}

/** The same, and those of what it may become: `squ` gives `sq`, `42n` `42`. */
export function formsOfBegun(word: string): string[] {
  const [figures, ending] = numberParts(word);
  if (figures) {
    const begun = ORDINAL_ENDINGS.some((each) => each.startsWith(ending!));
    return begun ? formsOf(figures) : [];
  }
  const completed = dictionary().byStart.get(word.slice(0, BEGUN_WORD)) ?? [];
  return completed
    .filter((full) => full.startsWith(word))
    .map(formsOf)
    .filter((forms) => word.length >= BEGUN_NUMBER || !forms.some(isFigures))
    .concat([formsOf(word)])
    .flat();
}

/** The words that have abbreviations and begin with this letter. */
export function fullWordsFrom(letter: string): string[] {
  return dictionary().fullWords.filter((full) => full.startsWith(letter));
}
