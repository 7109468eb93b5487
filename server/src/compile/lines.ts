import {
  modeOf,
  qualifiedId,
  type Agency,
  type LineRecord,
  type Mode,
} from '@offline-transit/timetable/format';
import { minBy, sortBy } from 'es-toolkit';
import type { GtfsRoute } from '../gtfs/routes';
import type { JoinedFeed } from './joined-feed';
import { joinedBy, naturalKey } from './order';
import { merged, ranksOf } from './translations';

/** A short name longer than this is an itinerary. */
const LONGEST_LABEL = 12;

export interface Lines {
  agencies: Agency[];
  lines: LineRecord[];
  /** Indexes into `lines`. */
  lineOf: Map<GtfsRoute, number>;
}

interface Member {
  route: GtfsRoute;
  /** In every edition, the latest first. */
  ids: string[];
  agencyId: string;
}

/** Joins the routes that trips use into the lines that riders know. */
export function joinLines(
  feeds: JoinedFeed[],
  modes: Record<string, Mode>,
): Lines {
  const overrides = new Map(Object.entries(modes));
  const members = feeds.flatMap(({ routeIds }, feed) =>
    Array.from(routeIds, ([route, ids]) => ({
      route,
      ids: Array.from(ids, (id) => qualifiedId(feeds, feed, id)),
      agencyId: qualifiedId(feeds, feed, route.agency.id),
    })),
  );
  const byAgency = sortBy(
    joinedBy(
      sortBy(members, [({ ids }) => ids[0]]),
      ({ route }) => route.agency.name,
    ).map((own) => ({ name: own[0]!.route.agency.name, own })),
    [({ name }) => naturalKey(name), 'name'],
  );

  const drafts = byAgency.flatMap(({ own }, agency) => {
    const byLongName = namesItineraries(own);
    const named = own.map((member) => {
      const { shortName, longName, type } = member.route;
      const mode =
        member.ids.map((id) => overrides.get(id)).find(Boolean) ??
        overrides.get(`type:${type}`) ??
        modeOf(type);
      const label = byLongName && longName ? '' : shortName;
      return { ...member, names: { shortName: label, longName, type, mode } };
    });
    return joinedBy(named, ({ names }) => names).map((joined) => {
      const routes = joined.map(({ route }) => route);
      const painted = routes.find(({ color }) => color) ?? routes[0]!;
      const line: LineRecord = {
        id: joined[0]!.ids[0]!,
        routeIds: joined.flatMap(({ ids }) => ids),
        agency,
        ...joined[0]!.names,
        color: painted.color,
        textColor: painted.textColor,
        shortNames: merged(
          joined[0]!.names.shortName ? routes.map((r) => r.shortNames) : [],
        ),
        longNames: merged(routes.map((r) => r.longNames)),
      };
      const rank = minBy(routes, (r) => r.sortOrder ?? Infinity)!.sortOrder;
      return { line, routes, rank };
    });
  });

  const sorted = sortBy(drafts, [
    'rank',
    ({ line }) => naturalKey(line.shortName || line.longName),
    ({ line }) => line.agency,
    ({ line }) => naturalKey(line.longName),
    ({ line }) => line.id,
  ]);
  const ranks = ranksOf(
    sorted.map(({ line, rank: group }) =>
      line.shortName
        ? { group, name: line.shortName, translations: line.shortNames }
        : { group, name: line.longName, translations: line.longNames },
    ),
  );
  return {
    agencies: byAgency.map(({ name, own }) => ({
      id: own[0]!.agencyId,
      name,
      url: own.find(({ route }) => route.agency.url)?.route.agency.url ?? null,
      translations: merged(own.map(({ route }) => route.agency.translations)),
    })),
    lines: sorted.map(({ line }, row) => ({ ...line, ranks: ranks[row] })),
    lineOf: new Map(
      sorted.flatMap(({ routes }, index) => routes.map((r) => [r, index])),
    ),
  };
}

function namesItineraries(members: Member[]): boolean {
  const names = members.map(({ route }) => route.shortName).filter(Boolean);
  const long = names.filter((name) => [...name].length > LONGEST_LABEL);
  return long.length * 2 > names.length;
}
