import { csv, type FeedSpec, type Row } from './feed';

/** A row of translations.txt, such as `stops.stop_name`, by record or value. */
export function translation(
  column: string,
  subject: Row,
  language: string,
  text: string,
): Row {
  const [table_name, field_name] = column.split('.');
  return { table_name, field_name, language, translation: text, ...subject };
}

export const stopName = (id: string, language: string, text: string) =>
  translation('stops.stop_name', { record_id: id }, language, text);

/** A French feed: Gare > Plage > Zoo on the Ligne du Port. */
export const french = (
  rows: Row[] | string | Uint8Array | null,
  rest: Partial<FeedSpec> = {},
): FeedSpec => ({
  trips: ['A 08:00 > B 08:10 > C 08:20'],
  stops: {
    A: { stop_name: 'Gare' },
    B: { stop_name: 'Plage' },
    C: { stop_name: 'Zoo' },
  },
  routes: { R: { route_short_name: '', route_long_name: 'Ligne du Port' } },
  ...rest,
  files: {
    'feed_info.txt': csv([{ feed_publisher_name: 'Ville', feed_lang: 'fr' }]),
    'translations.txt': rows,
    ...rest.files,
  },
});

export const ENGLISH = [
  stopName('A', 'en', 'Station'),
  stopName('B', 'en', 'Beach'),
  translation(
    'routes.route_long_name',
    { record_id: 'R' },
    'en',
    'Harbour Line',
  ),
  translation('agency.agency_name', { record_id: 'AG' }, 'en', 'City Buses'),
];
