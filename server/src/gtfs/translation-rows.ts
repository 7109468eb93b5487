import type { Translations } from '@offline-transit/timetable/format';
import { FeedError } from './feed-error';
import type { Fault } from './notes';
import { readTable, type Reading, type Row } from './table';
import { parseLanguage } from './values';

/** The columns whose translations are read, and the table of each. */
const TABLE_OF = {
  agency_name: 'agency',
  stop_name: 'stops',
  route_short_name: 'routes',
  route_long_name: 'routes',
  trip_headsign: 'trips',
  stop_headsign: 'stop_times',
};

export type Field = keyof typeof TABLE_OF;

const COLUMNS = [
  'table_name',
  'field_name',
  'language',
  'translation',
  'record_id',
  'record_sub_id',
  'field_value',
  // The older form, which translates a value in any column.
  'trans_id',
  'lang',
] as const;

type TranslationRow = Row<(typeof COLUMNS)[number]>;

/** The rows that translate one record's name, or one value. */
export interface Translated {
  translations: Translations;
  /** The first of them. */
  line: number;
  subject: string;
}

export const recordKey = (field: Field, id: string): string =>
  `${field} record ${id}`;

export const valueKey = (field: Field | 'any', name: string): string =>
  `${field} value ${name}`;

/** By `recordKey` and `valueKey`. No fault in this table stops a build. */
export async function readTranslationRows(
  reading: Reading,
): Promise<Map<string, Translated>> {
  const { notes } = reading;
  const all = new Map<string, Translated>();

  function onRow(row: TranslationRow, line: number): void {
    const about = subjectOf(row);
    if (!about) return;
    const [key, subject] = about;
    const tag = row.lang.text() ? row.lang : row.language;
    const language = parseLanguage(tag.text());
    if (!language)
      return tag.note('badTranslation', tag.mismatch('a language such as en'));
    const text = row.translation.optionalName();
    if (!text)
      return row.translation.note(
        'badTranslation',
        row.translation.mismatch('a name'),
      );
    if (!all.has(key)) all.set(key, { translations: {}, line, subject });
    const { translations } = all.get(key)!;
    const earlier = translations[language] ?? text;
    if (earlier !== text) {
      row.translation.note(
        'badTranslation',
        'an earlier row translates this otherwise',
      );
    }
    // The least, so that the order of rows leaves no trace.
    translations[language] = text < earlier ? text : earlier;
  }

  const onBadRow = (_: unknown, { place, cause }: Fault): void =>
    notes.at('badTranslation', place, cause);
  try {
    await readTable(
      reading,
      {
        file: 'translations.txt',
        required: [],
        optional: COLUMNS,
        onBadRow,
        onCutRow: onBadRow,
      },
      onRow,
    );
  } catch (error) {
    if (!(error instanceof FeedError)) throw error;
    notes.at('unreadTranslations', error.place, error.reason);
    all.clear();
  }
  return all;
}

/** Undefined for a column that riders are not shown. */
function subjectOf(
  row: TranslationRow,
): [key: string, shown: string] | undefined {
  const { trans_id, record_id, field_value } = row;
  if (!row.field_name.text())
    return [valueKey('any', trans_id.optionalName()), trans_id.shown()];
  const field = row.field_name.text().toLowerCase() as Field;
  const table = row.table_name
    .text()
    .toLowerCase()
    .replace(/\.txt$/, '');
  if (TABLE_OF[field] !== table) return undefined;
  if (!record_id.text() && field_value.text()) {
    return [valueKey(field, field_value.optionalName()), field_value.shown()];
  }
  const id =
    field === 'stop_headsign'
      ? callId(record_id.text(), row.record_sub_id.optionalInteger())
      : record_id.text();
  return [recordKey(field, id), record_id.shown()];
}

/** The id of a row of stop_times.txt. */
export const callId = (tripId: string, sequence: number): string =>
  `${sequence} ${tripId}`;
