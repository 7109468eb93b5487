import { groupBy } from './lists';
import { readRows } from './tables';

/** What a feed's rows by value, of either form, allow for a column's text. */
export function readTranslations(feed: string, language: string) {
  const rows = readRows(feed, 'translations.txt').filter(
    (row) => (row.language ?? row.lang) === language && row.translation,
  );
  const byValue = groupBy(rows, (row) => row.field_value ?? row.trans_id);
  return (column: string, text: string) =>
    (byValue.get(text) ?? [])
      .filter((row) => (row.field_name ?? column) === column)
      .map((row) => row.translation.replace(/ +/g, ' '));
}
