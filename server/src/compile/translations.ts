import {
  SIGNED,
  type Ranks,
  type Translations,
} from '@offline-transit/timetable/format';
import { compact, sortBy, uniq } from 'es-toolkit';
import { commonest, naturalKey } from './order';

export interface Named {
  name: string;
  translations: Translations;
}

export function languagesOf(all: Translations[]): string[] {
  return uniq(all.flatMap(Object.keys)).sort();
}

/** Undefined where there are none. Equal ones are written alike. */
export function translationsBy(
  languages: string[],
  textIn: (language: string) => string,
): Translations | undefined {
  const entries = languages.map((language) => [language, textIn(language)]);
  return entries[0] && Object.fromEntries(entries);
}

/** For records that become one: the commonest in each language. */
export function merged(all: Translations[]): Translations | undefined {
  return translationsBy(languagesOf(all), (language) =>
    commonest(compact(all.map((each) => each[language])))!,
  );
}

export function jsonOf(value: object | undefined): string | null {
  return value ? JSON.stringify(value) : null;
}

/**
 * Empty where no name has a translation.
 *
 * @param all In their order as signed. A `group` sorts before any name.
 */
export function ranksOf(
  all: { name: string; translations?: Translations; group?: number | null }[],
): Ranks[] {
  if (all.every(({ translations }) => !translations)) return [];
  const variants = all.flatMap(({ name, translations, group }, row) =>
    Object.entries({ [SIGNED]: name, ...translations }).map(
      ([language, text]) => ({ group, key: naturalKey(text), row, language }),
    ),
  );
  const ranks = all.map((): Ranks => ({}));
  sortBy(variants, ['group', 'key', 'row']).forEach(
    ({ row, language }, rank) => (ranks[row]![language] = rank),
  );
  return ranks;
}
