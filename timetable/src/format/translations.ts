/**
 * A name by language tag. One that has any translation also has an entry for
 * its feed's own language, which holds it as signed.
 */
export type Translations = Record<string, string>;

/** For those of a pattern's headsigns that have any. */
export type HeadsignTranslations = [signed: string, Translations][];

/**
 * Where a name sorts in each of its languages, and under `SIGNED`. Ranks are of
 * one order, so a list can mix translated names with those that have none.
 */
export type Ranks = Record<string, number>;

export const SIGNED = 'signed';

/** A language, then perhaps a script, a region and variants. */
export const LANGUAGE_TAG =
  /^([a-z]{2,3})(?:-([a-z]{4})\b)?(?:-([a-z]{2}|\d{3})\b)?(?:-[a-z\d]{1,8})*$/i;

/** The entry of the first of `languages` that has one, else any under `SIGNED`. */
export function inLanguage<T>(
  entries: Record<string, T> | undefined,
  languages: readonly string[],
): T | undefined {
  return entries && entries[languages.find((tag) => tag in entries) ?? SIGNED];
}

/** What a row's column of `Translations` holds. */
export function translationsIn(json: string | null): Translations {
  return json === null ? {} : JSON.parse(json);
}
