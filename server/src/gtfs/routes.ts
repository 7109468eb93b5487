import type { Translations } from '@offline-transit/timetable/format';
import type { GtfsAgency } from './agencies';
import type { Cell } from './cell';
import { keepOnce } from './keep-once';
import { readTable } from './table';
import { UNTRANSLATED, type Translating } from './translator';

export interface GtfsRoute {
  id: string;
  agency: Pick<GtfsAgency, 'id' | 'name' | 'url' | 'translations'>;
  shortName: string;
  longName: string;
  shortNames: Translations;
  longNames: Translations;
  type: number;
  color: string | null;
  textColor: string | null;
  sortOrder: number | null;
}

/** By id. */
export async function readRoutes(
  reading: Translating,
  agencies: Map<string, GtfsAgency>,
): Promise<Map<string, GtfsRoute>> {
  const { translator } = reading;
  const routes = new Map<string, GtfsRoute>();
  const [onlyAgency] = agencies.size === 1 ? agencies.values() : [];

  function agencyOf(cell: Cell): GtfsRoute['agency'] {
    const id = cell.text();
    const agency = agencies.get(id) ?? (id ? undefined : onlyAgency);
    if (agency) return agency;
    cell.note('unknownAgency');
    return (
      onlyAgency ?? {
        id,
        name: cell.name() || 'Other',
        url: null,
        translations: UNTRANSLATED,
      }
    );
  }

  function colorOf(cell: Cell): string | null {
    const digits = /^#?([\da-f]{6})$/i.exec(cell.text())?.[1];
    if (!digits && cell.text()) cell.note('badColor');
    return digits ? `#${digits.toUpperCase()}` : null;
  }

  await readTable(
    reading,
    {
      file: 'routes.txt',
      essential: true,
      required: ['route_id', 'route_type'],
      optional: [
        'agency_id',
        'route_short_name',
        'route_long_name',
        'route_color',
        'route_text_color',
        'route_sort_order',
      ],
    },
    (row) => {
      const id = row.route_id.id();
      const longName = row.route_long_name.name();
      let shortName = row.route_short_name.name();
      if (!shortName && !longName) {
        row.route_short_name.note('namelessRoute', `route ${id}`);
        shortName = row.route_id.name();
      }
      keepOnce(routes, row.route_id, {
        id,
        agency: agencyOf(row.agency_id),
        shortName,
        longName,
        shortNames: translator.of('route_short_name', shortName, id),
        longNames: translator.of('route_long_name', longName, id),
        type: row.route_type.integer(9999),
        color: colorOf(row.route_color),
        textColor: colorOf(row.route_text_color),
        sortOrder: row.route_sort_order.optionalCode(Number.MAX_SAFE_INTEGER),
      });
    },
  );
  return routes;
}
