import type { Translations } from '@offline-transit/timetable/format';
import { compact } from 'es-toolkit';
import type { Notes } from './notes';
import type { Reading } from './table';
import {
  recordKey,
  valueKey,
  type Field,
  type Translated,
} from './translation-rows';

/** A feed that is being read, once its translations are. */
export interface Translating extends Reading {
  translator: Translator;
}

export const UNTRANSLATED: Translations = Object.freeze({});

/** Finds the translations of a feed's names as its tables are read. */
export class Translator {
  /** Whether some are for one row of stop_times.txt, which is slow to ask. */
  readonly namesCalls: boolean;
  private readonly used = new Set<Translated>();
  /** By their content, so that equal translations are one object. */
  private readonly given = new Map<string, [name: string, Translations]>();

  constructor(private readonly rows: Map<string, Translated>) {
    const ofCalls = recordKey('stop_headsign', '');
    this.namesCalls = [...rows.keys()].some((key) => key.startsWith(ofCalls));
  }

  /** Those of the record go before those of its value. */
  of(field: Field, name: string, id?: string): Translations {
    if (!name || this.rows.size === 0) return UNTRANSLATED;
    const keys = [valueKey('any', name), valueKey(field, name)];
    if (id !== undefined) keys.push(recordKey(field, id));
    const found = compact(keys.map((key) => this.rows.get(key)));
    if (found.length === 0) return UNTRANSLATED;
    for (const each of found) this.used.add(each);
    const all = Object.assign({}, ...found.map((each) => each.translations));
    const key = JSON.stringify([name, all]);
    if (!this.given.has(key)) this.given.set(key, [name, all]);
    return this.given.get(key)![1];
  }

  /** Gives each translated name its entry in the feed's own language. */
  finish(language: string | undefined, notes: Notes): void {
    if (language) {
      for (const [name, all] of this.given.values()) all[language] = name;
    }
    for (const each of this.rows.values()) {
      if (this.used.has(each)) continue;
      const place = { file: 'translations.txt', line: each.line };
      notes.at('unusedTranslation', place, each.subject);
    }
  }
}
