import { readRows } from './tables';

export interface PlainLine {
  /** Equal for the routes that are one line, also across feeds. */
  key: string;
  label: string;
  mode: 'rail' | 'bus';
}

const isRail = (type: number) =>
  [0, 1, 2, 5, 6, 7, 12].includes(type) ||
  [1, 4, 9, 13, 14].includes(Math.floor(type / 100));

/** Each route's line, by route id. */
export function readLines(feed: string) {
  const agencies = readRows(feed, 'agency.txt');
  const routes = readRows(feed, 'routes.txt').map((row) => ({
    id: row.route_id,
    agency: agencies.find((a) => a.agency_id === row.agency_id) ?? agencies[0],
    short: row.route_short_name ?? '',
    long: row.route_long_name ?? '',
    type: Number(row.route_type),
  }));
  const namesItineraries = agencies.filter((agency) => {
    const names = routes.filter((r) => r.agency === agency && r.short);
    return names.filter((r) => r.short.length > 12).length > names.length / 2;
  });
  return new Map(
    routes.map(({ id, agency, short, long, type }): [string, PlainLine] => {
      const shown = long && namesItineraries.includes(agency) ? '' : short;
      const key = [agency.agency_name, shown, long, type].join('|');
      const mode = isRail(type) ? 'rail' : 'bus';
      return [id, { key, label: shown || long, mode }];
    }),
  );
}
