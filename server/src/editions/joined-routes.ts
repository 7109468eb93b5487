import { foldWords, modeOf } from '@offline-transit/timetable/format';
import type { Day } from '@offline-transit/timetable/time';
import { memoize, uniq, uniqBy } from 'es-toolkit';
import type { GtfsRoute } from '../gtfs/routes';
import { IdSpace } from './id-space';

type Agency = GtfsRoute['agency'];

const folded = (text: string): string => foldWords(text).join(' ');

/** What the vehicle shows. Under another label, riders know it as another line. */
export function labelOf({ shortName, longName }: GtfsRoute): string {
  return shortName || longName;
}

/** The routes of a feed's editions, each once, as the latest to have it gives it. */
export class JoinedRoutes {
  /** Each route's ids in all editions. */
  readonly routeIds = new Map<GtfsRoute, Set<string>>();
  private readonly ids = new IdSpace();

  /** Adds an edition before those so far, and gives what its routes have become. */
  add(own: GtfsRoute[], startDay: Day): Map<GtfsRoute, GtfsRoute> {
    const later = [...this.routeIds.keys()];
    const agencyOf = sameAgencies(own, later);
    const laterNamesakes = namesakesAmong(later);
    const ownNamesakes = namesakesAmong(own);
    return new Map(
      own.map((each) => {
        const copy = { ...each, agency: agencyOf(each.agency) };
        const route =
          sameRoute(each, ownNamesakes(each), laterNamesakes(copy)) ?? copy;
        const ids = this.routeIds.get(route) ?? new Set();
        ids.add(this.ids.claim(each.id, route, startDay));
        this.routeIds.set(route, ids);
        return [each, route];
      }),
    );
  }
}

/** By name; else, among those whose name is new, by id or as the only one. */
function sameAgencies(
  own: GtfsRoute[],
  later: GtfsRoute[],
): (agency: Agency) => Agency {
  const [these, those] = [own, later].map((routes) =>
    uniq(routes.map(({ agency }) => agency)),
  ) as [Agency[], Agency[]];
  const renamed = those.filter((a) => !these.some((b) => a.name === b.name));
  const alone = these.length === 1 && those.length === 1;
  return memoize(
    (agency: Agency) =>
      those.find(({ name }) => name === agency.name) ??
      renamed.find(({ id }) => alone || id === agency.id) ??
      agency,
  );
}

function namesakesAmong(routes: GtfsRoute[]): (of: GtfsRoute) => GtfsRoute[] {
  const namesakes = memoize<(of: GtfsRoute) => GtfsRoute[]>(() => [], {
    getCacheKey: (route) =>
      JSON.stringify([
        route.agency.name,
        modeOf(route.type),
        labelOf(route).toLowerCase(),
      ]),
  });
  for (const route of routes) namesakes(route).push(route);
  return namesakes;
}

/** Among routes of one label: by long name, by id, or as the only line of each. */
function sameRoute(
  route: GtfsRoute,
  own: GtfsRoute[],
  later: GtfsRoute[],
): GtfsRoute | undefined {
  const nameOf = ({ longName }: GtfsRoute): string => folded(longName);
  const named = later.filter((each) => nameOf(each) === nameOf(route));
  const isOneLine = (routes: GtfsRoute[]): boolean =>
    uniqBy(routes, nameOf).length === 1;
  const hasId = ({ id }: GtfsRoute): boolean => id === route.id;
  return (
    named.find(hasId) ??
    named[0] ??
    later.find(hasId) ??
    (isOneLine(later) && isOneLine(own) ? later[0] : undefined)
  );
}
